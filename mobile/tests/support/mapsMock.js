import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

const SIZE = { width: 390, height: 700 };
const middle = (a, b) => (a + b) / 2;

/** Stands in for the native map: it loads, is measured, and reports the region that it was asked to fit. */
export default function MapView({ ref, ...props }) {
  const latest = useRef(props);
  latest.current = props;

  useImperativeHandle(ref, () => ({
    fitToCoordinates([southWest, northEast]) {
      const span = 1.5 * Math.max(northEast.latitude - southWest.latitude, northEast.longitude - southWest.longitude);
      latest.current.onRegionChangeComplete({
        latitude: middle(southWest.latitude, northEast.latitude),
        longitude: middle(southWest.longitude, northEast.longitude),
        latitudeDelta: span,
        longitudeDelta: span,
      });
    },
  }));

  useEffect(() => {
    latest.current.onLayout({ nativeEvent: { layout: SIZE } });
    latest.current.onMapReady();
  }, []);

  return <View testID="native-map" {...props} />;
}

export const Marker = (props) => <View accessible {...props} />;
export const Polygon = (props) => <View testID="map-area" {...props} />;
export const Polyline = (props) => <View {...props} />;
