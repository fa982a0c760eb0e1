import { zodResolver } from "@hookform/resolvers/zod";
import { callsApi } from "@longlead/shared/api/calls";
import { type Call, callNoteSchema } from "@longlead/shared/schemas/calls";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";

import { FormDialog } from "@/components/forms/FormDialog";
import { FormTextField } from "@/components/forms/FormTextField";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { t } from "@/i18n";
import { useWorkspace } from "@/services/workspace/hooks";

function NoteDialog({ call, onClose }: { call: Call; onClose: () => void }): ReactElement {
  const { api, cache } = useWorkspace();
  const form = useForm({
    defaultValues: { note: call.note },
    resolver: zodResolver(callNoteSchema),
  });

  async function saveNote(body: { note: string }): Promise<void> {
    cache.storeChanges({
      calls: [await api.sendRequest(callsApi.saveCallNote, { id: call.id, body })],
    });
    onClose();
  }
  return (
    <FormDialog
      title={t("calls.noteTitle")}
      form={form}
      submitLabel={t("common.save")}
      onSubmit={saveNote}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="note"
        label={t("calls.note")}
        multiline
        autoFocus
        className="h-32"
      />
    </FormDialog>
  );
}

export function CallNote({ call }: { call: Call }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      {call.note !== "" && (
        <Card>
          <Text selectable>{call.note}</Text>
        </Card>
      )}
      <Button
        label={call.note ? t("calls.editNote") : t("calls.addNote")}
        icon="pencil-outline"
        variant="neutral"
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <NoteDialog call={call} onClose={() => setIsEditing(false)} />}
    </>
  );
}
