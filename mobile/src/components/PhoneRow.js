import { View } from 'react-native';
import { useText } from '#hooks/useText';
import { leftToRight } from '#i18n/format';
import { callNumber, copyText } from '#services/links';
import { layout } from '#styles/layout';
import { tones } from '#styles/theme';
import { IconButton } from './IconButton';
import { Detail } from './Rows';

/** A number under its label, to call or to copy. Without a `number` it says that none is known. */
export function PhoneRow({ label, number }) {
  const t = useText();
  if (!number) return <Detail label={label}>{t('common.notKnown')}</Detail>;
  const action = (
    <View style={layout.row}>
      <IconButton icon="content-copy" label={t('emergency.copyNumber', { number })} onPress={() => copyText(number)} />
      <IconButton
        icon="phone"
        ground={tones.info.tint}
        label={t('emergency.callName', { name: label })}
        onPress={() => callNumber(number)}
      />
    </View>
  );
  return (
    <Detail label={label} action={action}>
      {leftToRight(number)}
    </Detail>
  );
}
