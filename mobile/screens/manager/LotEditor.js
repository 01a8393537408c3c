import { useMemo } from 'react';
import EmptyState from '../../components/EmptyState';
import LotForm from '../../components/office/lots/LotForm';
import PendingScreen from '../../components/office/PendingScreen';
import Screen from '../../components/Screen';
import { useAllLotsQuery, useAllTypesQuery } from '../../store/office/lots';

/** `id` is a lot's, or "new". */
export default function LotEditor({ route }) {
  const { id } = route.params;
  const lots = useAllLotsQuery();
  const types = useAllTypesQuery();
  const neighbours = useMemo(() => lots.data?.filter((lot) => lot.id !== id), [lots.data, id]);
  const pending = [lots, types].find((query) => !query.data);
  if (pending) return <PendingScreen query={pending} />;

  const lot = lots.data.find((each) => each.id === id);
  if (lot || id === 'new') return <LotForm key={id} lot={lot} neighbours={neighbours} types={types.data} />;
  return (
    <Screen>
      <EmptyState icon="shapes-outline" title="No such lot" message="Go back and choose one from the list." />
    </Screen>
  );
}
