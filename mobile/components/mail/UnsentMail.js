import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useUnsentMailInfiniteQuery } from '../../store/mail';
import { space } from '../../theme';
import Chip from '../Chip';
import DataList from '../DataList';
import ResendNotice from './ResendNotice';

const REFRESH_MS = 3_000;

export default function UnsentMail({ header }) {
  const format = useFormat();
  const query = useUnsentMailInfiniteQuery({}, { pollingInterval: useIsFocused() ? REFRESH_MS : 0 });
  const row = (mail) => ({
    title: mail.subject,
    subtitle: `To ${mail.recipient} · ${format.date(mail.created_at)}`,
    children:
      mail.status === 'failed' ? (
        <ResendNotice mail={mail} style={styles.state} />
      ) : (
        <Chip
          tone="info"
          icon="time"
          label={mail.attempts > 0 ? 'Trying again soon' : 'Sending'}
          style={styles.state}
        />
      ),
  });
  return (
    <DataList
      // A refresh in the background must not turn the empty state into a spinner.
      query={{ ...query, isFetching: query.isLoading }}
      row={row}
      header={header}
      empty={{
        icon: 'mail-open-outline',
        title: 'All email has been sent',
        message: 'A receipt, decision or invitation that cannot be sent shows here, so that you can resend it.',
      }}
    />
  );
}

const styles = StyleSheet.create({
  state: { marginVertical: space.xs },
});
