import { useState } from 'react';
import { useObjectUrl } from '../hooks/useObjectUrl.js';
import { useResource } from '../hooks/useResource.js';
import './TicketPhoto.css';

/** Photos are private, so each is fetched with the ticket's token. Pressing one enlarges it. */
export default function TicketPhoto({ url, token, label }) {
  const { data, error, reload } = useResource(url, token, 'blob');
  const source = useObjectUrl(data);
  const [isLarge, setLarge] = useState(false);

  if (!source) {
    return (
      <button className="photo" type="button" disabled={!error} onClick={reload}>
        {error ? "The photo didn't load. Try again" : 'Loading photo…'}
      </button>
    );
  }
  return (
    <button className="photo" type="button" aria-expanded={isLarge} onClick={() => setLarge(!isLarge)}>
      <img src={source} alt={label} />
    </button>
  );
}
