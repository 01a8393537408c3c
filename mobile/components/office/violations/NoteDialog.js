import { useActOnViolationMutation } from '../../../store/office/violations';
import Field from '../../form/Field';
import Text from '../../Text';
import FormDialog from '../FormDialog';

/** An action on a violation that needs a few words for the record, in the field `name`. `request` is the rest of it. */
export default function NoteDialog({ request, message, name, label, ...dialog }) {
  const [act] = useActOnViolationMutation();
  const save = (words) => act({ ...request, ...words }).unwrap();
  return (
    <FormDialog defaults={{ [name]: '' }} onSave={save} {...dialog}>
      {(form) => (
        <>
          <Text>{message}</Text>
          <Field
            multiline
            form={form}
            name={name}
            label={label}
            hint="Kept with your name. The driver never sees it."
          />
        </>
      )}
    </FormDialog>
  );
}
