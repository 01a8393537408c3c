import { MAX_DISPUTE_IMAGES, MAX_IMAGE_BYTES } from '@lotwarden/rules/schemas/disputes.js';
import { useRef, useState } from 'react';
import Button from './Button.jsx';
import ChosenImage from './ChosenImage.jsx';

const MAX_MEGABYTES = Math.floor(MAX_IMAGE_BYTES / 2 ** 20);
const keyOf = (file) => `${file.name}/${file.size}/${file.lastModified}`;

export default function ImageChooser({ images, onChange }) {
  const input = useRef();
  const group = useRef();
  const [problems, setProblems] = useState([]);

  function add(event) {
    const kept = new Map(images.map((file) => [keyOf(file), file]));
    const found = [];
    for (const file of event.target.files) {
      if (kept.has(keyOf(file))) continue;
      if (file.size > MAX_IMAGE_BYTES) found.push(`${file.name} is larger than ${MAX_MEGABYTES} MB.`);
      else if (kept.size === MAX_DISPUTE_IMAGES) found.push(`${file.name} was left out: ${kept.size} is the most.`);
      else kept.set(keyOf(file), file);
    }
    event.target.value = '';
    change([...kept.values()], found);
  }

  // The button that had the focus may be about to go.
  function change(next, found = []) {
    setProblems(found);
    onChange(next);
    group.current.focus();
  }

  return (
    <div className="stack stack-tight" role="group" aria-labelledby="images-label" ref={group} tabIndex={-1}>
      <strong id="images-label">Photos (optional)</strong>
      <p className="soft">
        Up to {MAX_DISPUTE_IMAGES}, such as a receipt, a permit or a sign. {MAX_MEGABYTES} MB each at most.
      </p>
      {images.map((file) => (
        <ChosenImage key={keyOf(file)} file={file} onRemove={() => change(images.filter((other) => other !== file))} />
      ))}
      {problems.length > 0 && (
        <p className="field-error" role="alert">
          {problems.join(' ')}
        </p>
      )}
      <input ref={input} type="file" accept="image/*,.heic,.heif" multiple hidden onChange={add} />
      {images.length < MAX_DISPUTE_IMAGES && (
        <Button look="secondary" onClick={() => input.current.click()}>
          Add a photo
        </Button>
      )}
    </div>
  );
}
