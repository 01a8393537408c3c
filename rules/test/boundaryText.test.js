import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { outerCorners, readBoundary, withCorners, writeBoundary } from '../boundaryText.js';

const ring = JSON.parse('[[-121.5, 38.5], [-121.4, 38.5], [-121.4, 38.6], [-121.5, 38.5]]');
const polygon = { type: 'Polygon', coordinates: [ring] };
const feature = { type: 'Feature', properties: {}, geometry: polygon };

test('typed corners and the usual GeoJSON wrappings give the same polygon', () => {
  const texts = [
    '38.5, -121.5\n38.5, -121.4\n38.6, -121.4',
    '\n38.5\t−121.5\r\n(38.5; -121.4)\r\n38.6° N, 121.4° W\r\n38.5,-121.5\n',
    ...[
      polygon,
      feature,
      { type: 'FeatureCollection', features: [feature] },
      { type: 'MultiPolygon', coordinates: [[ring]] },
      { type: 'Polygon', coordinates: [ring.slice(0, -1).map((point) => [...point, 12])] },
    ].map((geojson) => JSON.stringify(geojson)),
  ];
  for (const text of texts) assert.deepEqual(readBoundary(text), { boundary: polygon }, text);
});

test('what is no single polygon is refused with its cause', () => {
  const causes = {
    '': /Type the corners/,
    '38.5, -121.5\n-121.4, 38.5': /Line 2 must be a latitude/,
    '{"type": "Polygon", "coordinates": [[': /not complete/,
    '{"type": "Point", "coordinates": [1, 2]}': /holds none/,
    '{"type": "Polygon", "coordinates": [[[500000, 4200000]]]}': /in degrees/,
    '{"type": "Polygon"}': /in degrees/,
    [JSON.stringify({ type: 'FeatureCollection', features: [feature, feature] })]: /holds 2/,
  };
  for (const [text, cause] of Object.entries(causes)) assert.match(readBoundary(text).problem, cause);
});

test('a hole survives an edit of the outer edge, and being written out', () => {
  const edited = withCorners({ type: 'Polygon', coordinates: [ring, ring] }, outerCorners(polygon).reverse());
  assert.deepEqual(readBoundary(writeBoundary(edited)).boundary.coordinates[1], ring);
});

test('any drawn boundary reads back as it was written', () => {
  const degrees = (limit) => fc.integer({ min: -limit * 1e7, max: limit * 1e7 }).map((units) => units / 1e7);
  const corners = fc.uniqueArray(fc.record({ lat: degrees(90), lng: degrees(180) }), {
    minLength: 3,
    selector: JSON.stringify,
  });
  fc.assert(
    fc.property(corners, (drawn) => {
      const boundary = withCorners(null, drawn);
      assert.deepEqual(readBoundary(writeBoundary(boundary)), { boundary });
    }),
    { seed: 6 },
  );
});
