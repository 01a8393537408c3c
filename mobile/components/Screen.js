import { useIsFocused, useNavigation } from '@react-navigation/native';
import { isValidElement, useContext } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useIsWide } from '../hooks/useIsWide';
import { ScreenContext } from '../hooks/useScreenInsets';
import { colors, sizes, space } from '../theme';
import Button from './Button';
import DrawerPanel from './DrawerPanel';
import FloatingHeader from './FloatingHeader';
import IconButton from './IconButton';
import OfflineBanner from './OfflineBanner';
import PageHeading from './PageHeading';
import QueueBadge from './QueueBadge';
import ScreenBody from './ScreenBody';

/**
 * The frame of every signed-in screen: header, notices, body and footer. With `layout="fill"` the children lie behind
 * the floating bars and keep clear of them through useScreenInsets. `saysWhenOffline` is for a screen that needs no banner for it.
 */
export default function Screen({ title, action, footer, saysWhenOffline, ...body }) {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const focused = useIsFocused();
  const { screen, isTab, floor, Notice, measure } = useContext(ScreenContext);
  const inDrawer = isWide && screen.drawer;
  const heading = title ?? screen.title;
  const goBack = () => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate('More'));
  const onBack = isTab || (isWide && screen.icon) ? undefined : goBack;
  const offlineBanner = focused && !saysWhenOffline && <OfflineBanner docked={Boolean(footer)} />;
  const Header = isWide ? PageHeading : FloatingHeader;

  function headerAction() {
    if (!action) return isTab && !isWide ? <QueueBadge hideWhenEmpty /> : null;
    if (isValidElement(action)) return action;
    const { label, ...button } = action;
    if (isWide && !inDrawer) return <Button compact title={label} {...button} />;
    return <IconButton label={label} color={inDrawer ? colors.white : undefined} {...button} />;
  }

  const page = (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, !inDrawer && styles.page]}>
      <View style={styles.fill}>
        <View style={styles.top} onLayout={({ nativeEvent }) => measure('top', nativeEvent.layout.height)}>
          {inDrawer ? null : <Header title={heading} action={headerAction()} onBack={onBack} />}
          {Notice && focused && !inDrawer ? <Notice /> : null}
        </View>
        <ScreenBody {...body} />
        <View
          style={[styles.bottom, { paddingBottom: footer ? 0 : floor }]}
          onLayout={({ nativeEvent }) => measure('bottom', nativeEvent.layout.height)}
        >
          {footer ? null : offlineBanner}
        </View>
      </View>
      {footer ? offlineBanner : null}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: floor + space.md }]}>
          <View style={styles.footerColumn}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );

  if (!inDrawer) return page;
  return (
    <View style={styles.fill}>
      <Pressable aria-hidden tabIndex={-1} onPress={goBack} style={styles.scrim} />
      <DrawerPanel title={heading} action={action && headerAction()} onClose={goBack}>
        {page}
      </DrawerPanel>
    </View>
  );
}

const floating = { position: 'absolute', left: 0, right: 0, zIndex: 10, pointerEvents: 'box-none' };

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { backgroundColor: colors.page },
  top: { ...floating, top: 0 },
  bottom: { ...floating, bottom: 0 },
  scrim: { flex: 1, backgroundColor: colors.wash12 },
  footer: {
    paddingTop: space.md,
    backgroundColor: colors.white,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
  },
  footerColumn: {
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
  },
});
