import { colors } from '../../theme';
import { vehicleName } from '../../utils/vehicleName';
import { Pin } from '../map';
import { gather, placeInView, useMapView } from '../map/gather';
import { hasPlace } from './routeShape';

const SIZE = 28;
/** Enough that no pin lies under another's 48-point target. */
const ROOM = { width: 38, height: 38 };

const placeOf = ({ violation }) => hasPlace(violation) && violation;

/** Numbered violations. Those that would hide each other share a hollow pin with their count. */
export default function ViolationPins({ numbered, onViolationPress, onGroupPress }) {
  return gather(placeInView(numbered, placeOf, useMapView()), ROOM).map(({ position, items }) => {
    const [{ violation, order }] = items;
    const isVoid = violation.status === 'void';
    const look =
      items.length === 1
        ? {
            label: `Violation ${order}: ${vehicleName(violation)}${isVoid ? ', void' : ''}`,
            text: order,
            color: isVoid ? colors.markerGrey : colors.danger,
            onPress: () => onViolationPress(violation),
          }
        : {
            label: `Violations here: ×${items.length}`,
            text: `×${items.length}`,
            color: colors.white,
            ink: colors.danger,
            rim: colors.danger,
            size: SIZE + 4,
            onPress: () => onGroupPress(items),
          };
    return <Pin key={violation.client_uuid} position={position} size={SIZE} layer={3} {...look} />;
  });
}
