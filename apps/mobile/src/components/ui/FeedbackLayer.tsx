import type { ReactElement } from "react";
import { Portal, Snackbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { t } from "@/i18n";
import { dismissToast, type Prompt, useFeedbackStore } from "@/stores/feedback";

import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { Text } from "./Text";

const TOAST_DURATION_MS = 5000;

function PromptDialog({
  title,
  text,
  choices,
  cancelLabel = t("common.cancel"),
  submitAnswer,
}: Prompt): ReactElement {
  const buttons = choices.map(({ label, variant, icon }, index) => (
    <Button
      key={index}
      label={label}
      icon={icon}
      variant={variant ?? (choices.length === 1 ? "primary" : "tinted")}
      onPress={() => submitAnswer(index)}
    />
  ));
  const cancelPrompt = (): void => submitAnswer(null);
  return (
    <Dialog
      title={title}
      onClose={cancelPrompt}
      actions={
        <>
          <Button label={cancelLabel} variant="neutral" onPress={cancelPrompt} />
          {buttons.length === 1 && buttons}
        </>
      }
    >
      {text ? <Text>{text}</Text> : null}
      {buttons.length > 1 && buttons}
    </Dialog>
  );
}

/** Renders the oldest open prompt and the current toast. */
export function FeedbackLayer(): ReactElement {
  const prompt = useFeedbackStore((state) => state.prompts[0]);
  const toast = useFeedbackStore((state) => state.toast);
  const { top } = useSafeAreaInsets();
  return (
    <>
      {prompt && <PromptDialog {...prompt} />}
      {toast !== null && (
        <Portal>
          {/* At the top, it covers neither the composer nor the keyboard's area. */}
          <Snackbar
            key={toast}
            visible
            duration={TOAST_DURATION_MS}
            onDismiss={dismissToast}
            onIconPress={dismissToast}
            iconAccessibilityLabel={t("common.dismiss")}
            wrapperStyle={{ top: top + 68, bottom: "auto", alignItems: "center" }}
            style={{ maxWidth: 480, width: "92%" }}
          >
            {toast}
          </Snackbar>
        </Portal>
      )}
    </>
  );
}
