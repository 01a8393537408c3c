import { tones } from '../../../theme';
import { countOf } from '../../../utils/format';
import Banner from '../../Banner';
import Button from '../../Button';
import Text from '../../Text';

/** How an import ended. Where the server could not tell what a file means, it asks, and `onAnswer` gets the option. */
export default function ImportOutcome({ name, result, error, onAnswer }) {
  const answer = (title, option) => <Button title={title} variant="secondary" onPress={() => onAnswer(option)} />;

  if (result) {
    return (
      <>
        <Banner
          tone="paid"
          title={`${result.still_storing ? 'Accepted' : 'Imported'} ${countOf(result.imported, 'row')}`}
          message={result.still_storing ? `${name} is still being stored. It will all appear within minutes.` : name}
        />
        {result.ignored_columns ? (
          <Banner title="Columns that were not read" message={result.ignored_columns.join(', ')} />
        ) : null}
      </>
    );
  }

  if (error.code === 'ambiguous_dates') {
    const { line, value, readings } = error.details;
    return (
      <>
        <Banner
          tone="alert"
          icon="help-circle"
          title={`Which day is ${value}?`}
          message={`It is on line ${line} of ${name}. Your answer applies to every date in the file.`}
        />
        {answer(`${readings.mdy} (month first)`, { date_order: 'mdy' })}
        {answer(`${readings.dmy} (day first)`, { date_order: 'dmy' })}
      </>
    );
  }

  if (error.code === 'bad_rows') {
    const { rows, more } = error.details;
    const lines = rows.map(({ line, problem }) => `Line ${line}: ${problem}.`);
    return (
      <Banner tone="error" title={`Nothing was imported from ${name}`}>
        {[...lines, ...(more ? ['More bad rows follow.'] : [])].map((line) => (
          <Text key={line} variant="secondary" color={tones.error.color}>
            {line}
          </Text>
        ))}
      </Banner>
    );
  }

  return (
    <>
      <Banner tone="error" title={`Could not import ${name}`} message={error.message} />
      {error.code === 'wrong_encoding'
        ? answer('It is from Excel on Windows, in a Western language', { encoding: 'windows-1252' })
        : null}
    </>
  );
}
