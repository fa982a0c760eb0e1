import { type ReactElement, useState } from "react";
import { useStore } from "zustand";

import type { Companion } from "../services/companion";
import { describeError } from "../services/errors";
import { sortMessages } from "../services/history";
import { MessageBubble, UnsentBubble } from "./Bubbles";

export function MessageList({ companion }: { companion: Companion }): ReactElement {
  const { messages, olderCursor } = useStore(companion.history.store);
  const entries = useStore(companion.outbox.store, (state) => state.entries);
  const typist = useStore(companion.typing.store, ({ typists }) => typists[0]);
  const [errorText, setErrorText] = useState("");
  const sortedMessages = sortMessages(messages);

  function runAction(action: Promise<void>): void {
    setErrorText("");
    action.catch((error: unknown) => setErrorText(describeError(error)));
  }

  // The reversed column keeps the scroll position at the newest message, unless the reader left it.
  return (
    <div className="messages" role="log" aria-label="Conversation" tabIndex={0}>
      <div>
        {olderCursor && (
          <button
            className="tinted"
            onClick={() => runAction(companion.history.loadOlderMessages())}
          >
            Earlier messages
          </button>
        )}
        {sortedMessages.length + entries.length === 0 && (
          <p className="quiet">No messages yet. Write to your practice below.</p>
        )}
        {sortedMessages.map((message) => (
          <MessageBubble key={message.id} companion={companion} message={message} />
        ))}
        {entries.map((entry) => (
          <UnsentBubble
            key={`unsent-${entry.id}`}
            companion={companion}
            entry={entry}
            onDiscard={() => runAction(companion.outbox.discardEntry(entry.id))}
          />
        ))}
        {typist && <p className="meta">{typist.typistName} is typing…</p>}
        {errorText && (
          <p role="alert" className="notice danger">
            {errorText}
          </p>
        )}
      </div>
    </div>
  );
}
