import { fitFrame, INITIAL_ZOOM, MAX_SCALE, panBy, zoomAround } from "./zoom";

const VIEWPORT = { width: 400, height: 800 };
const FRAME = fitFrame({ width: 600, height: 1200 }, VIEWPORT);
const CENTER = { x: 200, y: 400 };

test("zooming keeps the content under the focus in position", () => {
  expect(zoomAround(INITIAL_ZOOM, 2, { x: 300, y: 200 }, FRAME)).toEqual({
    scale: 2,
    x: -100,
    y: 200,
  });
});

test("zooming in stops at the maximum scale", () => {
  expect(zoomAround(INITIAL_ZOOM, 40, CENTER, FRAME).scale).toBe(MAX_SCALE);
});

test("zooming all the way out centres the photo again", () => {
  expect(zoomAround({ scale: 3, x: 300, y: 500 }, 0.2, CENTER, FRAME)).toEqual(INITIAL_ZOOM);
});

test("panning stops at the photo's edge", () => {
  const zoom = panBy({ scale: 2, x: 0, y: 0 }, { x: 999, y: -999 }, FRAME);

  expect(zoom).toEqual({ scale: 2, x: 200, y: -400 });
});

test("a landscape photo cannot be panned out of view", () => {
  const frame = fitFrame({ width: 1200, height: 900 }, VIEWPORT);

  const zoom = panBy({ scale: 4, x: 0, y: 0 }, { x: 0, y: 9999 }, frame);

  expect(zoom.y).toBe(200);
});
