import { MAX_CONSULT_NOTES_LENGTH } from "@longlead/shared/limits";
import type { Session } from "@longlead/shared/schemas/sessions";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Input } from "@/components/forms/TextField";
import { Notice } from "@/components/ui/Notice";
import { Tag } from "@/components/ui/Tag";
import { t } from "@/i18n";
import { useWorkspace } from "@/services/workspace/hooks";

export function useNotesText(session: Session): string {
  return (
    useStore(useWorkspace().notes.store, ({ pending }) => pending[session.id]?.localText) ??
    session.notes
  );
}

export function NotesStatus({ session }: { session: Session }): ReactElement | null {
  const pendingNotes = useStore(useWorkspace().notes.store, ({ pending }) => pending[session.id]);
  if (pendingNotes?.isStorageFull)
    return <Tag tone="danger" icon="alert-circle-outline" label={t("notes.storageFull")} />;
  if (pendingNotes) return <Tag icon="cellphone-check" label={t("notes.savedLocally")} />;
  return session.notes ? <Tag tone="good" icon="check" label={t("notes.saved")} /> : null;
}

export function NotesEditor({ session }: { session: Session }): ReactElement {
  const { notes } = useWorkspace();
  const text = useNotesText(session);
  const refusal = useStore(notes.store, ({ pending }) => pending[session.id]?.refusal);
  const wasMerged = useStore(notes.store, ({ mergedSessionIds }) =>
    mergedSessionIds.includes(session.id),
  );
  const error = text.length > MAX_CONSULT_NOTES_LENGTH ? t("notes.tooLong") : refusal;
  return (
    <View className="flex-1 gap-2">
      <Input
        label={t("notes.label")}
        placeholder={t("notes.placeholder")}
        multiline
        value={text}
        onChangeText={(editedText) => notes.editNotes(session, editedText)}
        className="flex-1"
      />
      {wasMerged && <Notice icon="account-multiple-outline" text={t("notes.merged")} />}
      {error !== undefined && <Notice tone="danger" text={error} />}
    </View>
  );
}
