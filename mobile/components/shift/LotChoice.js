import { useState } from 'react';
import { colors } from '../../theme';
import Card from '../Card';
import TextField from '../form/TextField';
import Icon from '../Icon';
import ListRow from '../ListRow';
import Section from '../Section';
import Text from '../Text';

const LOTS_SHOWN = 8;

/** The officer's lots as radio rows. A long list is cut short and searched, and always shows the chosen lot. */
export default function LotChoice({ lots, chosen, lastLotId, onChoose }) {
  const [search, setSearch] = useState('');
  const matching = lots.filter(({ name }) => name.toLowerCase().includes(search.trim().toLowerCase()));
  const first = matching.slice(0, LOTS_SHOWN);
  const shown = chosen && !first.includes(chosen) ? [chosen, ...first] : first;
  return (
    <Section title="Choose your lot">
      {lots.length > LOTS_SHOWN ? (
        <TextField label="Find a lot" value={search} onChange={setSearch} autoCorrect={false} />
      ) : null}
      <Card flush role="radiogroup" aria-label="Your lot">
        {shown.map((lot) => (
          <ListRow
            key={lot.id}
            role="radio"
            aria-checked={lot === chosen}
            selected={lot === chosen}
            icon="business-outline"
            title={lot.name}
            subtitle={lot.id === lastLotId ? 'Your last shift' : undefined}
            trailing={<Icon name={lot === chosen ? 'radio-button-on' : 'radio-button-off'} color={colors.brand} />}
            onPress={() => onChoose(lot.id)}
          />
        ))}
      </Card>
      {matching.length === 0 ? <Text variant="secondary">No lot has that in its name.</Text> : null}
      {matching.length > LOTS_SHOWN ? (
        <Text variant="secondary">{matching.length - LOTS_SHOWN} more. Type part of a name to find one.</Text>
      ) : null}
    </Section>
  );
}
