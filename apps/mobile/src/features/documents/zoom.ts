const MAXIMUM_SCALE = 6;

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the offset of the content's centre from the viewport's, in points. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Scales about the viewport's centre and then moves, keeping the content over the `viewport`. */
export function changeZoom(zoom: Zoom, change: Partial<Zoom>, viewport: Size): Zoom {
  'worklet';
  const scale = clampValue(zoom.scale * (change.scale ?? 1), 1, MAXIMUM_SCALE);
  const scaleRatio = scale / zoom.scale;
  const maximumX = (viewport.width * (scale - 1)) / 2;
  const maximumY = (viewport.height * (scale - 1)) / 2;

  return {
    scale,
    x: clampValue(zoom.x * scaleRatio + (change.x ?? 0), -maximumX, maximumX),
    y: clampValue(zoom.y * scaleRatio + (change.y ?? 0), -maximumY, maximumY),
  };
}
