:root {
  --font-regular: Inter-Regular, system-ui, sans-serif;
  --font-medium: Inter-Medium, system-ui, sans-serif;
  --font-semibold: Inter-SemiBold, system-ui, sans-serif;
  --font-bold: Inter-Bold, system-ui, sans-serif;
  background: #09090b;
  color-scheme: dark;
}

/* A reset for the preview's own markup. It leaves the app's elements alone. */
:where(.workbench, .system-layer) {
  font: 14px var(--font-regular);

  :where(*) {
    box-sizing: border-box;
  }
  :where(h1, h2, p, figure) {
    margin: 0;
    font: inherit;
  }
  :where(button) {
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;
  }
  :where(button:active) {
    opacity: 0.7;
  }
}
