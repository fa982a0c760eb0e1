import { File } from "expo-file-system";
import { openURL } from "expo-linking";
import * as SMS from "expo-sms";
import { Platform } from "react-native";

import type { DevicePhone } from "./types";

export const devicePhone: DevicePhone = {
  canSendText: () => SMS.isAvailableAsync(),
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
