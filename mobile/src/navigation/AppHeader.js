import { I18nManager } from 'react-native';
import { useSelector } from 'react-redux';
import { IconButton } from '#components/IconButton';
import { RefreshButton } from '#components/RefreshButton';
import { Spinner } from '#components/StateViews';
import { TitleBar } from '#components/TitleBar';
import { useText } from '#hooks/useText';
import { colours } from '#styles/theme';

/** The bar over every screen but Home. `options.headerRight` adds a screen's own buttons. */
export function AppHeader({ navigation, route, options, back }) {
  const t = useText();
  const waiting = useSelector((state) => state.connection.slowCalls > 0);
  const backButton = back && (
    <IconButton
      icon={I18nManager.isRTL ? 'arrow-right' : 'arrow-left'}
      label={t('common.back')}
      colour={colours.onPrimary}
      onPress={navigation.goBack}
    />
  );

  return (
    <TitleBar leading={backButton} title={options.title}>
      {waiting && <Spinner colour={colours.onPrimary} />}
      {options.headerRight?.()}
      <RefreshButton onRefresh={options.onRefresh} colour={colours.onPrimary} />
      {route.name !== 'Emergency' && (
        <IconButton
          icon="ambulance"
          label={t('common.emergency')}
          colour={colours.emergency}
          ground={colours.onPrimary}
          onPress={() => navigation.navigate('Emergency')}
        />
      )}
    </TitleBar>
  );
}
