import { View } from 'react-native';
import { IconButton } from '#components/IconButton';
import { Caption, Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { leftToRight } from '#i18n/format';
import { copyText } from '#services/links';
import { layout } from '#styles/layout';
import { styles } from '../index.styles';

export function Reference({ reference }) {
  const t = useText();
  return (
    <View style={[layout.between, styles.reference]}>
      <View style={layout.fill}>
        <Caption>{t('permit.reference')}</Caption>
        <Text variant="heading" selectable>
          {leftToRight(reference)}
        </Text>
      </View>
      <IconButton icon="content-copy" label={t('permit.copyReference')} onPress={() => copyText(reference)} />
    </View>
  );
}
