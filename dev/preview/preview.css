html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone draws neither scroll bars that take space nor a focus ring. */
* {
  scrollbar-width: none;
}

input[dir],
textarea[dir] {
  outline: none;
}

/* A native text input has no intrinsic width. */
input[dir] {
  min-width: 0;
}

/* The element from which react-native-safe-area-context reads the insets. */
div[style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 100000;
  pointer-events: none;
  mix-blend-mode: difference;
}

.system-bars::before {
  content: attr(data-time);
  position: absolute;
  left: 32px;
  height: var(--inset-top);
  overflow: hidden;
  color: #fff;
  font:
    500 15px / var(--inset-top) Roboto,
    sans-serif;
}

.system-bars::after {
  content: '';
  position: absolute;
  inset: auto 33% 8px;
  height: min(5px, var(--inset-bottom));
  border-radius: 3px;
  background: #fff;
}

/* A phone keeps the layout of a covered stack screen, which `display: none` discards. */
#root div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
