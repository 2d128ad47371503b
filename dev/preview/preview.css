.stage {
  display: flex;
  flex: 1;
  min-width: 0;
  font:
    14px/1.5 Roboto,
    sans-serif;
}
.stage.framed {
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 40px;
  overflow: auto;
  background: #dde3ec;
}
.phone {
  position: relative;
  display: flex;
  flex-direction: column;
  width: 100%;
  height: 100%;
  overflow: clip;
}
.framed .phone {
  width: 390px;
  height: min(844px, 100vh - 36px);
  border: 10px solid #1b2230;
  border-radius: 48px;
}
.system-bar {
  position: absolute;
  inset-inline: 0;
  display: flex;
  align-items: center;
  color: CanvasText;
  pointer-events: none;
}
.status-bar {
  top: 0;
  gap: 6px;
  padding: 0 28px;
  font-weight: 600;
}
.status-bar span {
  flex: 1;
}
.home-indicator {
  bottom: 0;
  justify-content: center;
}
.home-indicator::after {
  content: '';
  width: 130px;
  height: 5px;
  border-radius: 3px;
  background: CanvasText;
}
.controls {
  width: 260px;
  color: #273449;
  color-scheme: light;
}
.controls h1 {
  font-size: 20px;
}
.controls fieldset {
  display: grid;
  gap: 6px;
  margin: 16px 0;
  padding: 0;
  border: 0;
}
.controls legend {
  margin-bottom: 6px;
  font-weight: 600;
}
.controls label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 32px;
}
.controls :is(button, select) {
  padding: 8px 12px;
  border: 1px solid #b6c2d2;
  border-radius: 10px;
  background: white;
  font: inherit;
  text-align: left;
  cursor: pointer;
}
