import qrcode from 'qrcode-generator';
import { html } from './html';

const QUIET_ZONE = 4;

function encode(link) {
  const code = qrcode(0, 'M');
  code.addData(link);
  code.make();
  return code;
}

/** For the screen. */
export const qrImageUri = (link) => encode(link).createDataURL(8, 8 * QUIET_ZONE);

/** For paper: a drawing that stays sharp at any printer's resolution. */
export function qrDrawing(link) {
  const code = encode(link);
  const cells = [...Array(code.getModuleCount()).keys()];
  const path = cells.flatMap((y) => cells.filter((x) => code.isDark(y, x)).map((x) => `M${x} ${y}h1v1h-1z`));
  const side = cells.length + 2 * QUIET_ZONE;
  const box = [-QUIET_ZONE, -QUIET_ZONE, side, side].join(' ');
  return html`<svg viewBox="${box}" shape-rendering="crispEdges"><path d="${path}" /></svg>`;
}
