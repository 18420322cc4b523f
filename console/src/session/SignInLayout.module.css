.layout {
  display: flex;
  flex-wrap: wrap;
  min-height: 100vh;
}

.brand {
  display: flex;
  flex: 1 1 360px;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 48px;
  background: radial-gradient(120% 80% at 50% 110%, #4338ca, #0f172a 70%);
  color: var(--ant-color-white);
  letter-spacing: 0.12em;
}

.main {
  position: relative;
  display: grid;
  flex: 1.2 1 420px;
  place-items: center;
  padding: 64px 24px;
}

.language {
  position: absolute;
  top: 24px;
  right: 24px;
}

.form {
  width: min(100%, 360px);
}

.form h1 {
  margin: 0;
  font-size: 26px;
}

.form > p {
  margin: 4px 0 24px;
  color: var(--ant-color-text-secondary);
  overflow-wrap: anywhere;
}
