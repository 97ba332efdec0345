import { fullName } from '@visitor-companion/rules/permit/answers.js';
import { knownTravellers } from '@visitor-companion/rules/permit/familyWizard.js';
import { MOST_COMPANIONS, pathOf, travellersOf } from '@visitor-companion/rules/permit/travellers.js';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { DocumentRow } from '#components/permit/DocumentRow';
import { TravellerChips } from '#components/permit/TravellerChips';
import { travellerName } from '#components/permit/words';
import { SectionHeading } from '#components/Text';
import { useDocuments } from '#hooks/useDocuments';
import { useText } from '#hooks/useText';
import { confirm } from '#services/feedback';
import { layout } from '#styles/layout';

/** Whose answers the step shows, with a tick on each traveller who is done with it. */
export function WhoIsShown({ wizard: { travellers, index, faults, step, choose } }) {
  const isDone = (at) => !faults.some((fault) => fault.step === step && fault.index === at);
  const iconOf = (_, at) => (isDone(at) ? 'check-circle-outline' : 'account-edit-outline');
  return <TravellerChips travellers={travellers} index={index} iconOf={iconOf} onChange={choose} />;
}

/** Adds a traveller, new or from an earlier application, and removes the companion who is shown. */
export function ChangeTravellers({ wizard: { travellers, index, answers, earlier, addTraveller, removeTraveller } }) {
  const t = useText();
  const hasRoom = travellers.length <= MOST_COMPANIONS;
  const known = hasRoom ? knownTravellers(earlier, travellers) : [];
  const applicationOf = ({ id }) =>
    earlier.find((one) => one.submitted_at && travellersOf(one).some((other) => other.id === id));

  async function remove() {
    const title = t('family.removeTitle', { name: travellerName(answers, index) });
    if (!fullName(answers) || (await confirm({ title, action: t('attach.remove'), danger: true })))
      await removeTraveller();
  }

  return (
    <View style={layout.wrap}>
      {known.map((one) => (
        <Button key={one.id} small kind="tonal" icon="history" onPress={() => addTraveller(one, applicationOf(one))}>
          {t('family.addKnown', { name: fullName(one) })}
        </Button>
      ))}
      {hasRoom && (
        <Button small kind="secondary" icon="account-plus-outline" onPress={() => addTraveller()}>
          {t('family.add')}
        </Button>
      )}
      {index > 0 && (
        <Button small kind="text" label={t('family.remove')} onPress={remove}>
          {t('attach.remove')}
        </Button>
      )}
    </View>
  );
}

/** The places for documents of these `kinds`, for the traveller who is shown. */
export function StepDocuments({ wizard: { draft, index, attach }, kinds }) {
  const t = useText();
  const documents = useDocuments(draft);
  return (
    <View style={layout.stack}>
      <SectionHeading>{t('family.optionalDocuments')}</SectionHeading>
      {kinds.map((kind) => (
        <DocumentRow
          key={kind}
          application={draft}
          document={documents[pathOf(index, kind)]}
          label={t(`permit.fields.${kind}`)}
          onPick={(picked) => attach(kind, picked)}
        />
      ))}
    </View>
  );
}
