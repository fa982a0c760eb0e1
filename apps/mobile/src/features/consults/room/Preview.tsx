import { formatClientName } from "@longlead/shared/format/names";
import { isReadyToJoin, type LocalMedia } from "@longlead/shared/room/localMedia";
import type { Room } from "@longlead/shared/room/room";
import { type ReactElement, useEffect, useState } from "react";
import { useStore } from "zustand";

import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { Meter } from "@/components/ui/Meter";
import { Notice } from "@/components/ui/Notice";
import { TextButton } from "@/components/ui/TextButton";
import { OfflineNotice } from "@/features/outbox/OfflineNotice";
import { DeviceTextBanner } from "@/features/thread/DeviceTextBanner";
import { t } from "@/i18n";
import { rtcPlatform } from "@/platform/rtc";
import { showSystemSettings } from "@/services/permissions";
import { useAction } from "@/services/useAction";
import { useIsOffline } from "@/services/workspace/hooks";

import type { ConsultProps } from "./consultProps";
import { SelfView } from "./SelfView";
import { useMediaControls } from "./useMediaControls";

function MicrophoneMeter({ stream }: { stream: MediaStream }): ReactElement {
  const [level, setLevel] = useState(0);
  useEffect(() => rtcPlatform.watchMicrophoneLevel(stream, setLevel), [stream]);
  return <Meter fraction={Math.sqrt(level)} label={t("common.microphoneLevel")} />;
}

function DeviceProblem({ media }: { media: LocalMedia }): ReactElement | null {
  const state = useStore(media.store);
  const device = state.microphone === "ready" ? "camera" : "microphone";
  const status = state[device];
  if (status === "ready" || status === "starting") return null;
  return (
    <Notice
      tone={device === "microphone" ? "danger" : "caution"}
      text={t(`consult.${device}.${status}`)}
    >
      <TextButton label={t("common.tryAgain")} onPress={() => void media.startCapture()} />
      {status === "denied" && (
        <TextButton
          label={t("permissions.openSettings")}
          onPress={() => void showSystemSettings()}
        />
      )}
    </Notice>
  );
}

export function Preview({
  session,
  client,
  pet,
  room,
}: ConsultProps & { room: Room }): ReactElement {
  const mediaState = useStore(room.media.store);
  const controls = useMediaControls(room.media);
  const isOffline = useIsOffline();
  const join = useAction(room.joinRoom);
  const isClientHere = session.participants.some(
    ({ type, state }) => type === "client" && state !== "left",
  );
  const isAudioOnly = isReadyToJoin(mediaState) && mediaState.camera !== "ready";
  const name = client.firstName;

  return (
    <Screen
      header={
        <>
          <DeviceTextBanner />
          <ScreenHeader
            title={t("video.petWithClient", { pet: pet.name, client: formatClientName(client) })}
            parentHref={`/video/${session.id}`}
          />
        </>
      }
      footer={
        <Button
          label={isAudioOnly ? t("consult.joinAudioOnly") : t("consult.join")}
          icon="video-outline"
          variant="accent"
          isDisabled={isOffline || !isReadyToJoin(mediaState)}
          isBusy={join.isPending}
          onPress={join.runAction}
        />
      }
    >
      <OfflineNotice />
      <DeviceProblem media={room.media} />
      <SelfView media={room.media} className="min-h-48 grow" />
      <Card className="flex-row items-center">
        {controls.map(({ label, icon, onPress, isActive, isDisabled }, index) => (
          <IconButton
            key={index}
            label={label}
            icon={icon}
            onPress={onPress}
            isDisabled={isDisabled}
            variant={isActive ? "primary" : "tinted"}
          />
        ))}
        {isReadyToJoin(mediaState) && mediaState.stream && (
          <MicrophoneMeter stream={mediaState.stream} />
        )}
      </Card>
      {isClientHere ? (
        <Notice tone="good" icon="account-check-outline" text={t("consult.clientHere", { name })} />
      ) : (
        <Notice
          tone="neutral"
          icon="account-clock-outline"
          text={t("consult.clientNotHere", { name })}
        />
      )}
    </Screen>
  );
}
