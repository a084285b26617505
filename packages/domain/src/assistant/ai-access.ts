import type { Account } from '../account/account.ts';
import type { Child } from '../children/child.ts';
import { AREAS, hasRight, type Rights } from '../memberships/rights.ts';

export type AiAvailability = 'available' | 'noRight' | 'needsOwnerConsent' | 'needsConsent';

/** AI needs `assistant: use`, the owner's consent and the user's own. */
export function getAiAvailability(
  child: Pick<Child, 'rights' | 'isOwner' | 'hasOwnerAiConsent'>,
  account: Pick<Account, 'aiConsentAt'>,
): AiAvailability {
  if (!hasRight(child.rights, 'assistant', 'use')) return 'noRight';
  if (!child.isOwner && !child.hasOwnerAiConsent) return 'needsOwnerConsent';
  return account.aiConsentAt === null ? 'needsConsent' : 'available';
}

/** AI output can quote any area that its author could see, so it is deleted when this is true. */
export function hasLostArea(previousRights: Rights, rights: Rights): boolean {
  return AREAS.some((area) => previousRights[area] !== 'none' && rights[area] === 'none');
}
