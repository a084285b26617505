import { changeZoom, NO_ZOOM } from './zoom.ts';

const VIEWPORT = { width: 400, height: 600 };

test('zooming in keeps the same point at the centre', () => {
  const zoom = changeZoom({ scale: 2, x: 50, y: -20 }, { scale: 2 }, VIEWPORT);

  expect(zoom).toEqual({ scale: 4, x: 100, y: -40 });
});

test('zooming out ends at the whole image, centred', () => {
  expect(changeZoom({ scale: 2, x: 50, y: 20 }, { scale: 0.1 }, VIEWPORT)).toEqual(NO_ZOOM);
});

test("panning stops at the content's edge", () => {
  const zoom = changeZoom({ scale: 2, x: 0, y: 0 }, { x: 999, y: -999 }, VIEWPORT);

  expect(zoom).toEqual({ scale: 2, x: 200, y: -300 });
});
