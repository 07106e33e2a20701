.panel {
  padding: 24px 0;
  color: var(--text);
  font: 0.875rem/1.4 var(--font-medium);
  overflow-wrap: anywhere;
}

.panel :is(h1, h2, h3, p) {
  margin: 0;
}

.panel :focus-visible,
.panel section:focus,
.panel label:not(.field):has(:focus-visible) {
  outline: 3px solid var(--primary);
  outline-offset: 1px;
}

.panel .hint {
  color: var(--secondary-text);
  font-size: 0.8125rem;
}

.panel-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  margin-bottom: 16px;
}

.panel-header hgroup {
  flex: 1 1 220px;
}

.panel-header h1 {
  font: 1.25rem var(--font-extra-bold);
}

.panel-columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr));
  align-items: start;
  gap: 12px;
}

.panel-columns > div {
  display: grid;
  gap: 12px;
}
