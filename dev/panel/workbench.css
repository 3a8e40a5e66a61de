.workbench {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: safe center;
  gap: 56px;
  padding: 0 24px;
  overflow-x: auto;
  background: radial-gradient(900px 700px at 35% 45%, #1b2333, #101013 75%);
  color: #fff;
}

.phone-frame {
  flex: none;
  box-sizing: content-box;
  overflow: clip;
  border: solid #000;
  border-radius: 42px;
  background: #09090b;
  box-shadow:
    0 0 0 1.5px #48484c,
    0 30px 80px #000a;

  iframe {
    display: block;
    border: 0;
    transform-origin: 0 0;
  }
}

.side-panel {
  display: grid;
  flex: none;
  align-content: safe center;
  gap: 12px;
  width: 420px;
  height: 100%;
  padding: 16px 0;
  overflow-y: auto;

  header {
    margin-bottom: 4px;
  }
  h1 {
    margin-bottom: 4px;
    font: 26px var(--font-bold);
    letter-spacing: -0.6px;
  }
  p {
    color: #a8a8af;
    font-size: 13px;
    line-height: 19px;
  }
  p[role='alert'] {
    color: #ff9f0a;
  }
  p button {
    color: #409cff;
    font-family: var(--font-semibold);
  }
  button:hover {
    filter: brightness(1.18);
  }
}

.group {
  display: grid;
  gap: 10px;
  padding: 14px 16px 16px;
  border-radius: 16px;
  background: #1c1c1e;

  h2 {
    font: 15px var(--font-semibold);
  }
}

.samples,
.actions {
  display: flex;
  gap: 8px;

  button {
    flex: 1;
  }
}

.samples img {
  display: block;
  width: 100%;
  height: 64px;
  border-radius: 10px;
  object-fit: cover;
  object-position: 50% 25%;
}

.actions button {
  height: 38px;
  border-radius: 10px;
  background: #2c2c2e;
  font: 13px var(--font-medium);
}

.setting {
  display: grid;
  grid-template-columns: 72px 1fr;
  align-items: center;
  color: #c7c7cc;
  font-size: 13px;
  accent-color: #409cff;
}

.choice {
  display: flex;
  padding: 3px;
  border-radius: 10px;
  background: #101013;

  button {
    flex: 1;
    height: 30px;
    border-radius: 8px;
    font-family: var(--font-medium);
  }
  button[aria-pressed='true'] {
    background: #3a3a3c;
    color: #fff;
  }
}
