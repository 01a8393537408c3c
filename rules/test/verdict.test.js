import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { markDifferences } from '../nearMatch.js';
import { judgePlate } from '../verdict.js';

const NOW = Date.parse('2027-03-01T12:00:00Z');
const inMinutes = (minutes) => new Date(NOW + minutes * 60_000).toISOString();
const none = { status: 'none' };
const unavailable = { status: 'unavailable' };
const active = (minutes) => ({ status: 'active', valid_until: inMinutes(minutes) });
const expired = (minutes) => ({ status: 'expired', valid_until: inMinutes(-minutes) });

function judge(mobile_payment, permit, rest) {
  const { verdict, issue, cautions } = judgePlate({ block: null, checks: { mobile_payment, permit }, ...rest }, NOW);
  return [verdict, issue, ...cautions.map((caution) => caution.type)];
}

test('a vehicle with nothing on record may be cited', () => {
  assert.deepEqual(judge(none, none), ['unpaid', 'allowed']);
});

test('a payment or a permit needs an override, without waiting for the other check', () => {
  assert.deepEqual(judge(active(30), undefined), ['covered', 'override']);
  assert.deepEqual(judge(undefined, { status: 'active', valid_until: null }), ['covered', 'override']);
});

test('a payment that runs out while on screen has just ended', () => {
  assert.deepEqual(judge(active(0), none), ['caution', 'allowed', 'just_ended']);
});

test('only a recent end is a reason to look twice', () => {
  assert.deepEqual(judge(expired(4), none), ['caution', 'allowed', 'just_ended']);
  assert.deepEqual(judge(expired(16), none), ['unpaid', 'allowed']);
  assert.deepEqual(judge(none, expired(2 * 24 * 60)), ['caution', 'allowed', 'just_ended']);
  assert.deepEqual(judge(none, expired(4 * 24 * 60)), ['unpaid', 'allowed']);
});

test('a block on the same plate in another state is a reason to look twice', () => {
  assert.deepEqual(judge(none, none, { blocked_states: ['NV'] }), ['caution', 'allowed', 'blocked_elsewhere']);
});

test('near matches, other zones and recent tickets are advice', () => {
  const payment = { ...none, near_matches: [{ plate: 'KTO4RWM' }], elsewhere: { zone: 'B2' } };
  assert.deepEqual(judge(payment, none, { recent_citations: [{}, {}] }), [
    'caution',
    'allowed',
    'near_match',
    'elsewhere',
    'cited',
  ]);
});

test('a remembered permit is a hint while the partner is unavailable, and never the answer', () => {
  const remembered = { permit: active(600), mobile_payment: active(-5) };
  assert.deepEqual(judge(unavailable, unavailable, { remembered }), ['caution', 'allowed', 'remembered', 'unknown']);
  assert.deepEqual(judge(none, none, { remembered }), ['unpaid', 'allowed']);
});

const anyCheck = fc.constantFrom(undefined, none, unavailable, active(30), active(-30), expired(4), expired(600));

test('a block always forbids Issue', () => {
  const block = { kind: 'plate', reason: 'Client vehicle' };
  const property = fc.property(anyCheck, anyCheck, (payment, permit) => {
    assert.deepEqual(judge(payment, permit, { block }), ['blocked', 'never']);
  });
  fc.assert(property, { seed: 1 });
});

test('"unpaid" is said only when both partners have answered', () => {
  const property = fc.property(anyCheck, anyCheck, (payment, permit) => {
    const isUnknown = [payment, permit].some((check) => !check || check === unavailable);
    return !isUnknown || judge(payment, permit)[0] !== 'unpaid';
  });
  fc.assert(property, { seed: 1 });
});

test('differing characters are marked', () => {
  const marked = (plate, other) =>
    markDifferences(plate, other)
      .map(({ character, differs }) => (differs ? `[${character}]` : character))
      .join('');
  assert.equal(marked('KTO4RWM', 'KT04RWM'), 'KT[O]4RWM');
  assert.equal(marked('DFE5566', 'DEF5566'), 'D[F][E]5566');
  assert.equal(marked('HJK7783', 'HJK7784'), 'HJK778[3]');
  assert.equal(marked('AB🧡123', 'AB123'), 'AB[🧡]123');
  assert.equal(marked('AB1234', 'AB123'), 'AB123[4]');
  assert.equal(marked('AB123', 'AB1234'), 'AB123');
});
