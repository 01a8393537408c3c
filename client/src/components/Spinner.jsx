import './Spinner.css';

export default function Spinner({ label }) {
  return (
    <p className="spinner" role="status">
      {label}
    </p>
  );
}
