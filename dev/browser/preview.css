@font-face {
  font-family: 'Inter-Regular';
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: 'Inter-Medium';
  src: url('../../src/assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: 'Inter-Bold';
  src: url('../../src/assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: 'Inter-ExtraBold';
  src: url('../../src/assets/fonts/Inter-ExtraBold.ttf');
}

@font-face {
  font-family: 'Ionicons';
  src: url('../../node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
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

/* A phone has no permanent scroll bars, and the app draws its own focus ring. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

.desktop {
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: light-dark(#dfe6e1, #1c2220);
  color: light-dark(#18382c, #eaf3ee);
  color-scheme: light dark;
  font: 14px/1.4 'Inter-Regular';
}

.desktop iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 0;
  border-radius: 32px;
  box-shadow: 0 16px 48px #0004;
}

.desktop aside {
  width: 240px;
  display: grid;
  gap: 12px;
}

.desktop h1 {
  margin: 0;
  font: 22px 'Inter-Bold';
}

.desktop p {
  margin: 0 0 8px;
}

.desktop label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.desktop button,
.desktop select {
  padding: 8px;
  font: inherit;
}
