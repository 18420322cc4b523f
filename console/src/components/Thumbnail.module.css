.thumbnail {
  display: grid;
  flex: none;
  place-items: center;
  aspect-ratio: 16 / 10;
  overflow: hidden;
  border-radius: 8px;
  background: var(--ant-color-fill-tertiary);
  color: var(--ant-color-text-tertiary);
  font-size: 20px;
}

.thumbnail img {
  width: 100%;
  height: 100%;
  min-height: 0;
  object-fit: contain;
}
