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
  padding: 12px 28px 2px;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.wordmark.wordmark,
.wordmark.wordmark:hover {
  display: flex;
  padding: 24px 26px 12px;
  color: var(--ant-color-white);
}

.content {
  min-width: 0;
}
