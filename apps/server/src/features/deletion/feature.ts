import type { Feature } from '../../context.ts';

export const deletionFeature: Feature = {};
