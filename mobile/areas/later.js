/*
 * What looking up a plate and writing a ticket can do without. The web build fetches it behind the first screen.
 * It is one file because Expo puts whatever two such files share, Leaflet for one, back into the first load.
 * Each part is a function, so that its code runs only once it is shown.
 */
export const parts = {
  BlockList: () => require('../screens/manager/BlockList'),
  DisputeReview: () => require('../screens/manager/DisputeReview'),
  Disputes: () => require('../screens/manager/Disputes'),
  Events: () => require('../screens/manager/Events'),
  LiveMap: () => require('../screens/manager/LiveMap'),
  LotEditor: () => require('../screens/manager/LotEditor'),
  Lots: () => require('../screens/manager/Lots'),
  Mail: () => require('../screens/manager/Mail'),
  OfficerDetail: () => require('../screens/manager/OfficerDetail'),
  Permits: () => require('../screens/manager/Permits'),
  Productivity: () => require('../screens/manager/Productivity'),
  ProductivityShifts: () => require('../screens/manager/ProductivityShifts'),
  Settings: () => require('../screens/manager/Settings'),
  Team: () => require('../screens/manager/Team'),
  ViolationRecord: () => require('../screens/manager/ViolationRecord'),
  Violations: () => require('../screens/manager/Violations'),
  MyShift: () => require('../screens/officer/MyShift'),
  ShiftSummary: () => require('../screens/officer/ShiftSummary'),
  LiveCount: () => require('../components/live/LiveCount'),
};
