const COUNT = new Intl.NumberFormat('en-US');

export const formatCount = (count) => COUNT.format(count);

/** "1 photo", "2 photos". */
export const countOf = (count, one, many = `${one}s`) => `${formatCount(count)} ${count === 1 ? one : many}`;

/** "<1 min", "45 min", "1 h 05 min". */
export function formatDuration(seconds) {
  const minutes = Math.round(seconds / 60);
  if (minutes === 0 && seconds > 0) return '<1 min';
  if (minutes < 60) return `${minutes} min`;
  return `${formatCount(Math.floor(minutes / 60))} h ${String(minutes % 60).padStart(2, '0')} min`;
}

/** "850 m", "3.4 km". */
export const formatDistance = (metres) =>
  Math.round(metres) < 1000 ? `${Math.round(metres)} m` : `${formatCount(Math.round(metres / 100) / 10)} km`;

export function initialsOf(name) {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(([first = '']) => first);
  return (letters.length > 1 ? letters[0] + letters.at(-1) : letters[0]).toUpperCase();
}
