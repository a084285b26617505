import { GIGABYTE, MEGABYTE } from '../bytes/units.ts';

export const PLANS = ['free', 'core', 'pro'] as const;

export type Plan = (typeof PLANS)[number];

export interface PlanLimits {
  childCount: number;
  monthlyAiRequestCount: number;
  storageBytes: number;
  /** Insights over more than 3 months. */
  hasLongRangeInsights: boolean;
  hasBriefs: boolean;
}

export const planLimits: Record<Plan, PlanLimits> = {
  free: {
    childCount: 1,
    monthlyAiRequestCount: 30,
    storageBytes: 200 * MEGABYTE,
    hasLongRangeInsights: false,
    hasBriefs: false,
  },
  core: {
    childCount: 2,
    monthlyAiRequestCount: 300,
    storageBytes: 2 * GIGABYTE,
    hasLongRangeInsights: true,
    hasBriefs: true,
  },
  pro: {
    childCount: 4,
    monthlyAiRequestCount: 1000,
    storageBytes: 10 * GIGABYTE,
    hasLongRangeInsights: true,
    hasBriefs: true,
  },
};

export function getEffectivePlan(
  user: { plan: Plan; planExpiresAt: string | null },
  now: Date,
): Plan {
  const hasExpired = user.planExpiresAt !== null && new Date(user.planExpiresAt) <= now;
  return hasExpired ? 'free' : user.plan;
}
