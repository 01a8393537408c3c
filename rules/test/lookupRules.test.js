import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { amountDue, termsOnDispute, termsOnUphold } from '../amounts.js';
import { blockAt } from '../blocks.js';
import { isNearPlate, nearKeys, nearSearchKeys } from '../nearMatch.js';
import { normalizePlate } from '../plates.js';
import { covers, judgeRights } from '../rights.js';
import { DAY, HOUR, toInstant } from '../time.js';

const NOW = Date.UTC(2027, 2, 1);
const holds = (...args) => fc.assert(fc.property(...args), { seed: 3, numRuns: 1000 });

const character = fc.constantFrom(...'AB8O0I1S5Z2K7&♥Ж');
const characters = fc.array(character, { minLength: 1, maxLength: 12 });
const hoursAway = (range) => fc.integer({ min: -range, max: range }).map((hours) => NOW + hours * HOUR);

test('a normalized plate is unchanged by normalizing again', () => {
  holds(fc.string({ unit: 'grapheme', maxLength: 12 }), (text) => {
    assert.equal(normalizePlate(normalizePlate(text)), normalizePlate(text));
  });
});

test('case, spaces and dashes never change a plate', () => {
  holds(characters, fc.constantFrom('', ' ', '-', '\u00a0', '\u2013', '\u200b'), (plate, gap) => {
    assert.equal(normalizePlate(plate.join(gap).toLowerCase()), plate.join(''));
  });
});

const SLIPS = [
  (plate, at, other) => plate.with(at, other),
  (plate, at) => plate.toSpliced(at, 1),
  (plate, at, other) => plate.toSpliced(at, 0, other),
  (plate, _, other) => [...plate, other],
  (plate, at) => plate.toSpliced(at, 2, ...plate.slice(at, at + 2).reverse()),
  (plate) => plate.map((each) => ({ O: '0', 1: 'I', B: '8', 5: 'S', Z: '2' })[each] ?? each),
];

test('every slip is a near match both ways, and the index keys find it', () => {
  holds(characters, fc.constantFrom(...SLIPS), fc.nat(), character, (plate, slip, at, other) => {
    const [real, typed] = [plate, slip(plate, at % plate.length, other)].map((each) => each.join(''));
    fc.pre(typed !== '' && typed !== real);
    assert.ok(isNearPlate(typed, real) && isNearPlate(real, typed));
    const stored = nearKeys(typed);
    assert.ok(nearSearchKeys(real).some(({ head, tail }) => head === stored.head || tail === stored.tail));
  });
});

test('a plate is not near itself, nor one with two wrong characters', () => {
  holds(characters, (plate) => {
    const middle = plate.join('');
    assert.ok(!isNearPlate(middle, middle) && !isNearPlate(`W${middle}X`, `Y${middle}Q`));
  });
});

const right = fc
  .record({
    plate: fc.constantFrom('ABC123', 'A8C123', 'XYZ999'),
    state: fc.constantFrom('CA', 'NV', null),
    zone: fc.constantFrom('A1', 'a1', 'B2', null),
    from: hoursAway(20),
    hours: fc.option(fc.nat(10)),
  })
  .map(({ from, hours, ...fields }) => ({
    ...fields,
    valid_from: toInstant(from),
    valid_until: hours === null ? null : toInstant(from + hours * HOUR),
  }));

test('a vehicle is active exactly when a right covers it, in any order of rights', () => {
  const question = {
    kind: 'mobile_payment',
    vehicle: { plate: 'ABC123', state: 'CA' },
    place: { zone: 'A1' },
    time: NOW,
  };
  holds(fc.array(right, { maxLength: 8 }), (rights) => {
    const [judged, reversed] = [rights, rights.toReversed()].map((each) => judgeRights(each, question));
    assert.equal(
      judged.status === 'active',
      rights.some((each) => covers(each, question.vehicle, question.place, NOW)),
    );
    assert.deepEqual([judged.status, judged.valid_until], [reversed.status, reversed.valid_until]);
  });
});

test('of two back-to-back events, exactly one blocks at each moment', () => {
  const [start, change, end] = [-2, 0, 2].map((hours) => NOW + hours * HOUR);
  const event = (name, from, to) => ({ name, starts_at: toInstant(from), ends_at: toInstant(to) });
  const events = [event('first', start, change), event('second', change, end)];
  holds(hoursAway(4), (time) => {
    const expected = time < start || time >= end ? undefined : time < change ? 'first' : 'second';
    assert.equal(blockAt({ entries: [], events }, time)?.reason, expected);
  });
});

test('a standing entry blocks until it expires, however late it was added', () => {
  holds(hoursAway(5), hoursAway(5), hoursAway(5), (time, added, expiry) => {
    const entry = { reason: 'Client', created_at: toInstant(added), expires_at: toInstant(expiry) };
    assert.equal(blockAt({ entries: [entry], events: [] }, time) !== null, time < expiry);
  });
});

const violation = fc
  .record({
    fine_cents: fc.nat(20_000),
    late_fee_cents: fc.nat(5000),
    paid_cents: fc.nat(30_000),
    due: hoursAway(1000),
  })
  .map(({ due, ...amounts }) => ({ ...amounts, status: 'open', due_at: toInstant(due), late_fee_at: toInstant(due) }));

test('the amount due is never negative, never falls with time, and is zero once resolved', () => {
  holds(violation, fc.nat(60 * DAY), fc.constantFrom('paid', 'void', 'dismissed'), (open, wait, status) => {
    assert.ok(amountDue(open, NOW) >= 0 && amountDue(open, NOW + wait) >= amountDue(open, NOW));
    assert.equal(amountDue({ ...open, status }, NOW + wait), 0);
  });
});

test('a dispute freezes the amount through its review and for 14 days after', () => {
  holds(violation, fc.nat(60 * DAY), (open, wait) => {
    const disputed = { ...open, status: 'disputed', ...termsOnDispute(open, NOW) };
    const upheld = { ...disputed, status: 'open', ...termsOnUphold(disputed, NOW + wait) };
    assert.equal(amountDue(disputed, NOW + wait), amountDue(open, NOW));
    assert.equal(amountDue(upheld, NOW + wait + 14 * DAY), amountDue(open, NOW));
  });
});
