import Button from '../../components/Button';
import Text from '../../components/Text';
import { restartApp } from '../../device/crashes';
import Welcome from './Welcome';

export default function CannotOpen() {
  return (
    <Welcome title="Can’t read this device’s storage">
      <Text>Nothing has been deleted. Free some space, or allow this site to store data, and try again.</Text>
      <Button title="Try again" onPress={restartApp} />
    </Welcome>
  );
}
