import type { ReactElement } from "react";

import type { ControlState } from "../control/types";
import { formatNumber, sendCommand } from "./controlApi";

const ACTION_LABELS = {
  answer: "Answer",
  send_to_voicemail: "Let voicemail answer",
  press_1: "Press 1",
  leave_voicemail: "Leave a voicemail",
  hang_up: "Hang up",
};

export function Calls({ calls, handsets }: ControlState): ReactElement {
  return (
    <section className="card" aria-label="Calls">
      <h2>Calls</h2>
      {calls.length === 0 && (
        <p className="quiet">Every phone that rings or is in a call appears here.</p>
      )}
      {calls.map(({ id, phone, otherParty, isRinging, spokenLines, actions }) => (
        <div key={id} className="entry">
          <strong>{`${handsets.find(({ number }) => number === phone)?.name ?? formatNumber(phone)}'s phone`}</strong>
          <p>{`${isRinging ? "Ringing, showing" : "In a call with"} ${formatNumber(otherParty)}`}</p>
          {spokenLines.length > 0 && <p className="meta">{`Hears: “${spokenLines.at(-1)}”`}</p>}
          <div className="actions">
            {actions.map((action, index) => (
              <button
                key={action}
                className={index > 0 ? "tinted" : ""}
                onClick={() => sendCommand(`calls/${id}`, { action })}
              >
                {ACTION_LABELS[action]}
              </button>
            ))}
          </div>
        </div>
      ))}
    </section>
  );
}
