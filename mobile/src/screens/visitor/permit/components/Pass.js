import { fullName } from '@visitor-companion/rules/permit/answers.js';
import { travellersWith } from '@visitor-companion/rules/permit/travellers.js';
import { View } from 'react-native';
import { Icon } from '#components/Icon';
import { answerText } from '#components/permit/Answers';
import { Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { leftToRight } from '#i18n/format';
import { layout } from '#styles/layout';
import { colours, size } from '#styles/theme';
import { styles } from '../index.styles';

function Line({ label, labelVariant = 'caption', variant = 'strong', style, children }) {
  return (
    <View style={style}>
      <Text variant={labelVariant} colour={colours.onPrimary}>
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
  const holders = travellersWith(application, 'approved');
  return (
    <View style={styles.pass}>
      <Text variant="caption" colour={colours.onPrimary}>
        {t(holders.length > 1 ? 'family.permitNumbers' : 'permit.number')}
      </Text>
      {holders.map((holder, index) => (
        <View key={holder.id} style={layout.between}>
          <Line
            label={fullName(holder)}
            labelVariant="strong"
            variant={holders.length > 1 ? 'heading' : 'title'}
            style={layout.fill}
          >
            {leftToRight(holder.permit_number)}
          </Line>
          {index === 0 && <Icon name="check-decagram" size={size.iconLarge} colour={colours.onPrimary} />}
        </View>
      ))}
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
