import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import Banner from '../Banner';
import Text from '../Text';
import GroupCounts from './GroupCounts';
import { countsOf } from './officerStatus';

/** What stays in sight on a phone while the list is closed: the counts, and whether they can be trusted. */
export default function LiveSummary({ query: { data, error, refetch }, officers, group, onGroup }) {
  // With data on show, the screen's own offline banner says enough.
  const failure = error && !(data && error.offline);
  return (
    <>
      {failure ? (
        <Banner
          tone="alert"
          message={data ? 'This may be out of date.' : 'The officers could not be loaded.'}
          action={{ title: 'Try again', onPress: refetch }}
          style={styles.notice}
        />
      ) : null}
      {!data && !error ? (
        <Text variant="secondary" role="status" style={styles.loading}>
          Loading…
        </Text>
      ) : null}
      {data?.length > 0 || group ? <GroupCounts {...countsOf(officers)} chosen={group} onChoose={onGroup} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.sm, marginBottom: space.sm },
  loading: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
