import { useState } from 'react';
import { Keyboard, Pressable } from 'react-native';
import Button from '../Button';
import Dialog from '../Dialog';
import FieldValue from './FieldValue';

/** A pill that opens one of iOS's inline pickers in a dialog. */
export default function PickerDialog({ label, text, icon, error, onOpen, children }) {
  const [open, setOpen] = useState(false);

  function show() {
    Keyboard.dismiss();
    onOpen?.();
    setOpen(true);
  }

  return (
    <>
      <Pressable role="button" aria-label={label} aria-valuetext={text} onPress={show}>
        <FieldValue text={text} icon={icon} error={error} />
      </Pressable>
      <Dialog visible={open} title={label} onClose={() => setOpen(false)}>
        {children}
        <Button title="Done" onPress={() => setOpen(false)} />
      </Dialog>
    </>
  );
}
