/* Rules and type carry the structure, because printing omits backgrounds. */
@page {
  size: A4;
  margin: 16mm 18mm;
  @bottom-center {
    content: counter(page) ' / ' counter(pages);
    color: #475569;
    font: 8pt sans-serif;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
html {
  --ink: #0f172a;
  --secondary: #475569;
  --rule: #cbd5e1;
  --accent: #3730a3;
  --serif: 'Hiragino Mincho ProN', 'Yu Mincho', 'Noto Serif CJK JP', serif;
  background: #fff;
  color: var(--ink);
  font: 9pt/1.6 'Hiragino Sans', 'Noto Sans CJK JP', 'Yu Gothic', sans-serif;
  font-variant-numeric: tabular-nums;
  line-break: strict;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  justify-content: space-between;
  gap: 0.6rem 2rem;
  margin-bottom: 2rem;
  padding-bottom: 0.8rem;
  border-bottom: 1.5pt solid var(--accent);
}
h1 {
  font: 600 2.4rem/1.2 var(--serif);
}
h1:lang(ja) {
  letter-spacing: 0.3em;
}
h2 {
  font-size: 1rem;
  break-after: avoid;
}
.reference {
  display: grid;
  grid-template-columns: auto auto;
  column-gap: 1.2em;
}
.reference dd {
  text-align: right;
}
dt,
footer,
.fields th {
  color: var(--secondary);
}
.warning {
  margin-bottom: 1.6rem;
  padding: 0.6em 1em;
  border: 1.5pt solid;
  color: #b91c1c;
  font-size: 1.1rem;
  font-weight: 700;
}

.parties {
  display: grid;
  grid-template-columns: 1fr fit-content(45%);
  gap: 1.4rem 3rem;
  margin-bottom: 1.6rem;
}
.recipient {
  margin-bottom: 0.6rem;
  border-bottom: 0.75pt solid;
  font: 600 1.6rem/1.6 var(--serif);
}
.amount {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: 1em;
  margin-top: 0.9rem;
  padding: 0.4rem 1rem;
  border: 1pt solid var(--accent);
}
.amount strong {
  margin-left: auto;
  font-size: 2rem;
  white-space: nowrap;
}
address {
  padding-top: 0.5rem;
  font-style: normal;
}
address strong {
  display: block;
  margin-bottom: 0.3rem;
  font-size: 1.2rem;
}

table {
  width: 100%;
  border-collapse: collapse;
}
tr,
.totals,
.signature,
footer {
  break-inside: avoid;
}
th,
td {
  padding: 0.13em 0;
  font-weight: 400;
  text-align: left;
  vertical-align: baseline;
}
.fields th {
  width: 11em;
  padding-right: 1em;
}
.amounts {
  margin-top: 1.2rem;
}
.amounts tr {
  border-bottom: 0.5pt solid var(--rule);
}
.amounts td,
thead th + th {
  width: 9rem;
  padding-left: 1em;
  text-align: right;
  white-space: nowrap;
}
.amounts thead tr {
  border-bottom: 0.75pt solid var(--ink);
}
thead th,
.subtotals td {
  font-weight: 700;
}
.subtotals tr,
.totals tr {
  border-bottom: 0;
}
.subtotals th,
.totals th {
  text-align: right;
}
.totals {
  margin-top: 0.6rem;
  border-top: 1.5pt solid var(--accent);
}
.totals tr:first-child > * {
  font-size: 1.2rem;
  font-weight: 700;
}
footer {
  margin-top: 1.4rem;
  font-size: 0.9rem;
}

article h2 {
  margin: 1rem 0 0.1rem;
  color: var(--accent);
}
article p {
  line-height: 1.7;
  text-wrap: pretty;
}
article table + p {
  margin-top: 0.8rem;
}
article .amounts {
  margin-top: 0;
}
/* The total, which the deposit and the balance follow. */
article .amounts tr:nth-last-child(3) > * {
  border-top: 0.75pt solid;
  font-weight: 700;
}
.signature {
  margin-top: 1.4rem;
  padding: 1rem 1.2rem;
  border: 1pt solid var(--accent);
}
.signature img {
  display: block;
  max-width: 100%;
  max-height: 7rem;
  margin: 0.6rem 0;
}
code {
  font-size: 0.9rem;
}

@media print {
  .signature {
    display: flow-root;
    break-before: avoid;
  }
  .signature img {
    float: right;
    max-width: 38%;
    margin: 0;
  }
  .signature table {
    width: 60%;
    margin-top: 0.4rem;
  }
}
@media screen {
  html {
    font-size: 14px;
  }
  body {
    max-width: 58rem;
    margin: auto;
    padding: 3rem;
  }
}
@media screen and (max-width: 600px) {
  body {
    padding: 1.6rem 1.2rem;
  }
  header {
    flex-direction: column;
    align-items: flex-start;
    margin-bottom: 1.4rem;
  }
  h1 {
    font-size: 1.8rem;
  }
  h1:lang(ja) {
    letter-spacing: 0.12em;
  }
  .reference dd {
    text-align: left;
  }
  .reference,
  address {
    font-size: 0.93rem;
  }
  .parties {
    grid-template-columns: 1fr;
    gap: 0.8rem;
  }
  th,
  td {
    padding-block: 0.35em;
  }
  .fields th {
    width: 8.6em;
    padding-right: 0.5em;
    font-size: 0.93rem;
    word-break: keep-all;
  }
  .amounts td,
  thead th + th {
    width: 6.5rem;
  }
  .signature .fields :is(th, td) {
    display: block;
    width: auto;
    padding-top: 0;
  }
  .signature .fields th {
    padding-bottom: 0;
  }
  .amount strong {
    font-size: 1.6rem;
  }
}
