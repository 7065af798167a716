@import '../panel/controlPanel.css';

html {
  color-scheme: light dark;
}
body {
  margin: 0;
  font:
    14px/1.4 Inter,
    sans-serif;
  color: light-dark(#17302a, #e6f1ec);
  background: light-dark(#eef2f0, #101614);
}
main {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100vh;
  padding: 0 24px;
  overflow: hidden;
}

.phone {
  position: relative;
  flex: none;
  padding: 11px;
  border-radius: 60px;
  background: #050505;
  box-shadow:
    0 0 0 3px light-dark(#8d9491, #454c49),
    0 24px 60px rgb(0 0 0 / 30%);
  scale: var(--phone-scale);

  iframe {
    display: block;
    width: 390px;
    height: 844px;
    border: 0;
    border-radius: 49px;
  }

  /* The camera cut-out. */
  &::after {
    content: '';
    position: absolute;
    inset: 20px 0 auto;
    width: 108px;
    height: 30px;
    margin: auto;
    border-radius: 15px;
    background: #050505;
  }
}
