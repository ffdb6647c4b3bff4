@import '../fonts.css';

:root {
  color-scheme: light dark;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone has no focus outline, and its scroll indicators take no space. */
* {
  outline: none;
  scrollbar-width: none;
}

.camera-cutout,
.home-indicator {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
}

.camera-cutout {
  top: 11px;
  left: calc(50% - 48px);
  width: 96px;
  height: 28px;
  border-radius: 14px;
  background: #000;
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 64px);
  width: 128px;
  height: 5px;
  border-radius: 3px;
  background: light-dark(#151a23, #f2f4f8);
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}
