import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { PermissionsAndroid, Platform } from "react-native";
import InCallManager from "react-native-incall-manager";

const KEEP_AWAKE_TAG = "consult";
const FIRST_API_LEVEL_WITH_BLUETOOTH_PERMISSION = 31;

async function requestHeadsetPermission(): Promise<void> {
  if (Platform.OS === "android" && Platform.Version >= FIRST_API_LEVEL_WITH_BLUETOOTH_PERMISSION) {
    await PermissionsAndroid.request("android.permission.BLUETOOTH_CONNECT");
  }
}

/** Keeps the screen awake and routes sound to a headset or the speaker. Returns the undo function. */
export function enterConsultMode(): () => void {
  let isActive = true;
  void activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  void requestHeadsetPermission().finally(() => {
    if (isActive) InCallManager.start({ media: "video" });
  });
  return () => {
    isActive = false;
    InCallManager.stop();
    void deactivateKeepAwake(KEEP_AWAKE_TAG);
  };
}
