import type { ReactElement } from "react";

import type { ControlState } from "../control/types";
import { Calls } from "./Calls";
import { sendCommand, useControlState } from "./controlApi";
import { Handsets } from "./Handsets";

const MAX_MAILS = 4;

function Guide(): ReactElement {
  return (
    <section className="card">
      <h2>Try everything</h2>
      <ol>
        <li>
          Open the{" "}
          <a href="/" target="_blank">
            staff console
          </a>{" "}
          and sign in as <code>okafor@example.org</code>. The code arrives in the mailbox here.
        </li>
        <li>Text or call the practice from a client's phone here.</li>
        <li>
          In the console, open a client and choose Send app invite. Follow the link in their text to
          open the companion.
        </li>
        <li>Choose Start video in the console and Join in the companion.</li>
        <li>Choose Call in the console, then answer both phones under Calls.</li>
      </ol>
    </section>
  );
}

function Logins({ logins, practices }: ControlState): ReactElement {
  return (
    <section className="card">
      <h2>Test logins</h2>
      {logins.map(({ name, email, description }) => (
        <div key={email}>
          <code>{email}</code>
          <p className="meta">{`${name}: ${description}`}</p>
        </div>
      ))}
      <h2>Practices</h2>
      {practices.map(({ name, description }) => (
        <p key={name} className="meta">{`${name}: ${description}`}</p>
      ))}
    </section>
  );
}

function Mailbox({ mails }: ControlState): ReactElement {
  return (
    <section className="card" aria-label="Mailbox">
      <h2>Mailbox</h2>
      {mails.length === 0 && (
        <p className="quiet">Sign-in codes and booking confirmations appear here.</p>
      )}
      {mails.slice(0, MAX_MAILS).map(({ to, subject, text }, index) => (
        <div key={mails.length - index} className="entry">
          <strong>{subject}</strong>
          <p className="meta">{`To ${to}. ${text}`}</p>
        </div>
      ))}
    </section>
  );
}

export function DevPage(): ReactElement {
  const state = useControlState();
  if (!state) return <main className="welcome">Waiting for npm run dev…</main>;
  return (
    <main className="page">
      <header>
        <h1>Longlead dev page</h1>
        <p className="quiet">
          The network, mail, phones and push here are local stand-ins. Nothing leaves this machine.
        </p>
      </header>
      <div className="column">
        <Guide />
        <Logins {...state} />
      </div>
      <Handsets {...state} />
      <div className="column">
        <Mailbox {...state} />
        <Calls {...state} />
        <button className="tinted" onClick={() => sendCommand("push/test")}>
          Push a test notification
        </button>
      </div>
    </main>
  );
}
