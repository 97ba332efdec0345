import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '#components/Icon';
import { TAB_NAMES } from '#components/openScreen';
import { useText } from '#hooks/useText';
import { useWide } from '#hooks/useWide';
import { colours, size, type } from '#styles/theme';
import { AppHeader } from './AppHeader';
import { screenComponent } from './screenComponent';
import { SCREENS } from './screens';

const Tabs = createBottomTabNavigator();

const TABS = SCREENS.filter((screen) => screen.tab)
  .sort((a, b) => TAB_NAMES.indexOf(a.name) - TAB_NAMES.indexOf(b.name))
  .map((screen) => ({ ...screen, component: screenComponent(screen) }));

export function TabNavigator() {
  const t = useText();
  const wide = useWide();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{
        header: (props) => <AppHeader {...props} />,
        tabBarInactiveTintColor: colours.textSoft,
        tabBarLabelStyle: type.caption,
        // The bar's height is fixed. iOS shows a label large on a long press.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: wide ? 'beside-icon' : 'below-icon',
        tabBarStyle: { height: size.tabBar + bottom },
      }}
    >
      {TABS.map(({ name, title, tab, component, options }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(title),
            tabBarLabel: t(`tabs.${name}`),
            tabBarIcon: ({ color }) => <Icon name={tab} colour={color} />,
            ...options,
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
