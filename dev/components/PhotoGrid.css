.photo-grid {
  display: grid;
  grid-template-columns: repeat(
    auto-fill,
    minmax(var(--photo-width, 52px), 1fr)
  );
  gap: 6px;
  margin: 0;
  padding: 0;
}

.photo-grid li {
  position: relative;
  display: grid;
  place-items: center;
  aspect-ratio: 3 / 4;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--inset);
  color: var(--secondary-text);
  font-size: 0.6875rem;
  text-align: center;
}

.photo-grid img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
  object-position: top;
}
