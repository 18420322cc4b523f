.card.card {
  overflow: hidden;
}

.card.card > :global(.ant-card-head) {
  margin-bottom: 0;
}

.card.card > :global(.ant-card-body) {
  padding: 0;
}

.card.card :global(.ant-table-thead > tr > th.ant-table-cell) {
  padding-block: 10px;
  border-radius: 0 !important;
  font-size: 12px;
  white-space: nowrap;
}

.card.card :global(.ant-table-cell:first-child) {
  padding-left: 24px;
}

.card.card :global(.ant-table-cell:last-child) {
  padding-right: 24px;
}

.card.card :global(.ant-table-tbody > tr:last-child > td) {
  border-bottom: 0;
}

.linkedRow {
  cursor: pointer;
}

.footer.footer {
  padding: 12px;
  border-top: 1px solid var(--ant-color-split);
}
