.layout.layout {
  min-height: 100vh;
}

.sidebar.sidebar {
  position: sticky;
  top: 0;
  z-index: 10;
  height: 100vh;
}

.sidebarContent {
  display: flex;
  flex-direction: column;
  height: 100%;
  overflow: hidden;
}

.sidebarContent nav {
  flex: 1;
  overflow-y: auto;
  scrollbar-width: thin;
  color-scheme: dark;
}

.sidebarContent :global(.ant-menu .ant-menu-item-group-title) {
  padding: 10px 28px 2px;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.wordmark.wordmark,
.wordmark.wordmark:hover {
  display: flex;
  padding: 22px 26px 8px;
  color: var(--ant-color-white);
}

.content {
  min-width: 0;
}

.account {
  display: flex;
  align-items: center;
  gap: 10px;
  margin: 8px 12px 12px;
  padding: 8px 10px;
  border: 0;
  border-radius: 10px;
  background: rgb(255 255 255 / 6%);
  color: var(--ant-color-white);
  font: inherit;
  line-height: 1.3;
  text-align: start;
  cursor: pointer;
}

.account:hover {
  background: rgb(255 255 255 / 12%);
}

.account.account :global(.ant-avatar) {
  flex: none;
  background: var(--ant-color-primary);
}

.accountText {
  display: grid;
  flex: 1;
}

.accountText > * {
  overflow: hidden;
  font-weight: 500;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.accountText small {
  opacity: 0.75;
}
