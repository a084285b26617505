import type { Feature } from '../../context.ts';

export const membershipsFeature: Feature = {};
