:root {
  /* Where the phone's screen lies in the window. Without the frame, it is the window. */
  --screen-width: 100vw;
  --screen-height: 100dvh;
  --screen-left: 0px;
  --screen-top: 0px;
  --screen-radius: 0px;
  --status-bar: 0px;
}

body {
  margin: 0;
  background: var(--ground);
  color: var(--text);
  font:
    14px/20px Inter-Regular,
    system-ui,
    sans-serif;
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
}

/* react-native-web puts each Modal in a div of its own on the body. */
#app,
.screen-layer,
body > div {
  position: fixed;
  top: var(--screen-top);
  left: var(--screen-left);
  width: var(--screen-width);
  height: var(--screen-height);
  border-radius: var(--screen-radius);
  contain: strict;
}

#app {
  display: flex;
  flex-direction: column;
  background: var(--ground);
}

.screen-layer,
body > div {
  pointer-events: none;
}

:where(body > div > *) {
  pointer-events: auto;
}

.screen-layer {
  z-index: 1;
}

#already-open {
  position: fixed;
  inset: 0;
  align-content: center;
  padding: 32px;
  text-align: center;

  h1 {
    margin: 0;
    font: 26px/32px Outfit-SemiBold;
  }

  p {
    color: var(--muted);
    font-size: 16px;
  }
}
