import type { Drawing, Shape } from './draw-png.ts';

export const TRAIN_DRAWING: Drawing = {
  width: 120,
  height: 80,
  backgroundColor: 'd9eefb',
  shapes: [
    { color: 'f7c948', circle: [18, 16, 9] },
    { color: 'b5dca4', circle: [25, 105, 60] },
    { color: '93c882', circle: [105, 120, 72] },
    { color: '6b5b4d', rectangle: [0, 66, 120, 2] },
    { color: '3a4444', rectangle: [20, 56, 60, 1.5] },
    { color: '6673c4', rectangle: [14, 43, 22, 18] },
    { color: 'f0a23b', rectangle: [39, 43, 22, 18] },
    { color: '3a4444', rectangle: [92, 34, 6, 12] },
    { color: 'd9574a', rectangle: [65, 33, 16, 28] },
    { color: 'd9574a', rectangle: [65, 45, 38, 16] },
    ...[17, 27, 42, 52].map((x): Shape => ({ color: 'ffffff', rectangle: [x, 46, 6, 7] })),
    { color: 'ffffff', rectangle: [69, 37, 8, 8] },
    ...[19, 31, 44, 56, 72, 84, 96].map((x): Shape => ({ color: '3a4444', circle: [x, 62, 4] })),
    { color: 'ffffff', circle: [93, 28, 3] },
    { color: 'ffffff', circle: [86, 21, 4.5] },
    { color: 'ffffff', circle: [75, 15, 6] },
  ],
};

export const PORTRAIT_DRAWING: Drawing = {
  width: 80,
  height: 80,
  backgroundColor: 'fbe3b0',
  shapes: [
    { color: '1f6f6b', circle: [40, 92, 30] },
    { color: '43302b', circle: [17, 26, 9] },
    { color: '43302b', circle: [63, 26, 9] },
    { color: '43302b', circle: [40, 37, 23] },
    { color: 'd9a178', circle: [40, 44, 20] },
    { color: '8c3f34', circle: [40, 50, 6] },
    { color: 'd9a178', rectangle: [32, 42, 16, 9] },
    { color: '43302b', circle: [32, 42, 2.2] },
    { color: '43302b', circle: [48, 42, 2.2] },
  ],
};
