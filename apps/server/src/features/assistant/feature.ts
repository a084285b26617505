import type { Feature } from '../../context.ts';

export const assistantFeature: Feature = {};
