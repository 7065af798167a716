body {
  --inset-top: 47px;
  --inset-bottom: 34px;
}
@media (width >= 600px) {
  body {
    --inset-top: 24px;
    --inset-bottom: 20px;
  }
}
@media (height < 700px) {
  body {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

/* react-native-safe-area-context reads the insets from the padding of this element. */
body:has(.system-bars) > div[style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 100000;
  color: light-dark(#000, #fff);
  pointer-events: none;

  .status-bar {
    display: flex;
    align-items: center;
    justify-content: space-between;
    height: var(--inset-top);
    padding: 0 calc(var(--inset-top) * 0.55) 0 calc(var(--inset-top) * 0.8);
    font-size: clamp(12px, var(--inset-top) / 3, 16px);
    font-weight: 600;
  }
  .status-bar::before {
    content: attr(data-time);
  }
  svg {
    height: 0.85em;
    fill: currentcolor;
  }
  .home-bar {
    position: absolute;
    inset: auto 0 8px;
    width: 134px;
    height: min(5px, var(--inset-bottom));
    margin: auto;
    border-radius: 3px;
    background: currentcolor;
  }
}
