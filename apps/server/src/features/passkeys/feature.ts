import type { Feature } from '../../context.ts';

export const passkeysFeature: Feature = {};
