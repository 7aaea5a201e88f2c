* {
  box-sizing: border-box;
  margin: 0;
}
html {
  color-scheme: dark;
  background: #020617;
}
body {
  min-height: 100vh;
  padding: 12px 12px 32px;
  background: radial-gradient(120% 260px at 50% 0, #14285c, #020617) no-repeat;
  color: #f8fafc;
  font:
    1rem/1.4 system-ui,
    -apple-system,
    Roboto,
    sans-serif;
  overflow-wrap: break-word;
}
header,
main {
  max-width: 560px;
  margin: 0 auto;
}
header {
  font-size: 1.125rem;
  font-weight: 700;
}
header svg {
  vertical-align: -8px;
}
header circle {
  fill: #f97316;
}
header path {
  fill: none;
  stroke: #f8fafc;
  stroke-width: 4.5;
  stroke-linecap: round;
}
h1 {
  margin-bottom: 4px;
  font-size: 1.5rem;
  line-height: 1.2;
}
h2 {
  font-size: 1.125rem;
}
p {
  color: #cbd5f5;
}
p + p {
  margin-top: 8px;
}
.card,
#map {
  margin-top: 12px;
  border: 1px solid #334155;
  border-radius: 20px;
  background: #0f172a;
}
.card {
  padding: 16px;
}
#map {
  height: 320px;
}
.state {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  margin-bottom: 8px;
  font-size: 0.875rem;
}
.pill {
  display: inline-block;
  margin-right: 6px;
  padding: 3px 10px;
  border-radius: 99px;
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}
.red {
  background: #b91c1c;
  color: #fff;
}
.green {
  background: #1c3f46;
  color: #34d399;
}
.blue {
  background: #223657;
  color: #93c5fd;
}
.amber,
.stalled #connection {
  background: #3e3b34;
  color: #fbbf24;
}
.stalled #connection {
  margin-top: 8px;
  padding: 8px 12px;
  border-radius: 12px;
  font-size: 0.875rem;
}
/* An age that has stopped counting would be a lie. The time above it stays true. */
.stalled .age dd {
  display: none;
}
.warning {
  color: #fca5a5;
  font-weight: 700;
}
.hint {
  margin-top: 10px;
  color: #f8fafc;
  font-size: 1.125rem;
  font-weight: 600;
}
dl {
  display: flex;
  flex-wrap: wrap;
  margin: 6px -4px 0;
}
dl div {
  flex: 1 1 35%;
  margin: 4px;
  padding: 6px 12px;
  border-radius: 12px;
  background: #1e293b;
}
dl .wide {
  flex-basis: 90%;
}
dt,
caption,
th {
  color: #cbd5f5;
  font-size: 0.75rem;
  font-weight: 400;
  text-align: left;
}
dd {
  font-size: 1.0625rem;
  font-weight: 600;
}
.old dd {
  color: #fbbf24;
}
.button {
  display: block;
  width: 100%;
  margin-top: 8px;
  padding: 14px;
  border: 0;
  border-radius: 12px;
  background: #2563eb;
  color: #fff;
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  opacity: 0.8;
}
.button:focus-visible {
  outline: 3px solid #f8fafc;
  outline-offset: 2px;
}
.accept {
  background: #047857;
}
.news {
  margin-top: 10px;
  color: #34d399;
  font-weight: 600;
}
.drawing {
  display: block;
  width: 100%;
  margin: 10px 0;
  border-radius: 12px;
  background: #020617;
}
.drawing text {
  fill: #cbd5f5;
  font-size: 12px;
}
.grid {
  fill: none;
  stroke: #334155;
}
.bar {
  fill: none;
  stroke: #cbd5f5;
  stroke-width: 2;
}
.ring {
  fill: #60a5fa;
  fill-opacity: 0.18;
  stroke: #60a5fa;
}
.marker {
  fill: #2563eb;
  stroke: #fff;
  stroke-width: 3;
}
.trail {
  fill: none;
  stroke: #f97316;
  stroke-width: 3;
  stroke-linecap: round;
  stroke-linejoin: round;
}
table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.8125rem;
  font-variant-numeric: tabular-nums;
}
td,
th {
  padding: 6px 4px 6px 0;
}
td {
  border-top: 1px solid #1e293b;
}
