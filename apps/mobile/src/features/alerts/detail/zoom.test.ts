import { INITIAL_ZOOM, MAX_SCALE, panBy, zoomAround } from "./zoom";

const VIEWPORT = { width: 400, height: 800 };
const CENTER = { x: 200, y: 400 };

test("zooming keeps the content under the focus in position", () => {
  expect(zoomAround(INITIAL_ZOOM, 2, { x: 300, y: 200 }, VIEWPORT)).toEqual({
    scale: 2,
    x: -100,
    y: 200,
  });
});

test("zooming in stops at the maximum scale", () => {
  expect(zoomAround(INITIAL_ZOOM, 40, CENTER, VIEWPORT).scale).toBe(MAX_SCALE);
});

test("zooming all the way out centres the photo again", () => {
  expect(zoomAround({ scale: 3, x: 300, y: 500 }, 0.2, CENTER, VIEWPORT)).toEqual(INITIAL_ZOOM);
});

test("panning stops at the photo's edge", () => {
  const zoom = panBy({ scale: 2, x: 0, y: 0 }, { x: 999, y: -999 }, VIEWPORT);

  expect(zoom).toEqual({ scale: 2, x: 200, y: -400 });
});
