/* The colours, type and shapes of LOOK.md. */
@font-face {
  font-family: Kanit;
  font-weight: 400;
  font-display: swap;
  src: url(kanit-400.woff2);
}
@font-face {
  font-family: Kanit;
  font-weight: 600;
  font-display: swap;
  src: url(kanit-600.woff2);
}
@font-face {
  font-family: 'Readex Pro';
  font-weight: 400;
  font-display: swap;
  src: url(readex-pro-400.woff2);
}
@font-face {
  font-family: 'Readex Pro';
  font-weight: 600;
  font-display: swap;
  src: url(readex-pro-600.woff2);
}

:root {
  --page: #fff;
  --cream: #fff4e8;
  --pale-cream: #fff7ed;
  --peach: #fed7aa;
  --brand: #c2410c;
  --brand-text: #ac3a0b;
  --heading: #21130c;
  --body: #3f2a20;
  --secondary: #6b4636;
  --input-border: #a38c7c;
  --card-border: #e4d8cd;
  --error: #b91c1c;
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 472px;
  margin: 0 auto;
  padding: 20px 16px 32px;
  background: var(--pale-cream);
  color: var(--body);
  font:
    0.9375rem/1.6 Kanit,
    'Readex Pro',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
:lang(ar) {
  font-family: 'Readex Pro', system-ui, sans-serif;
}
[lang='en'] {
  font-family: Kanit, 'Readex Pro', system-ui, sans-serif;
}
:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: 2px;
}
@media (min-width: 600px) {
  body {
    padding-top: 10vh;
  }
}

header {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  margin-bottom: 20px;
}
.brand {
  display: flex;
  gap: 10px;
  align-items: center;
  color: var(--heading);
  font-size: 1.0625rem;
  font-weight: 600;
}
.language {
  display: flex;
  align-items: center;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--peach);
  border-radius: 22px;
  background: var(--page);
  color: var(--brand-text);
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}

main,
form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}
main {
  padding: 32px 24px 24px;
  border: 1px solid var(--card-border);
  border-radius: 22px;
  background: var(--page);
}
form {
  gap: 16px;
}
h1 {
  color: var(--heading);
  font-size: 1.375rem;
  font-weight: 600;
  line-height: 1.55;
  text-align: center;
}
h2 {
  color: var(--heading);
  font-size: 1rem;
  font-weight: 600;
}
.description {
  margin: -4px 0 8px;
  color: var(--secondary);
  text-align: center;
}

.icon {
  display: grid;
  place-items: center;
  justify-self: center;
  width: 88px;
  height: 88px;
  margin-bottom: 4px;
  border-radius: 50%;
  background: var(--cream);
  color: var(--brand-text);
}
.icon svg {
  width: 42px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.5;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.icon-success {
  background: #ecfdf5;
  color: #047857;
}
.icon-warning {
  background: #fef3c7;
  color: #b45309;
}
.icon-delete {
  background: #fef2f2;
  color: var(--error);
}

.note {
  padding: 12px 14px;
  border: 1px solid var(--peach);
  border-radius: 14px;
  background: var(--cream);
  font-size: 0.875rem;
}
.address {
  margin-top: -12px;
  color: var(--heading);
  font-size: 1rem;
  font-weight: 600;
  text-align: center;
}
.note-error {
  border-color: #fecaca;
  background: #fef2f2;
  color: #7f1d1d;
}

.field {
  display: grid;
  gap: 6px;
}
.field label {
  color: var(--heading);
  font-size: 0.875rem;
  font-weight: 600;
}
.field input,
.field select {
  width: 100%;
  min-height: 52px;
  padding: 0 14px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: var(--page);
  color: var(--heading);
  font: inherit;
  font-size: 1rem;
}
[dir='rtl'] .field input {
  text-align: right;
}
.field [aria-invalid] {
  border-color: var(--error);
  outline-color: var(--error);
  outline-offset: -1px;
}
.field-hint {
  color: var(--secondary);
  font-size: 0.8125rem;
}
.field-error {
  color: var(--error);
  font-size: 0.8125rem;
  font-weight: 600;
}

.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 52px;
  padding: 8px 16px;
  border: 0;
  border-radius: 12px;
  background: var(--brand);
  color: var(--page);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:active,
.language:active {
  opacity: 0.78;
  transform: scale(0.985);
}
.button-danger {
  background: var(--error);
}
/* The deep link is the main action only on a page without a form. */
.button-secondary,
form ~ .button-link {
  border: 1px solid var(--peach);
  background: var(--cream);
  color: var(--brand-text);
}
