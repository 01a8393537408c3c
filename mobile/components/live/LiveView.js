import { memo, useCallback, useMemo, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectLots, selectOperator, selectTypes } from '../../store/reference/selectors';
import { cornersOf, LotOutlines, MapCanvas } from '../map';
import CrowdDialog from '../map/CrowdDialog';
import { isOneSpot } from '../map/gather';
import MapWithPanel from '../map/MapWithPanel';
import Screen from '../Screen';
import LiveFilters from './LiveFilters';
import LiveHeading from './LiveHeading';
import LiveSummary from './LiveSummary';
import NobodyShown from './NobodyShown';
import OfficerList from './OfficerList';
import OfficerPins from './OfficerPins';
import OfficerRow from './OfficerRow';
import { useLiveOfficers } from './useLiveOfficers';

/** A new operator has nobody to watch yet, so the card with its first steps starts open. */
const selectIsUnready = (state) =>
  Boolean(selectOperator(state)) && (selectLots(state).length === 0 || selectTypes(state).length === 0);

/** The Live Map screen's map, list and filters, over the `query` of open shifts. */
function LiveView({ query, lotId, navigation }) {
  const [group, setGroup] = useState();
  const [search, setSearch] = useState('');
  const [crowd, setCrowd] = useState(null);
  const isUnready = useSelector(selectIsUnready);
  const [chosenOpen, setOpen] = useState(null);
  const { onShift, shown } = useLiveOfficers(query.data, { lotId, group, search });
  const allLots = useSelector(selectLots);
  const lots = useMemo(() => allLots.filter((lot) => !lotId || lot.id === lotId), [allLots, lotId]);
  const map = useRef(null);

  const setLot = useCallback((id) => navigation.setParams({ lot_id: id }), [navigation]);
  const openOfficer = useCallback(
    ({ officer_id, shift_id }) => {
      setCrowd(null);
      navigation.navigate('OfficerDetail', { officer_id, shift_id });
    },
    [navigation],
  );
  const locate = useCallback(({ position }) => {
    setOpen(false);
    map.current?.fitTo([position]);
  }, []);
  const openGroup = useCallback((officers) => {
    const positions = officers.map((officer) => officer.position);
    if (isOneSpot(positions)) setCrowd(new Set(officers.map((officer) => officer.shift_id)));
    else map.current.fitTo(positions);
  }, []);

  function clearFilters() {
    setLot(undefined);
    setGroup(undefined);
    setSearch('');
  }

  const isFiltered = Boolean(lotId || group || search);
  const positions = shown.map((officer) => officer.position).filter(Boolean);
  const framedLots = useMemo(() => lots.map((lot) => ({ id: lot.id, corners: cornersOf(lot.boundary) })), [lots]);
  const patrolled = new Set(shown.map((officer) => officer.lot_id));
  const corners = framedLots
    .filter(({ id }) => patrolled.size === 0 || patrolled.has(id))
    .flatMap((lot) => lot.corners);

  return (
    <Screen layout="fill">
      <MapWithPanel
        name="list and filters"
        open={chosenOpen ?? isUnready}
        onOpenChange={setOpen}
        heading={
          <LiveHeading
            count={query.data ? onShift.length : null}
            filters={[lotId && lots[0]?.name, search && `“${search}”`].filter(Boolean).join(' · ')}
          />
        }
        summary={<LiveSummary query={query} officers={onShift} group={group} onGroup={setGroup} />}
        filters={
          (isFiltered || query.data?.length > 0) && (
            <LiveFilters lotId={lotId} search={search} onLot={setLot} onSearch={setSearch} />
          )
        }
        renderMap={(insets) => (
          <MapCanvas
            ref={map}
            label="Live map"
            fit={[...positions, ...corners]}
            fitKey={[lotId, group, Boolean(query.data), lots.length].join()}
            insets={insets}
          >
            <LotOutlines lots={lots} />
            <OfficerPins officers={shown} onOfficerPress={openOfficer} onGroupPress={openGroup} />
          </MapCanvas>
        )}
      >
        <OfficerList
          officers={shown}
          empty={query.data ? <NobodyShown onClear={isFiltered && clearFilters} /> : null}
          onPress={openOfficer}
          onLocate={locate}
        />
      </MapWithPanel>
      {crowd && (
        <CrowdDialog title="Officers here" onClose={() => setCrowd(null)}>
          {onShift
            .filter((officer) => crowd.has(officer.shift_id))
            .map((officer) => (
              <OfficerRow key={officer.shift_id} officer={officer} onPress={openOfficer} />
            ))}
        </CrowdDialog>
      )}
    </Screen>
  );
}

export default memo(LiveView);
