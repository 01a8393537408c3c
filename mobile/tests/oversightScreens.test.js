import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { openShift, pingAt, sendPings, walkShift } from '../../e2e/support/walkedShift';
import { phone, renderApp, seedOperator, withServer } from './support/app';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

const server = withServer();
const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

beforeEach(() => {
  Constants.expoConfig.extra.hasAndroidMapsKey = true;
});

test('the live map lists an officer with no location, then follows pushed positions until the shift ends', async () => {
  const { manager, officer, lot } = await seedOperator(server);
  const shift = await openShift(officer, lot);
  const { screen } = await renderApp(manager);
  await screen.findByText('No location · North Lot');

  const ping = pingAt(10, 10, Date.now() - 11 * 60_000);
  await sendPings(officer, shift, ping);
  expect(await screen.findByLabelText(/^Test Officer, TO, 1\d min/)).toHaveProp('coordinate', coordinateOf(ping));
  expect(screen.getByLabelText('1 Over 10 min')).toBeOnTheScreen();

  await officer.post(`/shifts/${shift.id}/end`, {});
  await screen.findByText('Nobody is on shift');
});

test('only Android needs a maps key, and without one it mounts no map and keeps the list', async () => {
  Constants.expoConfig.extra.hasAndroidMapsKey = false;
  const { manager, officer, lot } = await seedOperator(server);
  await openShift(officer, lot, false);
  const { screen, fireEvent } = await renderApp(manager);
  await screen.findByText('Test Officer');
  expect(screen.queryAllByTestId('native-map')).toHaveLength(Platform.OS === 'android' ? 0 : 1);

  fireEvent.press(screen.getByText('Test Officer'));
  fireEvent.press(await screen.findByLabelText('No data Distance'));
  await screen.findByText(/does not mean that the officer stood still/);
});

test('productivity exports CSV and leads to a replay of the pings and violations', async () => {
  const seeded = await seedOperator(server);
  const { runs, violations } = await walkShift(seeded);
  const { screen, press, waitFor } = await renderApp(seeded.manager);
  await press('Figures', 'tab');
  await screen.findByLabelText('8.0 Violations per hour');
  await press('Export CSV');
  await press('Export');
  await waitFor(() => expect(phone.shared).toHaveLength(1));

  await press(/^Test Officer/);
  await press(/North Lot/);
  const lines = await screen.findAllByTestId('route-line');
  expect(lines.map((line) => line.props.coordinates)).toEqual(runs.map((run) => run.map(coordinateOf)));
  expect(screen.getByTestId('route-silence')).toHaveProp('lineDashPattern');
  expect(await screen.findByLabelText(/^Violation 2: WALK2/)).toHaveProp('coordinate', coordinateOf(violations[1]));

  await press('Play');
  await screen.findByLabelText('Position in the replay');
});
