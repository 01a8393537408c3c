.spinner {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding: 24px 0;
  color: var(--color-text-soft);
  text-align: center;
}

.spinner::before {
  content: '';
  width: 32px;
  height: 32px;
  border: 3px solid var(--color-hairline);
  border-top-color: var(--color-brand-text);
  border-radius: 50%;
}

@media (prefers-reduced-motion: no-preference) {
  .spinner::before {
    animation: spinner-turn 0.9s linear infinite;
  }
}

@keyframes spinner-turn {
  to {
    rotate: 1turn;
  }
}
