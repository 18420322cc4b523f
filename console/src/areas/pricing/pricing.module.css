.sections {
  margin-bottom: 24px;
}

/* The form is several screens long, so its submit button stays in view. */
.draft form > button[type='submit'] {
  position: sticky;
  bottom: 16px;
  z-index: 3;
}

.draft form::after {
  content: '';
  position: sticky;
  bottom: 0;
  z-index: 2;
  display: block;
  height: 68px;
  margin-top: -52px;
  border-top: 1px solid var(--ant-color-border-secondary);
  background: var(--ant-color-bg-layout);
}

.draft input {
  scroll-margin-bottom: 96px;
}

.priceTable.priceTable
  :global(.ant-table-tbody)
  > tr
  > :global(.ant-table-cell) {
  padding-block: 8px;
}

.cell.cell {
  margin: 0;
}

.rate.rate {
  max-width: 360px;
  margin: 0;
}

.entry {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 16px 8px 0 16px;
  border-radius: 12px;
  background: var(--ant-color-fill-quaternary);
}

.entryFields {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 2fr) repeat(2, minmax(0, 1fr));
  column-gap: 16px;
}

.entryFields :global(.ant-form-item) {
  margin-bottom: 16px;
}

.fullRow {
  grid-column: 1 / -1;
}
