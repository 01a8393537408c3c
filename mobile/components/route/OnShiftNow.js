import { freshnessOf } from '@lotwarden/rules/tracking/freshness.js';
import { useNow } from '../../hooks/useNow';
import Chip from '../Chip';
import { ageOf, seenWords } from '../live/officerStatus';

const TONES = { green: 'paid', amber: 'alert', grey: 'neutral', none: 'neutral' };

/** Says that a shift is still running, so that its figures are not final, and how old its last position is. */
export default function OnShiftNow({ position }) {
  const now = useNow();
  const seen = position ? `last position ${seenWords(ageOf(position, now)).toLowerCase()}` : 'no position yet';
  return <Chip icon="radio" tone={TONES[freshnessOf(position, now)]} label={`On shift now, ${seen}`} />;
}
