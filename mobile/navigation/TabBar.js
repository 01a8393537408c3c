import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import Frost from '../components/Frost';
import Icon from '../components/Icon';
import Text from '../components/Text';
import { useIsWide } from '../hooks/useIsWide';
import { useKeyboardShown } from '../hooks/useKeyboardShown';
import { selectUser } from '../store/session';
import { colors, shadows, sizes, space } from '../theme';
import { isTab, tabsOf } from './menu';

const TAB_WIDTH = 72;

export const tabBarBottom = (safeArea) => Math.max(sizes.tabBarBottom, safeArea.bottom);

export default function TabBar({ state, navigation, insets }) {
  const user = useSelector(selectUser);
  const { width } = useWindowDimensions();
  const isWide = useIsWide();
  const typing = useKeyboardShown();
  const current = state.routes[state.index].name;
  if (isWide || typing || !isTab(current)) return null;

  const tabs = tabsOf(user, current);
  const roomy = Math.min(width - 2 * sizes.tabBarInset, sizes.dialog);
  const barWidth = Math.min(Math.max(roomy, tabs.length * TAB_WIDTH), width - 2 * space.xs);

  return (
    <View style={[styles.bar, { width: barWidth, left: (width - barWidth) / 2, bottom: tabBarBottom(insets) }]}>
      <View style={styles.ground}>
        <Frost tint={colors.tabBar} />
      </View>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ name, label, icon }) => {
          const active = name === current;
          const color = active ? colors.brand : colors.secondary;
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={active}
              onPress={() => navigation.navigate(name)}
              style={({ pressed }) => [styles.tab, (active || pressed) && styles.active]}
            >
              <Icon name={icon} color={color} />
              <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.label}>
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', height: sizes.tabBar, borderRadius: sizes.tabBar / 2, ...shadows.raised },
  ground: { position: 'absolute', inset: 0, borderRadius: sizes.tabBar / 2, overflow: 'hidden' },
  tabs: { flex: 1, flexDirection: 'row', padding: space.xs },
  tab: {
    flexGrow: 1,
    flexBasis: 'auto',
    minWidth: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.tabBar / 2,
  },
  active: { backgroundColor: colors.frost },
  label: { fontWeight: '600' },
});
