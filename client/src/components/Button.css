.button {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 52px;
  padding: 8px 20px;
  border: 2px solid transparent;
  border-radius: var(--radius-pill);
  background: none;
  color: var(--color-brand-text);
  font-weight: 600;
  line-height: 1.25;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button-primary,
.button-secondary {
  border-color: var(--color-brand-text);
}

.button-primary {
  background: var(--color-brand);
  color: var(--color-on-brand);
}

.button-quiet {
  min-height: var(--target);
  text-decoration: underline;
  text-underline-offset: 3px;
}

.button-primary:hover,
.button-secondary:hover {
  box-shadow: var(--shadow-card);
}

.button:active {
  scale: 0.98;
}

.button[aria-disabled='true'] {
  cursor: progress;
}

@media print {
  .button {
    display: none;
  }
}
