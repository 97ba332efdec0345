import { STEPS } from '@visitor-companion/rules/permit/answers.js';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { Screen } from '#components/Screen';
import { Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { layout } from '#styles/layout';
import { useAttention } from '../hooks/useAttention';
import { styles } from '../index.styles';

/** A step's page: the progress bar above, and below, the way back and the main `action`, `{label, onPress}`. */
export function Frame({ wizard: { step, focus, back, reminder }, action, failure, scrollRef, children }) {
  const t = useText();
  const heading = useAttention(!focus);
  const number = STEPS.indexOf(step) + 1;

  const top = (
    <View ref={heading} accessible tabIndex={-1} style={[styles.progress, styles.unringed]}>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${(100 * number) / STEPS.length}%` }]} />
      </View>
      <Text variant="label" level={2} soft centred>
        {t('permit.wizard.progress', { number, total: STEPS.length, name: t(`permit.steps.${step}`) })}
      </Text>
    </View>
  );
  const buttons = (
    <>
      {failure}
      <View style={layout.row}>
        {back && (
          <Button kind="secondary" onPress={back}>
            {t('permit.wizard.previous')}
          </Button>
        )}
        <Button style={layout.fill} onPress={action.onPress}>
          {action.label}
        </Button>
      </View>
    </>
  );
  // Submit comes after the answers, so that they are scrolled past before they are sent.
  const last = number === STEPS.length;
  return (
    <Screen top={top} footer={!last && buttons} scrollRef={scrollRef}>
      {reminder}
      {children}
      {last && buttons}
    </Screen>
  );
}
