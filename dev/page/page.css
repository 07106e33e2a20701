.wide-page {
  display: grid;
  grid-template-columns: auto minmax(0, 1160px);
  justify-content: center;
  align-items: start;
  gap: clamp(20px, 3vw, 44px);
  height: 100%;
  padding: 0 clamp(20px, 3vw, 44px);
  overflow-y: auto;
  background: var(--backdrop);
}

.wide-page main {
  position: sticky;
  top: 0;
  display: grid;
  align-items: center;
  height: 100vh;
}

.wide-page iframe {
  width: 390px;
  height: min(844px, 100vh - 32px);
  border: 0;
  border-radius: 44px;
  background: var(--background);
  box-shadow:
    0 0 0 6px #25302a,
    0 20px 48px rgb(0 0 0 / 22%);
}

/* The transparent border widens the touch target. */
.drawer-opener {
  position: fixed;
  top: 4px;
  left: 50%;
  z-index: 10001;
  display: flex;
  align-items: center;
  gap: 6px;
  height: 44px;
  padding: 0 14px;
  border: 7px solid transparent;
  border-radius: 22px;
  background: #25302a padding-box;
  color: #ffffff;
  font: 0.75rem var(--font-bold);
  transform: translateX(-50%);
  cursor: pointer;
}

.drawer {
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 0 12px 12px;
  border: 0;
  outline: 0;
  background: var(--backdrop);
}

.drawer-closer {
  position: sticky;
  bottom: 0;
  width: 100%;
  height: 52px;
  border: 0;
  border-radius: 26px;
  box-shadow: 0 16px 12px 24px var(--backdrop);
  background: var(--primary);
  color: var(--on-primary);
  font: 1rem var(--font-bold);
  cursor: pointer;
}
