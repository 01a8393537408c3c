import { ScrollView, StyleSheet, View } from 'react-native';
import { useContentStyle } from '../hooks/useContentStyle';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { space } from '../theme';

export default function ScreenBody({ layout, wide, onRefresh, scrollRef, children }) {
  const contentStyle = useContentStyle(wide);
  const refreshControl = usePullToRefresh(onRefresh);
  if (layout === 'fill') return <View style={styles.fill}>{children}</View>;
  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[contentStyle, styles.content]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, zIndex: 0 },
  content: { gap: space.lg },
});
