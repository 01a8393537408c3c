import { CSV_MAX_BYTES } from '@lotwarden/rules/importLimits.js';
import { useState } from 'react';
import { pickFile, shareFile } from '../../../device/files';
import { useAction } from '../../../hooks/useAction';
import { useImportFileMutation } from '../../../store/office/imports';
import Banner from '../../Banner';
import Button from '../../Button';
import Dialog from '../../Dialog';
import Text from '../../Text';
import ImportOutcome from './ImportOutcome';

const TOO_LARGE = { message: `A file can be ${CSV_MAX_BYTES / 2 ** 20} MB at most. Import it in parts.` };

/** `list` is 'block-list' or 'permits'. */
export default function ImportDialog({ list, title, help, sample, onClose }) {
  const [importFile] = useImportFileMutation();
  const [attempt, setAttempt] = useState(null);

  const sending = useAction(async (file, options) => {
    setAttempt(null);
    const { data, error } =
      file.size > CSV_MAX_BYTES ? { error: TOO_LARGE } : await importFile({ list, file, options });
    setAttempt({ file, options, result: data, error });
  });
  const choosing = useAction(async () => {
    // Phones know CSV files under too many types to filter by one.
    const file = await pickFile();
    if (file) await sending.run(file, {});
  });
  const sharing = useAction(() =>
    shareFile({ name: `${list}-sample.csv`, type: 'text/csv', bytes: new TextEncoder().encode(sample) }),
  );
  const deviceError = choosing.error ?? sharing.error;

  return (
    <Dialog title={title} onClose={onClose}>
      {attempt ? (
        <ImportOutcome
          name={attempt.file.name}
          result={attempt.result}
          error={attempt.error}
          onAnswer={(option) => sending.run(attempt.file, { ...attempt.options, ...option })}
        />
      ) : (
        <Text>{help} If a row is bad, nothing is imported.</Text>
      )}
      {deviceError ? <Banner tone="error" message={deviceError.message} /> : null}
      {attempt?.result ? (
        <Button title="Done" onPress={onClose} />
      ) : (
        <>
          <Button
            title={attempt ? 'Choose a file again' : 'Choose a CSV file'}
            icon="document-outline"
            variant={attempt?.error.code === 'ambiguous_dates' ? 'text' : 'primary'}
            busy={sending.busy}
            onPress={choosing.run}
          />
          <Button title="Get a sample file" icon="download-outline" variant="text" onPress={sharing.run} />
        </>
      )}
    </Dialog>
  );
}
