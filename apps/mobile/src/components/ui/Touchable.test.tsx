import { fireEvent, render, screen } from "@testing-library/react-native";

import { Touchable } from "./Touchable";

const placeCall = jest.fn();
const hangUp = jest.fn();
let timestamp = 0;

beforeEach(() => {
  jest.clearAllMocks();
  render(
    <>
      <Touchable aria-label="Call" onPress={placeCall} />
      <Touchable aria-label="Hang up" onPress={hangUp} />
    </>,
  );
  tapControl("Call", { delayMs: 5000 });
});

function tapControl(label: string, { delayMs = 150, pageX = 100 } = {}) {
  timestamp += delayMs;
  fireEvent.press(screen.getByLabelText(label), {
    nativeEvent: { timestamp, pageX, pageY: 700 },
    preventDefault: jest.fn(),
  });
}

test("the second tap of a double tap does not press another control", () => {
  tapControl("Hang up", { pageX: 108 });

  expect(hangUp).not.toHaveBeenCalled();
});

test("a later tap at the same point presses the other control", () => {
  tapControl("Hang up", { delayMs: 600 });

  expect(hangUp).toHaveBeenCalledTimes(1);
});

test("a quick tap at another point presses the other control", () => {
  tapControl("Hang up", { pageX: 160 });

  expect(hangUp).toHaveBeenCalledTimes(1);
});

test("a double tap on one control presses it twice, as the keypad needs", () => {
  tapControl("Call");

  expect(placeCall).toHaveBeenCalledTimes(2);
});
