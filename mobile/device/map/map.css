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
