import { useState } from 'react';
import { useMakeFeedKeyMutation } from '../../../store/office/settings';
import Button from '../../Button';
import ConfirmDialog from '../../ConfirmDialog';
import Text from '../../Text';
import CopyField from '../CopyField';

export default function FeedKey({ exists }) {
  const [makeFeedKey] = useMakeFeedKeyMutation();
  const [asking, setAsking] = useState(false);
  const [key, setKey] = useState(null);

  if (key) return <CopyField label="Feed key" value={key} hint="Copy it now. It is not shown again." />;
  return (
    <>
      <Text variant="secondary">
        A parking app or permit system sends you its payments and permits with a feed key.{' '}
        {exists ? 'A key is in use.' : 'There is no key yet.'}
      </Text>
      <Button
        compact
        variant="secondary"
        icon="key-outline"
        title={exists ? 'Replace the feed key' : 'Make a feed key'}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={asking}
        title="Make a new feed key?"
        message={
          exists
            ? 'The old key stops working at once. Until your partner has the new one, drivers who pay will look unpaid.'
            : 'Whoever holds it can mark vehicles as paid. It opens nothing else.'
        }
        confirmTitle="Make the key"
        onConfirm={async () => setKey((await makeFeedKey().unwrap()).feed_key)}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
