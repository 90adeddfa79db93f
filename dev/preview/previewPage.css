@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/500.css';

:root {
  color-scheme: light dark;
  --surface: light-dark(#ffffff, #152327);
  --border: light-dark(#cfd9dd, #2d4249);
  --muted: light-dark(#4b5d64, #9bb0b6);
  --primary: light-dark(#0b6475, #62cbdd);
  background: light-dark(#e4eaec, #060d0f);
  color: light-dark(#12242a, #e8f1f3);
  font:
    14px/1.45 Roboto,
    sans-serif;
}

body {
  margin: 0;
}

main {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100dvh;
}

iframe,
aside {
  height: min(844px, 100dvh - 48px);
}

iframe {
  width: 390px;
  border: 10px solid #1b2326;
  border-radius: 40px;
  background: #0b4f5c;
  box-shadow: 0 24px 60px rgb(0 0 0 / 25%);
}

aside {
  width: 360px;
  overflow-y: auto;
}

h1,
h2,
strong,
summary {
  font-weight: 500;
}
h1 {
  margin: 0;
  font-size: 24px;
}
h2 {
  margin: 24px 0 8px;
  font-size: 15px;
}
p {
  margin: 4px 0;
  color: var(--muted);
}
details {
  border-top: 1px solid var(--border);
}
details .choices {
  padding-bottom: 12px;
}
summary {
  padding: 8px 0;
  color: var(--muted);
  cursor: pointer;
}

.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.choices > *,
.notification {
  padding: 6px 12px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  text-align: left;
  text-decoration: none;
  cursor: pointer;
}

.choices > :hover {
  border-color: var(--primary);
}
.choices > [aria-current] {
  background: var(--primary);
  color: var(--surface);
}

.notification {
  display: grid;
  width: 100%;
  margin-bottom: 6px;
  padding: 10px 14px;
}
.notification em {
  color: var(--muted);
  font-size: 12px;
  font-style: normal;
}

.request {
  max-height: 120px;
  overflow-y: auto;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

@media (max-width: 840px) {
  iframe {
    width: 100vw;
    height: 100dvh;
    border: 0;
    border-radius: 0;
  }
  aside {
    display: none;
  }
}
