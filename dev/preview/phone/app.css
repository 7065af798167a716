html {
  color-scheme: light dark;
  scrollbar-width: none;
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
  flex-direction: column;
}

/* Inter stands in for the phone's system font. */
body :not([style*='MaterialDesignIcons']) {
  font-family: Inter, sans-serif !important;
  -webkit-font-smoothing: antialiased;
}

/* A phone has neither scrollbars that take up width nor a focus ring around text inputs. */
body * {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

/*
 * React Navigation hides a covered screen with `display: none`, where FlashList measures rows of
 * zero height and mounts all of them. Keep the screen laid out, as it is on a phone.
 */
div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* An inactive tab is only stacked behind the active one. */
div[aria-hidden='true'][style*='z-index: -1'] {
  visibility: hidden;
}

/* A browser scrolls an `overflow: hidden` box to reveal a focused input; a phone does not. */
[role='dialog'] div[style*='overflow'][style*='hidden'] {
  overflow: clip !important;
}
