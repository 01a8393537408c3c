import More from '../screens/account/More';
import History from '../screens/officer/History';
import IssueViolation from '../screens/officer/IssueViolation';
import Patrol from '../screens/officer/Patrol';
import PlateResult from '../screens/officer/PlateResult';
import Queue from '../screens/officer/Queue';
import TicketPreview from '../screens/officer/TicketPreview';
import { laterScreen } from './laterScreen';

/*
 * Every signed-in screen: the least role that may open it, its route, its address under /app and its heading. Then:
 *
 *   component   the screen. Without one, it is found by its name in later.js
 *   parse       how its address's parameters are read
 *   icon        lists it in the side rail and under More
 *   over        the tab that lies under it when it is opened by its address
 *   drawer      opens it beside the page on a wide screen
 */
const screenFor = (role) => (name, path, title, options) => ({
  role,
  name,
  path,
  title,
  component: laterScreen(name),
  ...options,
});
const [officer, manager, admin] = ['officer', 'manager', 'admin'].map(screenFor);
const flag = (text) => text === 'true';

export const screens = [
  manager('LiveMap', 'map', 'Live map'),
  manager('OfficerDetail', 'officers/:officer_id', 'Route replay'),
  manager('Productivity', 'productivity', 'Productivity'),
  manager('ProductivityShifts', 'productivity/shifts', 'Shifts', { over: 'Productivity' }),
  manager('Violations', 'violations', 'Violations'),
  officer('ViolationRecord', 'violations/:id', 'Violation', { over: 'Violations', drawer: true }),
  manager('BlockList', 'block-list', 'Block list', { icon: 'hand-left-outline' }),
  manager('Events', 'events', 'Events', { icon: 'calendar-outline' }),
  manager('Permits', 'permits', 'Permits', { icon: 'card-outline' }),
  manager('Lots', 'lots', 'Lots & rules', { icon: 'shapes-outline' }),
  manager('LotEditor', 'lots/:id', 'Lot', { over: 'Lots' }),
  admin('Team', 'team', 'Team', { icon: 'people-outline' }),
  admin('Settings', 'settings', 'Settings', { icon: 'settings-outline' }),
  manager('Disputes', 'disputes', 'Disputes'),
  manager('DisputeReview', 'disputes/:id', 'Dispute', { over: 'Disputes' }),
  manager('Mail', 'mail', 'Mail', { icon: 'mail-outline' }),

  officer('Patrol', 'patrol', 'Patrol', { component: Patrol, icon: 'search-outline' }),
  officer('PlateResult', 'plate/:state/:plate', 'Plate result', { component: PlateResult, over: 'Patrol' }),
  officer('MyShift', 'my-shift', 'My shift'),
  officer('ShiftSummary', 'my-shift/:id/summary', 'Shift summary'),
  officer('IssueViolation', 'issue', 'Issue violation', {
    component: IssueViolation,
    over: 'Patrol',
    parse: { no_plate: flag },
  }),
  officer('TicketPreview', 'ticket/:client_uuid', 'Ticket', { component: TicketPreview, over: 'Patrol' }),
  officer('History', 'history', 'History', { component: History, parse: { only_open: flag } }),
  officer('Queue', 'queue', 'Queue', { component: Queue, icon: 'cloud-upload-outline' }),
  officer('More', 'more', 'Account', { component: More }),
];
