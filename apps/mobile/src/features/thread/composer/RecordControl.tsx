import { formatTimer } from "@longlead/shared/format/time";
import { type ReactElement, useRef, useState } from "react";
import { type GestureResponderEvent, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Meter } from "@/components/ui/Meter";
import { Text } from "@/components/ui/Text";
import { t } from "@/i18n";

import type { VoiceRecorder } from "./useVoiceRecorder";

const HOLD_DELAY_MS = 250;
const CANCEL_DISTANCE = 80;
/** A finger that slides away from the button must keep holding it. */
const RETENTION_OFFSET = 2000;

/** Hold to record and slide left to cancel, or tap to start and tap again to stop. */
export function RecordControl({
  recorder: { progress, startRecording, stopRecording },
  isDisabled,
}: {
  recorder: VoiceRecorder;
  isDisabled: boolean;
}): ReactElement {
  const pressStartXRef = useRef(0);
  const [isHolding, setIsHolding] = useState(false);

  function endHold(outcome: "keep" | "discard"): void {
    if (!isHolding) return;
    setIsHolding(false);
    stopRecording(outcome);
  }

  function cancelIfSlid({ nativeEvent }: GestureResponderEvent): void {
    if (pressStartXRef.current - nativeEvent.pageX > CANCEL_DISTANCE) endHold("discard");
  }

  return (
    <>
      {progress && (
        <View className="flex-1 flex-row items-center gap-3">
          {!isHolding && (
            <IconButton
              icon="trash-can-outline"
              variant="dangerTinted"
              label={t("composer.cancelRecording")}
              onPress={() => stopRecording("discard")}
            />
          )}
          <Text variant="strong" color="danger" role="timer" className="py-3">
            {formatTimer(progress.elapsedSec)}
          </Text>
          <Meter fraction={progress.level} label={t("common.microphoneLevel")} />
          {isHolding && <Text variant="meta">{t("composer.slideToCancel")}</Text>}
        </View>
      )}
      <IconButton
        icon={progress && !isHolding ? "stop" : "microphone-outline"}
        variant={progress ? "danger" : "tinted"}
        label={progress ? t("composer.stopRecording") : t("composer.record")}
        isDisabled={isDisabled}
        delayLongPress={HOLD_DELAY_MS}
        pressRetentionOffset={RETENTION_OFFSET}
        onPress={() => (progress ? stopRecording("keep") : startRecording())}
        onPressIn={({ nativeEvent }) => (pressStartXRef.current = nativeEvent.pageX)}
        onLongPress={() => {
          setIsHolding(true);
          startRecording();
        }}
        onPressMove={cancelIfSlid}
        onPressOut={() => endHold("keep")}
      />
    </>
  );
}
