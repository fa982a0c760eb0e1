import { render, screen, waitFor } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import { Contact } from "expo-contacts";
import { File, Paths } from "expo-file-system";
import * as Notifications from "expo-notifications";
import { sendSMSAsync } from "expo-sms";
import { PermissionsAndroid, Platform } from "react-native";
import InCallManager from "react-native-incall-manager";
import { createMMKV } from "react-native-mmkv";
import { mediaDevices } from "react-native-webrtc";

import { addressBook } from "./addressBook";
import { enterConsultMode } from "./consultMode";
import { openFileStore } from "./files";
import { notifier } from "./notifier";
import { devicePhone } from "./phone";
import { rtcPlatform } from "./rtc";
import { deviceStorage } from "./storage";
import { VideoSurface } from "./VideoSurface";

const isAndroid = Platform.OS === "android";

beforeEach(() => jest.clearAllMocks());

function createTemporaryFile(): File {
  const file = new File(Paths.cache, crypto.randomUUID());
  file.write(new Uint8Array([1, 2, 3]));
  return file;
}

async function captureVideoTrack(): Promise<any> {
  return rtcPlatform.captureTrack("video");
}

test("every store is encrypted with the one key in the secure store", () => {
  deviceStorage.openStorage("first");
  deviceStorage.openStorage("second");

  const storedKey = deviceStorage.readSecret("storage-key");
  expect(storedKey).toHaveLength(32);
  expect(jest.mocked(createMMKV).mock.calls.map(([options]) => options?.encryptionKey)).toEqual([
    storedKey,
    storedKey,
  ]);
});

describe("files", () => {
  test("an attachment is moved out of the directory that the system may empty", async () => {
    const files = openFileStore("member-1");
    await files.saveFile("photo.jpg", createTemporaryFile().uri);

    expect(await files.getFileUri("photo.jpg")).toContain(Paths.document.uri);
    expect([...new Uint8Array(await files.readFile("photo.jpg"))]).toEqual([1, 2, 3]);
  });

  test("media is downloaded once", async () => {
    const files = openFileStore("member-2");
    const file = { fileName: "voice.m4a", contentType: "audio/mp4" };
    const downloadBytes = jest.fn(async () => new ArrayBuffer(3));

    await files.cacheDownload(file, downloadBytes);
    const uri = await files.cacheDownload(file, downloadBytes);

    expect(downloadBytes).toHaveBeenCalledTimes(1);
    expect(new File(uri).size).toBe(3);
  });

  test("wiping one member's files keeps another's", async () => {
    const stores = [openFileStore("member-3"), openFileStore("member-4")];
    for (const files of stores) await files.saveFile("photo.jpg", createTemporaryFile().uri);

    await stores[0]!.removeAllFiles();

    const uris = await Promise.all(stores.map((files) => files.getFileUri("photo.jpg")));
    expect(uris.map((uri) => new File(uri).exists)).toEqual([false, true]);
  });
});

test("the SMS composer gets a URI that the messaging app can read", async () => {
  const file = createTemporaryFile();
  const attachment = { uri: file.uri, fileName: "photo.jpg", contentType: "image/jpeg" };

  await devicePhone.composeText({ toE164: "+12025550143", body: "Like this?", attachment });

  expect(sendSMSAsync).toHaveBeenCalledWith("+12025550143", "Like this?", {
    attachments: {
      uri: isAndroid ? file.contentUri : file.uri,
      mimeType: "image/jpeg",
      filename: "photo.jpg",
    },
  });
});

test("a tablet does not text or call, even when its system could", async () => {
  expect(await devicePhone.canSendText(false)).toBe(false);
  expect(devicePhone.canPlaceCalls).toBe(false);
});

test("removing contacts spares an entry that Longlead did not create", async () => {
  const personal = await Contact.create({ givenName: "Mum" });
  const clientId = await addressBook!.addContact({
    firstName: "Dana",
    lastName: "Whitlock",
    mobileE164: "+12025550143",
  });

  await addressBook!.removeContacts([personal.id, clientId]);

  expect(await Contact.getAllDetails([])).toMatchObject([{ givenName: "Mum" }]);
});

describe("notifications", () => {
  test("Android gets a channel before the permission prompt", async () => {
    await notifier.requestPermission();

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test("a permission that can still be requested is undetermined", async () => {
    jest
      .mocked(Notifications.getPermissionsAsync)
      .mockResolvedValueOnce({ status: "denied", canAskAgain: true } as any);

    expect(await notifier.getPermission()).toBe("undetermined");
  });

  test("the tap that launched the app opens its path", () => {
    const response: any = {
      notification: { request: { content: { data: { path: "/inbox/1" } } } },
    };
    jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce(response);
    const openPath = jest.fn();

    notifier.addOpenListener(openPath);

    expect(openPath.mock.calls).toEqual([["/inbox/1"]]);
  });
});

describe("consult mode", () => {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(35);
  const requestPermission = jest.spyOn(PermissionsAndroid, "request").mockResolvedValue("denied");

  test("sound is routed for video even when Android denies the headset", async () => {
    enterConsultMode();

    await waitFor(() => expect(InCallManager.start).toHaveBeenCalledWith({ media: "video" }));
    expect(requestPermission).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  });

  test("leaving during the headset prompt never starts the routing", async () => {
    const leaveConsultMode = enterConsultMode();
    leaveConsultMode();
    await new Promise(setImmediate);

    expect(InCallManager.start).not.toHaveBeenCalled();
  });
});

describe("camera and microphone", () => {
  test("a denied camera is not opened", async () => {
    jest
      .mocked(Camera.requestCameraPermissionsAsync)
      .mockResolvedValueOnce({ granted: false } as any);

    expect(await captureVideoTrack()).toBe("denied");
    expect(mediaDevices.getUserMedia).not.toHaveBeenCalled();
  });

  test("a camera that fails to open is reported as missing", async () => {
    jest.mocked(mediaDevices.getUserMedia).mockRejectedValueOnce(new Error("No camera"));

    expect(await captureVideoTrack()).toBe("missing");
  });

  test("flipping keeps the same track", async () => {
    const track = await captureVideoTrack();

    expect(await rtcPlatform.switchCamera(track, "environment")).toBe(track);
    expect(track.applyConstraints).toHaveBeenCalledWith(
      expect.objectContaining({ facingMode: "environment" }),
    );
  });

  test("a track is released as well as stopped", async () => {
    const track = await captureVideoTrack();

    rtcPlatform.releaseTrack(track);

    expect(track.stop).toHaveBeenCalled();
    expect(track.release).toHaveBeenCalled();
  });

  test("the microphone's level is read from the sender's statistics", async () => {
    const onLevel = jest.fn();
    const stopWatching = rtcPlatform.watchMicrophoneLevel(rtcPlatform.createStream([]), onLevel);

    await waitFor(() => expect(onLevel).toHaveBeenCalledWith(0.4));
    stopWatching();
  });

  test("the remote picture is uncropped and below the self view", async () => {
    const stream = rtcPlatform.createStream([await captureVideoTrack()]);

    render(<VideoSurface stream={stream} isLocal={false} label="Dana" />);

    expect(screen.getByLabelText("Dana").props).toMatchObject({ objectFit: "contain", zOrder: 0 });
  });
});
