import TrackingStatus from '../components/shift/TrackingStatus';

export default { screens: [], OfficerBanner: TrackingStatus };
