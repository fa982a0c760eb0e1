import { t } from "@/i18n";
import { openSystemSettings } from "@/platform/runtime";
import { askToConfirm, showExplanation } from "@/stores/feedback";

export async function showSystemSettings(): Promise<void> {
  if (openSystemSettings) await openSystemSettings();
  else await showExplanation(t("permissions.browserTitle"), t("permissions.browserSteps"));
}

export async function explainDeniedPermission(title: string): Promise<void> {
  const isConfirmed = await askToConfirm({
    title,
    text: t("permissions.deniedHint"),
    confirmLabel: t("permissions.openSettings"),
  });
  if (isConfirmed) await showSystemSettings();
}
