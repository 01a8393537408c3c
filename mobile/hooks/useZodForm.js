import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useAction } from './useAction';

/** A form checked by the schema that the server uses. `submit` runs `onValid`; FormError shows what that throws. */
export function useZodForm(schema, defaultValues, onValid) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { run, busy, error } = useAction(() => form.handleSubmit((values) => onValid(values))());
  return { ...form, submit: run, submitting: busy, submitError: error };
}
