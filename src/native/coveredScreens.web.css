/*
 * The navigator takes a covered screen out of layout, which a phone never does.
 * Its list would measure every row as empty, and lose its place.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
