import { useNavigation } from '@react-navigation/native';
import { isInQatar } from '@visitor-companion/rules/common/geo.js';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { Card } from '#components/Card';
import { Columns } from '#components/Columns';
import { HelpLine } from '#components/HelpLine';
import { Notice } from '#components/Notice';
import { LinkRow } from '#components/Rows';
import { SectionHeading } from '#components/Text';
import { UrgentAlerts } from '#components/UrgentAlerts';
import { useText } from '#hooks/useText';
import { layout } from '#styles/layout';
import { useWhereabouts } from '../hooks/useWhereabouts';
import { styles } from '../index.styles';
import { AdultOrChild } from './AdultOrChild';
import { ScriptOfCall } from './CallScript';
import { DeafLine } from './DeafLine';
import { NearestHelp } from './NearestHelp';
import { OwnEmbassy } from './OwnEmbassy';
import { TextFamily } from './TextFamily';
import { WhereIAm } from './WhereIAm';

const HELP_LINES = ['health_line', 'poison_centre', 'government_line', 'deaf_line'];

/** Everything under the call buttons, whose `column` its first parts share. Each part that reads stored content fails alone. */
export function UnderCalls({ column }) {
  const t = useText();
  const navigation = useNavigation();
  const whereabouts = useWhereabouts();
  const { fix } = whereabouts;
  const link = (icon, title, hint, screen) => (
    <LinkRow icon={icon} title={t(title)} hint={t(hint)} onPress={() => navigation.navigate(screen)} />
  );

  const lead = (
    <>
      <Card>
        {link('lifebuoy', 'guides.title', 'guides.hint', 'HelpGuides')}
        {link('translate', 'phrases.title', 'phrases.hint', 'Phrases')}
        <ErrorBoundary fallback={null}>
          <DeafLine whereabouts={whereabouts} />
        </ErrorBoundary>
        {link('card-account-details', 'medical.title', 'medical.hint', 'MedicalCard')}
        <TextFamily whereabouts={whereabouts} />
      </Card>
      <WhereIAm whereabouts={whereabouts} />
      <ErrorBoundary fallback={null}>
        <Card>
          <OwnEmbassy />
        </Card>
      </ErrorBoundary>
      <ErrorBoundary fallback={null}>
        <SectionHeading style={styles.heading}>{t('emergency.helpLines')}</SectionHeading>
        <Card>
          {HELP_LINES.map((name) => (
            <HelpLine key={name} name={name} />
          ))}
        </Card>
      </ErrorBoundary>
    </>
  );

  return (
    <>
      <View style={[layout.stack, column]}>
        <ErrorBoundary fallback={null}>
          <UrgentAlerts />
        </ErrorBoundary>
        {fix && !isInQatar(fix) && (
          <Notice tone="warning" icon="earth" title={t('emergency.abroadTitle')}>
            {t('emergency.abroad')}
          </Notice>
        )}
        <ScriptOfCall whereabouts={whereabouts} />
        <AdultOrChild />
      </View>
      <Columns lead={lead}>
        <ErrorBoundary fallback={<Notice tone="warning">{t('nearest.failed')}</Notice>}>
          <NearestHelp fix={fix} />
        </ErrorBoundary>
        <Card>
          <LinkRow
            icon="hospital-box"
            tone="danger"
            title={t('nearest.all')}
            hint={t('nearest.allHint')}
            onPress={() => navigation.navigate('Places', { section: 'health' })}
          />
        </Card>
      </Columns>
    </>
  );
}
