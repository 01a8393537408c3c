import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useAllLotsQuery, useAllTypesQuery } from '../../store/office/lots';
import { useTeamQuery } from '../../store/office/team';
import { hasRole, selectUser } from '../../store/session';
import Button from '../Button';
import Card from '../Card';
import Chip from '../Chip';
import Text from '../Text';
import Toolbar from './Toolbar';

const LOT = {
  name: 'Lot',
  why: 'Officers start each shift in a lot.',
  action: 'Add your first lot',
  route: ['LotEditor', { id: 'new' }],
};
const TYPE = {
  name: 'Violation type',
  why: 'A violation type says what a ticket is for, and sets its fine.',
  action: 'Add your first violation type',
  route: ['Lots', { show: 'types', add: 'type' }, { pop: true }],
};
const OFFICER = {
  name: 'Officer',
  why: 'An officer gets a link to choose a password. You can also patrol yourself.',
  action: 'Invite your first officer',
  route: ['Team', { add: 'user' }, { pop: true }],
};

/** Leads a new operator to the three things that a first ticket needs, and shows nothing once they exist. */
export default function SetupSteps({ style }) {
  const navigation = useNavigation();
  const isAdmin = hasRole(useSelector(selectUser), 'admin');
  const { data: lots } = useAllLotsQuery();
  const { data: types } = useAllTypesQuery();
  const { data: team } = useTeamQuery();
  if (!lots || !types || !team) return null;

  const steps = [
    { ...LOT, done: lots.length > 0 },
    { ...TYPE, done: types.length > 0 },
    ...(isAdmin ? [{ ...OFFICER, done: team.length > 1 }] : []),
  ];
  const next = steps.find((step) => !step.done);
  if (!next) return null;

  return (
    <Card style={style}>
      <Text variant="title" role="heading" aria-level={2}>
        Get ready to patrol
      </Text>
      <Toolbar>
        {steps.map(({ name, done }) => (
          <Chip
            key={name}
            label={name}
            tone={done ? 'paid' : 'neutral'}
            icon={done ? 'checkmark' : 'ellipse-outline'}
          />
        ))}
      </Toolbar>
      <Text variant="secondary">{next.why}</Text>
      <Button compact title={next.action} onPress={() => navigation.navigate(...next.route)} />
    </Card>
  );
}
