.photos {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 8px;
}

.photo {
  aspect-ratio: 4 / 3;
  padding: 0;
  overflow: hidden;
  border: 0;
  border-radius: var(--radius-row);
  background: var(--color-field);
  color: var(--color-text-soft);
  font-size: 0.875rem;
  cursor: zoom-in;
}

.photo img {
  display: block;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.photo[aria-expanded='true'] {
  grid-column: 1 / -1;
  aspect-ratio: auto;
  cursor: zoom-out;
}
