// Draws the logo and the app's icons: `node mobile/assets/drawIcons.mjs`.
import { Buffer } from 'node:buffer';
import { fileURLToPath, URL } from 'node:url';
import sharp from 'sharp';

const NAVY = '#2F276A';

// A warden's shield with the parking P cut out of it, on a grid of 100.
const SHIELD = 'M50 18 76 27V50C76 65 65.5 77 50 83 34.5 77 24 65 24 50V27Z';
const LETTER = 'M40 35H52.5A11 11 0 0 1 52.5 57H47.5V67H40Z';
const COUNTER = 'M47.5 41.5V50.5H52A4.5 4.5 0 0 0 52 41.5Z';

const pictogram = (scale) =>
  `<path transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="#fff" fill-rule="evenodd"
    d="${SHIELD}${LETTER}${COUNTER}"/>`;

const onDisc = `<circle cx="50" cy="50" r="50" fill="${NAVY}"/>${pictogram(1)}`;

const PICTURES = [
  ['logo.png', 256, onDisc],
  ['icon.png', 1024, `<rect width="100" height="100" fill="${NAVY}"/>${pictogram(1.1)}`],
  // Android crops an adaptive icon to its middle two thirds.
  ['adaptive-icon.png', 1024, pictogram(0.72)],
];

for (const [name, size, shapes] of PICTURES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${shapes}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(name, import.meta.url)));
}
