import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { AllowedScreens } from './AllowedScreens';
import { livesInTabs } from './menu';
import ScreenFrame from './ScreenFrame';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

export default function Tabs() {
  const screens = useContext(AllowedScreens).filter(livesInTabs);
  const home = ['LiveMap', 'Patrol'].find((name) => screens.some((screen) => screen.name === name));
  return (
    <Tab.Navigator
      initialRouteName={home}
      backBehavior="fullHistory"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {screens.map((screen) => (
        <Tab.Screen
          key={screen.name}
          name={screen.name}
          component={screen.component}
          options={{ title: screen.title }}
          layout={({ children }) => <ScreenFrame screen={screen}>{children}</ScreenFrame>}
        />
      ))}
    </Tab.Navigator>
  );
}
