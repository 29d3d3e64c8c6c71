:root {
  --brand: #c2410c;
  --brand-dark: #9a3412;
  --cream: #fff4e8;
  --peach: #fed7aa;
  --heading: #21130c;
  --secondary: #6b4636;
  --border: #e4d8cd;
  --input-border: #b96e3f;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  color: var(--heading);
  font:
    15px/1.5 system-ui,
    sans-serif;
}
h1 {
  font-size: 22px;
}
h2,
h3 {
  font-size: 19px;
}
:focus-visible {
  outline: 2px solid var(--heading);
  outline-offset: 2px;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 16px;
  padding: 20px 24px 24px;
  border-radius: 0 0 28px 28px;
  background: linear-gradient(var(--brand-dark), var(--brand) 75%);
  color: white;
}
header > :first-child {
  flex: 1 1 320px;
}
main {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 280px 340px;
  align-items: start;
  gap: 24px;
  padding: 24px;
}
button,
select,
.field input {
  min-height: 44px;
  max-width: 100%;
  padding: 0 14px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: white;
  color: var(--heading);
  font: inherit;
}
button {
  border-color: var(--brand);
  background: var(--brand);
  color: white;
  font-weight: 700;
  cursor: pointer;
}
button:active,
button:disabled {
  opacity: 0.6;
}
button.secondary {
  border-color: var(--peach);
  background: var(--cream);
  color: var(--brand-dark);
}
.copied::after {
  content: ' ✓';
}
form,
#menu,
#placed,
#orders,
#item-groups,
.card {
  display: grid;
  gap: 12px;
  overflow-wrap: anywhere;
}
.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
}
.field label,
legend {
  font-size: 14px;
  font-weight: 600;
}
.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 22px;
}
.detail,
details {
  color: var(--secondary);
  font-size: 13px;
  font-weight: 400;
}
.detail:empty,
#cart:empty,
#item-groups:empty,
#orders:empty,
:is(#cart, #orders):not(:empty) + .empty {
  display: none;
}
.empty {
  padding: 24px 16px;
  border: 1px dashed var(--peach);
  border-radius: 16px;
  background: var(--cream);
  color: var(--secondary);
  text-align: center;
}
.actions {
  display: flex;
  gap: 8px;
}
.actions button {
  flex: auto;
  padding: 0 8px;
  font-size: 14px;
}
.products {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(112px, 1fr));
  gap: 16px 12px;
  margin-bottom: 12px;
}
.product {
  display: grid;
  align-content: start;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font-size: 14px;
  text-align: start;
}
.product img {
  width: 100%;
  aspect-ratio: 1;
  margin-bottom: 6px;
  border-radius: 16px;
  object-fit: cover;
}
#checkout {
  position: sticky;
  top: 24px;
}
#cart {
  padding: 0;
}
#cart li {
  display: grid;
  grid-template-columns: 1fr auto;
  align-content: center;
  padding: 6px 0;
  border-bottom: 1px solid var(--border);
}
#cart button {
  grid-row: span 2;
  width: 44px;
  border: 0;
  background: none;
  color: var(--brand-dark);
  font-size: 20px;
}
#error {
  padding: 12px;
  border: 1px solid #fecaca;
  border-radius: 12px;
  background: #fef2f2;
  color: #7f1d1d;
  white-space: pre-line;
}
.order-heading {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.status {
  padding: 2px 10px;
  border-radius: 99px;
  background: #e0f2fe;
  color: #0369a1;
  font-size: 13px;
  font-weight: 600;
}
:is([data-status='accepted'], [data-status='preparing']) .status {
  background: #fef3c7;
  color: #78350f;
}
:is([data-status='ready'], [data-status='picked_up']) .status {
  background: #ecfdf5;
  color: #047857;
}
:is([data-status='rejected'], [data-status='cancelled'], [data-status='no_show']) .status {
  background: #fef2f2;
  color: #b91c1c;
}
.codes {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 8px;
  border-radius: 16px;
  background: var(--cream);
  color: var(--secondary);
}
.codes img {
  border-radius: 10px;
}
.pin {
  display: block;
  color: var(--heading);
  font:
    700 22px ui-monospace,
    monospace;
  letter-spacing: 3px;
}
code {
  user-select: all;
}
dialog {
  width: 400px;
  margin: auto;
  padding: 24px;
  border: 0;
  border-radius: 28px;
  color: inherit;
}
dialog::backdrop {
  background: rgb(0 0 0 / 30%);
}
fieldset {
  padding: 0;
  border: 0;
}
.option {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  accent-color: var(--brand);
}
.option bdi {
  flex: 1;
}
@media (width < 1000px) {
  main {
    grid-template-columns: minmax(0, 1fr);
    padding: 16px;
  }
  #checkout {
    position: static;
  }
  #menu {
    order: 1;
  }
}
