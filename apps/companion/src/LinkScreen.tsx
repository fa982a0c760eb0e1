import { createApiClient } from "@longlead/shared/api/client";
import { companionApi } from "@longlead/shared/api/companion";
import type { CompanionLink } from "@longlead/shared/schemas/companion";
import { type ReactElement, useActionState, useState } from "react";

import { describeError } from "./services/errors";

interface LinkScreenProps {
  initialCode: string;
  wasUnlinked: boolean;
  onLinked: (link: CompanionLink) => void;
  /** Present when this device is already linked. */
  onCancel?: () => void;
}

export function LinkScreen({
  initialCode,
  wasUnlinked,
  onLinked,
  onCancel,
}: LinkScreenProps): ReactElement {
  const [code, setCode] = useState(initialCode);
  const [errorText, submitCode, isPending] = useActionState(async () => {
    try {
      onLinked(
        await createApiClient({ serverUrl: location.origin }).sendRequest(
          companionApi.redeemLinkCode,
          { body: { code } },
        ),
      );
      return "";
    } catch (error) {
      return describeError(error);
    }
  }, "");

  return (
    <main className="welcome">
      <img src={`${import.meta.env.BASE_URL}icon-192.png`} alt="" width={76} height={76} />
      <h1>Longlead</h1>
      <p className="quiet">Chat and hold video consults with your veterinary practice.</p>
      {wasUnlinked && (
        <p className="notice">
          This device is no longer linked. Ask your practice for a new invite.
        </p>
      )}
      <form className="card" action={submitCode}>
        <label htmlFor="code">Link code from your practice's text</label>
        <input
          id="code"
          value={code}
          onChange={(event) => setCode(event.target.value)}
          autoCapitalize="characters"
          autoComplete="one-time-code"
          spellCheck={false}
          required
        />
        {errorText && (
          <p role="alert" className="notice danger">
            {errorText}
          </p>
        )}
        <button disabled={isPending}>Link to my practice</button>
        {onCancel && (
          <button type="button" className="tinted" onClick={onCancel}>
            Already linked? Open the chat
          </button>
        )}
      </form>
      <p className="meta">To install the app, choose Add to Home Screen in your browser's menu.</p>
    </main>
  );
}
