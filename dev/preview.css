/*
 * On a phone, a covered screen keeps its layout. In a browser the navigator sets `display: none`,
 * which makes FlashList measure every row as 0 high and render them all.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
