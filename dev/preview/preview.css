@font-face {
  font-family: Inter-Regular;
  src: url(../../assets/fonts/Inter-Regular.ttf);
}
@font-face {
  font-family: Inter-Medium;
  src: url(../../assets/fonts/Inter-Medium.ttf);
}
@font-face {
  font-family: Inter-SemiBold;
  src: url(../../assets/fonts/Inter-SemiBold.ttf);
}
@font-face {
  font-family: Inter-Bold;
  src: url(../../assets/fonts/Inter-Bold.ttf);
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url(../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

/* The simulated status bar and home bar. The safe-area library measures this element's padding. */
body > div[style*='safe-area-inset'] {
  padding: 44px 0 20px !important;
}
.status-bar {
  position: fixed;
  inset: 0 0 auto;
  height: 44px;
  backdrop-filter: grayscale(1) invert(1) contrast(9);
  mask: url(./status-bar.svg);
  pointer-events: none;
}

.system-scrim {
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  background: rgb(0 0 0 / 50%);
}
.system-dialog {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 16px;
  padding: 24px;
  border-radius: 24px;
  background: Canvas;
}
.system-dialog > * {
  padding: 10px;
  font: 16px Inter-Regular;
}
.system-dialog input {
  grid-column: span 2;
}

.desktop {
  height: 100%;
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 48px;
  background: #d5dddb;
  color: #10201f;
  font: 13px Inter-Regular;
}
.phone {
  width: 390px;
  height: min(844px, 100% - 48px);
  flex: none;
  border: 10px solid #10201f;
  border-radius: 48px;
  background: #07423f;
}
.panel {
  width: 420px;
  max-height: 100%;
  overflow-y: auto;
}
.panel h1 {
  font: 20px Inter-Bold;
}
.panel h2 {
  margin: 0;
  font: 14px Inter-Bold;
}
.panel section {
  display: grid;
  gap: 8px;
  margin-bottom: 12px;
  padding: 14px 16px;
  border-radius: 16px;
  background: white;
}
.panel p,
.panel label {
  display: flex;
  align-items: center;
  gap: 8px;
  margin: 0;
}
.panel span {
  flex: 1;
}
.panel small {
  display: block;
  color: #526463;
  overflow-wrap: anywhere;
}
.panel button,
.panel select,
.panel section > input {
  padding: 6px 10px;
  border: 0;
  border-radius: 8px;
  background: #ddf0ed;
  color: #0b6b64;
  font: 12px Inter-SemiBold;
  cursor: pointer;
}

[data-scaled] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}
