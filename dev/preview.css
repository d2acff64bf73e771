@font-face {
  font-family: Manrope-Medium;
  src: url('../src/assets/fonts/Manrope-Medium.ttf');
}
@font-face {
  font-family: Manrope-SemiBold;
  src: url('../src/assets/fonts/Manrope-SemiBold.ttf');
}
@font-face {
  font-family: Manrope-Bold;
  src: url('../src/assets/fonts/Manrope-Bold.ttf');
}
@font-face {
  font-family: Manrope-ExtraBold;
  src: url('../src/assets/fonts/Manrope-ExtraBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  height: 100%;
  background: #04050f;
  color-scheme: dark;
  overflow: hidden;
}

/* The transform makes the body the containing block for modals, which are position: fixed. */
body {
  display: flex;
  flex-direction: column;
  height: 100%;
  max-width: 430px;
  margin: 0 auto;
  overflow: clip;
  transform: translateZ(0);
}

#root {
  display: flex;
  flex: 1;
  min-height: 0;
}

/* A phone draws neither scrollbars nor focus outlines. */
* {
  scrollbar-width: none;
  outline: none;
}

#toolbar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 4px 8px;
  color: #9c9fc2;
  font: 12px system-ui;
}
#toolbar * {
  font: inherit;
}
