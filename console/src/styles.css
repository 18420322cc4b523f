body {
  margin: 0;
  font-variant-numeric: tabular-nums;
  -webkit-font-smoothing: antialiased;
  text-wrap-style: pretty;
}

html:lang(ja) {
  word-break: auto-phrase;
}

/* In edited text, a break between phrases would look like a typed one. */
textarea {
  word-break: normal;
  text-wrap-style: stable;
}

.nowrap {
  white-space: nowrap;
}

.multiline {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.full-width {
  width: 100%;
}

.field-row {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  gap: 16px;
}

.ant-app .ant-form-item .ant-form-item-extra,
.ant-modal .ant-form-item .ant-form-item-extra {
  padding-top: 4px;
  font-size: 12px;
}

/* A validation message replaces the margin below its field, and would touch the next label. */
.ant-form-item-explain-error,
.ant-form-item-explain-warning {
  padding-block: 4px 12px;
  font-size: 12px;
}
