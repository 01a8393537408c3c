import SelectField from './SelectField';
import TextField from './TextField';

/** Browsers can list the time zones. Hermes cannot, so on a phone the name is typed. */
export default function TimeZoneField(props) {
  if (!Intl.supportedValuesOf) {
    return <TextField autoCapitalize="none" autoCorrect={false} placeholder="America/New_York" {...props} />;
  }
  const zones = [...new Set([props.value, ...Intl.supportedValuesOf('timeZone')])].sort();
  return <SelectField options={zones.map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') }))} {...props} />;
}
