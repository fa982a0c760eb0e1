import { DeviceType, deviceType } from "expo-device";
import { File } from "expo-file-system";
import { openURL } from "expo-linking";
import * as SMS from "expo-sms";
import { Platform } from "react-native";

import type { DevicePhone } from "./types";

/** A tablet may be able to text or call, but under its own SIM or Apple ID, not the member's mobile. */
const isPhone = deviceType === DeviceType.PHONE;

export const devicePhone: DevicePhone = {
  canPlaceCalls: isPhone,
  canSendText: async () => isPhone && SMS.isAvailableAsync(),
  openDialer: async (e164) => void (await openURL(`tel:${e164}`)),
  async composeText({ toE164, body, attachment }) {
    const attachments = attachment && {
      // Android's messaging app can read only a content URI.
      uri: Platform.OS === "android" ? new File(attachment.uri).contentUri : attachment.uri,
      mimeType: attachment.contentType,
      filename: attachment.fileName,
    };
    return (await SMS.sendSMSAsync(toE164, body, attachments && { attachments })).result;
  },
};
