// Replaces the native side of each library. These follow the libraries' types, not a real device.
import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual<any>("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-nitro-modules", () => ({}));
jest.mock("react-native-webrtc", () => jest.requireActual("./webRtc"));
jest.mock("react-native-incall-manager", () => ({ start: jest.fn(), stop: jest.fn() }));
jest.mock("expo-contacts", () => jest.requireActual("./contacts"));
jest.mock("expo-device", () => ({ DeviceType: { PHONE: 1, TABLET: 2 }, deviceType: 2 }));
jest.mock("expo-network", () => ({ addNetworkStateListener: () => ({ remove: jest.fn() }) }));
jest.mock("expo-sms", () => ({
  isAvailableAsync: async () => true,
  sendSMSAsync: jest.fn(async () => ({ result: "sent" })),
}));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock("expo-video", () => ({ VideoView: "VideoView", useVideoPlayer: jest.fn() }));

jest.mock("expo-audio", () => {
  const recorder = { isRecording: false };
  return { AudioQuality: {}, IOSOutputFormat: {}, useAudioRecorder: () => recorder };
});

jest.mock("expo-camera", () => ({
  Camera: {
    requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
    requestMicrophonePermissionsAsync: jest.fn(async () => ({ granted: true })),
  },
}));

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  PermissionStatus: { DENIED: "denied" },
  getPermissionsAsync: jest.fn(async () => ({ status: "granted" })),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));

jest.mock("expo-secure-store", () => {
  const secrets = new Map<string, string>();
  return {
    getItem: (key: string) => secrets.get(key) ?? null,
    setItem: (key: string, value: string) => secrets.set(key, value),
  };
});

// The library's own test instance forgets its data when the same id is opened again.
jest.mock("react-native-mmkv", () => {
  const library = jest.requireActual<any>("react-native-mmkv");
  const instances: Record<string, unknown> = {};
  return {
    ...library,
    createMMKV: jest.fn(
      (options: { id: string }) => (instances[options.id] ??= library.createMMKV(options)),
    ),
  };
});

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 400, height: 4000 });
  return {
    ...jest.requireActual<object>("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
  };
});
