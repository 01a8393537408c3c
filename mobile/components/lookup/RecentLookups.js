import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectRecentLookups } from '../../store/lookups/selectors';
import { ago } from '../../utils/lookupWords';
import Card from '../Card';
import ListRow from '../ListRow';
import Section from '../Section';
import Text from '../Text';

export default function RecentLookups({ now }) {
  const navigation = useNavigation();
  const lookups = useSelector(selectRecentLookups);
  return (
    <Section title="Recent lookups">
      {lookups.length === 0 ? (
        <Text variant="secondary">Type a plate and press Return. The ones you look up stay here, a tap away.</Text>
      ) : (
        <Card flush>
          {lookups.map(({ id, plate, state, looked_up_at }) => (
            <ListRow
              key={id}
              initials={state}
              title={plate}
              trailing={ago(looked_up_at, now)}
              aria-label={`${state} ${plate}, ${ago(looked_up_at, now)}`}
              onPress={() => navigation.navigate('PlateResult', { plate, state })}
            />
          ))}
        </Card>
      )}
    </Section>
  );
}
