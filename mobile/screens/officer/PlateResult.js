import { vehicleQuery } from '@lotwarden/rules/schemas/vehicles.js';
import EmptyState from '../../components/EmptyState';
import VehicleResult from '../../components/lookup/VehicleResult';
import Screen from '../../components/Screen';

export default function PlateResult({ navigation, route }) {
  // On the web the vehicle comes from an address, which anyone can edit.
  const { data: vehicle, error } = vehicleQuery.safeParse(route.params);
  if (vehicle) return <VehicleResult key={`${vehicle.state} ${vehicle.plate}`} {...vehicle} />;
  return (
    <Screen>
      <EmptyState
        icon="search-outline"
        title="That is not a plate"
        message={error.issues[0].message}
        action={{ title: 'Back to Patrol', onPress: () => navigation.popTo('Tabs', { screen: 'Patrol' }) }}
      />
    </Screen>
  );
}
