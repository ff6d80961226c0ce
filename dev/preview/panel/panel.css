.desktop {
  display: flex;
  box-sizing: border-box;
  height: 100%;
  padding: 16px 24px;
  gap: 40px;
  align-items: center;
  justify-content: center;
  background: radial-gradient(circle at 30% 20%, #17302a, #0a1412 70%);
  color: #f2f8f5;
  color-scheme: dark;
  font:
    13px/1.4 PlusJakartaSans-Medium,
    sans-serif;
}

.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100% - 20px);
  overflow: hidden;
  border: 10px solid #020504;
  border-radius: 56px;
  box-shadow:
    0 0 0 2px #33433e,
    0 30px 80px rgb(0 0 0 / 55%);
}

.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

/* The camera cut-out and the home indicator. */
.phone::before,
.phone::after {
  content: '';
  position: absolute;
  left: 50%;
  border-radius: 20px;
  translate: -50%;
  pointer-events: none;
}

.phone::before {
  top: 10px;
  width: 108px;
  height: 30px;
  background: #020504;
}

.phone::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #8a9a94;
}

.panel {
  flex: 0 1 740px;
  height: min(864px, 100%);
  overflow-y: auto;
}

.panel :is(h1, h2, strong) {
  margin: 0;
  font-family: PlusJakartaSans-Bold, sans-serif;
  font-weight: normal;
}

.panel h1 {
  font-size: 24px;
}

.panel h2 {
  font-size: 15px;
}

.panel :is(p, small, label) {
  margin: 0;
  color: #a5bdb3;
}

.panel header {
  margin: 8px 4px 16px;
}

.sections {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(350px, 1fr));
  gap: 12px;
}

.panel section {
  display: grid;
  padding: 16px;
  gap: 10px;
  align-content: start;
  border: 1px solid #263a34;
  border-radius: 20px;
  background: #14231f;
}

.panel section:last-child {
  grid-column: 1 / -1;
}

.panel :is(button, input) {
  box-sizing: border-box;
  height: 34px;
  padding: 0 10px;
  border: 0;
  border-radius: 11px;
  background: #263c35;
  color: #f2f8f5;
  font: inherit;
  white-space: nowrap;
}

.panel input {
  width: 100%;
  background: #0a1412;
}

.panel button:enabled:hover {
  cursor: pointer;
  filter: brightness(1.25);
}

.panel button:disabled {
  opacity: 0.45;
}

.row {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
}

.buttons,
.fields {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  margin: 0;
  padding: 0;
  gap: 8px;
  border: 0;
}

.choice {
  display: flex;
  width: 228px;
  padding: 3px;
  border-radius: 13px;
  background: #0a1412;
}

.choice button {
  flex: 1;
  height: 30px;
  padding: 0 6px;
  background: none;
}

.choice button[aria-pressed='true'] {
  background: #0c7489;
}

.notifications {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(210px, 1fr));
  margin: 0;
  padding: 0;
  gap: 8px;
}

.notifications li {
  display: grid;
  grid-template-rows: auto auto 1fr auto;
  padding: 12px;
  gap: 4px;
  border-radius: 14px;
  background: #0a1412;
}
