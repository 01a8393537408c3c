import History from '../screens/officer/History';
import IssueViolation from '../screens/officer/IssueViolation';
import Queue from '../screens/officer/Queue';
import TicketPreview from '../screens/officer/TicketPreview';

const flag = (text) => text === 'true';

export default {
  screens: [
    {
      name: 'IssueViolation',
      path: 'issue',
      title: 'Issue violation',
      component: IssueViolation,
      parse: { no_plate: flag },
    },
    { name: 'TicketPreview', path: 'ticket/:client_uuid', title: 'Ticket', component: TicketPreview },
    { name: 'History', path: 'history', title: 'History', component: History, parse: { only_open: flag } },
    { name: 'Queue', path: 'queue', title: 'Queue', component: Queue, icon: 'cloud-upload-outline' },
  ],
};
