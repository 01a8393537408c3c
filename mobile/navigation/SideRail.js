import { useContext } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectUser } from '../store/session';
import { colors, sizes, space } from '../theme';
import { AllowedScreens } from './AllowedScreens';
import { menuGroups } from './menu';
import RailItem from './RailItem';

/** `trail` names the open screens, bottom first. The topmost one that the rail lists is marked. */
export default function SideRail({ trail, onOpen }) {
  const user = useSelector(selectUser);
  const groups = menuGroups(useContext(AllowedScreens));
  const listed = ['More', ...groups.flatMap(({ screens }) => screens.map(({ name }) => name))];
  const current = trail.filter((name) => listed.includes(name)).at(-1);
  const item = ({ name, icon, title }) => (
    <RailItem key={name} icon={icon} title={title} active={name === current} onPress={() => onOpen(name)} />
  );

  return (
    <View role="navigation" aria-label="Main" style={styles.rail}>
      <ScrollView>
        {groups.map(({ title, screens }, index) => (
          <View key={title} role="group" aria-label={title} style={[styles.group, index > 0 && styles.divided]}>
            {screens.map(item)}
          </View>
        ))}
      </ScrollView>
      <View style={[styles.group, styles.divided]}>
        {item({ name: 'More', icon: 'person-circle-outline', title: user.full_name })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { width: sizes.rail, backgroundColor: colors.white, borderRightWidth: 1, borderRightColor: colors.hairline },
  group: { padding: space.sm },
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
});
