.page {
  display: flex;
  flex-direction: column;
  gap: 20px;
  max-width: 1360px;
  margin: 0 auto;
  padding: 32px 36px 56px;
}

.page h1 {
  margin: 0;
  font-size: 26px;
  font-weight: 700;
  line-height: 36px;
  letter-spacing: -0.01em;
  overflow-wrap: anywhere;
}

.parent {
  display: inline-block;
  margin-bottom: 4px;
  font-size: 13px;
}

.description {
  margin: 2px 0 0;
  color: var(--ant-color-text-secondary);
}
