.state.state {
  padding: 36px 16px;
  text-align: center;
}

.icon {
  display: grid;
  place-items: center;
  width: 52px;
  height: 52px;
  margin-bottom: 8px;
  border-radius: 50%;
  background: var(--ant-color-primary-bg);
  color: var(--ant-color-primary);
  font-size: 24px;
}

.action {
  margin-top: 12px;
}
