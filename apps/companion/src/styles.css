@import "./chat/chat.css";
@import "./consult/consult.css";

* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
html {
  color-scheme: light dark;
}
body {
  background: var(--ground);
  color: var(--ink);
  font:
    1rem / 1.4 Figtree,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  color: var(--heading);
  font-size: var(--text-header);
}
h2 {
  color: var(--heading);
  font-size: var(--text-row);
}
button {
  flex: none;
  min-height: 46px;
  padding: 0 18px;
  border: 0;
  border-radius: var(--radius-field);
  background: var(--accent);
  color: var(--onPrimary);
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
button:disabled {
  opacity: 0.45;
  cursor: default;
}
button.tinted {
  background: var(--accentTint);
  color: var(--accentInk);
}
button.icon {
  display: grid;
  place-items: center;
  width: 46px;
  padding: 0;
}
input,
textarea {
  min-height: 46px;
  padding: 11px 14px;
  border: 1px solid var(--outline);
  border-radius: var(--radius-field);
  outline-color: var(--accent);
  background: var(--card);
  color: inherit;
  font: inherit;
}
::placeholder,
.quiet,
.meta {
  color: var(--quiet);
}
.meta {
  font-size: var(--text-meta);
}
.card {
  display: grid;
  gap: 10px;
  padding: 16px;
  border-radius: var(--radius-card);
  background: var(--card);
  box-shadow: var(--shadow);
}
.row {
  display: flex;
  align-items: center;
  gap: 8px;
}
.row > div,
.row > p {
  flex: 1;
}
.notice {
  padding: 10px 12px;
  border-radius: var(--radius-field);
  background: var(--cautionTint);
  color: var(--caution);
  font-size: var(--text-meta);
}
.notice.danger {
  background: var(--dangerTint);
  color: var(--danger);
}
.welcome {
  display: grid;
  align-content: center;
  gap: 12px;
  max-width: 420px;
  min-height: 100dvh;
  margin: auto;
  padding: 20px;
  text-align: center;
}
.welcome img {
  margin: auto;
  border-radius: var(--radius-card);
}
.welcome input {
  font-size: var(--text-title);
  font-weight: 700;
  letter-spacing: 0.15em;
  text-align: center;
  text-transform: uppercase;
}
.frame {
  display: flex;
  flex-direction: column;
  max-width: 760px;
  height: 100dvh;
  margin: auto;
  padding: env(safe-area-inset-top) 0 env(safe-area-inset-bottom);
}
.frame > header {
  padding: 14px 16px;
  border-bottom: 1px solid var(--hairline);
  background: var(--card);
}
.frame > .card,
.frame > .notice {
  margin: 10px 16px 0;
}
