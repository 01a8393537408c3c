import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { livesInTabs } from './menu';

/** In a browser a covered screen stays in the page. This keeps the keyboard and Find from reaching it. */
export default function Backstage({ screen, children }) {
  const focused = useIsFocused();
  const behindAnotherTab = useNavigationState(
    ({ routes, index }) => livesInTabs(screen) && routes[index].name !== screen.name,
  );
  return (
    <View inert={!focused} style={[styles.fill, behindAnotherTab && styles.hidden]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { visibility: 'hidden' },
});
