import { useIsFocused } from '@react-navigation/native';
import { fullName } from '@visitor-companion/rules/permit/answers.js';
import { lastRefused } from '@visitor-companion/rules/permit/standing.js';
import { isOpen } from '@visitor-companion/rules/permit/states.js';
import { useEffect, useState } from 'react';
import { Notice } from '#components/Notice';
import { DraftChoice } from '#components/permit/DraftChoice';
import { Screen } from '#components/Screen';
import { useApplications } from '#hooks/useApplications';
import { useText } from '#hooks/useText';
import { wizardProgress } from '#services/permit/actions';
import { PassportStep } from './components/PassportStep';
import { PersonalStep } from './components/PersonalStep';
import { Review } from './components/Review';
import { TravelStep } from './components/TravelStep';
import { useWizard } from './hooks/useWizard';

const PAGES = { personal: PersonalStep, passport: PassportStep, travel: TravelStep, review: Review };

function Steps({ draft, saved, earlier }) {
  const t = useText();
  const wizard = useWizard(draft, saved);
  const Page = PAGES[wizard.step];
  const refused = lastRefused(earlier);
  const named = refused.length > 1 || wizard.travellers.length > 1;
  const reminder = refused.length > 0 && (
    <Notice tone="warning" title={t('permit.lastReason')}>
      {refused.map((one) => (named ? `${fullName(one)}: ` : '') + one.reason_rejected).join('\n')}
    </Notice>
  );
  return <Page key={wizard.index && wizard.answers.id} wizard={{ ...wizard, earlier, reminder }} />;
}

/** Loads the saved progress. A choice between two drafts can rewrite it, so this is mounted afresh after one. */
function Resumed(props) {
  const [saved, setSaved] = useState();
  useEffect(
    () =>
      void wizardProgress()
        .read()
        .then((progress) => setSaved(progress ?? {})),
    [],
  );
  return saved ? <Steps {...props} saved={saved} /> : <Screen loading />;
}

export default function PermitWizard({ navigation }) {
  const { current, earlier, rival, loading } = useApplications();
  const draft = current?.state === 'draft' ? current : undefined;
  const sent = !rival && !draft && isOpen(current?.state);
  const focused = useIsFocused();

  // Once it is submitted, here or on another device, the status screen takes over.
  useEffect(() => {
    if (sent && focused) navigation.navigate('Tabs', { screen: 'Permit' }, { pop: true });
  }, [sent, focused, navigation]);

  if (loading || sent) return <Screen loading />;
  if (rival) return <DraftChoice rival={rival} current={current} />;
  return <Resumed draft={draft} earlier={draft || !current ? earlier : [current, ...earlier]} />;
}
