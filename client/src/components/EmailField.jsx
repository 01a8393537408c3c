import Field from './Field.jsx';

export default function EmailField(props) {
  return <Field label="Your email" type="email" autoComplete="email" autoCapitalize="none" {...props} />;
}
