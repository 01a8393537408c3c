.facts > div {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 16px;
  padding: 10px 0;
  font-size: 0.9375rem;
}

.facts > div + div {
  border-top: 1px solid var(--color-hairline);
}

.facts dt {
  flex: none;
  max-width: 55%;
  color: var(--color-text-soft);
}

.facts dd {
  font-weight: 500;
  text-align: right;
}

.facts-summed {
  padding: 6px 16px;
  border-radius: var(--radius-panel);
  background: var(--color-panel);
}

/* An amount moves to a line of its own before it would break in two. */
.facts-summed > :last-child {
  flex-wrap: wrap;
  row-gap: 0;
}

.facts-summed > :last-child dt {
  color: inherit;
  font-weight: 700;
}

.facts-summed > :last-child dd {
  margin-left: auto;
  font-size: 1.625rem;
  font-weight: 700;
  line-height: 1.2;
}
