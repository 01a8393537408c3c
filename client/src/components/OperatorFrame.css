.frame {
  padding-bottom: 40px;
}

.frame-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 12px;
  min-height: 148px;
  padding: 24px var(--gutter) 72px;
  background: var(--color-brand);
  color: var(--color-on-brand);
}

.frame-logo {
  flex: none;
  max-width: 120px;
  height: 52px;
  padding: 6px;
  border-radius: var(--radius-row);
  background: var(--color-card);
  object-fit: contain;
}

.frame-name {
  max-width: 420px;
  font-size: 1.1875rem;
  font-weight: 600;
  line-height: 1.25;
  text-align: center;
  text-wrap: balance;
}

.frame-card {
  width: min(100% - 24px, 520px);
  margin: -48px auto 0;
  padding: 28px clamp(16px, 5.5vw, 32px);
  border-radius: var(--radius-card);
  background: var(--color-card);
  box-shadow: var(--shadow-card);
}

@media print {
  .frame-header {
    background: none;
    color: var(--color-text);
  }

  .frame-card {
    box-shadow: none;
  }
}
