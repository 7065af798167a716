#control-panel {
  flex: 0 1 680px;
  box-sizing: border-box;
  max-height: 100vh;
  padding: 24px 0;
  overflow-y: auto;

  h1 {
    margin: 0;
    font-size: 22px;
  }
  header p {
    margin: 2px 0 16px;
    opacity: 0.75;
  }
  .sections {
    columns: 290px;
    gap: 12px;
  }
  section {
    display: grid;
    gap: 10px;
    margin-bottom: 12px;
    padding: 16px;
    border-radius: 16px;
    background: light-dark(#fff, #1a2421);
    break-inside: avoid;
  }
  h2 {
    margin: 0;
    font-size: 15px;
    font-weight: 600;
  }
  section p {
    margin: 0;
    font-size: 13px;
    opacity: 0.75;
  }
  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    min-height: 28px;
  }
  .buttons {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
  }
  button,
  select {
    padding: 7px 11px;
    border: 0;
    border-radius: 9px;
    font: inherit;
    font-weight: 500;
    color: inherit;
    background: light-dark(#e3eee9, #2a3a35);
    cursor: pointer;
  }
  button:hover:enabled {
    background: light-dark(#d0e3db, #364a44);
  }
  button:disabled {
    opacity: 0.45;
    cursor: default;
  }
  input[type='checkbox'] {
    width: 18px;
    height: 18px;
    accent-color: light-dark(#0a6c7e, #3cc6d8);
  }
}
