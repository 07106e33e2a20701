.app-window {
  /* A hidden toast lies below the screen, and would make the document scrollable. */
  overflow: clip;
  position: relative;
  display: flex;
  height: 100%;
}

/* A phone's scroll indicators take no width. */
.app-window *,
[aria-modal] * {
  scrollbar-width: none;
}

/* Above react-native-web's Modal, whose z-index is 9999. */
.home-screen,
.system-bars,
.notification-banner {
  position: fixed;
  z-index: 10000;
}

.home-screen {
  inset: 0;
  display: grid;
  place-content: center;
  justify-items: center;
  background: linear-gradient(160deg, var(--tint), var(--background));
  font: 0.875rem var(--font-medium);
}

.home-screen button {
  display: grid;
  justify-items: center;
  gap: 8px;
  border: 0;
  background: none;
  color: inherit;
  font: 1rem var(--font-bold);
  cursor: pointer;
}

.system-bars {
  inset: 0 0 auto;
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 5px;
  box-sizing: border-box;
  padding: 10px 30px 0 38px;
  font: 0.9375rem var(--font-bold);
}

.status-bar time {
  flex: 1;
}

.home-bar {
  position: fixed;
  inset: auto 0 8px;
  width: 134px;
  height: 5px;
  margin: auto;
  border-radius: 3px;
  background: var(--text);
}

.notification-banner {
  inset: 52px 10px auto;
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 14px;
  border-radius: 22px;
  background: var(--inset);
  box-shadow: 0 8px 32px rgb(0 0 0 / 25%);
  font:
    0.875rem/1.3 system-ui,
    sans-serif;
  pointer-events: none;
  animation: show-notification 5s;
}

@keyframes show-notification {
  0%,
  100% {
    opacity: 0;
  }
  5%,
  95% {
    opacity: 1;
  }
}
