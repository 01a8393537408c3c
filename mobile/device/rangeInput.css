.range-input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  border-radius: 10px;
  appearance: none;
  background: none;
  cursor: pointer;
  touch-action: pan-y;
}

/* A browser drops a whole rule for one selector that it does not know, so the two thumbs cannot share one. */
.range-input::-webkit-slider-thumb {
  width: 24px;
  height: 24px;
  border: 6px solid var(--thumb);
  border-radius: 50%;
  appearance: none;
  background: white;
  box-shadow:
    0 0 0 2px white,
    0 0 0 var(--ring, 0) var(--thumb);
}

.range-input::-moz-range-thumb {
  width: 12px;
  height: 12px;
  border: 6px solid var(--thumb);
  border-radius: 50%;
  background: white;
  box-shadow:
    0 0 0 2px white,
    0 0 0 var(--ring, 0) var(--thumb);
}

.range-input:focus-visible {
  --ring: 5px;

  outline: none !important;
}
