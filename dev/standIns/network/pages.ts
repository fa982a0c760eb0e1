const STYLE = `
  body { margin: 0; font: 16px/1.5 system-ui, sans-serif; background: #f3f1ec; color: #26231d }
  main { max-width: 340px; margin: 10vh auto; padding: 24px }
  h1 { font: 700 24px Georgia, serif }
  label { display: block; font-weight: 600 }
  input, button { box-sizing: border-box; width: 100%; margin: 6px 0 12px; padding: 12px; font: inherit;
    border: 1px solid #8a8476; border-radius: 8px }
  button { background: #4a3b78; border: 0; color: white; font-weight: 600 }
  [role="alert"] { color: #9c2f38 }`;

/** Every argument is a constant of this module's callers, never user input. */
function renderPage(content: string, errorText: string): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1"><link rel="icon" href="data:,">
    <title>Veterinary network</title><style>${STYLE}</style>
    <main><h1>Veterinary network</h1>${errorText && `<p role="alert">${errorText}</p>`}${content}</main></html>`;
}

export function renderEmailPage(errorText = ""): string {
  return renderPage(
    `<p>A local stand-in. The dev page lists its accounts and shows their mail.</p>
    <form method="post"><label>E-mail <input name="email" type="email" required autofocus></label>
    <button>Mail me a code</button></form>`,
    errorText,
  );
}

export function renderCodePage(errorText = ""): string {
  return renderPage(
    `<p>We mailed you a 6-digit code. Read it in the dev page's mailbox.</p>
    <form method="post"><label>Code <input name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus></label>
    <button>Sign in</button></form>`,
    errorText,
  );
}

export function renderErrorPage(): string {
  return renderPage("", "This sign-in cannot continue. Close this window and start again.");
}
