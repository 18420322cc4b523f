.upload.upload :global(.ant-upload-drag .ant-upload-btn) {
  padding: 0;
}

.upload :global(.ant-upload-drag) {
  overflow: hidden;
}

.content {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 2px;
  color: var(--ant-color-text-secondary);
  font-size: 13px;
}

.content > img,
.content > video {
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.icon.icon {
  color: var(--ant-color-primary);
  font-size: 26px;
}
