import { splitLinks } from "@longlead/shared/format/links";
import type { OutboxEntry } from "@longlead/shared/outbox/entry";
import type { CompanionMessage } from "@longlead/shared/schemas/companion";
import { memo, type ReactElement } from "react";

import { formatMoment } from "../formatMoment";
import type { Companion } from "../services/companion";
import { Media } from "./Media";

function LinkedText({ body }: { body: string }): ReactElement {
  return (
    <p>
      {splitLinks(body).map(({ text, href }, index) =>
        href ? (
          <a key={index} href={href} target="_blank" rel="noreferrer">
            {text}
          </a>
        ) : (
          text
        ),
      )}
    </p>
  );
}

export const MessageBubble = memo(function MessageBubble({
  companion,
  message,
}: {
  companion: Companion;
  message: CompanionMessage;
}): ReactElement {
  const { mediaUrl, mediaContentType, senderType, senderName } = message;
  const downloadMedia = async (url: string): Promise<string> =>
    URL.createObjectURL(
      new Blob([await companion.api.downloadMedia(url)], { type: mediaContentType ?? "" }),
    );
  return (
    <div className={senderType === "client" ? "message own" : "message"}>
      <div className="bubble">
        {mediaUrl && (
          <Media
            isPhoto={message.mediaType === "image"}
            aspectRatio={message.mediaAspectRatio}
            loadUri={() => downloadMedia(mediaUrl)}
          />
        )}
        {message.body && <LinkedText body={message.body} />}
      </div>
      <p className="meta">{`${senderType === "client" ? "Sent" : (senderName ?? "Automatic reply")}, ${formatMoment(message.createdAt)}`}</p>
    </div>
  );
});

export function UnsentBubble({
  companion: { files, outbox },
  entry,
  onDiscard,
}: {
  companion: Companion;
  entry: OutboxEntry;
  onDiscard: () => void;
}): ReactElement {
  const { attachment } = entry;
  return (
    <div className="message own">
      <div className="bubble">
        {attachment && (
          <Media
            isPhoto
            aspectRatio={attachment.aspectRatio}
            loadUri={() => files.getFileUri(attachment.fileName)}
          />
        )}
        {entry.body && <LinkedText body={entry.body} />}
      </div>
      {entry.state === "queued" ? (
        <p className="meta">Queued</p>
      ) : (
        <div className="row">
          <p className="meta">
            Not sent.{" "}
            {entry.state === "stale" ? "It waited for more than a day." : entry.errorMessage}
          </p>
          <button className="tinted" onClick={onDiscard}>
            Discard
          </button>
          <button onClick={() => outbox.retryEntry(entry.id)}>Retry</button>
        </div>
      )}
    </div>
  );
}
