.sections {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 330px), 1fr));
  gap: 20px;
}

.section {
  overflow: hidden;
  border: 1px solid var(--ant-color-border-secondary);
  border-radius: var(--ant-border-radius-lg);
  background: var(--ant-color-bg-container);
}

.section .header,
.section .item {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 9px 20px;
  outline-offset: -3px;
}

.section :is(.header, .item),
.section :is(.header, .item):hover {
  color: var(--ant-color-text);
}

.section a:hover {
  background: var(--ant-color-fill-alter);
}

.section .header {
  padding-block: 16px;
}

.header h2 {
  flex: 1;
  margin: 0;
  font-size: 15px;
  font-weight: 600;
}

.header strong {
  font-size: 24px;
  line-height: 1;
}

.header > :last-child {
  color: var(--ant-color-text-tertiary);
  font-size: 11px;
}

.icon {
  display: grid;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 10px;
  background: var(--ant-color-primary-bg);
  color: var(--ant-color-primary);
  font-size: 17px;
}

.item,
.more {
  border-top: 1px solid var(--ant-color-split);
  overflow-wrap: anywhere;
}

.item > :last-child {
  flex: none;
  text-align: end;
}

.more {
  display: block;
  padding: 10px 20px;
  font-size: 13px;
}
