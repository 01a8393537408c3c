import { formatCount } from '../../utils/format';
import Banner from '../Banner';
import { trackingGapOf, writeFigure } from './catalogue';

const UNTRACKED = 'With no positions, active time counts only the minutes around lookups and violations.';

/** What a reader must know before judging anyone by these figures. */
export default function FigureCaveats({ figures }) {
  const { mocked_pings, pings } = figures;
  const gap = trackingGapOf(figures);
  const partly = `Positions cover ${writeFigure(figures, 'signal_coverage')} of this time. Distance, active time and lot covered miss the rest, so they may be too low.`;
  return (
    <>
      {mocked_pings > 0 && (
        <Banner
          tone="alert"
          title="Mock locations"
          message={`${formatCount(mocked_pings)} of ${formatCount(pings)} positions came from an app that sets the phone’s location. They are counted in these figures.`}
        />
      )}
      {gap && <Banner icon="cloud-offline-outline" title={gap} message={pings > 0 ? partly : UNTRACKED} />}
    </>
  );
}
