const POLL_INTERVAL_MS = 1000;
const REQUEST_TIMEOUT_MS = 15_000;
const STATUS_LABELS = {
  new: 'New',
  accepted: 'Accepted',
  preparing: 'Preparing',
  ready: 'Ready',
  picked_up: 'Picked up',
  rejected: 'Rejected',
  cancelled: 'Cancelled',
  no_show: 'No-show',
};
const OPEN_STATUSES = ['new', 'accepted', 'preparing', 'ready'];

const getElement = (id) => document.getElementById(id);
const { apiKey, branches, firstNames, isWebhookTarget } = JSON.parse(getElement('config').textContent);
const timeFormat = new Intl.DateTimeFormat('en-GB', { timeStyle: 'short', timeZone: 'Asia/Qatar' });
const dialog = document.querySelector('dialog');
const ordersById = new Map();
let cartLines = [];

/** String children become text nodes, so user input is never parsed as HTML. */
function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

const getBranch = () => branches.find((branch) => branch.id === getElement('branch').value);
const pickRandom = (values) => values[Math.floor(Math.random() * values.length)];

async function callMarketplace(path, { method = 'GET', headers, body } = {}) {
  const response = await fetch(`/marketplace${path}`, {
    method,
    headers: { Authorization: `Bearer ${apiKey}`, 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const result = await response.json();
  if (response.ok) return result;
  const fieldErrors = Object.entries(result.fields ?? {}).map(([name, errors]) => `${name}: ${errors.join(' ')}`);
  throw new Error([`${result.message} (${result.code})`, ...fieldErrors].join('\n'));
}

/** Disables `button` while `action` runs, and shows the message of a failure. */
async function runAction(button, action) {
  const banner = getElement('error');
  banner.hidden = true;
  button.disabled = true;
  try {
    await action();
  } catch (error) {
    Object.assign(banner, { textContent: error.message, hidden: false }).scrollIntoView({ block: 'nearest' });
  } finally {
    button.disabled = false;
  }
}

function createProductButton(product) {
  return createElement(
    'button',
    { className: 'product', ariaLabel: `Choose ${product.name}`, onclick: () => openProduct(product) },
    product.imageUrl ? createElement('img', { src: product.imageUrl, alt: '' }) : '',
    createElement('strong', { dir: 'auto' }, product.name),
    createElement('span', { className: 'detail' }, product.available ? `${product.priceQar} QAR` : 'Unavailable'),
  );
}

function renderBranch() {
  const sections = getBranch().categories.flatMap((category) => [
    createElement('h2', { dir: 'auto' }, category.name),
    createElement('div', { className: 'products' }, ...category.products.map(createProductButton)),
  ]);
  const emptyMessage = createElement('p', { className: 'empty' }, 'This restaurant has no menu yet.');
  getElement('menu').replaceChildren(...(sections.length > 0 ? sections : [emptyMessage]));
  setCartLines([]);
}

function createGroupFieldset(group) {
  const type = group.required && group.max === 1 ? 'radio' : 'checkbox';
  const labels = group.options.map((option, index) =>
    createElement(
      'label',
      { className: 'option' },
      createElement('input', { type, name: group.id, value: option.id, checked: group.required && index < group.min }),
      createElement('bdi', {}, option.name),
      createElement('span', { className: 'detail' }, option.priceDeltaQar === '0.00' ? '' : `+${option.priceDeltaQar}`),
    ),
  );
  const legend = `${group.name} · ${group.required ? 'Required' : 'Optional'}, up to ${group.max}`;
  return createElement('fieldset', {}, createElement('legend', {}, legend), ...labels);
}

function openProduct(product) {
  const form = getElement('item');
  form.reset();
  getElement('item-title').textContent = product.name;
  getElement('item-description').textContent = product.description;
  getElement('item-groups').replaceChildren(...product.variantGroups.map(createGroupFieldset));
  form.onsubmit = () => {
    const values = new FormData(form);
    const options = product.variantGroups.flatMap((group) =>
      group.options.filter((option) => values.getAll(group.id).includes(option.id)),
    );
    setCartLines([...cartLines, { product, options, qty: Number(values.get('qty')), note: values.get('note').trim() }]);
  };
  dialog.showModal();
}

function createCartRow(line) {
  const details = [...line.options.map((option) => option.name), line.note].filter(Boolean).join(', ');
  const onclick = () => setCartLines(cartLines.filter((otherLine) => otherLine !== line));
  return createElement(
    'li',
    {},
    createElement('strong', {}, `${line.qty} × `, createElement('bdi', {}, line.product.name)),
    createElement('button', { type: 'button', ariaLabel: `Remove ${line.product.name}`, onclick }, '×'),
    createElement('span', { className: 'detail', dir: 'auto' }, details),
  );
}

function setCartLines(lines) {
  cartLines = lines;
  getElement('cart').replaceChildren(...lines.map(createCartRow));
}

function createRandomLines() {
  const products = getBranch()
    .categories.flatMap((category) => category.products)
    .filter((product) => product.available);
  if (products.length === 0) throw new Error('Nothing is available at this branch.');
  const pickedProducts = new Set(Array.from({ length: pickRandom([1, 2, 3]) }, () => pickRandom(products)));
  return [...pickedProducts].map((product) => ({
    product,
    qty: pickRandom([1, 1, 2]),
    options: product.variantGroups.flatMap((group) => group.options.slice(0, group.required ? group.min : 0)),
  }));
}

async function placeOrder(lines, fields) {
  const items = lines.map(({ product, options, qty, note }) => ({
    productId: product.id,
    optionIds: options.map((option) => option.id),
    qty,
    note: note || undefined,
  }));
  // crypto.randomUUID requires a secure context, which a LAN address is not.
  const headers = { 'Idempotency-Key': crypto.getRandomValues(new Uint32Array(4)).join('-') };
  const body = { branchId: getBranch().id, items, ...fields };
  renderOrder(await callMarketplace('/orders', { method: 'POST', headers, body }));
  sessionStorage.setItem('orderIds', JSON.stringify([...ordersById.keys()]));
}

async function placeCartOrder() {
  if (cartLines.length === 0) throw new Error('Choose something from the menu first.');
  const { firstName, pickupMinutes, paymentStatus } = Object.fromEntries(new FormData(getElement('checkout')));
  const pickupAt = pickupMinutes ? new Date(Date.now() + Number(pickupMinutes) * 60_000) : undefined;
  await placeOrder(cartLines, { customerFirstName: firstName, pickupAt, paymentStatus });
  setCartLines([]);
}

async function placeRandomOrder() {
  const paymentStatus = pickRandom(['paid', 'pay_at_pickup']);
  await placeOrder(createRandomLines(), { customerFirstName: pickRandom(firstNames), paymentStatus });
}

function addOrderCard(order) {
  const card = getElement('order-template').content.firstElementChild.cloneNode(true);
  const payload = JSON.stringify({ orderId: order.id, pickupToken: order.pickupToken });
  const pickupTime = timeFormat.format(new Date(order.pickupAt));
  Object.assign(card, { id: order.id, ariaLabel: `Order ${order.code}` });
  card.querySelector('h3').textContent = order.code;
  card.querySelector('[data-field=name]').textContent = order.customerFirstName;
  card.querySelector('[data-field=summary]').textContent = `${order.totalQar} QAR · pickup at ${pickupTime}`;
  card.querySelector('.pin').textContent = order.pickupPin;
  card.querySelector('code').textContent = payload;
  card.querySelector('img').src = `/simulator/orders/${order.id}/qr`;
  card.querySelector('[data-action=copy]').onclick = ({ target }) =>
    runAction(target, async () => {
      if (!isSecureContext) throw new Error('This address cannot use the clipboard. Open “Payload text” instead.');
      await navigator.clipboard.writeText(payload);
      target.classList.add('copied');
    });
  card.querySelector('[data-action=cancel]').onclick = ({ target }) =>
    runAction(target, async () => renderOrder(await callMarketplace(`/orders/${order.id}/cancel`, { method: 'POST' })));
  getElement('orders').prepend(card);
  return card;
}

function renderOrder(order) {
  const renderedOrder = ordersById.get(order.id);
  // A poll response can arrive after the response of a later cancellation.
  if (renderedOrder && Date.parse(renderedOrder.updatedAt) >= Date.parse(order.updatedAt)) return;
  ordersById.set(order.id, order);
  const card = getElement(order.id) ?? addOrderCard(order);
  card.dataset.status = order.status;
  card.querySelector('.status').textContent = STATUS_LABELS[order.status];
  card.querySelector('[data-field=reason]').textContent = order.rejectReason ?? '';
  card.querySelector('[data-action=cancel]').hidden = order.status !== 'new';
}

const fetchMarketplaceOrder = (id) => callMarketplace(`/orders/${id}`);

/** Resolves to null until the order's first webhook has been verified. */
async function fetchWebhookOrder(id) {
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const response = await fetch(`/simulator/orders/${id}/latest-webhook`, { signal });
  if (!response.ok) throw new Error(`Reading the latest webhook of order ${id} returned HTTP ${response.status}`);
  return response.json();
}

/** A failed read is skipped: the card keeps its last status, and the next poll reads it again. */
async function refreshOrders(orderIds, fetchOrder) {
  const results = await Promise.allSettled(orderIds.map(fetchOrder));
  results.filter((result) => result.value).forEach((result) => renderOrder(result.value));
}

async function pollOpenOrders() {
  const openOrders = [...ordersById.values()].filter((order) => OPEN_STATUSES.includes(order.status));
  const orderIds = openOrders.map((order) => order.id);
  await refreshOrders(orderIds, isWebhookTarget ? fetchWebhookOrder : fetchMarketplaceOrder);
  setTimeout(pollOpenOrders, POLL_INTERVAL_MS);
}

getElement('branch').append(...branches.map((branch) => new Option(branch.name, branch.id)));
getElement('branch').onchange = renderBranch;
getElement('close-item').onclick = () => dialog.close();
getElement('place-random').onclick = ({ target }) => runAction(target, placeRandomOrder);
getElement('place-random').disabled = branches.length === 0;
getElement('checkout').onsubmit = (event) => {
  event.preventDefault();
  runAction(getElement('place'), placeCartOrder);
};
if (branches.length > 0) renderBranch();
// Webhooks carry no PIN or token, so a reloaded page reads its orders from the API.
await refreshOrders(JSON.parse(sessionStorage.getItem('orderIds') ?? '[]'), fetchMarketplaceOrder);
await pollOpenOrders();
