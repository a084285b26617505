import type { Feature } from '../../context.ts';

export const interactionsFeature: Feature = {};
