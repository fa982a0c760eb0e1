import { type Draft, EMPTY_DRAFT } from "@longlead/shared/outbox/drafts";
import type { Attachment } from "@longlead/shared/outbox/entry";
import { v4 as createUuid } from "uuid";
import { useStore } from "zustand";

import { t } from "@/i18n";
import { UserFacingError } from "@/services/errors";
import { useWorkspace } from "@/services/workspace/hooks";

export interface CapturedMedia extends Omit<Attachment, "fileName"> {
  uri: string;
}

interface DraftEditor {
  draft: Draft;
  updateDraft: (changes: Partial<Draft>) => void;
  /** Replaces the draft's attachment, or removes it when given null. */
  setAttachment: (media: CapturedMedia | null) => Promise<void>;
}

export function useDraft(conversationId: string): DraftEditor {
  const { drafts, files } = useWorkspace();

  async function saveAttachment({ uri, ...details }: CapturedMedia): Promise<Attachment> {
    const fileName = `${createUuid()}.${details.mediaType === "image" ? "jpg" : "m4a"}`;
    await files
      .saveFile(fileName, uri)
      .catch((cause: unknown) =>
        Promise.reject(new UserFacingError(t("composer.storageFull"), { cause })),
      );
    return { ...details, fileName };
  }

  return {
    draft: useStore(drafts.store, (state) => state[conversationId] ?? EMPTY_DRAFT),
    updateDraft: (changes) => drafts.updateDraft(conversationId, changes),
    async setAttachment(media) {
      const attachment = media && (await saveAttachment(media));
      const replaced = drafts.store.getState()[conversationId]?.attachment;
      drafts.updateDraft(conversationId, { attachment });
      if (replaced) await files.removeFile(replaced.fileName);
    },
  };
}
