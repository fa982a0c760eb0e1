import { sessionsApi } from "@longlead/shared/api/sessions";
import type { Room } from "@longlead/shared/room/room";
import { canEndSession } from "@longlead/shared/rules/sessionState";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { BackHandler, Platform, View } from "react-native";

import { useLayout } from "@/components/layout/useLayout";
import { t } from "@/i18n";
import { enterConsultMode } from "@/platform/consultMode";
import { useAction } from "@/services/useAction";
import { useCachedRecord, useMembership, useWorkspace } from "@/services/workspace/hooks";
import { askToChoose } from "@/stores/feedback";

import { CallHeader } from "./CallHeader";
import type { ConsultProps } from "./consultProps";
import { ControlBar } from "./ControlBar";
import { Drawer, type DrawerName, SHEET_HEIGHT_PERCENT } from "./Drawer";
import { markConsultJoined } from "./joinedConsult";
import { RemoteTiles } from "./RemoteTiles";
import { SelfView } from "./SelfView";
import { type CallControl, useMediaControls } from "./useMediaControls";

function useEndConsult({ session }: ConsultProps, room: Room): () => void {
  const { api, cache } = useWorkspace();
  const { member } = useMembership();
  return useAction(async () => {
    const endChoice = {
      value: "end",
      label: t("consult.endForEveryone"),
      variant: "danger",
    } as const;
    const leaveChoice = { value: "leave", label: t("consult.leave") } as const;
    const choice = await askToChoose({
      title: t("consult.endTitle"),
      cancelLabel: t("consult.stay"),
      choices: canEndSession(session, member) ? [endChoice, leaveChoice] : [leaveChoice],
    });
    if (!choice) return;
    // The camera stops at once, whether or not the server can be reached.
    room.leaveRoom();
    if (choice === "end")
      cache.storeChanges({
        sessions: [await api.sendRequest(sessionsApi.endSession, { id: session.id })],
      });
  }).runAction;
}

export function InCall({ room, ...consult }: ConsultProps & { room: Room }): ReactElement {
  const { hasRail } = useLayout();
  const [openDrawer, setOpenDrawer] = useState<DrawerName | null>(null);
  // Above a phone's sheet there is room only for the remote picture.
  const isSheetOpen = openDrawer !== null && !hasRail;
  const endConsult = useEndConsult(consult, room);
  const { conversationId } = consult.session;
  const unreadCount = useCachedRecord("conversations", conversationId)?.unreadCount ?? 0;

  const handleBackPress = useEffectEvent(() => {
    if (openDrawer) setOpenDrawer(null);
    else endConsult();
    return true;
  });

  useEffect(() => enterConsultMode(), []);
  useEffect(() => markConsultJoined(conversationId), [conversationId]);
  // Android's Back button must not drop a consult without a question.
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
    return () => subscription.remove();
  }, []);

  function buildDrawerControl(
    name: DrawerName,
    label: string,
    icon: CallControl["icon"],
  ): CallControl {
    return {
      label,
      icon,
      isActive: openDrawer === name,
      onPress: () => setOpenDrawer(openDrawer === name ? null : name),
    };
  }
  const controls = [
    ...useMediaControls(room.media),
    buildDrawerControl(
      "chat",
      unreadCount > 0 ? t("consult.chatUnread", { total: unreadCount }) : t("clients.chat"),
      unreadCount > 0 ? "chat-alert" : "chat-outline",
    ),
    buildDrawerControl("notes", t("notes.title"), "notebook-edit-outline"),
  ];

  return (
    <View className="flex-1 flex-row overflow-hidden bg-stage">
      <View className="flex-1" style={isSheetOpen && { height: `${100 - SHEET_HEIGHT_PERCENT}%` }}>
        {!isSheetOpen && <CallHeader {...consult} room={room} />}
        <View className="flex-1">
          <RemoteTiles room={room} client={consult.client} pet={consult.pet} />
          {!isSheetOpen && (
            <SelfView
              media={room.media}
              className={`absolute bottom-3 right-4 ${hasRail ? "h-[130px] w-[180px]" : "h-32 w-24"}`}
            />
          )}
        </View>
        {!isSheetOpen && <ControlBar controls={controls} onEnd={endConsult} />}
      </View>
      {openDrawer && <Drawer {...consult} name={openDrawer} onClose={() => setOpenDrawer(null)} />}
    </View>
  );
}
