@import '@fontsource/inter/latin-400.css';
@import '@fontsource/inter/latin-600.css';

:root {
  color-scheme: light dark;
  --background: light-dark(#f8fafc, #0f172a);
  --surface: light-dark(#ffffff, #1e293b);
  --border: light-dark(#e2e8f0, #334155);
  --text: light-dark(#0f172a, #f1f5f9);
  --secondary-text: light-dark(#475569, #cbd5e1);
  --primary-text: light-dark(#4f46e5, #a5b4fc);
}

body {
  display: grid;
  grid-template-columns: minmax(470px, 5fr) minmax(380px, 6fr);
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.5 Inter,
    sans-serif;
}

.stage {
  position: sticky;
  top: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  height: 100vh;
  overflow: hidden;
  background: radial-gradient(circle at 50% 35%, #4338ca, #14123a 75%);
}

.phone {
  position: relative;
  padding: 11px;
  border-radius: 60px;
  background: #05060a;
  box-shadow:
    0 0 0 2px #5b6478,
    0 40px 80px rgb(0 0 0 / 50%);
}

.phone::after {
  content: '';
  position: absolute;
  top: 20px;
  left: calc(50% - 54px);
  width: 108px;
  height: 30px;
  border-radius: 15px;
  background: #05060a;
}

.phone iframe {
  display: block;
  width: 390px;
  height: 844px;
  border: 0;
  clip-path: inset(0 round 49px);
  background: var(--background);
}

main {
  display: grid;
  align-content: start;
  gap: 32px;
  max-width: 680px;
  padding: 48px;
}

h1,
h2 {
  margin: 0;
  font-weight: 600;
}

h1 {
  font-size: 32px;
  letter-spacing: -0.02em;
}

h1 span {
  color: var(--secondary-text);
  font-weight: 400;
}

h2 {
  font-size: 18px;
}

p {
  margin: 4px 0 0;
  color: var(--secondary-text);
}

a,
#login-status {
  color: var(--primary-text);
}

strong {
  display: block;
  color: var(--text);
  font-size: 15px;
  font-weight: 600;
  overflow-wrap: anywhere;
}

nav {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}

nav a,
ul:has(li) {
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  color: var(--secondary-text);
  font-size: 13px;
}

nav a {
  padding: 14px 16px;
  text-decoration: none;
}

nav a:hover,
button:hover {
  border-color: var(--primary-text);
}

ul {
  margin: 12px 0 0;
  padding: 0 16px;
}

li {
  display: grid;
  grid-template-columns: 1fr auto;
  column-gap: 16px;
  padding: 12px 0;
}

li + li {
  border-top: 1px solid var(--border);
}

li span {
  grid-column: 1;
}

button {
  grid-area: 1 / 2 / span 2;
  align-self: center;
  padding: 8px 16px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: none;
  color: var(--primary-text);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

@media (max-width: 860px) {
  body {
    grid-template-columns: 1fr;
  }

  .stage {
    position: static;
  }
}
