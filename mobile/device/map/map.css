.map-grid .leaflet-tile {
  background-image:
    linear-gradient(var(--grid) 1px, transparent 1px), linear-gradient(90deg, var(--grid) 1px, transparent 1px);
  background-size: 64px 64px;
}

.leaflet-container .map-pin {
  display: flex;
  align-items: center;
  justify-content: center;
  border-radius: 50%;
  contain: layout size;
}

.leaflet-container .map-pin:focus-visible {
  outline: 3px solid var(--focus);
  outline-offset: 2px;
}

.leaflet-container .map-pin.leaflet-interactive:hover {
  z-index: 100000 !important;
}

.leaflet-container .map-pin.leaflet-interactive:active {
  opacity: 0.7;
}

.map-face {
  position: relative;
  flex: none;
  font: 600 12px/20px var(--font);
  pointer-events: none;
}

.map-disc,
.map-badge {
  box-sizing: border-box;
  border: 2px solid white;
  border-radius: 50%;
}

.map-disc {
  display: grid;
  place-content: center;
  font-weight: 700;
  box-shadow: var(--shadow);
}

.map-badge {
  position: absolute;
  top: -2px;
  right: -2px;
  width: 14px;
  height: 14px;
}

.map-caption {
  position: absolute;
  /* A stop's small ring often lies under a larger pin, and its length must still show. */
  top: max(100%, 50% + 17px);
  left: 50%;
  max-width: 166px;
  padding: 0 7px;
  overflow: hidden;
  border-radius: 10px;
  color: var(--text);
  background: white;
  box-shadow: var(--shadow);
  text-overflow: ellipsis;
  white-space: nowrap;
  transform: translateX(-50%);
}

.map-face-lifted .map-caption {
  top: -23px;
}
