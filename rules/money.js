export const MAX_CENTS = 100_000_000;

/** 123456 → "$1,234.56" */
export function formatMoney(cents) {
  const [dollars, rest] = (Math.abs(cents) / 100).toFixed(2).split('.');
  return `${cents < 0 ? '-' : ''}$${dollars.replace(/\B(?=(\d{3})+$)/g, ',')}.${rest}`;
}

/** "$1,234.5" → 123450. Null for anything else, such as "12,50", which could mean two amounts. */
export function parseMoney(text) {
  const match = /^\$?\s*(\d{1,3}(?:,\d{3})+|\d*)(?:\.(\d{0,2}))?$/.exec(text.trim());
  if (!match || !(match[1] || match[2])) return null;
  return Number(match[1].replaceAll(',', '')) * 100 + Number((match[2] ?? '').padEnd(2, '0'));
}
