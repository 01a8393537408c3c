import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { colors } from '../theme';

/** The platform's slider from 0 to `max`, with no track of its own, laid over whatever its parent draws. */
export default function RangeInput({ label, valueText, value, max, onChange }) {
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      maximumValue={max}
      minimumTrackTintColor="transparent"
      maximumTrackTintColor="transparent"
      thumbTintColor={colors.wordmark}
      tapToSeek
      onValueChange={onChange}
      style={StyleSheet.absoluteFill}
    />
  );
}
