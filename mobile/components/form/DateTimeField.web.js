import { unstable_createElement as createElement } from 'react-native-web';
import FieldFrame, { controlStyle } from './FieldFrame';

export default function DateTimeField({ value, onChange, mode = 'datetime', ...frame }) {
  return (
    <FieldFrame {...frame}>
      {createElement('input', {
        type: mode === 'date' ? 'date' : 'datetime-local',
        'aria-label': frame.label,
        'aria-invalid': Boolean(frame.error),
        value: value ?? '',
        onChange: (event) => onChange(event.target.value),
        style: { ...controlStyle(frame.error), borderStyle: 'solid', boxSizing: 'border-box', width: '100%' },
      })}
    </FieldFrame>
  );
}
