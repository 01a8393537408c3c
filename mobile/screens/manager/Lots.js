import { useState } from 'react';
import { StyleSheet } from 'react-native';
import LotList from '../../components/office/lots/LotList';
import TypeDialog from '../../components/office/lots/TypeDialog';
import TypeList from '../../components/office/lots/TypeList';
import SearchField from '../../components/office/SearchField';
import SetupSteps from '../../components/office/SetupSteps';
import Toolbar from '../../components/office/Toolbar';
import Screen from '../../components/Screen';
import Segmented from '../../components/Segmented';
import { useIsWide } from '../../hooks/useIsWide';
import { useAllLotsQuery } from '../../store/office/lots';

const LOTS_AT_A_GLANCE = 8;

const VIEWS = [
  { value: 'lots', label: 'Lots' },
  { value: 'types', label: 'Violation types' },
];

export default function Lots({ navigation, route }) {
  const { show, add, q } = route.params ?? {};
  const isWide = useIsWide();
  const { data: lots } = useAllLotsQuery();
  const [openType, setOpenType] = useState(null);
  const showsTypes = show === 'types';
  const openLot = ({ id }) => navigation.navigate('LotEditor', { id });
  const action = showsTypes
    ? { icon: 'add', label: 'Add type', onPress: () => navigation.setParams({ add: 'type' }) }
    : { icon: 'add', label: 'Add lot', onPress: () => openLot({ id: 'new' }) };

  const header = (
    <>
      <SetupSteps />
      <Toolbar>
        <Segmented
          label="Show"
          options={VIEWS}
          value={showsTypes ? 'types' : 'lots'}
          onChange={(view) => navigation.setParams({ show: view })}
          style={isWide ? styles.views : styles.whole}
        />
        {!showsTypes && (q || lots?.length > LOTS_AT_A_GLANCE) ? (
          <SearchField ofNames label="Search lots" value={q} onSearch={(text) => navigation.setParams({ q: text })} />
        ) : null}
      </Toolbar>
    </>
  );

  return (
    <Screen layout="fill" action={action}>
      {showsTypes ? (
        <TypeList header={header} onOpen={setOpenType} />
      ) : (
        <LotList header={header} search={q} onOpen={openLot} />
      )}
      {add ? <TypeDialog onClose={() => navigation.setParams({ add: undefined })} /> : null}
      {openType ? <TypeDialog type={openType} onClose={() => setOpenType(null)} /> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { width: 320 },
  whole: { width: '100%' },
});
