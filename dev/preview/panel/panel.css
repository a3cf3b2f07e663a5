.workbench {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: light-dark(#dfe3ea, #26282c);
  color: CanvasText;
  color-scheme: light dark;
  font:
    14px Roboto,
    system-ui;

  iframe {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 48px);
    border: 10px solid #0b0c0e;
    border-radius: 48px;
  }

  aside {
    width: 260px;
  }

  h1 {
    font-size: 18px;
  }

  fieldset {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    margin: 20px 0;
    padding: 8px 0 0;
    border: 0;
  }

  legend {
    padding: 0;
    font-weight: 600;
  }

  label {
    display: flex;
    flex-basis: 100%;
    align-items: center;
    justify-content: space-between;
  }

  button,
  select {
    padding: 4px 6px;
  }
}
