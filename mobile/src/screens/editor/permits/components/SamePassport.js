import { useNavigation } from '@react-navigation/native';
import { fullName } from '@visitor-companion/rules/permit/answers.js';
import { travellersOf } from '@visitor-companion/rules/permit/travellers.js';
import { Button } from '#components/Button';
import { Notice } from '#components/Notice';
import { StatusChip } from '#components/StatusChip';
import { useText } from '#hooks/useText';
import { leftToRight } from '#i18n/format';

/** Marks a row with a passport that is in another open application. */
export function SamePassportMark({ application: { same_passport: others } }) {
  const t = useText();
  return others?.length ? (
    <StatusChip tone="warning" icon="content-duplicate">
      {t('desk.samePassport')}
    </StatusChip>
  ) : null;
}

/** The same on the application's page, with the way to each of the others. */
export function SamePassportNotice({ application }) {
  const t = useText();
  const navigation = useNavigation();
  const others = application.same_passport;
  if (!others?.length) return null;
  const nameOf = (travellerId) => fullName(travellersOf(application).find(({ id }) => id === travellerId));
  const links = others.map(({ id, reference, traveller_id: travellerId }) => (
    <Button key={id + travellerId} kind="secondary" small onPress={() => navigation.push('EditorPermit', { id })}>
      {`${nameOf(travellerId)} · ${leftToRight(reference)}`}
    </Button>
  ));
  return <Notice tone="warning" title={t('desk.samePassportIn')} actions={links} />;
}
