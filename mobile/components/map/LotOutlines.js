import { memo, useMemo } from 'react';
import Area from '../../device/map/Area';
import { cornersOf } from '../../device/map/coordinates';
import Pin from '../../device/map/Pin';
import { boundsOf } from '../../device/map/view';
import { gather, useMapView } from './gather';

const NAME_ROOM = { width: 150, height: 28 };

function nameTagOf(lot) {
  const corners = cornersOf(lot.boundary);
  const [southWest, northEast] = boundsOf(corners);
  const lat = Math.max(...corners.map((corner) => corner.lat));
  return { lot, position: { lat, lng: (southWest.lng + northEast.lng) / 2 } };
}

/** Lots with their names on the northern edge. Names that would collide wait for a closer zoom. */
function LotOutlines({ lots, filled }) {
  const view = useMapView();
  const tags = useMemo(() => lots.filter((lot) => lot.boundary).map(nameTagOf), [lots]);
  return (
    <>
      {tags.map(({ lot }) => (
        <Area key={lot.id} geometry={lot.boundary} filled={filled} />
      ))}
      {gather(tags, (tag) => tag.position, view, NAME_ROOM).map(({ position, items: [{ lot }] }) => (
        <Pin key={`name ${lot.id}`} position={position} size={0} caption={lot.name} />
      ))}
    </>
  );
}

export default memo(LotOutlines);
