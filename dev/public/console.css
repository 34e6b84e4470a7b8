:root {
  --backdrop: #0a0705;
  --panel: #15100e;
  --control: #261d18;
  --hairline: #2d231c;
  --text: #f4ede6;
  --secondary: #b7a69a;
  --accent: #c86a3a;
  --danger: #f0806f;
  color-scheme: dark;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 40px;
  height: 100vh;
  padding: 0 24px;
  overflow: hidden;
  background: radial-gradient(circle at 25% 40%, #3f2013, var(--backdrop) 60%);
  color: var(--text);
  font:
    14px/20px Inter,
    system-ui,
    sans-serif;
}

/* The frame is scaled to fit; the app inside always has a 390 by 844 window. */
.phone {
  position: relative;
  flex: none;
  display: grid;
  place-items: center;
  width: calc(390px * var(--fit));
  height: calc(844px * var(--fit));
  padding: 48px;
  overflow: clip;
  border-radius: 28px;
  background: var(--backdrop);
  box-shadow:
    0 0 0 9px #000,
    0 0 0 11px var(--hairline),
    0 24px 80px #000;
  text-align: center;
}
.phone iframe {
  position: absolute;
  top: 0;
  left: 0;
  border: 0;
  transform: scale(var(--fit));
  transform-origin: 0 0;
}

#console {
  position: relative;
  flex: 0 1 720px;
  height: 100vh;
  padding: 24px 0;
  overflow-y: auto;
  scrollbar-width: thin;
}
header {
  margin-bottom: 16px;
}
h1 {
  font-size: 26px;
  line-height: 32px;
  font-weight: 600;
}
h2 {
  font-size: 16px;
  line-height: 22px;
  font-weight: 600;
}
p,
small,
legend {
  color: var(--secondary);
  overflow-wrap: anywhere;
}
[role='alert'] {
  color: var(--danger);
}
.sections {
  columns: 320px;
  column-gap: 12px;
}
section {
  display: grid;
  gap: 12px;
  margin-bottom: 12px;
  padding: 16px;
  border-radius: 16px;
  background: var(--panel);
  break-inside: avoid;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding: 0;
  border: 0;
}
legend {
  padding: 0 0 6px;
}
button,
input,
select {
  min-height: 34px;
  padding: 6px 12px;
  border: 0;
  border-radius: 12px;
  background: var(--control);
  color: inherit;
  font: inherit;
  text-align: left;
}
button {
  font-weight: 500;
  cursor: pointer;
}
button small {
  display: block;
  font-size: 12px;
  line-height: 16px;
  font-weight: 400;
}
button:has(small) {
  flex: 1 1 130px;
}
button:hover {
  filter: brightness(1.3);
}
button:disabled {
  opacity: 0.5;
  cursor: progress;
}
button[aria-pressed='true'] {
  background: var(--accent);
  color: var(--backdrop);
  font-weight: 600;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
code {
  color: var(--text);
  font-size: 20px;
  font-weight: 600;
  letter-spacing: 2px;
  user-select: all;
}
img,
svg,
canvas {
  max-width: 100%;
}
