import { useEffect, useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { request } from '../api/client';
import { showableImage } from '../device/files';
import { readPhoto } from '../device/photoFiles';
import { selectIsOffline } from '../store/connection';
import { colors } from '../theme';
import Icon from './Icon';

const DEADLINE_MS = 60_000;

/** A picture that needs the user's token (`url`), or a photo that is still on this device (`file`). */
export default function PrivateImage({ url, file, label, resizeMode = 'cover', style }) {
  const offline = useSelector(selectIsOffline);
  const [shown, setShown] = useState(null);
  const [attempt, setAttempt] = useState(0);
  const failed = shown?.failed;

  useEffect(() => {
    const controller = new AbortController();
    let image;
    async function load() {
      const options = { as: 'bytes', timeout: DEADLINE_MS, signal: controller.signal };
      const content = file ? await readPhoto(file) : await request(url, options);
      if (!controller.signal.aborted) setShown((image = showableImage(content)));
    }
    setShown(null);
    load().catch(() => controller.signal.aborted || setShown({ failed: true }));
    return () => {
      controller.abort();
      image?.release();
    };
  }, [url, file, attempt]);

  const [wasOffline, setWasOffline] = useState(offline);
  if (wasOffline !== offline) {
    setWasOffline(offline);
    if (failed && !offline) setAttempt(attempt + 1);
  }

  if (shown?.uri) {
    return <Image source={{ uri: shown.uri }} alt={label} aria-label={label} resizeMode={resizeMode} style={style} />;
  }
  return (
    <View role="img" aria-label={`${label}, ${failed ? 'could not be loaded' : 'loading'}`} style={[styles.gap, style]}>
      {failed ? <Icon name="image-outline" color={colors.outline} /> : <ActivityIndicator aria-hidden />}
    </View>
  );
}

const styles = StyleSheet.create({
  gap: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.field },
});
