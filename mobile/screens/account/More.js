import Constants from 'expo-constants';
import { useContext, useState } from 'react';
import { useSelector } from 'react-redux';
import { serverAddress } from '../../api/serverAddress';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { useIsWide } from '../../hooks/useIsWide';
import { AllowedScreens } from '../../navigation/AllowedScreens';
import { menuGroups, tabsOf } from '../../navigation/menu';
import { selectOperator } from '../../store/reference/selectors';
import { selectUser } from '../../store/session';
import { initialsOf } from '../../utils/format';
import PasswordDialog from './PasswordDialog';
import SignOutDialog from './SignOutDialog';

const ROLES = { officer: 'Officer', manager: 'Manager', admin: 'Admin' };

export default function More({ navigation }) {
  const user = useSelector(selectUser);
  const operator = useSelector(selectOperator);
  const [step, setStep] = useState(null);
  const inTabBar = tabsOf(user, 'More').map(({ name }) => name);
  const groups = menuGroups(useContext(AllowedScreens), inTabBar);
  const hasRail = useIsWide();

  return (
    <Screen>
      <Card flush>
        <ListRow initials={initialsOf(user.full_name)} tone="brand" title={user.full_name} subtitle={user.email}>
          <Text variant="secondary">{[ROLES[user.role], operator?.name].filter(Boolean).join(' · ')}</Text>
        </ListRow>
      </Card>
      {(hasRail ? [] : groups).map(({ title, screens }) => (
        <Section key={title} title={title}>
          <Card flush>
            {screens.map(({ name, icon, title: label }) => (
              <ListRow key={name} icon={icon} title={label} onPress={() => navigation.navigate(name)} />
            ))}
          </Card>
        </Section>
      ))}
      {step === 'changed' ? <Banner tone="paid" message="Your password is changed." /> : null}
      <Button title="Change password" variant="secondary" onPress={() => setStep('password')} />
      <Button title="Sign out" variant="danger" onPress={() => setStep('signOut')} />
      <Text variant="caption" selectable style={{ textAlign: 'center' }}>
        Lotwarden {Constants.expoConfig?.version} · {serverAddress()}
      </Text>
      {step === 'password' && <PasswordDialog onChanged={() => setStep('changed')} onClose={() => setStep(null)} />}
      {step === 'signOut' && <SignOutDialog onClose={() => setStep(null)} />}
    </Screen>
  );
}
