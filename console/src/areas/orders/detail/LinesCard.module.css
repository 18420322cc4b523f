.car.car {
  margin-bottom: 16px;
  padding: 4px 24px 4px 12px;
  border-radius: 12px;
  background: var(--ant-color-fill-tertiary);
  font-size: 17px;
  font-weight: 600;
}

.lines {
  width: 100%;
  border-collapse: collapse;
}

.lines th {
  padding: 4px 0;
  font-weight: inherit;
  text-align: start;
}

.lines td {
  text-align: end;
  white-space: nowrap;
}

.lines tbody th {
  color: var(--ant-color-text-secondary);
}

.lines tbody tr:last-child > * {
  padding-bottom: 14px;
}

.lines tfoot tr:first-child > * {
  padding-block: 12px 4px;
  border-top: 1px solid var(--ant-color-split);
  font-size: 17px;
  font-weight: 700;
}
