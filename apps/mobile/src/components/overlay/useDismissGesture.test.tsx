import { act, render } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { Drawer, OverlayProvider, Sheet } from "..";

type Drag = { translationX?: number; translationY?: number; velocityY?: number };

const onClose = jest.fn();
const OVERLAYS = {
  down: <Sheet isVisible title="Filters" onClose={onClose} />,
  left: (
    <Drawer isVisible label="Menu" onClose={onClose}>
      {null}
    </Drawer>
  ),
};

beforeEach(() => onClose.mockClear());

async function dragOverlay(direction: "down" | "left", drag: Drag, endState: State = State.END) {
  render(OVERLAYS[direction], { wrapper: OverlayProvider });
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`dismiss-${direction}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.ACTIVE, ...drag },
      { state: endState, velocityX: 0, velocityY: 0, ...drag },
    ]),
  );
}

test.each([
  ["a long drag", { translationY: 120 }],
  ["a short, fast drag", { translationY: 30, velocityY: 900 }],
])("%s downwards closes a sheet", async (_name, drag) => {
  await dragOverlay("down", drag);

  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  ["a short, slow drag", { translationY: 30, velocityY: 100 }],
  ["a long drag that ends moving upwards", { translationY: 120, velocityY: -900 }],
])("%s leaves a sheet open", async (_name, drag) => {
  await dragOverlay("down", drag);

  expect(onClose).not.toHaveBeenCalled();
});

test("a drag that the system cancels leaves a sheet open", async () => {
  await dragOverlay("down", { translationY: 120 }, State.CANCELLED);

  expect(onClose).not.toHaveBeenCalled();
});

test("a long drag to the left closes the drawer", async () => {
  await dragOverlay("left", { translationX: -120 });

  expect(onClose).toHaveBeenCalledTimes(1);
});
