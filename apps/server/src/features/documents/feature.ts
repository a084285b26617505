import type { Feature } from '../../context.ts';

export const documentsFeature: Feature = {};
