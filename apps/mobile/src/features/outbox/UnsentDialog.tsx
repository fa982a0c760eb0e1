import { type ReactElement, useState } from "react";
import { useStore } from "zustand";

import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { EmptyState } from "@/components/ui/EmptyState";
import { t } from "@/i18n";
import { useWorkspace } from "@/services/workspace/hooks";

import { EditEntryDialog } from "./EditEntryDialog";
import { OfflineNotice } from "./OfflineNotice";
import { UnsentEntry } from "./UnsentEntry";

export function UnsentDialog({ onClose }: { onClose: () => void }): ReactElement {
  const entries = useStore(useWorkspace().outbox.store, (state) => state.entries);
  const [editedId, setEditedId] = useState<string | null>(null);
  const editedEntry = entries.find(({ id }) => id === editedId);

  if (editedEntry) return <EditEntryDialog entry={editedEntry} onClose={() => setEditedId(null)} />;
  return (
    <Dialog
      title={t("outbox.title")}
      onClose={onClose}
      actions={<Button label={t("common.close")} variant="neutral" onPress={onClose} />}
    >
      <OfflineNotice />
      {entries.length === 0 && <EmptyState icon="check" tone="good" text={t("outbox.empty")} />}
      {entries.map((entry) => (
        <UnsentEntry key={entry.id} entry={entry} onEdit={() => setEditedId(entry.id)} />
      ))}
    </Dialog>
  );
}
