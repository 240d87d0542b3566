:root {
  color-scheme: light dark;
  --background: #f7f6f3;
  --surface: #ffffff;
  --hairline: #e4e0d9;
  --text: #0f172a;
  --secondary-text: #475569;
  --accent: #1cc7b5;
  --accent-text: #0c6b61;
  --accent-tint: #e8fbf9;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f1214;
    --surface: #181c1f;
    --hairline: #2b3136;
    --text: #d5dade;
    --secondary-text: #98a2ab;
    --accent: #2aa89b;
    --accent-text: #6ccfc4;
    --accent-tint: #12302d;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    16px/1.45 system-ui,
    sans-serif;
}

h1 {
  font-size: 26px;
}

h2 {
  font-size: 18px;
}

p {
  color: var(--secondary-text);
}

.centered {
  display: grid;
  place-items: center;
  min-height: 100dvh;
  padding: 16px;
  text-align: center;
}

.narrow {
  display: grid;
  gap: 16px;
  width: min(100%, 400px);
}

.logo {
  justify-self: center;
}

.card {
  display: grid;
  gap: 12px;
  padding: 20px;
  border: 1px solid var(--hairline);
  border-radius: 16px;
  background: var(--surface);
}

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 0 16px;
  border-radius: 12px;
  background: var(--accent);
  color: #0b1220;
  font-weight: 600;
  text-decoration: none;
}

.button:active {
  opacity: 0.65;
}

.button + p {
  margin-top: 8px;
}

.code {
  padding: 12px 0 12px 8px;
  border-radius: 12px;
  background: var(--background);
  color: var(--text);
  font-size: 34px;
  font-weight: 700;
  letter-spacing: 8px;
  user-select: all;
}

.note {
  font-size: 14px;
}
