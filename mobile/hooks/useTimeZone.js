import { useSelector } from 'react-redux';
import { selectOperator } from '../store/reference/selectors';

/** The operator's time zone, in which every time is shown. Until it is known, the device's own applies. */
export const useTimeZone = () => useSelector(selectOperator)?.timezone;
