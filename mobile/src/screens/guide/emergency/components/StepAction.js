import { useNavigation } from '@react-navigation/native';
import { nearestHelp } from '@visitor-companion/rules/emergency/nearestHelp.js';
import { Button } from '#components/Button';
import { HelpLine } from '#components/HelpLine';
import { openScreen } from '#components/openScreen';
import { useGuide } from '#hooks/useGuide';
import { useLocation } from '#hooks/useLocation';
import { useNow } from '#hooks/useNow';
import { useText } from '#hooks/useText';
import { formatKm, localised } from '#i18n/format';
import { useCall } from '../hooks/useCall';
import { useWhereabouts } from '../hooks/useWhereabouts';
import { OwnEmbassy } from './OwnEmbassy';
import { Position } from './Position';

function Call({ kind, label }) {
  const { number, call } = useCall(kind);
  return (
    <Button kind="danger" icon="phone" onPress={call}>
      {`${label} ${number}`}
    </Button>
  );
}

function Opening({ screen, params, icon, label }) {
  const navigation = useNavigation();
  return (
    <Button kind="tonal" icon={icon} onPress={() => openScreen(navigation, screen, params)}>
      {label}
    </Button>
  );
}

/** Names the one that `pick` takes from the nearest help. With no position it opens the list instead. */
function Nearest({ pick, icon, label }) {
  const places = useGuide('places').items;
  const services = useGuide('emergency').items;
  const help = nearestHelp({ places, services, fix: useLocation().fix, at: useNow(60), language: 'en' });
  const found = help.measured && pick(help);
  if (!found) return <Opening screen="Places" params={{ section: 'health' }} icon={icon} label={label} />;
  const named = `${label}: ${localised(found.place, 'name')} · ${formatKm(found.km)}`;
  return <Opening screen="Place" params={{ id: found.place.id }} icon={icon} label={named} />;
}

const Here = () => <Position whereabouts={useWhereabouts()} brief />;

const ACTIONS = {
  call_ambulance: [Call, { kind: 'ambulance' }],
  call_police: [Call, { kind: 'police' }],
  health_line: [HelpLine, { name: 'health_line' }],
  government_line: [HelpLine, { name: 'government_line' }],
  where_i_am: [Here],
  where_to_go: [Opening, { screen: 'WhereToGo', icon: 'hospital-box' }],
  police_station: [
    Nearest,
    { icon: 'police-badge', pick: (help) => help.stations.find(({ kind }) => kind === 'police') },
  ],
  pharmacy: [Nearest, { icon: 'pill', pick: (help) => help.pharmacies[0] }],
  phrases: [Opening, { screen: 'Phrases', icon: 'translate' }],
  medical_cards: [Opening, { screen: 'MedicalCard', icon: 'card-account-details' }],
  embassy: [OwnEmbassy],
  permit: [Opening, { screen: 'Permit', icon: 'passport' }],
  entry_rule: [Opening, { screen: 'EntryRule', icon: 'calendar-check' }],
  connect: [Opening, { screen: 'Connect', icon: 'sim' }],
  devices: [Opening, { screen: 'Devices', icon: 'cellphone-lock' }],
};

/** A step's button, for each of `STEP_ACTIONS`. One that only a newer app knows is left out. `service` picks the phrases. */
export function StepAction({ action, service }) {
  const t = useText();
  if (!ACTIONS[action]) return null;
  const [Action, props] = ACTIONS[action];
  const params = action === 'phrases' ? { topic: service } : undefined;
  return <Action label={t(`guides.actions.${action}`)} params={params} {...props} />;
}
