.panel section {
  display: grid;
  gap: 8px;
  padding: 16px 18px;
  border-radius: 24px;
  background: var(--surface);
  box-shadow: 0 4px 12px rgb(0 0 0 / 5%);
}

.panel h2 {
  display: flex;
  align-items: center;
  gap: 8px;
  font: 1rem/1.5 var(--font-bold);
}

.panel h2 svg {
  color: var(--primary);
}

.panel .count {
  margin-left: auto;
  padding: 2px 10px;
  border-radius: 12px;
  background: var(--tint);
  color: var(--on-tint);
  font-size: 0.75rem;
}

.panel .button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 2px 0;
}

.panel button,
.panel .file-button {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  box-sizing: border-box;
  height: 36px;
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--inset);
  color: var(--text);
  font: 0.8125rem var(--font-bold);
  cursor: pointer;
}

.panel button:hover {
  border-color: currentcolor;
}

.panel :is(button, .file-button):is(:active, :disabled) {
  opacity: 0.7;
}

.panel .destructive {
  color: var(--error);
}

.panel .file-button {
  border: 0;
  background: var(--primary);
  color: var(--on-primary);
}

/* The native input takes the clicks and the focus, and its label shows them. */
.panel :is(.file-button, .segments) input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  font-size: 0;
  cursor: pointer;
}

.panel .delete-button {
  flex: none;
  width: 24px;
  height: 24px;
  padding: 0;
  background: var(--surface);
}

.panel .photo-grid .delete-button {
  position: absolute;
  inset: 3px 3px auto auto;
}

.panel .photo-grid li:not(:hover, :focus-within) .delete-button {
  opacity: 0;
}

.panel .field {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 8px;
  min-height: 26px;
}

.panel select {
  height: 32px;
  padding: 0 8px 0 12px;
  border: 0;
  border-right: 8px solid transparent;
  border-radius: 16px;
  background: var(--inset);
  color: inherit;
  font: 0.8125rem var(--font-bold);
  cursor: pointer;
}

.panel .segments {
  display: flex;
  padding: 2px;
  border-radius: 16px;
  background: var(--inset);
}

.panel .segments label {
  position: relative;
  padding: 0 12px;
  border-radius: 14px;
  color: var(--secondary-text);
  font: 0.8125rem/1.75rem var(--font-bold);
}

.panel .segments label:has(:checked) {
  background: var(--tint);
  color: var(--on-tint);
}

.panel [role='switch'] {
  width: 40px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  background: radial-gradient(circle, var(--surface) 8.5px, transparent 9.5px)
    left / 24px no-repeat #87928c;
  appearance: none;
  cursor: pointer;
  transition: background 120ms;
}

.panel [role='switch']:checked {
  background-color: var(--primary);
  background-position: right;
}

.panel .entry-list {
  display: grid;
  gap: 6px;
  margin: 0;
  padding: 0;
}

.panel .entry-list li {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 10px 12px;
  border-radius: 14px;
  background: var(--inset);
}

.panel .entry-list div {
  flex: 1;
  padding-left: 10px;
  border-left: 3px solid var(--primary);
}

.panel .entry-list h3 {
  font: 0.875rem/1.4 var(--font-bold);
}
