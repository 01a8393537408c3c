import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { colors, radii, space } from '../../theme';
import Banner from '../Banner';
import FieldFrame from '../form/FieldFrame';
import Icon from '../Icon';
import PhotoGrid, { THUMBNAIL_SIZE } from '../PhotoGrid';
import SettingsPrompt from '../SettingsPrompt';
import Text from '../Text';

/** `locked` keeps the photos as they are, for a ticket that is being saved with them. */
export default function PhotosField({ value, error, max, camera, locked }) {
  return (
    <FieldFrame
      label={`Photos (${value.length} of ${max})`}
      hint="Show the plate, and the sign or marking."
      error={error}
    >
      <PhotoGrid photos={value.map((file) => ({ file }))} onRemove={locked ? null : ({ file }) => camera.remove(file)}>
        {value.length < max ? (
          <Pressable
            role="button"
            aria-busy={camera.busy}
            disabled={locked}
            onPress={() => camera.take()}
            style={({ pressed }) => [styles.add, pressed && styles.pressed]}
          >
            {camera.busy ? (
              <ActivityIndicator color={colors.brand} aria-hidden />
            ) : (
              <Icon name="camera-outline" size={28} />
            )}
            <Text variant="label" color={colors.brand} style={styles.label}>
              Take photo
            </Text>
          </Pressable>
        ) : null}
      </PhotoGrid>
      {camera.denied ? (
        <SettingsPrompt title="The camera is off" message="A ticket needs a photo. Allow the camera in Settings." />
      ) : null}
      {camera.error ? <Banner tone="error" title="The photo was not kept" message={camera.error.message} /> : null}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  add: {
    minWidth: THUMBNAIL_SIZE,
    minHeight: THUMBNAIL_SIZE,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radii.row,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.brand,
    backgroundColor: colors.white,
  },
  pressed: { backgroundColor: colors.wash8 },
  label: { textAlign: 'center' },
});
