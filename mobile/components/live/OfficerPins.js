import { freshnessOf } from '@lotwarden/rules/tracking/freshness.js';
import { useSteadyCallback } from '../../hooks/useSteadyCallback';
import { gather, useMapView } from '../map/gather';
import GroupPin from './GroupPin';
import OfficerPin from './OfficerPin';
import { ageOf } from './officerStatus';

/** A small team is told apart until one pin would hide another. A crowd gets more room, which bounds the number of pins. */
const ROOM = { few: { width: 20, height: 20 }, many: { width: 84, height: 84 } };
const CROWD = 60;

export default function OfficerPins({ officers, now, onOfficerPress, onGroupPress }) {
  const located = officers.filter((officer) => officer.position);
  const room = located.length > CROWD ? ROOM.many : ROOM.few;
  const groups = gather(located, (officer) => officer.position, useMapView(), room);

  // A group's pin is redrawn only when its looks change, so its members are looked up when it is pressed.
  const pressGroup = useSteadyCallback((id) =>
    onGroupPress(groups.find(({ items }) => items[0].shift_id === id).items),
  );

  return groups.map(({ position, items }) => {
    const [officer] = items;
    return items.length === 1 ? (
      <OfficerPin
        key={officer.shift_id}
        officer={officer}
        freshness={freshnessOf(position, now)}
        age={ageOf(position, now)}
        onPress={onOfficerPress}
      />
    ) : (
      <GroupPin
        key={officer.shift_id}
        id={officer.shift_id}
        position={position}
        count={items.length}
        stale={items.filter((item) => freshnessOf(item.position, now) !== 'green').length}
        outside={items.filter((item) => item.outside_lot).length}
        onPress={pressGroup}
      />
    );
  });
}
