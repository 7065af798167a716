.picker-backdrop {
  position: fixed;
  inset: 0;
  background: rgb(0 0 0 / 40%);
}
.picker {
  position: fixed;
  inset: auto 0 0;
  display: grid;
  gap: 28px;
  justify-items: center;
  padding: 6px 8px 72px;
  border-radius: 14px 14px 0 0;
  color: light-dark(#000, #fff);
  background: light-dark(#f2f2f7, #1c1c1e);

  header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    width: 100%;
  }
  h2 {
    margin: 0;
    font-size: 17px;
    font-weight: 600;
    text-align: center;
  }
  button {
    min-width: 72px;
    min-height: 44px;
    border: 0;
    font-size: 17px;
    color: light-dark(#0062cc, #409cff);
    background: none;
    cursor: pointer;
  }
  button[type='submit'] {
    font-weight: 600;
  }
  input {
    padding: 16px 20px;
    border: 0;
    border-radius: 12px;
    font-size: 28px;
    color: inherit;
    background: light-dark(#fff, #2c2c2e);
  }
}
