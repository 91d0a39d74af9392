/* A browser scrolls a focused field just into view. This brings its label and its error along. */
input,
textarea {
  scroll-margin-block: 28px 48px;
}
