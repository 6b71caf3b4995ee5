import {
  clampCamera,
  fitBounds,
  getBounds,
  getViewBounds,
  interpolateCamera,
  panCamera,
  toCoordinate,
  toViewPoint,
  zoomCamera,
} from "./camera";

const SIZE = { width: 390, height: 400 };
const CAMERA = { lat: 22, lng: 80, zoom: 4 };
const DELHI = { lat: 28.65, lng: 77.23 };
const CHENNAI = { lat: 13.08, lng: 80.27 };

const closeTo = (values: Record<string, number>) =>
  Object.fromEntries(Object.entries(values).map(([name, value]) => [name, expect.closeTo(value)]));

it("converts a view point back to its coordinate", () => {
  expect(toCoordinate(toViewPoint(DELHI, CAMERA, SIZE), CAMERA, SIZE)).toEqual(closeTo(DELHI));
});

it("fits bounds to the padding on their tighter axis", () => {
  const camera = fitBounds(getBounds([DELHI, CHENNAI]), SIZE, { padding: 20 });

  expect(toViewPoint(DELHI, camera, SIZE).y).toBeCloseTo(20);
  expect(toViewPoint(CHENNAI, camera, SIZE).y).toBeCloseTo(380);
});

it("fits a single point at the maximum zoom", () => {
  const camera = fitBounds(getBounds([DELHI]), SIZE, { padding: 20, maxZoom: 9 });

  expect(camera).toEqual(closeTo({ ...DELHI, zoom: 9 }));
});

it("moves the content by the pan offset", () => {
  const { x, y } = toViewPoint(DELHI, CAMERA, SIZE);

  const camera = panCamera(CAMERA, { x: 30, y: -50 });

  expect(toViewPoint(DELHI, camera, SIZE)).toEqual(closeTo({ x: x + 30, y: y - 50 }));
});

it("keeps the location under the focal point while zooming", () => {
  const focalPoint = toViewPoint(DELHI, CAMERA, SIZE);

  const camera = zoomCamera(CAMERA, 7, focalPoint, SIZE);

  expect(toViewPoint(DELHI, camera, SIZE)).toEqual(closeTo(focalPoint));
});

it("keeps the camera within bounds", () => {
  const camera = clampCamera({ lat: 60, lng: 0, zoom: 4 }, getBounds([DELHI, CHENNAI]));

  expect(camera).toEqual({ ...DELHI, zoom: 4 });
});

it("ends the view's bounds at the antimeridian", () => {
  expect(getViewBounds({ lat: 0, lng: 179, zoom: 3 }, SIZE, 0).east).toBe(180);
});

it("ends an interpolation at the end camera", () => {
  const end = { ...DELHI, zoom: 10 };

  expect(interpolateCamera(CAMERA, end, 1)).toEqual(closeTo(end));
});
