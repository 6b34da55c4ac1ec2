@font-face {
  font-family: SourceSans3-Regular;
  src: url('../assets/fonts/SourceSans3-Regular.ttf');
  font-display: block;
}

@font-face {
  font-family: SourceSans3-SemiBold;
  src: url('../assets/fonts/SourceSans3-SemiBold.ttf');
  font-display: block;
}

@font-face {
  font-family: SourceSans3-Bold;
  src: url('../assets/fonts/SourceSans3-Bold.ttf');
  font-display: block;
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
  font-display: block;
}

html,
body {
  height: 100%;
  overflow: hidden;
  overscroll-behavior: none;
}

/* A phone-width column. Dialogs and toasts are drawn inside it. */
#root {
  position: relative;
  display: flex;
  height: 100%;
  max-width: 430px;
  margin: 0 auto;
  overflow: clip;
  box-shadow: 0 0 0 1px rgb(128 128 128 / 25%);
}

[role='button'],
[role='checkbox']:not([aria-disabled]),
[role='tab'],
[role='radio'] {
  user-select: none;
  -webkit-touch-callout: none;
}

/* The caret shows which field has the focus, as on a phone. */
input,
textarea {
  outline: none;
}

/*
 * The navigator takes a covered screen out of layout, which a phone never does.
 * Its list would measure every row as empty, and lose its place.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
