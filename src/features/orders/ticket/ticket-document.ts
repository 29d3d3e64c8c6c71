import type { Branch, Order, OrderItem, Workspace } from '@/src/api/schema';
import { i18n } from '@/src/i18n/i18n';
import { LANGUAGES, type LocalizedText } from '@/src/lib/language';
import { formatMoney } from '@/src/lib/money';
import { countOrderItems, isOrderOpen } from '@/src/lib/order-status';
import { formatQatarTime, getQatarDate } from '@/src/lib/qatar-time';
import type { PrintDocument } from '@/src/services/types';

import { TICKET_HEIGHT_MM, TICKET_STYLES, TICKET_WIDTH_MM } from './ticket-styles';

type LabelKey =
  | `orders.detail.${'pickupTime' | 'placed' | 'items' | 'total'}`
  | `orders.status.${Order['status']}`
  | `orders.payment.${NonNullable<Order['paymentStatus']>}`
  | `ticket.${'estimatedReady' | 'note'}`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function translateLabel(key: LabelKey): LocalizedText {
  return { en: i18n.t(key, { lng: 'en' }), ar: i18n.t(key, { lng: 'ar' }) };
}

/** English, then Arabic, each in the direction of its own script. A missing language is omitted. */
function renderTranslations(text: LocalizedText, tag: 'p' | 'span'): string {
  return LANGUAGES.filter((language) => text[language])
    .map((language) => `<${tag} lang="${language}" dir="auto">${escapeHtml(text[language])}</${tag}>`)
    .join('');
}

function renderRow(text: LocalizedText, className = ''): string {
  return `<div class="row ${className}">${renderTranslations(text, 'span')}</div>`;
}

function renderFact(key: LabelKey, value: string, className = ''): string {
  const { en, ar } = translateLabel(key);
  return `<div class="row">
    <span>${en}</span><b class="${className}">${escapeHtml(value)}</b><span lang="ar" dir="rtl">${ar}</span>
  </div>`;
}

function renderName(record: Workspace | Branch | undefined): string {
  return record ? renderRow({ en: record.nameEn, ar: record.nameAr }) : '';
}

function renderNote(note: string): string {
  return `<div class="note">${renderRow(translateLabel('ticket.note'))}<p dir="auto">${escapeHtml(note)}</p></div>`;
}

function renderItem({ qty, nameSnapshot, options, note }: OrderItem): string {
  return `<li>
    <div class="quantity large">${qty}×</div>
    <div class="item">
      <div class="large">${renderTranslations(nameSnapshot, 'p')}</div>
      ${options.map((option) => renderRow(option.name, 'option')).join('')}
      ${note ? renderNote(note) : ''}
    </div>
  </li>`;
}

function renderTimes({ pickupAt, estimatedReadyAt, createdAt }: Order): string {
  const isDelayed = Date.parse(estimatedReadyAt) > Date.parse(pickupAt);
  return `<section>
    ${renderFact('orders.detail.pickupTime', formatQatarTime(pickupAt), 'large')}
    ${isDelayed ? renderFact('ticket.estimatedReady', formatQatarTime(estimatedReadyAt), 'large') : ''}
    ${renderFact('orders.detail.placed', `${getQatarDate(createdAt)} ${formatQatarTime(createdAt)}`)}
  </section>`;
}

/** The same ticket for every interface language. A finished order is stamped, so that nobody prepares it again. */
export function buildTicketDocument(order: Order, workspace?: Workspace, branch?: Branch): PrintDocument {
  const html = `<!DOCTYPE html>
<html lang="en" dir="ltr">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeHtml(order.code)}</title>
  <style>${TICKET_STYLES}</style>
</head>
<body>
  <b>${renderName(workspace)}</b>
  ${renderName(branch)}
  <header>
    <h1>${escapeHtml(order.code)}</h1>
    <p class="large" dir="auto">${escapeHtml(order.customerFirstName)}</p>
    ${isOrderOpen(order) ? '' : renderRow(translateLabel(`orders.status.${order.status}`), 'stamp')}
  </header>
  ${renderTimes(order)}
  <ul>${order.items.map(renderItem).join('')}</ul>
  <section>
    ${renderFact('orders.detail.items', String(countOrderItems(order)))}
    ${renderFact('orders.detail.total', formatMoney(order.totalQar), 'large')}
    ${order.paymentStatus ? renderRow(translateLabel(`orders.payment.${order.paymentStatus}`), 'stamp') : ''}
  </section>
</body>
</html>`;
  return { name: order.code, html, widthMm: TICKET_WIDTH_MM, heightMm: TICKET_HEIGHT_MM };
}
