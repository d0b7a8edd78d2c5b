@font-face {
  font-family: Archivo-Medium;
  src: url('../src/assets/fonts/Archivo-Medium.ttf');
  font-display: swap;
}

@font-face {
  font-family: Archivo-SemiBold;
  src: url('../src/assets/fonts/Archivo-SemiBold.ttf');
  font-display: swap;
}

@font-face {
  font-family: Lato-Regular;
  src: url('../src/assets/fonts/Lato-Regular.ttf');
  font-display: swap;
}

@font-face {
  font-family: Lato-Bold;
  src: url('../src/assets/fonts/Lato-Bold.ttf');
  font-display: swap;
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
  font-display: block;
}

/* Archivo has no Greek or Cyrillic, and a browser's stand-in would be a serif. */
@font-face {
  font-family: Archivo-Medium;
  src: url('../src/assets/fonts/Lato-Bold.ttf');
  unicode-range: U+370-52F;
}

@font-face {
  font-family: Archivo-SemiBold;
  src: url('../src/assets/fonts/Lato-Bold.ttf');
  unicode-range: U+370-52F;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  overflow: clip;
}

#root * {
  scrollbar-width: thin;
}

textarea {
  field-sizing: content;
}

/* Fields draw their own focus ring. */
input:focus,
textarea:focus {
  outline: none;
}

/* On a desktop, show the app at the width of a phone. */
@media (min-width: 900px) and (pointer: fine) {
  body {
    background: #eceef2;
  }
  #root {
    max-width: 430px;
    margin: auto;
    box-shadow: 0 0 0 1px #e5e7eb;
  }
}

/*
 * The navigators hide a covered screen with `display: none`, which throws its
 * layout away and tells its list that it has no size. This keeps both.
 */
main [style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
  pointer-events: none !important;
}
