import { type ReactElement, useState } from "react";
import { useStore } from "zustand";

import { TagButton, type TagProps } from "@/components/ui/Tag";
import { useIsSlow } from "@/components/ui/useIsSlow";
import { t } from "@/i18n";
import { useWorkspace } from "@/services/workspace/hooks";

import { UnsentDialog } from "./UnsentDialog";

const STATUS_STYLES = {
  connecting: { tone: "neutral" },
  online: { tone: "accent", icon: "check" },
  sending: { tone: "accent" },
  offline: { tone: "caution", icon: "wifi-off" },
  attention: { tone: "danger" },
} satisfies Record<string, Omit<TagProps, "label">>;

function usePillStatus(): keyof typeof STATUS_STYLES {
  const { connection, outbox } = useWorkspace();
  const { status } = useStore(connection.store);
  const needsAttention = useStore(outbox.store, ({ entries }) =>
    entries.some(({ state }) => state !== "queued"),
  );
  const isSending = useIsSlow(useStore(outbox.store, ({ entries }) => entries.length > 0));
  if (needsAttention) return "attention";
  return status === "online" && isSending ? "sending" : status;
}

export function StatusPill(): ReactElement {
  const status = usePillStatus();
  const [isListOpen, setIsListOpen] = useState(false);
  const label = t(`outbox.status.${status}`);
  return (
    <>
      <TagButton
        {...STATUS_STYLES[status]}
        label={label}
        accessibleName={t("outbox.openList", { status: label })}
        onPress={() => setIsListOpen(true)}
      />
      {isListOpen && <UnsentDialog onClose={() => setIsListOpen(false)} />}
    </>
  );
}
