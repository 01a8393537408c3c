import { useLiveQuery } from '../../store/live';
import { colors } from '../../theme';
import { countOf } from '../../utils/format';
import Text from '../Text';

/** The number of officers on shift, for the header of a wide screen. */
export default function LiveCount() {
  const { count } = useLiveQuery(undefined, { selectFromResult: ({ data }) => ({ count: data?.length }) });
  if (count === undefined) return null;
  return (
    <Text variant="label" color={colors.white}>
      {countOf(count, 'officer')} on shift
    </Text>
  );
}
