import { qatarDate } from '@visitor-companion/rules/common/dates.js';
import { fullName } from '@visitor-companion/rules/permit/answers.js';
import { outcomeOf, travellersOf } from '@visitor-companion/rules/permit/travellers.js';
import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '#components/Card';
import { QueryState } from '#components/console/QueryState';
import { STATE_LOOKS, StateChip } from '#components/permit/StateChip';
import { Timeline } from '#components/permit/Timeline';
import { TravellerChips } from '#components/permit/TravellerChips';
import { Screen } from '#components/Screen';
import { Hint, SectionHeading, Text } from '#components/Text';
import { useEditorQuery } from '#hooks/useEditorQuery';
import { useNow } from '#hooks/useNow';
import { useText } from '#hooks/useText';
import { useWide } from '#hooks/useWide';
import { formatAge, formatDate, leftToRight } from '#i18n/format';
import { layout } from '#styles/layout';
import { ArrivalMark } from './components/ArrivalMark';
import { AttentionMark } from './components/AttentionMark';
import { CopyableAnswers } from './components/CopyableAnswers';
import { Decision } from './components/Decision';
import { Documents } from './components/Documents';
import { EditorNotes } from './components/EditorNotes';
import { SamePassportNotice } from './components/SamePassport';
import { Stepper } from './components/Stepper';
import { useWalk } from './hooks/useWalk';
import { styles } from './index.styles';

function Details({ application }) {
  const t = useText();
  const now = useNow();
  const wide = useWide();
  const [picked, setPicked] = useState();
  const chosen = (version) =>
    picked ??
    Math.max(
      0,
      travellersOf(version).findIndex((one) => !outcomeOf(one)),
    );
  const travellers = travellersOf(application);
  const index = chosen(application);
  const iconOf = (one) => STATE_LOOKS[outcomeOf(one)]?.icon ?? 'account-outline';
  return (
    <>
      <Card tone={STATE_LOOKS[application.state].tone}>
        <Text variant="section" level={2} selectable>
          {fullName(application)}
        </Text>
        <View style={layout.wrap}>
          <StateChip state={application.state} />
          <AttentionMark application={application} />
          <ArrivalMark application={application} today={qatarDate(now)} />
          <Hint>{t('permit.sentAgo', { age: formatAge(application.submitted_at, now) })}</Hint>
        </View>
        <TravellerChips travellers={travellers} index={index} iconOf={iconOf} onChange={setPicked} />
      </Card>
      <SamePassportNotice application={application} />
      <View style={wide ? styles.columns : layout.stack}>
        <View style={wide ? styles.narrow : layout.stack}>
          <CopyableAnswers application={application} traveller={travellers[index]} />
          <Documents key={index} application={application} index={index} />
        </View>
        <View style={wide ? styles.broad : layout.stack}>
          <Decision application={application} chosen={chosen} onDecided={() => setPicked(undefined)} />
          <EditorNotes application={application} />
          <Card>
            <SectionHeading>{t('permit.timeline')}</SectionHeading>
            <Timeline application={application} />
          </Card>
        </View>
      </View>
    </>
  );
}

function Erased({ application }) {
  const t = useText();
  return (
    <Card tone={STATE_LOOKS[application.state].tone}>
      <SectionHeading>{leftToRight(application.reference)}</SectionHeading>
      <StateChip state={application.state} />
      <Text soft>{t('retention.erased', { date: formatDate(qatarDate(new Date(application.erased_at))) })}</Text>
      <Timeline application={application} />
    </Card>
  );
}

export default function Application({ route }) {
  const query = useEditorQuery(`/permit/${encodeURIComponent(route.params?.id)}`);
  const steps = useWalk(route.params?.id);
  return (
    <Screen
      onRefresh={query.refetch}
      top={
        steps && (
          <View style={styles.steps}>
            <Stepper {...steps} />
          </View>
        )
      }
    >
      <QueryState query={query}>
        {(application) =>
          application.erased_at ? (
            <Erased application={application} />
          ) : (
            <Details key={application.id} application={application} />
          )
        }
      </QueryState>
    </Screen>
  );
}
