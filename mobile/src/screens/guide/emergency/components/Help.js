import { useNavigation } from '@react-navigation/native';
import { isInQatar } from '@visitor-companion/rules/common/geo.js';
import { useState } from 'react';
import { Card } from '../../../../components/Card';
import { HelpLine } from '../../../../components/HelpLine';
import { Notice } from '../../../../components/Notice';
import { PartBoundary } from '../../../../components/PartBoundary';
import { LinkRow } from '../../../../components/Rows';
import { SectionHeading } from '../../../../components/Text';
import { useNote } from '../../../../hooks/useGuide';
import { useText } from '../../../../hooks/useText';
import { useWhereabouts } from '../hooks/useWhereabouts';
import { styles } from '../index.styles';
import { DeafLineSheet } from './DeafLineSheet';
import { NearestHelp } from './NearestHelp';
import { OwnEmbassy } from './OwnEmbassy';
import { WhereIAm } from './WhereIAm';

const HELP_LINES = ['health_line', 'poison_centre', 'government_line', 'deaf_line'];

/** Everything under the call buttons. */
export default function Help() {
  const t = useText();
  const navigation = useNavigation();
  const whereabouts = useWhereabouts();
  const deafLine = useNote('deaf_line')?.phone;
  const [texting, setTexting] = useState(false);
  const { fix } = whereabouts;

  return (
    <>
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
        {deafLine && (
          <LinkRow
            icon="message-alert"
            title={t('deaf.title', { number: deafLine })}
            hint={t('deaf.hint')}
            onPress={() => setTexting(true)}
          />
        )}
        <LinkRow
          icon="card-account-details"
          title={t('medical.title')}
          hint={t('medical.hint')}
          onPress={() => navigation.navigate('MedicalCard')}
        />
      </Card>
      <PartBoundary fallback={<Notice tone="warning">{t('nearest.failed')}</Notice>}>
        <NearestHelp fix={fix} />
      </PartBoundary>
      <Card>
        <LinkRow
          icon="hospital-box"
          tone="danger"
          title={t('nearest.all')}
          hint={t('nearest.allHint')}
          onPress={() => navigation.navigate('Places', { section: 'health' })}
        />
      </Card>
      <SectionHeading style={styles.heading}>{t('emergency.helpLines')}</SectionHeading>
      <Card>
        {HELP_LINES.map((name) => (
          <HelpLine key={name} name={name} />
        ))}
      </Card>
      <PartBoundary>
        <OwnEmbassy />
      </PartBoundary>
      {texting && deafLine && (
        <DeafLineSheet number={deafLine} whereabouts={whereabouts} onClose={() => setTexting(false)} />
      )}
    </>
  );
}
