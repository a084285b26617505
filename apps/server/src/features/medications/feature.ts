import type { Feature } from '../../context.ts';

export const medicationsFeature: Feature = {};
