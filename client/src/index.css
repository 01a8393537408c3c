:root {
  /* OperatorFrame replaces the three brand colours with the operator's own. Until then they are neutral. */
  --color-brand: #4f4b5c;
  --color-on-brand: #fff;
  --color-brand-text: #4f4b5c;

  --color-page: #f0f2f5;
  --color-card: #fff;
  --color-field: #f0f0f4;
  --color-outline: #767280;
  --color-panel: #f7f6fa;
  --color-hairline: #e2e2e6;
  --color-text: #222;
  --color-text-soft: #4f4b5c;
  --color-good: #1b5e20;
  --color-good-wash: #e8f5e9;
  --color-alert: #6b3a00;
  --color-alert-wash: #fff3e0;
  --color-error: #8e1414;
  --color-error-wash: #ffebee;

  --radius-row: 10px;
  --radius-panel: 16px;
  --radius-card: 20px;
  --radius-pill: 26px;
  --shadow-card: 0 4px 20px rgb(0 0 0 / 10%);
  --gutter: 20px;
  --target: 48px;
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--color-page);
  color: var(--color-text);
  font:
    1rem/1.5 'Inter Variable',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
p,
dl,
dd,
ul {
  margin: 0;
  padding: 0;
}

h2 {
  color: var(--color-text-soft);
  font-size: 0.8125rem;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

button,
input,
textarea {
  font: inherit;
}

:focus-visible {
  outline: 3px solid var(--color-text);
  outline-offset: 2px;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--gutter);
}

.stack-tight {
  gap: 8px;
}

.soft {
  color: var(--color-text-soft);
  font-size: 0.875rem;
}

.as-typed {
  white-space: pre-line;
}

@media print {
  body {
    background: none;
  }
}
