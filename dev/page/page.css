.page {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr));
  align-items: start;
  gap: 16px;
  max-width: 1280px;
  margin: auto;
  padding: 20px;
}
.page > header {
  grid-column: 1 / -1;
}
.page a {
  color: var(--accentInk);
}
.page .bubble a {
  color: inherit;
}
.column {
  display: grid;
  gap: 16px;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.entry {
  display: grid;
  gap: 4px;
  padding-top: 10px;
  border-top: 1px solid var(--hairline);
}
.page ol {
  padding-left: 20px;
}
.page code {
  user-select: all;
}
.page select {
  min-height: 46px;
  padding: 0 10px;
  border: 1px solid var(--outline);
  border-radius: var(--radius-field);
  background: var(--card);
  font: inherit;
}
.page .row input {
  flex: 1;
}
.page .messages {
  flex: none;
  height: 300px;
  border-radius: var(--radius-field);
  background: var(--ground);
}
