import { useState } from 'react';
import { copyText } from '../../device/clipboard';
import Button from '../Button';
import TextField from '../form/TextField';

/** A link or key to pass on. It can be selected too, for browsers that keep their clipboard shut. */
export default function CopyField({ label, value, hint }) {
  const [copied, setCopied] = useState(null);
  const copy = async () => setCopied(await copyText(value).catch(() => false));
  return (
    <>
      <TextField
        readOnly
        selectTextOnFocus
        label={label}
        value={value}
        hint={hint}
        error={copied === false ? 'It could not be copied. Select it and copy it by hand.' : null}
      />
      <Button
        compact
        variant="secondary"
        icon={copied ? 'checkmark' : 'copy-outline'}
        title={copied ? 'Copied' : `Copy ${label.toLowerCase()}`}
        onPress={copy}
      />
    </>
  );
}
