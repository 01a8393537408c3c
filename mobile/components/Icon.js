import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../theme';

/** Icons are decoration: the words beside them, or their button's label, carry the meaning. */
export default function Icon({ name, size = 22, color = colors.brand, style }) {
  return <Ionicons name={name} size={size} color={color} style={style} aria-hidden />;
}
