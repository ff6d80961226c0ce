/* As on the phone, a font family is the name of its file. */
@font-face {
  font-family: PlusJakartaSans-Medium;
  src: url('../../assets/fonts/PlusJakartaSans-Medium.ttf');
}

@font-face {
  font-family: PlusJakartaSans-MediumItalic;
  src: url('../../assets/fonts/PlusJakartaSans-MediumItalic.ttf');
}

@font-face {
  font-family: PlusJakartaSans-Bold;
  src: url('../../assets/fonts/PlusJakartaSans-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('../../assets/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #06221c;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone's scroll indicators take no space, and its text fields have no focus ring. */
* {
  scrollbar-width: none;
}

input[dir]:focus,
textarea[dir]:focus {
  outline: none;
}

/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
body > div[style*='safe-area-inset-top'] {
  padding-top: var(--inset-top, 0) !important;
  padding-bottom: var(--inset-bottom, 0) !important;
}

.date-picker {
  box-sizing: border-box;
  width: 100%;
  min-height: 48px;
  padding: 0 16px;
  border: 2px solid light-dark(#09745a, #5fe0b3);
  border-radius: 18px;
  outline: none;
  background: light-dark(#edf5f0, #285747);
  color: light-dark(#12382e, #fff);
  font:
    16px PlusJakartaSans-Medium,
    sans-serif;
}

.share-sheet {
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  margin: auto 0 0;
  padding: 20px 20px calc(20px + var(--inset-bottom, 0px));
  border: 0;
  border-radius: 24px 24px 0 0;
  background: #f2f2f7;
  color: #1c1c1e;
  font:
    15px/1.45 system-ui,
    sans-serif;
}

.share-sheet::backdrop {
  background: rgb(0 0 0 / 50%);
}

.share-sheet pre {
  max-height: 55vh;
  margin: 0 0 16px;
  padding: 16px;
  overflow: auto;
  border-radius: 14px;
  background: #fff;
  font: inherit;
  white-space: pre-wrap;
}

.share-sheet button {
  width: 100%;
  height: 48px;
  border: 0;
  border-radius: 14px;
  background: #0c7489;
  color: #fff;
  font: inherit;
}
