import PendingScreen from '../../components/office/PendingScreen';
import SettingsForm from '../../components/office/settings/SettingsForm';
import { useSettingsQuery } from '../../store/office/settings';

export default function Settings() {
  const settings = useSettingsQuery();
  return settings.data ? <SettingsForm operator={settings.data} /> : <PendingScreen query={settings} />;
}
