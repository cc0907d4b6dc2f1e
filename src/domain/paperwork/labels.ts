import type { Address, Order } from '@/api/generated';
import type { HtmlDocument } from '@/device/services';
import { formatAddress } from '@/domain/format/formatAddress';
import { formatDate } from '@/domain/format/formatDate';
import { formatDimensions } from '@/domain/format/formatDimensions';
import { formatWeightKg } from '@/domain/format/formatNumber';

import { buildDocument, MODE_NAMES, renderAddress, renderQrCode } from './document';
import { html, type Html } from './html';

/** 4 × 6 inches, the stock of thermal label printers. */
const LABEL_SIZE = { width: 288, height: 432 };

/** The width of text, in Latin characters, that an address box holds at its full font size. */
const FULL_SIZE_TEXT_WIDTH = 130;
const MIN_FONT_SCALE = 0.5;
const WIDE_CHARACTERS = /[\u2E80-\uD7AF\uFF00-\uFF60]/g;

// iOS and Android print CSS points at different scales, so the height follows the page's width.
const STYLES = `
  @page { margin: 0; }
  body { font-size: 8pt; line-height: 1.38; }
  .page { max-width: 4.3in; padding: 8pt; break-inside: avoid; }
  .page + .page { break-before: page; }
  .label { display: flex; flex-direction: column; aspect-ratio: 100 / 151; overflow: hidden; border: 1.5pt solid #000; }
  .label > * { display: flex; flex: none; }
  .label > * + * { border-top: 1.5pt solid #000; }
  h2, dt { font-size: 6pt; font-weight: 700; letter-spacing: 0.06em; text-transform: uppercase; }
  header { align-items: center; justify-content: space-between; padding-left: 8pt; }
  .brand { font-size: 15pt; font-weight: 800; }
  .mode { min-width: 86pt; padding: 5pt 10pt; font-size: 16pt; font-weight: 800; text-align: center; text-transform: uppercase; color: #fff; background: #000; }
  .party { gap: 4pt; padding: 6pt 8pt; overflow: hidden; }
  .party h2 { flex: none; width: 24pt; padding-top: 2pt; }
  .label > .receiver { flex: 1 1 0; font-size: 12.5pt; }
  .name, .locality, .country { font-weight: 700; }
  .country { text-transform: uppercase; }
  .receiver .name { font-size: 1.25em; }
  .name, .street, .locality, dd { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden; }
  .receiver address { display: flex; flex-direction: column; height: 100%; }
  .receiver p { flex: none; }
  .receiver .street { flex: 0 1 auto; -webkit-line-clamp: 7; }
  .sender .country, .sender .phone { display: inline; }
  .sender .name, .sender .locality, .contents dd, .waybill { -webkit-line-clamp: 1; }
  .routing { align-items: center; font-size: 22pt; font-weight: 800; white-space: nowrap; }
  .routing p { padding: 2pt 8pt; }
  .destination { color: #fff; background: #000; }
  .postcode { flex: 1; overflow: hidden; text-overflow: ellipsis; }
  .facts > div { flex: 1 1 auto; padding: 4pt 8pt; }
  .facts > div + div { border-left: 0.75pt solid #000; }
  dd { font-weight: 700; }
  .contents dd { font-weight: 400; }
  footer { align-items: center; gap: 12pt; padding: 10pt; }
  .qr { flex: none; width: 78pt; }
  .index { font-size: 26pt; line-height: 1.1; }
  .code { font-size: 14pt; }
  .waybill { margin-top: 2pt; }
`;

/** Shrinks a long address so that it prints whole; the area of text grows with the scale squared. */
function calculateFontScale(address: Address): number {
  const text = address.contact_name + formatAddress(address);
  const textWidth = text.length + (text.match(WIDE_CHARACTERS)?.length ?? 0);
  return Math.max(MIN_FONT_SCALE, Math.min(1, Math.sqrt(FULL_SIZE_TEXT_WIDTH / textWidth)));
}

function renderShipment(order: Order): Html {
  const { receiver, declaration, dimensions_cm: dimensions } = order;
  const contents =
    declaration?.lines.map((line) => line.description).join(', ') ?? order.goods_description;
  return html`<header>
      <p class="brand">Gửi Xa</p>
      <p class="mode">${MODE_NAMES[order.mode]}</p>
    </header>
    <section class="party sender">
      <h2>From</h2>
      ${renderAddress(order.sender)}
    </section>
    <section class="party receiver">
      <h2>To</h2>
      <div style="font-size: ${calculateFontScale(receiver)}em">${renderAddress(receiver)}</div>
    </section>
    <section class="routing">
      <p class="destination">${receiver.country_code}</p>
      <p class="postcode">${receiver.postcode ?? receiver.city}</p>
    </section>
    <dl class="facts">
      <div>
        <dt>Total weight</dt>
        <dd>${formatWeightKg(order.weight_kg, 'en')}</dd>
      </div>
      ${
        dimensions &&
        html`<div>
          <dt>Size</dt>
          <dd>${formatDimensions(dimensions, 'en')}</dd>
        </div>`
      }
      <div>
        <dt>Booked</dt>
        <dd>${formatDate(order.created_at, 'en')}</dd>
      </div>
    </dl>
    <dl class="facts contents">
      <div>
        <dt>Contents</dt>
        <dd>${contents}</dd>
      </div>
    </dl>`;
}

/** One page for each package. */
export function buildLabels(order: Order): HtmlDocument {
  const shipment = renderShipment(order);
  const qrCode = renderQrCode(order.code);
  const waybill = [order.carrier, order.tracking_number].filter(Boolean).join(' ');
  const pages = Array.from(
    { length: order.packages },
    (_, index) =>
      html`<div class="page">
        <article class="label">
          ${shipment}
          <footer>
            <div class="qr">${qrCode}</div>
            <dl>
              <dt>Package</dt>
              <dd class="index">${index + 1}/${order.packages}</dd>
              <dt>Order</dt>
              <dd class="code">${order.code}</dd>
              <dd class="waybill">${waybill}</dd>
            </dl>
          </footer>
        </article>
      </div>`,
  );
  return buildDocument({
    fileName: `${order.code}-labels`,
    pageSize: LABEL_SIZE,
    styles: STYLES,
    body: html`${pages}`,
  });
}
