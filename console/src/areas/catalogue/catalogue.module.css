.swatch {
  display: inline-block;
  flex: none;
  width: 24px;
  height: 24px;
  border: 1px solid var(--ant-color-border);
  border-radius: 50%;
}

.specGrid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(240px, 1fr));
  column-gap: 16px;
}

.listRow {
  display: grid;
  grid-template-columns: 140px 1fr 1fr auto;
  gap: 8px;
}

.listRow :global(.ant-form-item) {
  margin-bottom: 8px;
}

.imageGrid {
  border-spacing: 0 4px;
}

.imageGrid th {
  padding-right: 24px;
  font-weight: 500;
  text-align: start;
}

.imageGrid td {
  padding-right: 16px;
  vertical-align: top;
}

.viewer {
  position: relative;
  display: grid;
  place-items: center;
  aspect-ratio: 16 / 10;
  overflow: hidden;
  border-radius: 12px;
  background: var(--ant-color-fill-tertiary);
}

.viewer iframe {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border: 0;
}

.sticky {
  position: sticky;
  top: 80px;
}

.galleryTile {
  position: relative;
}

.galleryActions {
  position: absolute;
  top: 8px;
  right: 8px;
}

.galleryActions.galleryActions > :disabled {
  display: none;
}

.galleryAdd.galleryAdd {
  width: 240px;
  height: 152px;
}

.pointRow {
  display: grid;
  grid-template-columns: 64px repeat(3, minmax(0, 1fr));
  align-items: center;
  gap: 8px;
}
