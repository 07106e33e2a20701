.system-prompt {
  --system-surface: #f2f2f7;
  --system-action: #0062cc;
  --system-separator: #c6c6c8;
  --system-tonal: #d8e2ff;
  padding: 0;
  border: 0;
  outline: 0;
  background: var(--system-surface);
  color: var(--text);
  font:
    0.8125rem/1.35 system-ui,
    sans-serif;
  text-align: center;
}

@media (prefers-color-scheme: dark) {
  .system-prompt {
    --system-surface: #2c2c2e;
    --system-action: #64b1ff;
    --system-separator: #48484a;
    --system-tonal: #2b4678;
  }
}

.system-prompt::backdrop {
  background: rgb(0 0 0 / 40%);
}

.system-prompt h2 {
  margin: 0;
  font-size: 1rem;
  font-weight: 600;
}

.system-prompt button {
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  outline-offset: -3px;
  background: none;
  color: var(--system-action);
  font: inherit;
  font-size: 1rem;
  cursor: pointer;
}

.system-prompt button:active {
  opacity: 0.6;
}

.system-alert p {
  margin: 4px 0 0;
}

.system-alert button {
  display: block;
  width: 100%;
}

.system-alert header {
  padding: 20px 16px;
}

.system-alert.ios {
  width: 270px;
  border-radius: 14px;
}

.system-alert.ios button {
  border-top: 1px solid var(--system-separator);
}

.system-alert.android {
  box-sizing: border-box;
  width: 320px;
  padding: 8px 20px 20px;
  border-radius: 28px;
}

.system-alert.android button {
  min-height: 52px;
  margin-top: 4px;
  border-radius: 12px;
  background: var(--system-tonal);
  color: var(--text);
  font-size: 0.875rem;
}

.photo-selection {
  --photo-width: 96px;
  width: 100%;
  max-width: none;
  height: calc(100% - 56px);
  margin-bottom: 0;
  border-radius: 14px 14px 0 0;
  scrollbar-width: none;
}

.photo-selection header {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 6px 0;
  background: inherit;
}

.photo-selection .photo-grid {
  padding: 0 12px 34px;
}

.photo-selection label {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: end;
  cursor: pointer;
}

.photo-selection input {
  width: 24px;
  height: 24px;
  margin: 8px;
  border: 2px solid #ffffff;
  border-radius: 50%;
  background: rgb(0 0 0 / 25%);
  box-shadow: 0 0 3px rgb(0 0 0 / 60%);
  appearance: none;
}

.photo-selection input:checked {
  background: #0062cc;
}

.photo-selection input:checked::after {
  content: '';
  display: block;
  width: 4px;
  height: 9px;
  margin: 3px auto;
  border: solid #ffffff;
  border-width: 0 2px 2px 0;
  rotate: 45deg;
}
