import { isPlanCovered, isPremiumAt, OFFLINE_GRACE_MS } from '@/domain/entitlement';

const weekly = { source: 'weekly', expiresAt: 1000, checkedAt: 0 } as const;
const lifetime = { source: 'lifetime', expiresAt: null, checkedAt: 0 } as const;

test('a weekly entitlement ends at its expiry time', () => {
  expect(isPremiumAt(weekly, 999)).toBe(true);
  expect(isPremiumAt(weekly, 1000)).toBe(false);
});

test('a cached entitlement ends seven days after its last check', () => {
  expect(isPremiumAt(lifetime, OFFLINE_GRACE_MS - 1)).toBe(true);
  expect(isPremiumAt(lifetime, OFFLINE_GRACE_MS)).toBe(false);
});

test.each([
  ['weekly', lifetime, true],
  ['weekly', weekly, true],
  ['lifetime', weekly, false],
  ['weekly', null, false],
] as const)('plan %s with entitlement %j is covered: %s', (plan, entitlement, expected) => {
  expect(isPlanCovered(plan, entitlement)).toBe(expected);
});
