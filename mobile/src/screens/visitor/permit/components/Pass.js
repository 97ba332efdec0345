import { fullName } from '@visitor-companion/rules/permit/answers.js';
import { View } from 'react-native';
import { Icon } from '#components/Icon';
import { answerText } from '#components/permit/Answers';
import { Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { leftToRight } from '#i18n/format';
import { layout } from '#styles/layout';
import { colours, size } from '#styles/theme';
import { styles } from '../index.styles';

function Line({ label, variant = 'strong', style, children }) {
  return (
    <View style={style}>
      <Text variant="caption" colour={colours.onPrimary}>
        {label}
      </Text>
      <Text variant={variant} colour={colours.onPrimary} selectable>
        {children}
      </Text>
    </View>
  );
}

/** What a check-in desk asks for, large enough to hold up. */
export function Pass({ application }) {
  const t = useText();
  return (
    <View style={styles.pass}>
      <View style={layout.between}>
        <Line label={t('permit.number')} variant="title" style={layout.fill}>
          {leftToRight(application.permit_number)}
        </Line>
        <Icon name="check-decagram" size={size.iconLarge} colour={colours.onPrimary} />
      </View>
      <Line label={t('permit.holder')}>{fullName(application)}</Line>
      <View style={styles.passDates}>
        {['arrival_date', 'departure_date'].map((field) => (
          <Line key={field} label={t(`permit.fields.${field}`)} style={styles.passDate}>
            {answerText(application, field)}
          </Line>
        ))}
      </View>
    </View>
  );
}
