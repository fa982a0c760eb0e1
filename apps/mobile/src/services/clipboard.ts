import { setStringAsync } from "expo-clipboard";

import { t } from "@/i18n";
import { showToast } from "@/stores/feedback";

export async function copyText(text: string): Promise<void> {
  showToast((await setStringAsync(text)) ? t("common.copied") : t("common.copyFailed"));
}
