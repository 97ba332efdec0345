import { ANSWER_FIELDS, differingFields } from '@visitor-companion/rules/permit/answers.js';
import { isOpen } from '@visitor-companion/rules/permit/states.js';
import { travellersOf } from '@visitor-companion/rules/permit/travellers.js';
import { useText } from '#hooks/useText';
import { discardDraft, keepDraft } from '#services/permit/actions';
import { Button } from '../Button';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { Detail } from '../Rows';
import { Screen } from '../Screen';
import { SectionHeading } from '../Text';
import { Answers } from './Answers';
import { StateChip } from './StateChip';
import { namesOf } from './words';

/** Two devices each started an application. Shows where they differ, and keeps one. */
export function DraftChoice({ rival, current }) {
  const t = useText();
  const other = isOpen(current?.state) ? current : undefined;
  const sent = other && other.state !== 'draft';
  const differences = other ? differingFields(rival, other) : [];
  const fields = differences.length ? differences : ANSWER_FIELDS;
  const family = [rival, other].some((one) => one?.companions?.length);
  const names = (one) => family && <Detail label={t('family.travellers')}>{namesOf(travellersOf(one))}</Detail>;

  return (
    <Screen accountBanner={false}>
      {other && (
        <Notice tone="warning" title={t('permit.choice.title')}>
          {t(sent ? 'permit.choice.alreadySent' : 'permit.choice.body')}
        </Notice>
      )}
      <Card tone="info">
        <SectionHeading>{t('permit.choice.here')}</SectionHeading>
        {names(rival)}
        <Answers application={rival} fields={fields} />
        {!sent && (
          <Button kind="secondary" onPress={() => keepDraft(rival, other)}>
            {t('permit.choice.keepHere')}
          </Button>
        )}
      </Card>
      {other && (
        <Card tone="neutral">
          <SectionHeading>{t('permit.choice.there')}</SectionHeading>
          {sent && <StateChip state={other.state} />}
          {names(other)}
          <Answers application={other} fields={fields} />
          <Button kind="secondary" onPress={() => discardDraft(rival)}>
            {t('permit.choice.keepThere')}
          </Button>
        </Card>
      )}
    </Screen>
  );
}
