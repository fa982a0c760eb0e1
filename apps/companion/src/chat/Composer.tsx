import { type Draft, EMPTY_DRAFT } from "@longlead/shared/outbox/drafts";
import { APP_ROUTE } from "@longlead/shared/rules/identity";
import { getBodyLengthError } from "@longlead/shared/rules/messageState";
import { mdiClose, mdiImageOutline, mdiSendOutline } from "@mdi/js";
import { type ChangeEvent, type ReactElement, useRef, useState } from "react";
import { v4 as createUuid } from "uuid";
import { useStore } from "zustand";

import { IconButton } from "../IconButton";
import type { Companion } from "../services/companion";
import { describeError } from "../services/errors";
import { Media } from "./Media";
import { storePhoto } from "./storePhoto";

export function Composer({ companion }: { companion: Companion }): ReactElement {
  const { conversationId, drafts, files, outbox, typing, connection } = companion;
  const { body, attachment } = useStore(
    drafts.store,
    (state) => state[conversationId] ?? EMPTY_DRAFT,
  );
  const [failureText, setFailureText] = useState("");
  const fileInputRef = useRef<HTMLInputElement>(null);
  const lengthError = getBodyLengthError(body, "app");
  const showFailure = (error: unknown): void => setFailureText(describeError(error));

  function updateDraft(changes: Partial<Draft>): void {
    setFailureText("");
    drafts.updateDraft(conversationId, changes);
  }

  function editBody({ target }: ChangeEvent<HTMLTextAreaElement>): void {
    updateDraft({ body: target.value });
    if (typing.claimReport()) connection.emitEvent("typing", {});
  }

  function attachPhoto({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    target.value = "";
    if (file)
      storePhoto(files, file).then((photo) => updateDraft({ attachment: photo }), showFailure);
  }

  function removePhoto(fileName: string): void {
    updateDraft({ attachment: null });
    files.removeFile(fileName).catch(showFailure);
  }

  function sendDraft(): void {
    try {
      outbox.enqueueMessage({
        id: createUuid(),
        conversationId,
        body: body.trim(),
        attachment,
        route: APP_ROUTE,
      });
      updateDraft(EMPTY_DRAFT);
    } catch (error) {
      showFailure(error);
    }
  }

  return (
    <footer>
      {(lengthError ?? failureText) && (
        <p role="alert" className="notice danger">
          {lengthError ?? failureText}
        </p>
      )}
      {attachment && (
        <div className="row">
          <Media
            key={attachment.fileName}
            isPhoto
            aspectRatio={1}
            loadUri={() => files.getFileUri(attachment.fileName)}
          />
          <IconButton
            iconPath={mdiClose}
            label="Remove photo"
            className="tinted"
            onClick={() => removePhoto(attachment.fileName)}
          />
        </div>
      )}
      <div className="row">
        <input ref={fileInputRef} type="file" accept="image/*" hidden onChange={attachPhoto} />
        <IconButton
          iconPath={mdiImageOutline}
          label="Add photo"
          className="tinted"
          disabled={attachment !== null}
          onClick={() => fileInputRef.current?.click()}
        />
        <textarea
          aria-label="Message"
          placeholder="Message"
          rows={1}
          value={body}
          onChange={editBody}
        />
        <IconButton
          iconPath={mdiSendOutline}
          label="Send"
          disabled={lengthError !== null || (!body.trim() && !attachment)}
          onClick={sendDraft}
        />
      </div>
    </footer>
  );
}
