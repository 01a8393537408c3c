.page-title {
  font-size: 1.375rem;
  font-weight: 700;
  letter-spacing: -0.01em;
  line-height: 1.25;
  outline: none;
}

.page-lead {
  color: var(--color-text-soft);
}
