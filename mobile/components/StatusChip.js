import { STATUS_LOOKS } from '../utils/statusLooks';
import Chip from './Chip';

export default function StatusChip({ status, style }) {
  return <Chip {...(STATUS_LOOKS[status] ?? { label: status })} style={style} />;
}
