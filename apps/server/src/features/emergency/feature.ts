import type { Feature } from '../../context.ts';

export const emergencyFeature: Feature = {};
