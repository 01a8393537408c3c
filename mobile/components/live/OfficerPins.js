import { useSteadyCallback } from '../../hooks/useSteadyCallback';
import { gather, placeInView, useMapView } from '../map/gather';
import GroupPin from './GroupPin';
import OfficerPin from './OfficerPin';

/** A few are told apart until one pin would hide another's initials. More in view get more room, and so fewer pins. */
const ROOMS = [
  { upTo: 12, width: 32, height: 32 },
  { upTo: 60, width: 48, height: 64 },
  { upTo: Infinity, width: 76, height: 76 },
];

export default function OfficerPins({ officers, onOfficerPress, onGroupPress }) {
  const placed = placeInView(officers, (officer) => officer.position, useMapView());
  const room = ROOMS.find(({ upTo }) => placed.length <= upTo);
  const groups = gather(placed, room);

  // A group's pin is redrawn only when its looks change, so its members are looked up when it is pressed.
  const pressGroup = useSteadyCallback((id) =>
    onGroupPress(groups.find(({ items }) => items[0].shift_id === id).items),
  );

  return groups.map(({ position, items }) => {
    const [officer] = items;
    return items.length === 1 ? (
      <OfficerPin key={officer.shift_id} officer={officer} onPress={onOfficerPress} />
    ) : (
      <GroupPin
        key={officer.shift_id}
        id={officer.shift_id}
        position={position}
        count={items.length}
        stale={items.filter((item) => item.freshness !== 'green').length}
        outside={items.filter((item) => item.outside_lot).length}
        onPress={pressGroup}
      />
    );
  });
}
