.messages {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  overflow-y: auto;
}
.messages > div {
  display: grid;
  gap: 10px;
  padding: 16px;
}
.message {
  display: grid;
  justify-items: start;
  gap: 3px;
}
.message.own {
  justify-items: end;
}
.bubble {
  max-width: 84%;
  overflow: hidden;
  border: 1px solid var(--hairline);
  border-radius: var(--radius-bubble);
  background: var(--card);
}
.own .bubble {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--onPrimary);
}
.bubble p {
  padding: 10px 14px;
  white-space: pre-wrap;
}
.bubble a {
  color: inherit;
}
.bubble audio {
  display: block;
  max-width: 100%;
}
.photo {
  display: block;
  width: 236px;
  max-width: 100%;
  max-height: 320px;
  overflow: hidden;
  background: var(--hairline);
}
.photo img {
  display: block;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
footer {
  display: grid;
  gap: 8px;
  padding: 12px 16px;
  border-top: 1px solid var(--hairline);
  background: var(--card);
}
footer .photo {
  width: 72px;
  border-radius: var(--radius-field);
}
footer textarea {
  flex: 1;
  max-height: 128px;
  field-sizing: content;
  resize: none;
}
