import type { Feature } from '../../context.ts';

export const legalFeature: Feature = {};
