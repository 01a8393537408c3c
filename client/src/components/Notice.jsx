import './Notice.css';

const GLYPHS = {
  good: 'm8 12.5 2.8 2.8L16 9.5',
  waiting: 'M12 7v5l3 2',
  alert: 'M12 7.5v5m0 3.7v.1',
  error: 'M12 7.5v5m0 3.7v.1',
  plain: 'M12 11.5v5m0-8.7v.1',
};

export default function Notice({ tone = 'plain', title, role = tone === 'error' ? 'alert' : undefined, children }) {
  return (
    <div className={`notice notice-${tone}`} role={role}>
      <svg viewBox="0 0 24 24" aria-hidden="true">
        <circle cx="12" cy="12" r="10" />
        <path d={GLYPHS[tone]} />
      </svg>
      <div>
        {title && <p className="notice-title">{title}</p>}
        <p className="as-typed">{children}</p>
      </div>
    </div>
  );
}
