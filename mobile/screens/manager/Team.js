import { useState } from 'react';
import Chip from '../../components/Chip';
import DataList from '../../components/DataList';
import SearchField from '../../components/office/SearchField';
import InviteDialog from '../../components/office/team/InviteDialog';
import MemberDialog from '../../components/office/team/MemberDialog';
import { ROLES } from '../../components/office/team/roles';
import Toolbar from '../../components/office/Toolbar';
import Screen from '../../components/Screen';
import { useAllLotsQuery } from '../../store/office/lots';
import { useTeamQuery } from '../../store/office/team';
import { countOf, initialsOf } from '../../utils/format';
import { matchesWords } from '../../utils/search';

const LOTS_NAMED = 3;

function standingOf(user) {
  if (!user.active) return <Chip icon="ban-outline" label="Deactivated" />;
  return user.invited ? <Chip tone="info" icon="mail-outline" label="Invited" /> : null;
}

export default function Team({ navigation, route }) {
  const search = route.params?.q;
  const matches = matchesWords(search);
  const team = useTeamQuery();
  const { data: lots = [] } = useAllLotsQuery();
  const [member, setMember] = useState(null);
  const setInviting = (on) => navigation.setParams({ add: on ? 'user' : undefined });

  function lotsOf({ role, lot_ids }) {
    if (role !== 'officer' || !lot_ids) return 'Every lot';
    if (lot_ids.length > LOTS_NAMED) return countOf(lot_ids.length, 'lot');
    const names = lots.filter((lot) => lot_ids.includes(lot.id)).map((lot) => lot.name);
    return names.join(', ') || 'No lot';
  }

  return (
    <Screen layout="fill" action={{ icon: 'person-add-outline', label: 'Invite', onPress: () => setInviting(true) }}>
      <DataList
        query={team}
        items={team.data?.filter((user) => matches(`${user.full_name} ${user.email} ${user.role}`))}
        header={
          <Toolbar>
            <SearchField
              ofNames
              label="Search name, email or role"
              value={search}
              onSearch={(q) => navigation.setParams({ q })}
            />
          </Toolbar>
        }
        empty={{ icon: 'search-outline', title: 'Nobody matches', message: 'Try part of a name or an email address.' }}
        columns={[
          { title: 'Name', flex: 2, render: (user) => user.full_name },
          { title: 'Email', flex: 2.5, render: (user) => user.email },
          { title: 'Role', render: (user) => ROLES[user.role].label },
          { title: 'Lots', flex: 2, render: lotsOf },
          { title: 'Status', flex: 1.3, render: (user) => standingOf(user) ?? 'Active' },
        ]}
        row={(user) => ({
          initials: initialsOf(user.full_name),
          tone: user.active ? undefined : 'neutral',
          title: user.full_name,
          subtitle: `${ROLES[user.role].label} · ${lotsOf(user)}`,
          trailing: standingOf(user),
        })}
        onPress={setMember}
      />
      {route.params?.add ? <InviteDialog onClose={() => setInviting(false)} /> : null}
      {member ? <MemberDialog user={member} onClose={() => setMember(null)} /> : null}
    </Screen>
  );
}
