import { randomUUID } from 'node:crypto';
import { eventually, renderApp } from './app';

export const inMinutes = (minutes) => new Date(Date.now() + minutes * 60_000).toISOString();

/** Feeds the local partner a payment that runs for an hour either side of now, unless `fields` say otherwise. */
export function feed({ manager }, fields) {
  const record = { kind: 'mobile_payment', ref: randomUUID(), valid_from: inMinutes(-60), valid_until: inMinutes(60) };
  return manager.post('/partner/records', { records: [{ ...record, state: 'CA', ...fields }] });
}

/** Opens the app as the operator's officer, on shift, with the phone's index loaded. */
export async function startPatrol({ admin, officer }) {
  await admin.patch('/operator', { default_state: 'CA' });
  const app = await renderApp(officer);
  await app.press('Start shift');
  await app.screen.findByText(/^Ready for offline lookups/);

  async function lookUp(plate) {
    await app.type('Plate', plate);
    app.fireEvent(await app.screen.findByLabelText('Plate'), 'submitEditing');
    await app.screen.findByTestId('verdict');
  }

  /** Waits until the phone has caught up with the server. */
  async function sync() {
    await app.store.dispatch(require('../../store/reference/refresh').refreshReference());
    await app.store.dispatch(require('../../store/plates').syncPlates());
  }

  async function saveTicket() {
    await app.press('Issue violation');
    await app.press('Take photo');
    await app.screen.findByText(/^Photos \(1 of/);
    await app.press('Save ticket');
  }

  const issueButton = () => app.screen.getByRole('button', { name: 'Issue violation' });
  const nextPlate = () => app.press('Next plate').then(() => eventually(() => !app.screen.queryByTestId('verdict')));
  return { ...app, see: (text) => app.screen.findByText(text), lookUp, nextPlate, sync, saveTicket, issueButton };
}
