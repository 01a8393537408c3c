import { useState } from 'react';
import LotList from '../../components/office/lots/LotList';
import TypeDialog from '../../components/office/lots/TypeDialog';
import TypeList from '../../components/office/lots/TypeList';
import SetupSteps from '../../components/office/SetupSteps';
import Screen from '../../components/Screen';
import Segmented from '../../components/Segmented';

const VIEWS = [
  { value: 'lots', label: 'Lots' },
  { value: 'types', label: 'Violation types' },
];

export default function Lots({ navigation, route }) {
  const { show, add } = route.params ?? {};
  const [openType, setOpenType] = useState(null);
  const showsTypes = show === 'types';
  const openLot = ({ id }) => navigation.navigate('LotEditor', { id });
  const action = showsTypes
    ? { icon: 'add', label: 'Add type', onPress: () => navigation.setParams({ add: 'type' }) }
    : { icon: 'add', label: 'Add lot', onPress: () => openLot({ id: 'new' }) };

  const header = (
    <>
      <SetupSteps />
      <Segmented
        label="Show"
        options={VIEWS}
        value={showsTypes ? 'types' : 'lots'}
        onChange={(view) => navigation.setParams({ show: view })}
      />
    </>
  );

  return (
    <Screen layout="fill" action={action}>
      {showsTypes ? <TypeList header={header} onOpen={setOpenType} /> : <LotList header={header} onOpen={openLot} />}
      {add ? <TypeDialog onClose={() => navigation.setParams({ add: undefined })} /> : null}
      {openType ? <TypeDialog type={openType} onClose={() => setOpenType(null)} /> : null}
    </Screen>
  );
}
