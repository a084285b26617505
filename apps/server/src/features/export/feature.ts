import type { Feature } from '../../context.ts';

export const exportFeature: Feature = {};
