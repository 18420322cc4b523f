/* A long form scrolls between the title and the buttons. The padding keeps focus rings unclipped. */
.body.body {
  max-height: calc(100vh - 200px);
  margin-inline: -24px;
  padding-inline: 24px;
  overflow-y: auto;
}

/* In the footer, so that it is visible at any scroll position. */
.error {
  text-align: start;
}
