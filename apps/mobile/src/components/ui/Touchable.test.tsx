import { fireEvent, render, screen } from "@testing-library/react-native";

import { Touchable } from "./Touchable";

let pressedLabels: string[];
let timestamp = 0;

beforeEach(() => {
  pressedLabels = [];
  timestamp += 5000;
  render(
    <>
      {["Call", "Hang up", "5"].map((label) => (
        <Touchable
          key={label}
          aria-label={label}
          isRepeatable={label === "5"}
          onPress={() => pressedLabels.push(label)}
        />
      ))}
    </>,
  );
});

function tapControl(label: string, { delayMs = 150, pageX = 100 } = {}) {
  timestamp += delayMs;
  fireEvent.press(screen.getByLabelText(label), {
    nativeEvent: { timestamp, pageX, pageY: 700 },
    preventDefault: jest.fn(),
  });
}

test.each(["Call", "Hang up", "5"])(
  "a double tap on Call that ends on %s is one press",
  (label) => {
    tapControl("Call");
    tapControl(label, { pageX: 108 });

    expect(pressedLabels).toEqual(["Call"]);
  },
);

test.each([
  ["later", { delayMs: 600 }],
  ["elsewhere", { pageX: 160 }],
])("a second tap that comes %s is a press of its own", (_title, secondTap) => {
  tapControl("Call");
  tapControl("Hang up", secondTap);

  expect(pressedLabels).toEqual(["Call", "Hang up"]);
});

test("a double tap on a repeatable control is two presses", () => {
  tapControl("5");
  tapControl("5");

  expect(pressedLabels).toEqual(["5", "5"]);
});
