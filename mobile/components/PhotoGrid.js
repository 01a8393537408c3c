import { useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { radii, sizes, space } from '../theme';
import Button from './Button';
import Dialog from './Dialog';
import PrivateImage from './PrivateImage';

export const THUMBNAIL_SIZE = 96;

/** Thumbnails that open large. `photos` are `{url}` or `{file}`; children follow the last thumbnail. */
export default function PhotoGrid({ photos, label = 'Photo', onRemove, children }) {
  const [openIndex, setOpenIndex] = useState(null);
  const { height } = useWindowDimensions();
  const open = photos[openIndex];
  const nameOf = (index) => `${label} ${index + 1}`;

  function remove() {
    setOpenIndex(null);
    onRemove(open);
  }

  return (
    <View style={styles.grid}>
      {photos.map(({ url, file }, index) => (
        <Pressable
          key={url ?? file}
          role="button"
          aria-label={`Open ${nameOf(index).toLowerCase()}`}
          onPress={() => setOpenIndex(index)}
          style={({ pressed }) => pressed && styles.pressed}
        >
          <PrivateImage url={url} file={file} label={nameOf(index)} style={styles.thumbnail} />
        </Pressable>
      ))}
      {children}
      {open ? (
        <Dialog title={nameOf(openIndex)} maxWidth={sizes.page} onClose={() => setOpenIndex(null)}>
          <PrivateImage
            url={open.url}
            file={open.file}
            label={nameOf(openIndex)}
            resizeMode="contain"
            style={{ height: height * 0.6 }}
          />
          {onRemove ? <Button title="Remove photo" variant="danger" icon="trash-outline" onPress={remove} /> : null}
        </Dialog>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.row },
  pressed: { opacity: 0.7 },
});
