import { useController } from 'react-hook-form';
import TextField from './TextField';

/** Binds a control to one field of a form from useZodForm. */
export default function Field({ form, name, as: Control = TextField, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const focusable = Control === TextField && { ref: field.ref, onBlur: field.onBlur };
  return (
    <Control
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...focusable}
      {...props}
    />
  );
}
