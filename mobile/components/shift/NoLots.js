import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOffline } from '../../store/connection';
import { refreshReference } from '../../store/reference/refresh';
import { selectOperator } from '../../store/reference/selectors';
import { hasRole, selectUser } from '../../store/session';
import EmptyState from '../EmptyState';

function wordsFor({ loaded, offline, isManager }) {
  if (loaded && isManager) return { title: 'No lots yet', message: 'Draw a lot, and a shift can start in it.' };
  if (loaded) return { title: 'No lot is assigned to you', message: 'Ask your manager to assign you one.' };
  if (offline) return { title: 'Your lots aren’t here yet', message: 'Connect once. After that, no signal is needed.' };
  return { title: 'Getting your lots…' };
}

export default function NoLots() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const loaded = Boolean(useSelector(selectOperator));
  const offline = useSelector(selectIsOffline);
  const isManager = hasRole(useSelector(selectUser), 'manager');
  const action =
    loaded && isManager
      ? { title: 'Open Lots & rules', onPress: () => navigation.navigate('Lots') }
      : { title: 'Check again', onPress: () => dispatch(refreshReference()) };
  return <EmptyState icon="business-outline" {...wordsFor({ loaded, offline, isManager })} action={action} />;
}
