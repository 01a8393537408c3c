// Plates that a driver may have typed in place of their own. These are hints only: they never share history or debt.
const LOOK_ALIKES = { O: '0', I: '1', B: '8', S: '5', Z: '2' };

const fold = (plate) => [...plate].map((character) => LOOK_ALIKES[character] ?? character);

/** How many characters two plates share at their start and, after those, at their end. */
function sharedEnds(a, b) {
  const shorter = Math.min(a.length, b.length);
  let head = 0;
  while (head < shorter && a[head] === b[head]) head += 1;
  let tail = 0;
  while (tail < shorter - head && a[a.length - 1 - tail] === b[b.length - 1 - tail]) tail += 1;
  return { head, tail };
}

/** Look-alikes only; or one wrong, missing or extra character; or two neighbours swapped. */
export function isNearPlate(typed, real) {
  if (typed === real) return false;
  if (fold(typed).join('') === fold(real).join('')) return true;
  const [a, b] = [[...typed], [...real]];
  const { head, tail } = sharedEnds(a, b);
  const [restA, restB] = [a.slice(head, a.length - tail), b.slice(head, b.length - tail)];
  if (restA.length <= 1 && restB.length <= 1) return true;
  return restA.length === 2 && restB.length === 2 && restA[0] === restB[1] && restA[1] === restB[0];
}

/** Each character of `typed`, marked where it is not what the real plate has. */
export function markDifferences(typed, real) {
  const [a, b] = [[...typed], [...real]];
  const { head, tail } = sharedEnds(a, b);
  const differs = (index) => (a.length === b.length ? a[index] !== b[index] : index >= head && index < a.length - tail);
  return a.map((character, index) => ({ character, differs: differs(index) }));
}

// One slip touches at most two neighbours, so it leaves one end of a plate whole. Indexing both ends finds every
// near plate without reading the rest.
const endWidth = (length) => Math.max(0, Math.min(3, Math.floor((length - 1) / 2)));

const ends = (folded, width) => ({
  head: folded.slice(0, width).join(''),
  tail: folded.slice(folded.length - width).join(''),
});

/** The two keys under which a stored plate is indexed. */
export function nearKeys(plate) {
  const folded = fold(plate);
  return ends(folded, endWidth(folded.length));
}

/** The keys to search by: every plate near this one has one of these heads or one of these tails. */
export function nearSearchKeys(plate) {
  const folded = fold(plate);
  return [ends(folded, endWidth(folded.length - 1)), ends(folded, endWidth(folded.length + 1))];
}
