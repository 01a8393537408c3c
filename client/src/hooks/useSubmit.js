import { useRef, useState } from 'react';

/**
 * Checks `values` against the schema that the server uses, then calls `send` with the result.
 * `field(name)` gives a Field its props; `failure` is the server's refusal.
 */
export function useSubmit({ schema, values, setValues, send }) {
  const [isChecked, setChecked] = useState(false);
  const [isSending, setSending] = useState(false);
  const [failure, setFailure] = useState(null);
  const isBusy = useRef(false);
  const parsed = schema.safeParse(values);

  async function onSubmit(event) {
    event.preventDefault();
    if (isBusy.current) return;
    setChecked(true);
    setFailure(null);
    if (!parsed.success) {
      event.currentTarget.elements[parsed.error.issues[0].path[0]].focus();
      return;
    }
    isBusy.current = true;
    setSending(true);
    try {
      await send(parsed.data);
    } catch (error) {
      setFailure(error);
    } finally {
      isBusy.current = false;
      setSending(false);
    }
  }

  const field = (name) => ({
    name,
    value: values[name],
    error: isChecked && parsed.error?.issues.find((issue) => issue.path[0] === name)?.message,
    onChange: (event) => setValues({ ...values, [name]: event.target.value }),
  });

  return { field, onSubmit, isSending, failure };
}
