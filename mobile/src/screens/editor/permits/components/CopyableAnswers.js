import { Card } from '#components/Card';
import { IconButton } from '#components/IconButton';
import { Answers, answerText } from '#components/permit/Answers';
import { Detail } from '#components/Rows';
import { SectionHeading } from '#components/Text';
import { useText } from '#hooks/useText';
import { leftToRight } from '#i18n/format';
import { copyText } from '#services/links';

function CopyButton({ label, value }) {
  const t = useText();
  return <IconButton icon="content-copy" label={t('queue.copy', { field: label })} onPress={() => copyText(value)} />;
}

export const CopyableCode = ({ label, value }) => (
  <Detail label={label} action={<CopyButton label={label} value={value} />}>
    {leftToRight(value)}
  </Detail>
);

/** A value is copied as it is stored, with no direction marks, except that a nationality is copied by name. */
export function CopyableAnswers({ application, traveller }) {
  const t = useText();
  const actionFor = (field) =>
    traveller[field] && (
      <CopyButton
        label={t(`permit.fields.${field}`)}
        value={field === 'nationality' ? answerText(traveller, field) : traveller[field]}
      />
    );
  return (
    <Card>
      <SectionHeading>{t('queue.answers')}</SectionHeading>
      <CopyableCode label={t('permit.reference')} value={application.reference} />
      <Answers application={traveller} actionFor={actionFor} />
      <CopyableCode label={t('queue.email')} value={application.email} />
    </Card>
  );
}
