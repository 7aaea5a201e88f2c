@import '../world/streets.css';

@font-face {
  font-family: MaterialIcons-Regular;
  src: url('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf');
}

* {
  scrollbar-width: none;
}
html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#app {
  display: flex;
}

.announcer {
  position: absolute;
  clip-path: inset(50%);
}
.announcer::after {
  content: attr(data-text);
}

.light {
  color-scheme: light;
}
.dark {
  color-scheme: dark;
}

.camera {
  display: grid;
  gap: 8px;
  margin: auto;
  padding: 8px;
  overflow: auto;
}
.camera button {
  min-height: 44px;
  padding: 0 16px;
  border: 1px dashed #cbd5f5;
  border-radius: 8px;
  background: #1e293b;
  color: #f8fafc;
  font:
    14px system-ui,
    sans-serif;
  cursor: pointer;
}
