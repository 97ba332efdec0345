import { useNavigation } from '@react-navigation/native';
import { isInQatar } from '@visitor-companion/rules/common/geo.js';
import { ErrorBoundary } from 'react-error-boundary';
import { Card } from '#components/Card';
import { HelpLine } from '#components/HelpLine';
import { Notice } from '#components/Notice';
import { LinkRow } from '#components/Rows';
import { SectionHeading } from '#components/Text';
import { UrgentAlerts } from '#components/UrgentAlerts';
import { useText } from '#hooks/useText';
import { useWhereabouts } from '../hooks/useWhereabouts';
import { styles } from '../index.styles';
import { DeafLine } from './DeafLine';
import { NearestHelp } from './NearestHelp';
import { OwnEmbassy } from './OwnEmbassy';
import { WhereIAm } from './WhereIAm';

const HELP_LINES = ['health_line', 'poison_centre', 'government_line', 'deaf_line'];

/** Everything under the call buttons. Each part that reads stored content fails alone. */
export default function Help() {
  const t = useText();
  const navigation = useNavigation();
  const whereabouts = useWhereabouts();
  const { fix } = whereabouts;

  return (
    <>
      <ErrorBoundary fallback={null}>
        <UrgentAlerts />
      </ErrorBoundary>
      {fix && !isInQatar(fix) && (
        <Notice tone="warning" icon="earth" title={t('emergency.abroadTitle')}>
          {t('emergency.abroad')}
        </Notice>
      )}
      <WhereIAm whereabouts={whereabouts} />
      <Card>
        <LinkRow
          icon="translate"
          title={t('phrases.title')}
          hint={t('phrases.hint')}
          onPress={() => navigation.navigate('Phrases')}
        />
        <ErrorBoundary fallback={null}>
          <DeafLine whereabouts={whereabouts} />
        </ErrorBoundary>
        <LinkRow
          icon="card-account-details"
          title={t('medical.title')}
          hint={t('medical.hint')}
          onPress={() => navigation.navigate('MedicalCard')}
        />
      </Card>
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
      <ErrorBoundary fallback={null}>
        <SectionHeading style={styles.heading}>{t('emergency.helpLines')}</SectionHeading>
        <Card>
          {HELP_LINES.map((name) => (
            <HelpLine key={name} name={name} />
          ))}
        </Card>
      </ErrorBoundary>
      <ErrorBoundary fallback={null}>
        <OwnEmbassy />
      </ErrorBoundary>
    </>
  );
}
