import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radii, sizes, space } from '../../theme';
import IconButton from '../IconButton';
import FieldFrame, { controlStyle } from './FieldFrame';

export default function TextField({ label, hideLabel, hint, error, style, inputStyle, ...props }) {
  const { value, onChange, secure, ...input } = props;
  const [revealed, setRevealed] = useState(false);
  return (
    <FieldFrame label={label} hideLabel={hideLabel} hint={hint} error={error} style={style}>
      <View>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={String(value ?? '')}
          onChangeText={onChange}
          placeholderTextColor={colors.secondary}
          {...(secure && { secureTextEntry: !revealed, autoCapitalize: 'none', autoCorrect: false })}
          style={[controlStyle(error), input.multiline && styles.multiline, secure && styles.secure, inputStyle]}
          {...input}
        />
        {secure ? (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide what is typed' : 'Show what is typed'}
            onPress={() => setRevealed(!revealed)}
            style={styles.reveal}
          />
        ) : null}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, paddingVertical: space.md, borderRadius: radii.card, textAlignVertical: 'top' },
  secure: { paddingRight: sizes.target + space.xs },
  reveal: { position: 'absolute', right: space.xs },
});
