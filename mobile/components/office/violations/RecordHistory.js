import { useFormat } from '../../../hooks/useFormat';
import Card from '../../Card';
import ListRow from '../../ListRow';
import Section from '../../Section';

/** "flags_cleared" by Test Manager is "Flags cleared by Test Manager". */
function titleOf({ action, actor_name }) {
  const done = action[0].toUpperCase() + action.slice(1).replaceAll('_', ' ');
  return actor_name ? `${done} by ${actor_name}` : done;
}

/** Who changed what and when. */
export default function RecordHistory({ history = [] }) {
  const format = useFormat();
  if (history.length === 0) return null;
  return (
    <Section title="History">
      <Card flush>
        {history.map((change, index) => (
          <ListRow
            key={index}
            title={titleOf(change)}
            subtitle={[change.note, format.dateTime(change.at)].filter(Boolean).join('\n')}
          />
        ))}
      </Card>
    </Section>
  );
}
