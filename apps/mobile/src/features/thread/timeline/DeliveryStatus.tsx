import { messagesApi } from "@longlead/shared/api/messages";
import { canRetryMessage, isPendingDeviceText } from "@longlead/shared/rules/messageState";
import type { FailureReason, Message } from "@longlead/shared/schemas/messages";
import type { ReactElement } from "react";

import { Tag, TagButton } from "@/components/ui/Tag";
import { TextButton } from "@/components/ui/TextButton";
import { t } from "@/i18n";
import { copyText } from "@/services/clipboard";
import { useServices } from "@/services/services";
import { useAction } from "@/services/useAction";
import { useCachedRecord, useMembership, useWorkspace } from "@/services/workspace/hooks";
import { askToChoose, askToConfirm } from "@/stores/feedback";

import { useDeviceTextAction } from "../useDeviceTextAction";
import { useDeviceTexts } from "../useDeviceTexts";
import { StatusLabel } from "./StatusLabel";

function FailureStatus({
  message,
  reason,
}: {
  message: Message;
  reason: FailureReason;
}): ReactElement {
  const { api, cache } = useWorkspace();
  const client = useCachedRecord(
    "clients",
    useCachedRecord("conversations", message.conversationId)?.clientId,
  );
  const title = t(`failure.${reason}.label`);
  const text = t(`failure.${reason}.detail`);

  const retry = useAction(async () => {
    if (
      reason === "unconfirmed" &&
      !(await askToConfirm({ title, text, confirmLabel: t("thread.sendAgain") }))
    )
      return;
    cache.storeChanges({
      messages: [await api.sendRequest(messagesApi.retryMessage, { id: message.id })],
    });
  });
  const explain = useAction(async () => {
    const choices = message.body ? [{ label: t("common.copyText"), value: message.body }] : [];
    const body = await askToChoose({ title, text, choices, cancelLabel: t("common.close") });
    if (body) await copyText(body);
  });

  if (!canRetryMessage(message, Boolean(client?.optOutKeyword))) {
    return (
      <TagButton
        tone={reason === "discarded" ? "neutral" : "danger"}
        icon="information-outline"
        label={title}
        onPress={explain.runAction}
      />
    );
  }
  return (
    <TagButton
      tone="danger"
      icon="refresh"
      label={title}
      accessibleName={t("thread.retryFailed", { failure: title })}
      onPress={retry.runAction}
    />
  );
}

function DeviceTextStatus({ message }: { message: Message }): ReactElement {
  const action = useDeviceTextAction(message);
  const { discardText } = useDeviceTexts();
  const discard = useAction(() => discardText(message));
  return (
    <>
      <TagButton tone="caution" icon="cellphone-message" {...action} />
      {!message.claimedByDeviceId && (
        <TextButton label={t("common.discard")} onPress={discard.runAction} />
      )}
    </>
  );
}

function NudgePrompt({ conversationId }: { conversationId: string }): ReactElement {
  const { drafts } = useWorkspace();
  const { serverUrl } = useServices();
  const { practice } = useMembership();

  function draftNudge(): void {
    const body =
      drafts.store.getState()[conversationId]?.body ||
      t("thread.nudgeBody", { practice: practice.name, url: `${serverUrl}/companion/` });
    drafts.updateDraft(conversationId, { preferredChannel: "sms", body });
  }
  return (
    <TagButton
      tone="caution"
      icon="bell-outline"
      label={t("thread.nudgePrompt")}
      onPress={draftNudge}
    />
  );
}

export function DeliveryStatus({ message }: { message: Message }): ReactElement | null {
  const { status, failureReason } = message;
  const isOwn = message.senderId === useWorkspace().memberId;
  if (failureReason) return <FailureStatus message={message} reason={failureReason} />;
  if (isPendingDeviceText(message))
    return isOwn ? (
      <DeviceTextStatus message={message} />
    ) : (
      <Tag tone="caution" label={t("deviceText.waitingForColleague")} />
    );
  if (status === "sent" && message.nudge === "prompted" && isOwn)
    return <NudgePrompt conversationId={message.conversationId} />;
  return status === "failed" || status === "received" ? null : <StatusLabel status={status} />;
}
