/** A phone's navigators put a covered screen out of reach by themselves. */
export default function Backstage({ children }) {
  return children;
}
