.overlay {
  position: absolute;
  inset: 0;
  color: var(--text);
}

.overlay-bubble {
  position: absolute;
  translate: -50% -50%;
  transition: 320ms cubic-bezier(0.2, 1.15, 0.4, 1);
  transition-property: left, top, scale;
  cursor: grab;
  pointer-events: auto;
  touch-action: none;
  user-select: none;

  &:active {
    scale: 0.9;
  }
  &[data-following='true'] {
    transition-property: scale;
  }
}

.overlay-pill,
.overlay-panel,
.overlay-toast {
  position: absolute;
  border: 1px solid var(--border);
  background: var(--card);
  box-shadow: 0 8px 28px #0006;
}

.overlay-pill {
  top: calc(var(--inset-top) + 4px);
  left: 50%;
  display: flex;
  align-items: center;
  gap: 12px;
  width: 300px;
  padding: 6px 6px 6px 12px;
  translate: -50%;
  border-radius: 999px;
  pointer-events: auto;

  i {
    width: 36px;
    height: 36px;
    border-radius: 50%;
    background: conic-gradient(var(--accent) calc(var(--fraction) * 1turn), var(--border) 0);
    mask: radial-gradient(closest-side, transparent 13.5px, #000 14.5px);
  }
  p {
    display: grid;
    flex: 1;
    gap: 1px;
  }
  b {
    font: 16px var(--font-semibold);
    font-variant-numeric: tabular-nums;
  }
  span {
    color: var(--mutedText);
    font-size: 13px;
  }
  button {
    height: 48px;
    padding: 0 16px;
    color: var(--accent);
    font: 15px var(--font-semibold);
  }
}

.overlay-toast {
  bottom: calc(var(--inset-bottom) + 48px);
  left: 50%;
  padding: 13px 20px;
  translate: -50%;
  border-radius: 999px;
  font: 15px var(--font-medium);
  animation: overlay-toast 3s both;
}

.overlay-panel {
  inset: auto 12px calc(var(--inset-bottom) + 12px);
  display: grid;
  gap: 14px;
  padding: 16px;
  border-radius: 20px;
  background: linear-gradient(
    150deg,
    color-mix(in srgb, var(--tint) 15%, var(--card)),
    var(--card) 65%
  );
  pointer-events: auto;

  header {
    display: flex;
    align-items: center;
    gap: 12px;
  }
  img {
    width: 56px;
    height: 56px;
    border-radius: 12px;
    object-fit: cover;
  }
  hgroup {
    flex: 1;
  }
  h2 {
    color: var(--tint);
    font: 22px/28px var(--font-bold);
    letter-spacing: -0.4px;
  }
  hgroup p {
    color: var(--secondaryText);
    font-size: 13px;
    line-height: 20px;
  }
  header button {
    display: grid;
    flex: none;
    place-items: center;
    width: 48px;
    height: 48px;
    margin-right: -8px;
    background: radial-gradient(circle, var(--raised) 14.5px, transparent 15.5px);
  }
  > p {
    font-size: 15px;
    line-height: 21px;
  }
  > button {
    height: 52px;
    border-radius: 14px;
    background: var(--button);
    font: 16px var(--font-semibold);
  }
}

.overlay-scale {
  div {
    position: relative;
    display: flex;
    gap: 3px;
    margin: 4px 0 10px;
  }
  i {
    flex: 1;
    height: 8px;
    border-radius: 4px;
  }
  i[data-active='false'] {
    opacity: 0.28;
  }
  b {
    position: absolute;
    top: 50%;
    width: 20px;
    height: 20px;
    translate: -50% -50%;
    border: 3px solid var(--card);
    border-radius: 50%;
    background: var(--text);
  }
  footer {
    display: grid;
    grid-template-columns: 1fr auto 1fr;
    color: var(--mutedText);
    font-size: 12px;
  }
  span:last-child {
    text-align: right;
  }
}

@keyframes overlay-toast {
  0%,
  100% {
    opacity: 0;
  }
  6%,
  92% {
    opacity: 1;
  }
}
