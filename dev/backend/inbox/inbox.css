header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 24px;
  border-bottom: 1px solid var(--hairline);
  background: var(--surface);
}

h1 {
  font-size: 20px;
}

main,
aside {
  display: grid;
  align-items: start;
  gap: 16px;
}

main {
  max-width: 1040px;
  margin: auto;
  padding: 16px;
}

@media (min-width: 720px) {
  main {
    grid-template-columns: 340px 1fr;
  }
}

.address {
  color: var(--text);
  font-weight: 600;
  user-select: all;
}

#message-list {
  display: block;
  max-height: 40dvh;
  padding: 0;
  overflow-y: auto;
}

#message-list button {
  display: grid;
  width: 100%;
  padding: 12px 20px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  font-size: 15px;
  text-align: left;
  overflow-wrap: anywhere;
  cursor: pointer;
}

#message-list button + button {
  border-top: 1px solid var(--hairline);
}

#message-list button[aria-current='true'] {
  background: var(--accent-tint);
  color: var(--accent-text);
}

#empty-inbox {
  place-content: center;
  align-self: stretch;
  text-align: center;
}

#message-body {
  width: 100%;
  height: 600px;
  padding: 0;
}
