import { planLimits, type Plan } from './plan.ts';
import type { BillingPeriod, Store } from './products.ts';
import { formatBytes } from '../bytes/format-bytes.ts';
import { formatCount } from '../text/format-count.ts';

export const planLabels: Record<Plan, string> = { free: 'Free', core: 'Core', pro: 'Pro' };

export const storeLabels: Record<Store, string> = {
  appStore: 'the App Store',
  googlePlay: 'Google Play',
};

export const billingPeriodLabels: Record<BillingPeriod, string> = {
  monthly: 'a month',
  yearly: 'a year',
};

export function formatChildLimit(plan: Plan): string {
  return formatCount(planLimits[plan].childCount, 'child', 'children');
}

export function listPlanFeatures(plan: Plan): string[] {
  const { monthlyAiRequestCount, storageBytes, hasLongRangeInsights, hasBriefs } = planLimits[plan];
  return [
    formatChildLimit(plan),
    `${formatCount(monthlyAiRequestCount, 'assistant request')} a month`,
    `${formatBytes(storageBytes)} in the vault`,
    hasLongRangeInsights ? 'Insights over the whole record' : 'Insights over 3 months',
    ...(hasBriefs ? ['Appointment briefs'] : []),
  ];
}
