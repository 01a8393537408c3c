import { PlateCache } from '../store/plates/plateCache';

const DAY = 24 * 3_600_000;
const NOW = Date.parse('2027-03-01T12:00:00Z');
const CAR = { plate: 'KEEP77', state: 'CA', lot_id: 'north' };
const PERMIT = { status: 'active' };
const FILE = 'results-54.json';

function cacheOver(stored) {
  const files = { read: jest.fn(async (name) => stored[name]), write: async (name, text) => (stored[name] = text) };
  return { cache: new PlateCache(files), files };
}

test('answers given at once all outlast a restart, for 30 days, in their own state and lot', async () => {
  const stored = {};
  const before = cacheOver(stored).cache;
  await Promise.all([before.remember(CAR, 'permit', PERMIT, NOW), before.remember(CAR, 'answer', 'owes', NOW)]);

  const { cache } = cacheOver(stored);
  expect(await cache.find(CAR, NOW + 30 * DAY)).toEqual({ permit: PERMIT, answer: 'owes' });
  expect(await cache.find({ ...CAR, state: 'NV' }, NOW)).toEqual({});
  expect(await cache.find({ ...CAR, lot_id: 'south' }, NOW)).toEqual({});
  expect(await cache.find(CAR, NOW + 30 * DAY + 1)).toEqual({});
});

test('a lookup reads one file, and plates past their 30 days leave it when it is next written', async () => {
  const stored = {};
  const before = cacheOver(stored).cache;
  for (let n = 0; n < 640; n += 1) await before.remember({ ...CAR, plate: `OLD${n}` }, 'permit', PERMIT, NOW);
  expect(stored[FILE]).toContain('OLD');

  const { cache, files } = cacheOver(stored);
  await cache.find(CAR, NOW + 31 * DAY);
  await cache.remember(CAR, 'permit', PERMIT, NOW + 31 * DAY);
  expect(files.read.mock.calls).toEqual([[FILE]]);
  expect(stored[FILE]).not.toContain('OLD');
});

test('once the files are read ahead, a lookup reads none', async () => {
  const stored = {};
  await cacheOver(stored).cache.remember(CAR, 'permit', PERMIT, NOW);
  const { cache, files } = cacheOver(stored);
  await cache.readAhead(NOW);
  files.read.mockClear();
  expect(await cache.find(CAR, NOW)).toEqual({ permit: PERMIT });
  expect(files.read).not.toHaveBeenCalled();
});

test('a file of release 1.0.0 opens, and a damaged one starts afresh', async () => {
  const entry = { state: 'CA', lot_id: 'north', topic: 'permit', value: PERMIT, saved_at: '2027-03-01T11:00:00.000Z' };
  const text = JSON.stringify([['KEEP77', [entry]]]);
  expect(await cacheOver({ [FILE]: text }).cache.find(CAR, NOW)).toEqual({ permit: PERMIT });
  expect(await cacheOver({ [FILE]: text.slice(0, 40) }).cache.find(CAR, NOW)).toEqual({});
});
