import type { OutboxEntry } from "@longlead/shared/outbox/entry";
import { getBodyLengthError } from "@longlead/shared/rules/messageState";
import { type ReactElement, useEffect, useState } from "react";

import { TextField } from "@/components/forms/TextField";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { t } from "@/i18n";
import { useAction } from "@/services/useAction";
import { useWorkspace } from "@/services/workspace/hooks";

export function EditEntryDialog({
  entry,
  onClose,
}: {
  entry: OutboxEntry;
  onClose: () => void;
}): ReactElement {
  const { outbox } = useWorkspace();
  const [body, setBody] = useState(entry.body);
  const save = useAction(() => outbox.editEntry(entry.id, { body: body.trim() }).then(onClose));
  useEffect(() => outbox.holdEntry(entry.id), [outbox, entry.id]);
  const lengthError = getBodyLengthError(body, entry.route.channel);
  return (
    <Dialog
      title={t("outbox.editTitle")}
      onClose={onClose}
      hasUnsavedInput={body !== entry.body}
      actions={
        <>
          <Button label={t("common.cancel")} variant="neutral" onPress={onClose} />
          <Button
            label={t("common.save")}
            isDisabled={lengthError !== null || (!body.trim() && !entry.attachment)}
            isBusy={save.isPending}
            onPress={save.runAction}
          />
        </>
      }
    >
      <TextField
        label={t("outbox.messageLabel")}
        multiline
        autoFocus
        value={body}
        onChangeText={setBody}
        error={lengthError ?? undefined}
        className="h-28"
      />
    </Dialog>
  );
}
