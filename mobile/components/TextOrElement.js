import Text from './Text';

/** Lets a part take either plain words or an element of the caller's own. */
export default function TextOrElement({ children, ...props }) {
  if (children === '') return null;
  return typeof children === 'string' || typeof children === 'number' ? <Text {...props}>{children}</Text> : children;
}
