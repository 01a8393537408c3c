import { StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Disc from '../../components/Disc';
import ShiftFigures from '../../components/figures/ShiftFigures';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import ShiftEndNotice from '../../components/shift/ShiftEndNotice';
import SyncNotice from '../../components/shift/SyncNotice';
import Text from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useOwnRoute } from '../../hooks/useOwnRoute';
import { space } from '../../theme';

const ALL_SENT = <Banner icon="cloud-done-outline" message="All sent. Your manager sees these same figures." />;

export default function ShiftSummary({ navigation, route: { params } }) {
  const format = useFormat();
  const query = useOwnRoute(params.id);
  return (
    <Screen footer={<Button title="Done" onPress={() => navigation.navigate('Patrol')} />}>
      <QueryState query={query}>
        {({ shift, figures }) => (
          <>
            <Card style={styles.heading}>
              <Disc icon={shift.ended_at ? 'checkmark' : 'walk'} tone="brand" size={52} />
              <View style={styles.words}>
                <Text variant="title">{shift.ended_at ? 'Shift ended' : 'On shift'}</Text>
                <Text>{shift.lot_name}</Text>
                <Text variant="secondary">
                  {format.date(shift.started_at)} · {format.hours(shift)}
                </Text>
              </View>
            </Card>
            <ShiftEndNotice shift={shift} />
            <SyncNotice settled={ALL_SENT} />
            <ShiftFigures figures={figures} onPage />
            <Button
              variant="secondary"
              icon="map-outline"
              title="Route and violations"
              onPress={() => navigation.navigate('MyShift')}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1, gap: 2 },
});
