.notice {
  display: flex;
  gap: 12px;
  padding: 14px 16px;
  border-radius: var(--radius-panel);
  background: var(--color-panel);
  font-size: 0.9375rem;
}

.notice svg {
  flex: none;
  width: 24px;
  height: 24px;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}

.notice-title {
  font-size: 1rem;
  font-weight: 700;
}

.notice-good {
  background: var(--color-good-wash);
  color: var(--color-good);
}

.notice-waiting,
.notice-alert {
  background: var(--color-alert-wash);
  color: var(--color-alert);
}

.notice-error {
  background: var(--color-error-wash);
  color: var(--color-error);
}
