@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/500.css';
@import '@fontsource/roboto/500-italic.css';
@import '@fontsource/roboto/700.css';

/* Stands in for the phone's monospace system font. */
@font-face {
  font-family: Menlo;
  src: url('@fontsource/roboto-mono/files/roboto-mono-latin-400-normal.woff2');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

svg text {
  font-family: Roboto, sans-serif;
}
