import { DefaultTheme, NavigationContainer, StackActions, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'react-redux';
import { screens } from '../areas/screens';
import { effects } from '../areas/stores';
import { useIsWide } from '../hooks/useIsWide';
import { syncEffects } from '../store/keepInSync';
import { hasRole } from '../store/session';
import { resumeTicket } from '../store/tickets/resume';
import { colors } from '../theme';
import { AllowedScreens } from './AllowedScreens';
import { signedInLinking } from './linking';
import { livesInTabs } from './menu';
import ScreenFrame from './ScreenFrame';
import SideRail from './SideRail';
import Tabs from './Tabs';
import WideHeader from './WideHeader';

const Stack = createNativeStackNavigator();
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.page } };
const AS_DRAWER = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
};
const DOCUMENT_TITLE = { formatter: (options) => (options?.title ? `${options.title} · Lotwarden` : 'Lotwarden') };

const trailOf = (state) =>
  state?.routes.map(({ name, state: tabs }) => tabs?.routes[tabs.index ?? 0].name ?? name) ?? [];

export default function SignedIn({ role }) {
  const store = useStore();
  const isWide = useIsWide();
  const navigation = useNavigationContainerRef();
  const [trail, setTrail] = useState([]);
  const allowed = useMemo(() => screens.filter((screen) => hasRole({ role }, screen.role)), [role]);
  const linking = useMemo(() => signedInLinking(allowed), [allowed]);

  useEffect(() => {
    const stops = [...syncEffects, ...effects].map((start) => start(store));
    return () => stops.forEach((stop) => stop?.());
  }, [store]);

  const noteTrail = () => setTrail(trailOf(navigation.getRootState()));
  const isAmongTabs = (name) => allowed.some((screen) => screen.name === name && livesInTabs(screen));

  function open(name, params) {
    if (!isAmongTabs(name)) return navigation.navigate(name, params, { pop: true });
    const showTab = () => navigation.navigate('Tabs', { screen: name, params }, { pop: true });
    if (Platform.OS !== 'web' || trail.length < 2 || trail[0] === name) return showTab();
    // As one step, the browser's history would lose the tab that lies under the open screens.
    navigation.dispatch(StackActions.popToTop());
    return setTimeout(showTab);
  }

  function resume() {
    noteTrail();
    const route = store.dispatch(resumeTicket());
    if (route) navigation.navigate(route.name, route.params);
  }

  // Lets any screen name a tab as it names any other route.
  function reachTab({ payload }) {
    if (isAmongTabs(payload?.name)) open(payload.name, payload.params);
  }

  return (
    <AllowedScreens value={allowed}>
      <NavigationContainer
        ref={navigation}
        theme={THEME}
        linking={linking}
        documentTitle={DOCUMENT_TITLE}
        onReady={resume}
        onStateChange={noteTrail}
        onUnhandledAction={reachTab}
      >
        {isWide ? <WideHeader /> : null}
        <View style={styles.beside}>
          {isWide ? <SideRail trail={trail} onOpen={open} /> : null}
          <View role="main" style={styles.main}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Tabs" component={Tabs} />
              {allowed
                .filter((screen) => !livesInTabs(screen))
                .map((screen) => (
                  <Stack.Screen
                    key={screen.name}
                    name={screen.name}
                    component={screen.component}
                    options={{ title: screen.title, ...(isWide && screen.drawer && AS_DRAWER) }}
                    layout={({ children }) => <ScreenFrame screen={screen}>{children}</ScreenFrame>}
                  />
                ))}
            </Stack.Navigator>
          </View>
        </View>
      </NavigationContainer>
    </AllowedScreens>
  );
}

const styles = StyleSheet.create({
  beside: { flex: 1, flexDirection: 'row' },
  main: { flex: 1, overflow: 'hidden' },
});
