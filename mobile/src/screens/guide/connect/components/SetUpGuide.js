import { View } from 'react-native';
import { Card } from '#components/Card';
import { IconRow } from '#components/Rows';
import { SectionHeading, Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { leftToRight } from '#i18n/format';
import { layout } from '#styles/layout';
import { styles } from '../index.styles';

const TO_BRING = { passport: 'passport', phone: 'cellphone-lock', payment: 'credit-card-outline' };
const STEPS = ['buy', 'install', 'choose', 'check'];
/** The standard code that shows a phone's identifiers. */
const IDENTIFIERS_CODE = '*#06#';

/** What to bring, how to set up a SIM of this `kind`, and how to tell whether a phone takes an eSIM. */
export function SetUpGuide({ kind }) {
  const t = useText();
  return (
    <>
      <Card>
        <SectionHeading>{t('connect.offer.bring')}</SectionHeading>
        {Object.entries(TO_BRING).map(([thing, icon]) => (
          <IconRow key={thing} icon={icon}>
            {t(`connect.offer.things.${thing}`)}
          </IconRow>
        ))}
      </Card>
      <Card>
        <SectionHeading>{t('connect.offer.setUp')}</SectionHeading>
        {STEPS.map((step, index) => (
          <View key={step} style={styles.step}>
            <View style={styles.stepNumber}>
              <Text variant="caption" tone="info" centred>
                {index + 1}
              </Text>
            </View>
            <Text style={layout.fill}>{t(`connect.offer.steps.${kind}.${step}`)}</Text>
          </View>
        ))}
      </Card>
      <Card>
        <SectionHeading>{t('connect.offer.takesEsim')}</SectionHeading>
        <Text>{t('connect.offer.esimCheck', { code: leftToRight(IDENTIFIERS_CODE) })}</Text>
      </Card>
    </>
  );
}
