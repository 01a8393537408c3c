import { Link } from 'react-router';
import './Button.css';

/** A link when it has `to`. A busy button keeps the focus, which a disabled one would lose. */
export default function Button({ look = 'primary', to, isBusy, ...rest }) {
  const className = `button button-${look}`;
  if (to) return <Link className={className} to={to} {...rest} />;
  return <button className={className} type="button" aria-disabled={isBusy} {...rest} />;
}
