import Button from './Button';
import Text from './Text';

export default function DiscardQuestion({ onKeep, onDiscard }) {
  return (
    <>
      <Text role="alert">What you entered has not been saved.</Text>
      <Button title="Keep editing" onPress={onKeep} />
      <Button title="Discard" variant="danger" onPress={onDiscard} />
    </>
  );
}
