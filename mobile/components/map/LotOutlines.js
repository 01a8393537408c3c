import { metresBetween } from '@lotwarden/rules/tracking/geo.js';
import { memo, useMemo } from 'react';
import Area from '../../device/map/Area';
import { cornersOf } from '../../device/map/coordinates';
import Pin from '../../device/map/Pin';
import { boundsOf } from '../../device/map/view';
import { gather, placeInView, useMapView } from './gather';

/** About what the longest name takes as a caption, in points. */
const roomFor = (names) => ({
  width: Math.min(180, 16 + 7 * Math.max(...names.map((name) => name.length))),
  height: 28,
});
/** With more lots than this in view, those that are drawn as specks go unnamed, or names would bury the map. */
const FEW_LOTS = 8;
const SPECK_POINTS = 60;

function nameTagOf(lot) {
  const corners = cornersOf(lot.boundary);
  const [southWest, northEast] = boundsOf(corners);
  const lat = Math.max(...corners.map((corner) => corner.lat));
  const position = { lat, lng: (southWest.lng + northEast.lng) / 2 };
  return { lot, position, spanM: metresBetween(southWest, northEast) };
}

/** Lots with their names on the northern edge. Names that would collide wait for a closer zoom. */
function LotOutlines({ lots, filled }) {
  const view = useMapView();
  const tags = useMemo(() => lots.filter((lot) => lot.boundary).map(nameTagOf), [lots]);
  const inView = placeInView(tags, (tag) => tag.position, view);
  const named = inView.filter(
    ({ item }) => inView.length <= FEW_LOTS || item.spanM / view.metresPerPoint > SPECK_POINTS,
  );
  return (
    <>
      {tags.map(({ lot }) => (
        <Area key={lot.id} geometry={lot.boundary} filled={filled} />
      ))}
      {gather(named, roomFor(named.map(({ item }) => item.lot.name))).map(({ position, items: [{ lot }] }) => (
        <Pin key={`name ${lot.id}`} position={position} size={0} caption={lot.name} />
      ))}
    </>
  );
}

export default memo(LotOutlines);
