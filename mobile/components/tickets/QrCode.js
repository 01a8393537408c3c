import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { qrImageUri } from '../../documents/qrCode';

const LABEL = 'QR code of the portal link';

/** Drawing it takes as long as the rest of the ticket, so the ticket is shown first. */
export default function QrCode({ link }) {
  const [drawn, setDrawn] = useState({});
  useEffect(() => {
    const timer = setTimeout(() => setDrawn({ link, source: { uri: qrImageUri(link) } }), 100);
    return () => clearTimeout(timer);
  }, [link]);
  if (drawn.link !== link) return <View style={styles.code} />;
  return <Image source={drawn.source} alt={LABEL} aria-label={LABEL} style={styles.code} />;
}

const styles = StyleSheet.create({
  code: { width: 168, height: 168 },
});
