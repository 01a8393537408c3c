import { colors } from '../theme';
import './rangeInput.css';

/** The browser's own range input, which the keyboard and screen readers can work. */
export default function RangeInput({ label, valueText, value, max, onChange }) {
  return (
    <input
      type="range"
      className="range-input"
      style={{ '--thumb': colors.wordmark }}
      aria-label={label}
      aria-valuetext={valueText}
      value={value}
      max={max}
      step="any"
      onChange={(event) => onChange(event.target.valueAsNumber)}
    />
  );
}
