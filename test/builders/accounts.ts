import { addWeeks } from 'date-fns';

import type { Account, CreatedSession, EntitlementStatus } from '@/adapters/api/generated';
import type { Plan } from '@/domain/billing';

export const FREE_ENTITLEMENT: EntitlementStatus = {
  tier: 'free',
  source: null,
  expiresAt: null,
  hasRenewingSubscription: false,
};

export function buildEntitlement(
  source: Plan,
  overrides: Partial<EntitlementStatus> = {},
): EntitlementStatus {
  const isWeekly = source === 'weekly';
  return {
    tier: 'premium',
    source,
    expiresAt: isWeekly ? addWeeks(Date.now(), 1).toISOString() : null,
    hasRenewingSubscription: isWeekly,
    ...overrides,
  };
}

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: '7b0d5c1e-3f52-4a8e-9c47-2d6f8a1b9e30',
    email: null,
    language: 'en',
    createdAt: '2027-01-08T12:00:00Z',
    ...overrides,
  };
}

export function buildSession(overrides: Partial<CreatedSession> = {}): CreatedSession {
  return { token: 'anonymous-token', account: buildAccount(), ...overrides };
}
