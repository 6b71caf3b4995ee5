import { fireEvent, render, screen } from "@testing-library/react-native";
import { MiniMap } from "./MiniMap";

const SIZE = { width: 260, height: 160 };

function renderPoints(points: { lat: number; lng: number }[]) {
  render(<MiniMap points={points} height={SIZE.height} />);
  fireEvent(screen.getByTestId("mini-map"), "layout", { nativeEvent: { layout: SIZE } });
  return screen.queryAllByTestId("mini-map-point").map(({ props }) => [props.cx, props.cy]);
}

it("centres a single point", () => {
  expect(renderPoints([{ lat: 12.97, lng: 77.59 }])).toEqual([
    [expect.closeTo(130), expect.closeTo(80)],
  ]);
});

it("spreads points a few kilometres apart across the view", () => {
  const points = renderPoints([
    { lat: 28.66, lng: 77.23 },
    { lat: 28.63, lng: 77.23 },
  ]);

  expect(points.map(([, y]) => y)).toEqual([expect.closeTo(24), expect.closeTo(136)]);
});

it("draws reports at one point once", () => {
  const point = { lat: 12.97, lng: 77.59 };

  expect(renderPoints([point, point])).toHaveLength(1);
});
