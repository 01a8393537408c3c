import { vehicleName } from '../../utils/vehicleName';
import { hasPlace } from './routeShape';

/** The ListRow of a violation, under the number that its pin has. */
export const violationRowOf = ({ violation, order }) => ({
  initials: String(order),
  tone: violation.status === 'void' ? 'neutral' : 'error',
  title: vehicleName(violation),
  subtitle: hasPlace(violation) ? violation.number : `${violation.number} · No position`,
});
