import { formatClientName } from "@longlead/shared/format/names";
import { getWorstLinkStatus } from "@longlead/shared/room/mesh";
import type { Room } from "@longlead/shared/room/room";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/components/ui/Button";
import { ElapsedTime } from "@/components/ui/ElapsedTime";
import { Icon } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { Tag } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { t } from "@/i18n";

import type { ConsultProps } from "./consultProps";

export function CallHeader({
  session,
  client,
  pet,
  room,
}: ConsultProps & { room: Room }): ReactElement {
  const linkStatus = useStore(room.store, ({ peers }) => getWorstLinkStatus(peers));
  // A client who timed out keeps their connection id; one who left on purpose does not.
  const hasClientDropped = session.participants.some(
    ({ type, state, connectionId }) => type === "client" && state === "left" && connectionId,
  );

  return (
    <View className="gap-2 px-5 py-3">
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="max-w-full grow">
          <Text
            variant="header"
            role="heading"
            color="onPrimary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {t("video.petWithClient", { pet: pet.name, client: formatClientName(client) })}
          </Text>
          <View className="min-h-5 flex-row items-center gap-1.5">
            <Text color="onPrimary" role="timer">
              {session.metAt && <ElapsedTime since={session.metAt} />}
            </Text>
            {linkStatus && (
              <Icon
                name={linkStatus === "good" ? "signal-cellular-3" : "signal-cellular-1"}
                size={16}
                color="onPrimary"
              />
            )}
            <Text color="onPrimary" aria-live="polite" className="shrink">
              {linkStatus && t(`consult.link.${linkStatus}`)}
            </Text>
          </View>
        </View>
        <Tag tone="good" icon="shield-check-outline" label={t("relationship.confirmed")} />
      </View>
      {(linkStatus === "failed" || hasClientDropped) && (
        <Notice tone="danger" icon="video-off-outline" text={t("consult.cannotConnect")}>
          <Button
            label={t("consult.phoneInstead")}
            icon="phone-outline"
            onPress={() => router.replace(`/calls/dial?clientId=${client.id}`)}
          />
        </Notice>
      )}
    </View>
  );
}
