// Renders the device's component tree, with its real routes, against a real server.
import { startSampleServer } from "@longlead/test/support/startSampleServer";
import { act, configure, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Contact } from "expo-contacts";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { scheduleNotificationAsync } from "expo-notifications";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";

import { devicePhone } from "@/platform/phone";
import type { PushGateway } from "@/services/services";
import { storeSignIn } from "@/stores/account";
import { getDeviceId } from "@/stores/deviceState";

import { AppProviders } from "./AppProviders";

configure({ asyncUtilTimeout: 90_000 });

let server: Awaited<ReturnType<typeof startSampleServer>>;

beforeAll(async () => {
  // The server's events arrive at any time, so they cannot be wrapped in act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  server = await startSampleServer();
});
afterAll(() => server.close());
beforeEach(() => jest.clearAllMocks());

function renderApp(location: string, pushGateway?: PushGateway) {
  storeSignIn(server.signInResult);
  render(
    <AppProviders services={{ serverUrl: server.serverUrl, phone: devicePhone, pushGateway }}>
      <ExpoRoot context={getMockContext("app")} location={location} />
    </AppProviders>,
  );
}

async function pressButton(name: string | RegExp, role = "button") {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(controls.at(-1)!, { nativeEvent: {} });
}

async function expectText(text: string | RegExp) {
  expect(await screen.findAllByText(text, { exact: false })).not.toEqual([]);
}

test("a message that is typed in a thread reaches the server", async () => {
  renderApp("/inbox");
  await pressButton(/^Owen/);
  fireEvent.changeText(await screen.findByLabelText("Message"), "The results are normal.");
  await pressButton("Send");
  await pressButton("Back");

  await expectText("You: The results are normal.");
});

test.each([
  ["Edit", "Edit client"],
  ["Schedule video", "Afternoon"],
  ["Call", "Dana will see"],
  ["Chat", "Keep the cone on"],
  ["Confirm relationship", "I confirm"],
])("the client's %s action opens its screen", async (action, expectedText) => {
  renderApp("/clients");
  await pressButton(/^Dana/);
  await pressButton(action);

  await expectText(expectedText);
});

test("an ended consult opens its summary", async () => {
  renderApp("/video");
  await pressButton(/Ended$/);

  await expectText("Share");
});

test("the call log lists a missed call", async () => {
  renderApp("/calls");

  await expectText("Missed call");
});

test("the screen stays awake only while in a consult", async () => {
  renderApp("/clients");
  await pressButton(/^Dana/);
  await pressButton("Start video");
  await pressButton(/^Biscuit/);
  await pressButton("Join consult");
  await waitFor(() => expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1));
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  await pressButton("End");
  await pressButton("End for everyone");

  await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalledTimes(1));
});

test("clients are in the phone's contacts from switching the setting on until sign-out", async () => {
  renderApp("/settings");
  await pressButton("Show who is calling", "switch");
  await waitFor(async () =>
    expect(await Contact.getAllDetails([])).toContainEqual(
      expect.objectContaining({ givenName: "Dana" }),
    ),
  );

  await pressButton("Sign out");
  await expectText("Sign out?");
  await pressButton("Sign out");

  await waitFor(async () => expect(await Contact.getAllDetails([])).toEqual([]));
});

test("a pushed alert raises one notification, however often it arrives", async () => {
  const pushGateway = { register: jest.fn(), onReceive: jest.fn() };
  renderApp("/inbox", pushGateway);
  await waitFor(() => expect(pushGateway.register).toHaveBeenCalledWith(getDeviceId()));
  const [deliverAlert] = pushGateway.onReceive.mock.lastCall;
  const alert = {
    kind: "call",
    recordId: "call-1",
    conversationId: null,
    practiceId: server.signInResult.practices[0]!.id,
  };

  await act(async () => [alert, alert].forEach(deliverAlert));

  expect(scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});
