/*
 * React Navigation takes a covered screen out of the layout, so its lists shrink to nothing and are drawn again,
 * both on the way out and on the way back. This hides the screen as it stands.
 */
@supports (content-visibility: hidden) {
  [aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
    content-visibility: hidden;
  }
}
