import { metresBetween } from '@lotwarden/rules/tracking/geo.js';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import GroupCounts from '../../components/live/GroupCounts';
import LiveFilters from '../../components/live/LiveFilters';
import LiveHeading from '../../components/live/LiveHeading';
import NobodyShown from '../../components/live/NobodyShown';
import OfficerList from '../../components/live/OfficerList';
import OfficerPins from '../../components/live/OfficerPins';
import OfficersHere from '../../components/live/OfficersHere';
import { useLiveOfficers } from '../../components/live/useLiveOfficers';
import LoadError from '../../components/LoadError';
import { cornersOf, LotOutlines, MapCanvas } from '../../components/map';
import MapWithPanel from '../../components/map/MapWithPanel';
import Screen from '../../components/Screen';
import { selectLots, selectOperator, selectTypes } from '../../store/reference/selectors';

/** Officers this close together would still share a pin after zooming in on them. */
const SAME_SPOT_M = 25;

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
  const { query, now, onShift, shown } = useLiveOfficers({ lotId, group, search });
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
    if (positions.every((position) => metresBetween(position, positions[0]) < SAME_SPOT_M)) setCrowd(officers);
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
        summary={query.data && <GroupCounts officers={onShift} now={now} chosen={group} onChoose={setGroup} />}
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
            <OfficerPins officers={shown} now={now} onOfficerPress={openOfficer} onGroupPress={openGroup} />
          </MapCanvas>
        )}
      >
        <OfficerList
          officers={shown}
          now={now}
          header={query.data && query.error ? <LoadError query={query} stale /> : null}
          empty={<NobodyShown query={query} onClear={(lotId || group || search) && clearFilters} />}
          onPress={openOfficer}
          onLocate={locate}
        />
      </MapWithPanel>
      {crowd && <OfficersHere officers={crowd} now={now} onPress={openOfficer} onClose={() => setCrowd(null)} />}
    </Screen>
  );
}
