export { default as Area } from '../../device/map/Area';
export { cornersOf } from '../../device/map/coordinates';
export { default as Line } from '../../device/map/Line';
export { default as Pin } from '../../device/map/Pin';
export { default as LotOutlines } from './LotOutlines';
export { default as MapCanvas } from './MapCanvas';
