.handset {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  box-sizing: content-box;
  width: 390px;
  height: 844px;
  border: 10px solid light-dark(#111827, #475569);
  border-radius: 28px;
  background: #000000;
  color: #cbd5f5;
}
.handset[data-small='true'] {
  width: 320px;
  height: 568px;
}
.handset iframe {
  position: absolute;
  width: 100%;
  height: 100%;
  border: 0;
  border-radius: 18px;
}
.handset iframe[inert] {
  visibility: hidden;
}

.buzz {
  position: absolute;
  inset: -10px;
  border-radius: 28px;
  pointer-events: none;
  animation: ripple 0.5s;
}

.panic,
.panic:hover {
  flex: none;
  width: 64px;
  height: 64px;
  padding: 5px;
  border: 0;
  border-radius: 50%;
  background: conic-gradient(var(--orange) var(--held), var(--border) 0);
  touch-action: none;
}
.panic img {
  width: 100%;
  border-radius: 50%;
  pointer-events: none;
}
.panic[data-held='true'] {
  --held: 100%;
  transition: --held 3s linear;
}
.panic[data-alarm='true'] {
  animation: ripple 1s infinite;
}

@property --held {
  syntax: '<percentage>';
  inherits: false;
  initial-value: 0%;
}

@keyframes ripple {
  from {
    box-shadow: 0 0 0 0 var(--orange);
  }
  to {
    box-shadow: 0 0 0 12px transparent;
  }
}

@media (prefers-reduced-motion: reduce) {
  .buzz,
  .panic[data-alarm='true'] {
    animation: none;
  }
}
