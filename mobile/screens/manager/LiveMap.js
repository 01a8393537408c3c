import { useCallback, useMemo, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import GroupCounts from '../../components/live/GroupCounts';
import LiveFilters from '../../components/live/LiveFilters';
import LiveHeading from '../../components/live/LiveHeading';
import NobodyShown from '../../components/live/NobodyShown';
import OfficerList from '../../components/live/OfficerList';
import OfficerPins from '../../components/live/OfficerPins';
import OfficerRow from '../../components/live/OfficerRow';
import { countsOf } from '../../components/live/officerStatus';
import { useLiveOfficers } from '../../components/live/useLiveOfficers';
import LoadError from '../../components/LoadError';
import { cornersOf, LotOutlines, MapCanvas } from '../../components/map';
import CrowdDialog from '../../components/map/CrowdDialog';
import { isOneSpot } from '../../components/map/gather';
import MapWithPanel from '../../components/map/MapWithPanel';
import Screen from '../../components/Screen';
import { selectLots, selectOperator, selectTypes } from '../../store/reference/selectors';

/** A new operator has nobody to watch yet, so the card with its first steps starts open. */
const selectIsUnready = (state) =>
  Boolean(selectOperator(state)) && (selectLots(state).length === 0 || selectTypes(state).length === 0);

export default function LiveMap({ navigation, route: { params } }) {
  const lotId = params?.lot_id;
  const [group, setGroup] = useState();
  const [search, setSearch] = useState('');
  const [crowd, setCrowd] = useState(null);
  const isUnready = useSelector(selectIsUnready);
  const [chosenOpen, setOpen] = useState(null);
  const { query, onShift, shown } = useLiveOfficers({ lotId, group, search });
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
        summary={query.data && <GroupCounts {...countsOf(onShift)} chosen={group} onChoose={setGroup} />}
        filters={<LiveFilters lotId={lotId} search={search} onLot={setLot} onSearch={setSearch} />}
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
          header={query.data && query.error ? <LoadError query={query} stale /> : null}
          empty={<NobodyShown query={query} onClear={(lotId || group || search) && clearFilters} />}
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
