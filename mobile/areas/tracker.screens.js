import TrackingStatus from '../components/shift/TrackingStatus';
import MyShift from '../screens/officer/MyShift';
import ShiftSummary from '../screens/officer/ShiftSummary';

// Not loaded on first use, as that may come with no signal.
export default {
  screens: [
    { name: 'MyShift', path: 'my-shift', title: 'My shift', component: MyShift },
    { name: 'ShiftSummary', path: 'my-shift/:id/summary', title: 'Shift summary', component: ShiftSummary },
  ],
  OfficerBanner: TrackingStatus,
};
