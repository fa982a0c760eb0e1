import { splitLinks } from "@longlead/shared/format/links";
import { type ReactElement, useState } from "react";

import {
  type ControlState,
  type Handset,
  type PhoneText,
  SAMPLE_ATTACHMENTS,
} from "../control/types";
import { MAPLE_HOLLOW } from "../samples/people";
import { formatNumber, sendCommand } from "./controlApi";

const STRANGER: Handset = {
  name: "A stranger",
  number: "+12025550198",
  practiceLine: MAPLE_HOLLOW.lineE164,
};

function TextBubble({ text, isOwn }: { text: PhoneText; isOwn: boolean }): ReactElement {
  return (
    <div className={isOwn ? "message own" : "message"}>
      <div className="bubble">
        {text.media.map(({ url, contentType }) =>
          contentType.startsWith("image/") ? (
            <img key={url} src={url} alt="Photo" width={160} />
          ) : (
            <audio key={url} src={url} controls />
          ),
        )}
        {text.body && (
          <p>
            {splitLinks(text.body).map((part, index) =>
              part.href ? (
                <a key={index} href={part.href} target="_blank">
                  {part.text}
                </a>
              ) : (
                part.text
              ),
            )}
          </p>
        )}
      </div>
      {!isOwn && <p className="meta">From {formatNumber(text.from)}</p>}
    </div>
  );
}

function PhoneControls({ from, to }: { from: string; to: string }): ReactElement {
  return (
    <>
      <form
        className="row"
        action={(form) => sendCommand("texts", { from, to, body: form.get("body") })}
      >
        <input
          name="body"
          aria-label="Text to the practice"
          placeholder="Text the practice"
          autoComplete="off"
          required
        />
        <button>Send</button>
      </form>
      <div className="actions">
        {SAMPLE_ATTACHMENTS.map((attachment) => (
          <button
            key={attachment}
            className="tinted"
            onClick={() => sendCommand("texts", { from, to, body: "", attachment })}
          >
            Send {attachment}
          </button>
        ))}
        <button onClick={() => sendCommand("calls", { from, to })}>Call the practice</button>
        <button
          className="tinted"
          onClick={() => sendCommand("calls", { from, to, isWithheld: true })}
        >
          Call withheld
        </button>
      </div>
    </>
  );
}

export function Handsets({ handsets, texts }: ControlState): ReactElement {
  const [selectedNumber, setSelectedNumber] = useState("");
  // A number that is still being confirmed is known only from the code that was texted to it.
  const recipients = texts
    .filter(({ to }) => !handsets.some(({ practiceLine }) => practiceLine === to))
    .map(({ to }): Handset => ({ name: "New number", number: to }));
  const phones = [...handsets, STRANGER, ...recipients].filter(
    (phone, index, all) => all.findIndex(({ number }) => number === phone.number) === index,
  );
  const { number, practiceLine } =
    phones.find((phone) => phone.number === selectedNumber) ?? phones[0] ?? STRANGER;
  const countReceived = (phone: Handset): number =>
    texts.filter(({ to }) => to === phone.number).length;

  return (
    <section className="card" aria-label="Phones">
      <h2>Phones</h2>
      <select
        aria-label="Whose phone"
        value={number}
        onChange={(event) => setSelectedNumber(event.target.value)}
      >
        {phones.map((phone) => (
          <option
            key={phone.number}
            value={phone.number}
          >{`${phone.name}, ${formatNumber(phone.number)}, ${countReceived(phone)} received`}</option>
        ))}
      </select>
      <div className="messages">
        <div>
          {texts
            .filter(({ from, to }) => from === number || to === number)
            .map((text) => (
              <TextBubble key={text.id} text={text} isOwn={text.from === number} />
            ))}
        </div>
      </div>
      {practiceLine && <PhoneControls from={number} to={practiceLine} />}
    </section>
  );
}
