/** The page centres the app at up to 412 px, so the panel fits beside it from 940 px on. */
export const PANEL_CSS = `
.stand-in { color: #F5F7F8; color-scheme: dark; font: 13px/18px system-ui, sans-serif; }
.stand-in * { box-sizing: border-box; }
.stand-in .body {
  position: fixed; z-index: 1000; top: 16px; left: calc(50% + 222px); width: 240px;
  max-height: calc(100% - 32px); overflow-y: auto; padding: 16px;
  background: #15191D; border: 1px solid #232930; border-radius: 10px;
}
.stand-in h2 { margin: 0; font-size: 15px; font-weight: 600; }
.stand-in h3, .stand-in label { display: block; margin: 16px 0 4px; font: inherit; font-weight: 600; }
.stand-in p { margin: 4px 0 0; color: #B4BEC7; overflow-wrap: anywhere; white-space: pre-line; }
.stand-in p[role=alert] { color: #FF6B70; }
.stand-in .row { display: flex; flex-wrap: wrap; gap: 4px; margin-top: 4px; }
.stand-in .row button, .stand-in select, .stand-in ::file-selector-button {
  flex: auto; height: 32px; padding: 0 8px; font: inherit; color: #F5F7F8; cursor: pointer;
  background: #232930; border: 1px solid #76828D; border-radius: 4px;
}
.stand-in select, .stand-in input, .stand-in ::file-selector-button { width: 100%; font: inherit; }
.stand-in .row button:disabled { opacity: 0.4; cursor: default; }
.stand-in .row button[aria-pressed=true] { color: #0A0C0E; background: #B4BEC7; }
.stand-in .tab { display: none; }

@media (max-width: 939px) {
  .stand-in .tab {
    display: block; position: fixed; z-index: 1001; top: 0; left: calc(50% - 24px); width: 48px; height: 5px;
    padding: 0; background: #76828D; border: 0; border-radius: 0 0 4px 4px; cursor: pointer;
  }
  .stand-in[data-open=true] .tab, .stand-in .tab:hover { height: 16px; }
  .stand-in .body { left: calc(50% - 120px); border-color: #76828D; }
  .stand-in[data-open=false] .body { display: none; }
}`;
