import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { LinkRow } from '#components/Rows';
import { Screen } from '#components/Screen';
import { SourceLine } from '#components/SourceLine';
import { EmptyState } from '#components/StateViews';
import { SectionHeading, Text } from '#components/Text';
import { useHelpGuides } from '#hooks/useHelpGuides';
import { useText } from '#hooks/useText';
import { localised } from '#i18n/format';
import { openWebsite } from '#services/links';
import { CallNow } from '../components/CallNow';
import { Step } from '../components/Step';
import { StepAction } from '../components/StepAction';

export function HelpGuides({ navigation }) {
  const t = useText();
  const { guides, loading } = useHelpGuides();
  return (
    <Screen loading={loading} floating={<CallNow />}>
      {guides.length ? (
        <Card>
          {guides.map((guide) => (
            <LinkRow
              key={guide.id}
              title={localised(guide, 'title')}
              onPress={() => navigation.navigate('HelpGuide', { id: guide.id })}
            />
          ))}
        </Card>
      ) : (
        <EmptyState icon="lifebuoy" title={t('guides.none')} />
      )}
    </Screen>
  );
}

export function HelpGuide({ navigation, route }) {
  const t = useText();
  const { guides, loading } = useHelpGuides();
  const guide = guides.find(({ id }) => id === route.params?.id);
  if (!guide) {
    const all = { label: t('guides.all'), onPress: () => navigation.replace('HelpGuides') };
    return (
      <Screen loading={loading} floating={<CallNow />}>
        <EmptyState icon="lifebuoy" title={t('guides.gone')} action={all} />
      </Screen>
    );
  }

  const first = guide.steps.find(({ action }) => ['call_ambulance', 'call_police', 'police_station'].includes(action));
  const service = first?.action.includes('police') ? 'police' : 'ambulance';
  return (
    <Screen floating={<CallNow kind={service} />}>
      <SectionHeading>{localised(guide, 'title')}</SectionHeading>
      {guide.steps.map((step, index) => (
        <Card key={index}>
          <Step number={index + 1}>
            <Text>{localised(step, 'text')}</Text>
          </Step>
          <StepAction action={step.action} service={service} />
        </Card>
      ))}
      <SourceLine {...guide} />
      {guide.url && (
        <Button kind="text" small icon="open-in-new" onPress={() => openWebsite(guide.url)}>
          {t('guides.openSource')}
        </Button>
      )}
    </Screen>
  );
}
