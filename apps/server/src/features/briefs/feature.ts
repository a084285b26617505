import type { Feature } from '../../context.ts';

export const briefsFeature: Feature = {};
