import { Button } from '#components/Button';
import { Notice } from '#components/Notice';
import { Sheet } from '#components/Sheet';
import { Text } from '#components/Text';
import { useNote } from '#hooks/useGuide';
import { useText } from '#hooks/useText';
import { localised } from '#i18n/format';
import { callNumber, copyText, openWebsite, writeEmail } from '#services/links';
import { Reference } from './Reference';

const EMAIL = /[\w.+-]+@[\w-]+(\.[\w-]+)+/;

/** Offers each way of contact that the operator's note gives: an email address in its text, a page, a phone. */
export function ReportSheet({ application: { reference, state }, onClose }) {
  const t = useText();
  const note = useNote('support_contact') ?? {};
  const words = localised(note, 'text');
  const [email] = EMAIL.exec(`${words} ${note.text_en}`) ?? [];
  const ways = [
    email && [
      'email-outline',
      t('permit.report.email'),
      () => writeEmail(email, { subject: t('permit.report.subject', { reference }) }),
    ],
    note.url && [
      'open-in-new',
      t('permit.report.website'),
      () => Promise.all([copyText(reference), openWebsite(note.url)]),
    ],
    note.phone && ['phone', t('common.call'), () => callNumber(note.phone)],
  ];

  function leaveFor(go) {
    onClose();
    return go();
  }

  return (
    <Sheet title={t('permit.report.title')} onClose={onClose}>
      <Text selectable>{words}</Text>
      <Reference reference={reference} />
      {ways.filter(Boolean).map(([icon, label, go], index) => (
        <Button key={icon} kind={index ? 'secondary' : 'primary'} icon={icon} onPress={() => leaveFor(go)}>
          {label}
        </Button>
      ))}
      {state === 'submitted' && <Notice>{t('permit.report.orWithdraw')}</Notice>}
    </Sheet>
  );
}
