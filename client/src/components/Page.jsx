import { useEffect, useRef } from 'react';
import './Page.css';

/** Focus moves to a new title, so that a screen reader announces the page as it would after a page load. */
export default function Page({ title, lead, children }) {
  const heading = useRef();
  useEffect(() => {
    document.title = title;
    heading.current.focus({ preventScroll: true });
    window.scrollTo(0, 0);
  }, [title]);

  return (
    <div className="stack">
      <div className="stack stack-tight">
        <h1 className="page-title" ref={heading} tabIndex={-1}>
          {title}
        </h1>
        {lead && <p className="page-lead">{lead}</p>}
      </div>
      {children}
    </div>
  );
}
