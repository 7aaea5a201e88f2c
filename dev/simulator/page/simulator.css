@import '../world/streets.css';
@import './plan.css';
@import './handset.css';

:root {
  color-scheme: light dark;
  --page: light-dark(#f3f4f6, #020617);
  --card: light-dark(#ffffff, #0f172a);
  --inset: light-dark(#f9fafb, #1e293b);
  --border: light-dark(#e5e7eb, #334155);
  --edge: light-dark(#9ca3af, #64748b);
  --text: light-dark(#111827, #f8fafc);
  --muted: light-dark(#4b5563, #cbd5f5);
  --primary: light-dark(#1d4ed8, #93c5fd);
  --tint: light-dark(#eff6ff, #223657);
  --navy: #1e3a8a;
  --orange: #f97316;
  --red: #dc2626;
}

* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    14px/1.4 Roboto,
    system-ui,
    sans-serif;
}
main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 16px;
  padding: 16px;
}
h1,
h2,
p,
ol {
  margin: 0;
}
h1 {
  font-size: 18px;
}
h2 {
  font-size: 16px;
}
a {
  color: var(--primary);
}
small,
legend {
  color: var(--muted);
  font-size: 12px;
}
fieldset,
legend {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

button,
select,
input:not([type]) {
  min-height: 30px;
  padding: 4px 10px;
  border: 1px solid var(--edge);
  border-radius: 8px;
  background: var(--card);
  color: var(--text);
  font: inherit;
}
button {
  cursor: pointer;
}
button:hover,
button[aria-pressed='true'] {
  border-color: var(--primary);
  background: var(--tint);
}
button:disabled {
  opacity: 0.5;
  cursor: wait;
}

.column,
.card,
.stack,
.message {
  display: flex;
  flex-direction: column;
  gap: 10px;
}
.column {
  flex: 1 1 360px;
  min-width: 0;
  max-width: 520px;
}
.column:last-child {
  max-height: 864px;
}
.stack,
.message {
  gap: 4px;
}
.card {
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}
.line {
  display: flex;
  flex-direction: row;
  align-items: center;
  gap: 2px 8px;
}
.wrap {
  flex-wrap: wrap;
}
.spread {
  justify-content: space-between;
}
.grow {
  flex: 1;
  min-width: 0;
}
.block {
  display: block;
}
.trouble {
  border-color: var(--red);
}

.intro {
  gap: 4px;
  border: 0;
  background: var(--navy);
  color: #ffffff;
}
.intro img {
  width: 32px;
}
.intro ol {
  padding-left: 22px;
}

.toggle {
  display: flex;
  align-items: center;
  gap: 2px;
  min-height: 26px;
  cursor: pointer;
}

.people {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 6px;
}
.people button {
  position: relative;
  text-align: left;
}
.count {
  position: absolute;
  top: 6px;
  right: 6px;
  min-width: 20px;
  border-radius: 10px;
  background: var(--red);
  color: #ffffff;
  font-size: 12px;
  line-height: 20px;
  text-align: center;
}

.notice,
.message {
  padding: 10px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--inset);
  text-align: left;
}
.messages {
  min-height: 240px;
  overflow-y: auto;
}
.message p {
  white-space: pre-line;
  overflow-wrap: anywhere;
}
