import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTimeZone } from '../../../hooks/useTimeZone';
import Button from '../../Button';
import Screen from '../../Screen';
import ImportDialog from '../imports/ImportDialog';
import SearchField from '../SearchField';
import Toolbar from '../Toolbar';
import DeletableList from './DeletableList';

/** A list of plates to search, add to, import into and delete from. The rest of the props are its DeletableList's. */
export default function PlateListScreen({ search, addLabel, AddDialog, importing, empty, noMatch, ...list }) {
  const navigation = useNavigation();
  const hasTimeZone = Boolean(useTimeZone());
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);

  const header = (
    <Toolbar>
      <SearchField label="Search plates" value={search} onSearch={(q) => navigation.setParams({ q })} />
      <Button
        compact
        variant="secondary"
        title="Import"
        icon="cloud-upload-outline"
        onPress={() => setDialog('import')}
      />
    </Toolbar>
  );

  return (
    <Screen layout="fill" action={{ icon: 'add', label: addLabel, onPress: () => setDialog('add') }}>
      <DeletableList
        header={header}
        empty={search ? { icon: 'search-outline', title: noMatch, message: 'Try part of the plate.' } : empty}
        {...list}
      />
      {dialog === 'add' && hasTimeZone ? <AddDialog onClose={close} /> : null}
      {dialog === 'import' ? <ImportDialog {...importing} onClose={close} /> : null}
    </Screen>
  );
}
