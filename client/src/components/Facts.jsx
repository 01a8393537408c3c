import './Facts.css';

/** Label and value rows, given as pairs. A row without a value is left out. */
export default function Facts({ rows, hasTotal }) {
  return (
    <dl className={hasTotal ? 'facts facts-summed' : 'facts'}>
      {rows
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  );
}
