import { useId } from 'react';
import './Field.css';

export default function Field({ label, hint, error, as: Control = 'input', ...rest }) {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <Control id={id} required aria-invalid={Boolean(error)} aria-describedby={`${id}-error ${id}-hint`} {...rest} />
      <p id={`${id}-error`} className="field-error">
        {error}
      </p>
      <p id={`${id}-hint`} className="soft">
        {hint}
      </p>
    </div>
  );
}
