import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createElement } from 'react';
import { ConsoleFrame, ConsoleHeader } from '#components/console/ConsoleFrame';
import { FullWidth } from '#components/Screen';
import { EmptyState } from '#components/StateViews';
import { useSession } from '#hooks/useSession';
import { useText } from '#hooks/useText';
import { errorText } from '#i18n';
import PAGES from '#screens/editor';
import DECLARED from './screens/editor';

const Stack = createNativeStackNavigator();
const MENU = DECLARED.filter((screen) => screen.menu);
const parentOf = (name) => DECLARED.find((screen) => screen.name === name).parent;

export default function EditorNavigator({ navigation: root }) {
  const t = useText();
  const { user } = useSession();
  const leave = () => root.popTo('Tabs');

  if (user.role !== 'editor') {
    const action = { label: t('editor.leave'), onPress: leave };
    return <EmptyState icon="lock-outline" title={errorText('editors_only')} action={action} />;
  }

  if (user.second_factor === 'needed') {
    const action = { label: t('factor.setUp'), onPress: () => root.replace('SecondFactor') };
    return <EmptyState icon="two-factor-authentication" title={errorText('enrolment_needed')} action={action} />;
  }

  /** A menu item replaces the stack, with the first page under it for the phone's back gesture. */
  const menuAt = (name, navigation) => ({
    items: MENU,
    current: parentOf(name) ?? name,
    onLeave: leave,
    onOpen(wanted) {
      const routes = [...new Set([MENU[0].name, wanted])].map((each) => ({ name: each }));
      navigation.reset({ index: routes.length - 1, routes });
    },
  });

  function header({ navigation, route, options }) {
    const parent = parentOf(route.name);
    const onBack = parent && (() => navigation.popTo(parent, undefined, { merge: true }));
    return (
      <ConsoleHeader
        title={options.title}
        menu={menuAt(route.name, navigation)}
        onBack={onBack}
        onRefresh={options.onRefresh}
      />
    );
  }

  const frame = ({ state, navigation, children }) => (
    <ConsoleFrame menu={menuAt(state.routes[state.index].name, navigation)}>
      <FullWidth value>{children}</FullWidth>
    </ConsoleFrame>
  );

  return (
    <Stack.Navigator layout={frame} screenOptions={{ header }}>
      {DECLARED.map(({ name, title, page, props }) => (
        <Stack.Screen key={name} name={name} options={{ title: t(title) }}>
          {(screen) => createElement(PAGES[page], { ...screen, ...props })}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
}
