.card.plan {
  gap: 0;
  padding: 0;
  overflow: hidden;
}
.plan svg {
  touch-action: none;
  user-select: none;
}
.plan .line {
  padding: 8px 12px;
  border-top: 1px solid var(--border);
}

.marker {
  color: var(--edge);
  cursor: grab;
}
.marker.button {
  color: var(--orange);
}
.marker.wifi {
  color: #0d9488;
}
.marker.beacon {
  color: #8b5cf6;
}
.marker[data-in-hand='true'] {
  color: #2563eb;
}
.marker .body {
  fill: currentColor;
  stroke: var(--card);
}
.marker .range {
  fill: currentColor;
  fill-opacity: 0.1;
  stroke: currentColor;
  stroke-width: 0.5;
  stroke-dasharray: 2 1.5;
  pointer-events: none;
}
.marker text,
.scale text {
  fill: var(--text);
  stroke: var(--card);
  stroke-width: 1.6;
  stroke-linejoin: round;
  paint-order: stroke;
  font-size: 6px;
  font-weight: 600;
  text-anchor: middle;
}
.scale path {
  fill: none;
  stroke: var(--text);
  stroke-width: 0.7;
}
