import Field from '../../form/Field';
import Text from '../../Text';
import FormDialog from '../FormDialog';

/** An action that needs a few words for the record, in the field `name`. */
export default function NoteDialog({ message, name, label, ...dialog }) {
  return (
    <FormDialog defaults={{ [name]: '' }} {...dialog}>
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
