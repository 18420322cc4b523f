/* Gives the browser preview a phone's fonts, safe-area insets and system bars. */

:root {
  --inset-top: 20px;
  --inset-bottom: 0px;
  --phone-fonts: Roboto, 'Noto Sans JP', sans-serif;
}

@media (min-height: 700px) {
  :root {
    --inset-top: 47px;
    --inset-bottom: 34px;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: white;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

/* Icons set their font inline, which takes precedence. */
body :is([dir], input, textarea, dialog button) {
  font-family: var(--phone-fonts);
}

:is(input, textarea):focus {
  outline: none;
}

/* A page cannot set env(safe-area-inset-*), so override the padding that reads it. */
body > [style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 10000;
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;
}

.system-bars::before {
  content: '9:41';
  position: absolute;
  left: 9%;
  font: 500 15px / var(--inset-top) var(--phone-fonts);
}

.system-bars svg {
  position: absolute;
  right: 6%;
  width: 68px;
  height: var(--inset-top);
}

.system-bars::after {
  content: '';
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: min(5px, var(--inset-bottom));
  border-radius: 3px;
  background: currentColor;
}

.date-picker {
  width: 240px;
  padding: 20px;
  border: 0;
  border-radius: 24px;
  background: light-dark(#fff, #1e293b);
}

.date-picker::backdrop {
  background: rgb(0 0 0 / 50%);
}

.date-picker form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}

.date-picker :is(input, button) {
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 12px;
  background: light-dark(#f1f5f9, #334155);
  font-size: 16px;
}

.date-picker [type='submit'] {
  background: #4f46e5;
  color: #fff;
}

.date-picker input {
  grid-column: span 2;
}
