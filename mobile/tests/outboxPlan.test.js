import fc from 'fast-check';
import { nextBatch, retryDelay } from '../store/outbox/plan';

const needsShift = ({ shift }) => [`shift:${shift}`];
const KINDS = {
  shift: { order: 10, provides: ({ shift }) => `shift:${shift}` },
  ticket: { order: 20, needs: needsShift },
  pings: { order: 50, needs: needsShift, batch: { by: ({ shift }) => shift, max: 10, size: ({ size }) => size } },
};

const anEntry = fc.record({
  kind: fc.constantFrom('shift', 'ticket', 'pings'),
  payload: fc.record({ shift: fc.nat(2), size: fc.integer({ min: 1, max: 10 }) }),
  refused: fc.option(fc.constant({ code: 'no' }), { freq: 2 }),
  broken: fc.boolean(),
});

test('whatever else is refused or keeps failing, each sound entry goes out once, after its shift', () => {
  const property = fc.property(fc.array(anEntry, { maxLength: 25 }), (drawn) => {
    const all = drawn.map((entry, id) => ({
      ...entry,
      id,
      sequence: id,
      broken: entry.broken && entry.kind === 'ticket',
    }));
    const outbox = { entries: all, failures: {} };
    const sent = [];
    for (let turn = 0; turn < 200; turn += 1) {
      const batch = nextBatch(outbox, KINDS, 0);
      if (batch.length === 0) break;
      const [{ id, kind, payload, broken }] = batch;
      const shiftWaits = outbox.entries.some(
        (e) => e.kind === 'shift' && !e.refused && e.payload.shift === payload.shift,
      );
      expect(kind === 'shift' || !shiftWaits).toBe(true);
      expect(batch.reduce((sum, entry) => sum + entry.payload.size, 0)).toBeLessThanOrEqual(10);
      expect(batch.every((entry) => entry.payload.shift === payload.shift)).toBe(true);
      if (broken) outbox.failures[id] = { count: (outbox.failures[id]?.count ?? 0) + 1, retry_at: 0 };
      else {
        sent.push(...batch.map((entry) => entry.id));
        outbox.entries = outbox.entries.filter((entry) => !batch.includes(entry));
      }
    }
    expect(sent.sort((a, b) => a - b)).toEqual(all.filter((e) => !e.refused && !e.broken).map((e) => e.id));
  });
  fc.assert(property, { seed: 5, numRuns: 60 });
});

test('the wait doubles with each failure, up to five minutes', () => {
  expect([1, 2, 3, 9, 5000].map((failures) => retryDelay(failures, 1))).toEqual([2000, 4000, 8000, 300_000, 300_000]);
});

test('an entry from a newer release is left alone', () => {
  expect(nextBatch({ entries: [{ id: 1, kind: 'unknown' }], failures: {} }, KINDS, 0)).toEqual([]);
});
