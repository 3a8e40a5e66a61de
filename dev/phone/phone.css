/* The insets equal those of DEFAULT_DISPLAY in fakes/FakeOverlay.ts. */
:root {
  --inset-top: 40px;
  --inset-bottom: 24px;
}

/* react-native-safe-area-context reads the insets from this element's env() padding. */
body > div[style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

.askance {
  display: flex;
  flex: 1;
  flex-direction: column;
  overflow: hidden;

  &[inert] {
    visibility: hidden;
  }
}

.system-layer {
  position: fixed;
  inset: 0;
  overflow: hidden;
  pointer-events: none;
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 6px;
  height: var(--inset-top);
  padding: 4px 26px 0 28px;

  time {
    flex: 1;
    font: 14px var(--font-semibold);
  }
}

.gesture-bar {
  position: absolute;
  inset: auto 0 0;
  display: grid;
  place-items: center;
  height: var(--inset-bottom);

  &::after {
    content: '';
    width: 108px;
    height: 4px;
    border-radius: 2px;
    background: currentColor;
    opacity: 0.7;
  }
}

.feed,
.system-scrim,
.system-setting {
  position: absolute;
  inset: 0;
  pointer-events: auto;
}

.feed {
  :is(canvas, video) {
    display: block;
    width: 100%;
    height: 100%;
    object-fit: cover;
  }
  .feed-video {
    position: absolute;
    inset-inline: 0;
  }
}

.system-scrim {
  display: grid;
  align-items: center;
  padding: 24px;
  background: #0009;
}

.system-dialog,
.system-setting {
  color: #e3e2e6;

  p {
    color: #c4c6d0;
    font-size: 14px;
    line-height: 20px;
  }
}

.system-dialog {
  display: grid;
  justify-items: center;
  gap: 16px;
  padding: 24px;
  border-radius: 28px;
  background: #292a2f;
  text-align: center;

  h2 {
    font-size: 22px;
    line-height: 28px;
  }
  footer {
    display: flex;
    justify-self: end;
    gap: 4px;
    margin-top: 8px;
  }
  footer button {
    height: 44px;
    padding: 0 16px;
    border-radius: 22px;
    color: #a8c7fa;
    font: 14px var(--font-semibold);
  }
  footer button:last-child {
    background: #a8c7fa;
    color: #062e6f;
  }
}

.picker-grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;

  img {
    display: block;
    width: 100%;
    aspect-ratio: 4 / 3;
    border-radius: 10px;
    object-fit: cover;
  }
}

.system-setting {
  padding: calc(var(--inset-top) + 8px) 24px;
  background: #121316;

  button {
    width: 48px;
    height: 48px;
    margin-left: -12px;
  }
  h2 {
    margin-top: 40px;
    font-size: 32px;
    line-height: 40px;
  }
  figure {
    display: grid;
    justify-items: center;
    gap: 12px;
    margin: 40px 0;
    font-size: 20px;
  }
  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    margin-bottom: 20px;
    font-size: 17px;
    cursor: pointer;
  }
  input {
    width: 52px;
    height: 32px;
    border-radius: 16px;
    background: radial-gradient(circle at 16px, #8e9099 8px, #43474e 9px);
    appearance: none;
    cursor: inherit;
  }
  input:checked {
    background: radial-gradient(circle at 36px, #062e6f 12px, #a8c7fa 13px);
  }
}
