.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
}

.field label {
  font-weight: 600;
}

.field input,
.field textarea {
  min-height: 52px;
  padding: 12px 20px;
  border: 1px solid var(--color-outline);
  border-radius: var(--radius-pill);
  background: var(--color-field);
  color: inherit;
}

.field textarea {
  padding-inline: 16px;
  border-radius: var(--radius-panel);
  resize: vertical;
}

.field [autocapitalize='characters'] {
  font-weight: 600;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

.field [aria-invalid='true'] {
  border-color: var(--color-error);
  box-shadow: 0 0 0 1px var(--color-error);
}

.field p:empty {
  display: none;
}

.field-error {
  color: var(--color-error);
  font-size: 0.875rem;
  font-weight: 600;
}
