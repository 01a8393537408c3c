import Banner from '../Banner';

export default function FormError({ form }) {
  return form.submitError ? <Banner tone="error" message={form.submitError.message} /> : null;
}
