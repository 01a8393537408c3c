import { useNavigation } from '@react-navigation/native';
import { useUnsentMailInfiniteQuery } from '../../store/mail';
import Banner from '../Banner';

/** Brings failed mail before managers where they work, since nobody opens Mail unprompted. */
export default function FailedMailNotice() {
  const navigation = useNavigation();
  const { data } = useUnsentMailInfiniteQuery({ status: 'failed', limit: 1 });
  if (!data?.pages[0].items.length) return null;
  return (
    <Banner
      tone="error"
      title="Some email could not be sent"
      message="A driver or colleague is still waiting for it."
      action={{ title: 'Show', onPress: () => navigation.navigate('Mail') }}
    />
  );
}
