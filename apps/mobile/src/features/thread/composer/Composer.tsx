import type { Draft } from "@longlead/shared/outbox/drafts";
import {
  hasPhoneNumber,
  type MessageRoute,
  resolveMessageRoute,
} from "@longlead/shared/rules/identity";
import { getBodyLengthError } from "@longlead/shared/rules/messageState";
import type { Client } from "@longlead/shared/schemas/clients";
import type { Practice } from "@longlead/shared/schemas/practices";
import { memo, type ReactElement } from "react";
import { type TextInputKeyPressEvent, View } from "react-native";

import { Input } from "@/components/forms/TextField";
import { ScreenFooter } from "@/components/layout/Screen";
import { useLayout } from "@/components/layout/useLayout";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { PhotoThumbnail } from "@/features/media/PhotoThumbnail";
import { VoicePlayer } from "@/features/media/VoicePlayer";
import { t } from "@/i18n";
import { useAction } from "@/services/useAction";
import { useMembership, useWorkspace } from "@/services/workspace/hooks";

import { RecordControl } from "./RecordControl";
import { RouteBar } from "./RouteBar";
import { useDraft } from "./useDraft";
import { usePhotoPicker } from "./usePhotoPicker";
import { useSendDraft } from "./useSendDraft";
import { useVoiceRecorder } from "./useVoiceRecorder";

interface ComposerProps {
  client: Client;
  /** A consult owns the camera and the microphone. */
  isInConsult?: boolean;
}

function getSendBlocker(
  client: Client,
  practice: Practice,
  route: MessageRoute,
  draft: Draft,
): string | null {
  if (route.channel === "sms" && client.optOutKeyword)
    return t("composer.optedOut", { keyword: client.optOutKeyword });
  if (draft.attachment && route.sentAs === "practice" && !practice.supportsMms)
    return t("composer.mmsUnsupported");
  return getBodyLengthError(draft.body.trim(), route.channel);
}

function getPlaceholder(
  client: Client,
  route: MessageRoute,
  draft: Draft,
  hasRoomForName: boolean,
): string {
  if (draft.attachment) return t("composer.caption");
  const name = hasRoomForName && !client.isUnknown ? client.firstName : "";
  return t(`composer.placeholder.${route.channel}`, { name }).trim();
}

/** Only a browser's key event has `shiftKey`, so a device's Enter always inserts a line break. */
function isSendKey({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const { key, shiftKey, isComposing } = nativeEvent as Partial<KeyboardEvent>;
  return key === "Enter" && shiftKey === false && !isComposing;
}

function DraftComposer({ client, isInConsult }: ComposerProps): ReactElement {
  const { practice } = useMembership();
  const { connection, typing } = useWorkspace();
  const { hasRail } = useLayout();
  const { draft, updateDraft, setAttachment } = useDraft(client.conversationId);
  const route = resolveMessageRoute(practice, client, draft.preferredChannel);
  const sendDraft = useSendDraft(client.conversationId, route);
  const recorder = useVoiceRecorder(setAttachment);
  const removal = useAction(() => setAttachment(null));
  const openPhotoPicker = usePhotoPicker(client.conversationId, setAttachment);

  const { attachment, body } = draft;
  const blocker = getSendBlocker(client, practice, route, draft);
  const canSend = !blocker && (body.trim() !== "" || attachment !== null);
  const isRecording = recorder.progress !== null;

  function editBody(text: string): void {
    updateDraft({ body: text });
    if (typing.claimReport())
      connection.emitEvent("typing", {
        conversationId: client.conversationId,
        isAppChat: route.channel === "app",
      });
  }

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    if (!hasRail || !isSendKey(event)) return;
    event.preventDefault();
    if (canSend) sendDraft();
  }

  return (
    <ScreenFooter>
      {blocker !== null && <Notice tone="danger" text={blocker} />}
      {route.channel === "app" && client.optOutKeyword !== null && (
        <Notice text={t("composer.optedOutOfTexts", { keyword: client.optOutKeyword })} />
      )}
      {attachment && (
        <View className="flex-row items-center gap-2">
          <View className="shrink overflow-hidden rounded-field border border-hairline">
            {attachment.mediaType === "image" ? (
              <PhotoThumbnail source={attachment} width={96} />
            ) : (
              <VoicePlayer source={attachment} />
            )}
          </View>
          <IconButton
            icon="close"
            variant="plain"
            label={t("composer.removeAttachment")}
            onPress={removal.runAction}
          />
        </View>
      )}
      <RouteBar
        route={route}
        bodyLength={body.trim().length}
        onSwitchChannel={
          client.companionLinked
            ? (preferredChannel) => updateDraft({ preferredChannel })
            : undefined
        }
      />
      <View className="flex-row items-end gap-2">
        {!isRecording && (
          <>
            <IconButton
              icon="image-outline"
              label={t("composer.addPhoto")}
              isDisabled={attachment !== null}
              onPress={() => openPhotoPicker(!isInConsult)}
            />
            <Input
              label={t("composer.label")}
              placeholder={getPlaceholder(client, route, draft, hasRail)}
              multiline
              value={body}
              onChangeText={editBody}
              onKeyPress={sendOnEnter}
              className="max-h-32 flex-1 web:[field-sizing:content]"
            />
          </>
        )}
        {!isInConsult && <RecordControl recorder={recorder} isDisabled={attachment !== null} />}
        {!isRecording && (
          <IconButton
            icon="send-outline"
            variant="accent"
            label={t("composer.send")}
            isDisabled={!canSend}
            onPress={sendDraft}
          />
        )}
      </View>
    </ScreenFooter>
  );
}

export const Composer = memo(function Composer(props: ComposerProps): ReactElement {
  const { client } = props;
  if (!client.deletedAt && hasPhoneNumber(client)) return <DraftComposer {...props} />;
  return (
    <ScreenFooter>
      <Notice
        tone="neutral"
        icon="lock-outline"
        text={client.deletedAt ? t("thread.archived") : t("thread.noReplyNumber")}
      />
    </ScreenFooter>
  );
});
