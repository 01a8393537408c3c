import { useState } from 'react';
import { useObjectUrl } from '../hooks/useObjectUrl.js';
import Button from './Button.jsx';
import './ChosenImage.css';

export default function ChosenImage({ file, onRemove }) {
  const source = useObjectUrl(file);
  // Most browsers cannot draw HEIC, which the server takes all the same.
  const [canDraw, setCanDraw] = useState(true);
  return (
    <div className="chosen">
      {source && canDraw && <img src={source} alt="" onError={() => setCanDraw(false)} />}
      <span>{file.name}</span>
      <Button look="quiet" aria-label={`Remove ${file.name}`} onClick={onRemove}>
        Remove
      </Button>
    </div>
  );
}
