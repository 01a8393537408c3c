import SelectField from '../../form/SelectField';
import TimeZoneField from '../../form/TimeZoneField';
import CountField from '../CountField';
import MoneyField from '../MoneyField';
import { STATE_OPTIONS } from '../options';
import ColorField from './ColorField';

/** The props of each setting's Field, by the section that it stands in. */
export const FIELD_GROUPS = {
  operator: [
    { name: 'name', label: 'Name', autoCapitalize: 'words' },
    { name: 'timezone', label: 'Time zone', as: TimeZoneField },
    { name: 'default_state', label: 'Usual plate state', as: SelectField, options: STATE_OPTIONS },
  ],
  fines: [
    { name: 'late_fee_cents', label: 'Late fee ($)', as: MoneyField, hint: 'Tickets already issued keep theirs.' },
    { name: 'late_after_days', label: 'Days to pay', as: CountField, hint: 'The late fee is added after that.' },
    {
      name: 'repeat_offender_count',
      label: 'Repeat offender from',
      as: CountField,
      hint: 'With this many open violations, a lookup says so.',
    },
  ],
  portal: [
    { name: 'brand_color', label: 'Colour', as: ColorField, hint: 'Such as #512DA8.' },
    {
      name: 'payment_instructions',
      label: 'Payment instructions',
      multiline: true,
      hint: 'How to pay without a card: an address, opening hours, a phone number.',
    },
  ],
  maps: [
    {
      name: 'tile_url',
      label: 'Map tile address',
      inputMode: 'url',
      autoCapitalize: 'none',
      autoCorrect: false,
      hint: 'Such as https://tiles.example.com/{z}/{x}/{y}.png. Left empty, maps show your lots on a plain grid.',
    },
    { name: 'tile_attribution', label: 'Map credit', hint: 'The line that your tile provider asks you to show.' },
  ],
  privacy: [
    {
      name: 'retention_days',
      label: 'Keep routes for (days)',
      as: CountField,
      hint: 'Officers’ positions are deleted for good after that. Left empty, they are kept.',
    },
  ],
};

export const FIELD_NAMES = Object.values(FIELD_GROUPS).flatMap((fields) => fields.map(({ name }) => name));
