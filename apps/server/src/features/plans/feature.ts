import type { Feature } from '../../context.ts';

export const plansFeature: Feature = {};
