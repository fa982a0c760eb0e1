import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import type { Sharing } from "./types";

export const sharing: Sharing = {
  shareFile: (uri) => shareAsync(uri),
  shareText: async (text) => void (await Share.share({ message: text })),
};
