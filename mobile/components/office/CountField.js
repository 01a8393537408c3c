import TextField from '../form/TextField';

/** A whole number, or null when empty. Other text is passed on as it is, for the schema to refuse. */
export default function CountField({ value, onChange, error, ...props }) {
  const type = (text) => onChange(/^\d{1,9}$/.test(text) ? Number(text) : text || null);
  const shownError = error && typeof value !== 'number' ? 'Enter a whole number.' : error;
  return <TextField inputMode="numeric" value={value} onChange={type} error={shownError} {...props} />;
}
