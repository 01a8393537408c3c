import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, View } from 'react-native';

/** The ground of a floating bar. Android blurs only at a cost in frames, so there the tint alone does the work. */
export default function Frost({ tint }) {
  return (
    <>
      {Platform.OS === 'android' ? null : <BlurView tint="light" intensity={60} style={StyleSheet.absoluteFill} />}
      <View style={[StyleSheet.absoluteFill, { backgroundColor: tint }]} />
    </>
  );
}
