import type { DeclarationLine, DeclarationPurpose, Order } from '@/api/generated';
import type { HtmlDocument } from '@/device/services';
import { getCountryName } from '@/domain/country';
import { formatDate } from '@/domain/format/formatDate';
import { formatDimensions } from '@/domain/format/formatDimensions';
import { formatNumber, formatWeightKg } from '@/domain/format/formatNumber';
import { calculateDeclaredValue, calculateLineValue } from '@/domain/orders/declaration';

import { buildDocument, MODE_NAMES, renderAddress, renderQrCode } from './document';
import { html, type Html } from './html';

const A4_SIZE = { width: 595, height: 842 };
const BLANK_ROW_COUNT = 6;
const PURPOSE_NAMES: Record<DeclarationPurpose, string> = { gift: 'Gift', sale: 'Sale' };

// The side margins are padding, because iOS ignores the margins of @page.
const STYLES = `
  @page { margin: 24pt 0; }
  body { padding: 14pt 38pt 0; font-size: 9.5pt; line-height: 1.45; }
  header { display: flex; align-items: center; gap: 14pt; padding-bottom: 14pt; }
  header > :first-child { flex: 1; }
  h1 { font-size: 20pt; line-height: 1.3; letter-spacing: 0.02em; color: #0c2350; }
  h2, dt, th { font-size: 7pt; font-weight: 700; letter-spacing: 0.06em; text-transform: uppercase; color: #475166; }
  dd { font-weight: 600; }
  .reference { text-align: right; }
  .reference dd { font-size: 11pt; }
  .qr { width: 60pt; }
  .grid { display: grid; border: solid #000; border-width: 0.75pt 0 0 0.75pt; }
  .grid > * { padding: 6pt 9pt; border: solid #000; border-width: 0 0.75pt 0.75pt 0; }
  .parties { grid-template-columns: 1fr 1fr; }
  .parties > * { padding: 9pt; }
  .name { margin-top: 3pt; font-size: 11.5pt; font-weight: 700; }
  .country { font-weight: 700; text-transform: uppercase; }
  .facts { grid-template-columns: repeat(4, 1fr); border-top: 0; }
  .contents { border-top: 0; }
  .checkbox { display: inline-block; width: 8pt; height: 8pt; margin-right: 3pt; border: 0.75pt solid #000; }
  table { width: 100%; margin-top: 16pt; border-collapse: collapse; table-layout: fixed; }
  tr { break-inside: avoid; }
  th, td { height: 24pt; padding: 5pt 6pt; border: 0.75pt solid #000; text-align: left; }
  th { background: #e9edf4; }
  .number { text-align: right; font-variant-numeric: tabular-nums; }
  .total td { font-weight: 700; background: #e9edf4; }
  footer { margin-top: 18pt; break-inside: avoid; }
  .signature { display: grid; grid-template-columns: 2fr 2fr 1fr; gap: 18pt; margin-top: 48pt; }
  .signature h2 { padding-top: 4pt; border-top: 0.75pt solid #000; }
  .notice { margin-top: 22pt; font-size: 7.5pt; color: #475166; }
`;

const formatAmount = (amount: number) => formatNumber(amount, 'en');

function renderFact(label: string, value: Html | string | number): Html {
  return html`<div>
    <dt>${label}</dt>
    <dd>${value}</dd>
  </div>`;
}

function renderPurpose({ declaration }: Order): Html | string {
  if (declaration) return PURPOSE_NAMES[declaration.purpose];
  return html`${Object.values(PURPOSE_NAMES).map((name) => html`<span class="checkbox"></span>${name}&emsp;`)}`;
}

function renderFacts(order: Order): Html {
  const facts = [
    renderFact('Country of export', getCountryName(order.sender.country_code, 'en')),
    renderFact('Destination', getCountryName(order.receiver.country_code, 'en')),
    renderFact('Reason for export', renderPurpose(order)),
    renderFact('Currency', 'VND'),
    renderFact(
      'Packages',
      [
        order.packages,
        order.dimensions_cm && `(${formatDimensions(order.dimensions_cm, 'en')})`,
      ].join(' '),
    ),
    renderFact('Gross weight', formatWeightKg(order.weight_kg, 'en')),
    renderFact(
      'Service / carrier',
      [MODE_NAMES[order.mode], order.carrier].filter(Boolean).join(' / '),
    ),
    renderFact('Waybill no.', order.tracking_number ?? ''),
  ];
  const contents =
    !order.declaration &&
    html`<dl class="grid contents">
      ${renderFact('Contents, as described by the shipper', order.goods_description)}
    </dl>`;
  return html`<dl class="facts grid">${facts}</dl>
    ${contents}`;
}

/** Without a `line`, the row is blank for the shipper to fill in by hand. */
function renderLine(line: DeclarationLine | undefined, index: number): Html {
  const amounts = [line?.quantity, line?.unit_value_vnd, line && calculateLineValue(line)];
  return html`<tr>
    <td>${index + 1}</td>
    <td>${line?.description}</td>
    <td>${line?.hs_code}</td>
    ${amounts.map((amount) => html`<td class="number">${amount && formatAmount(amount)}</td>`)}
  </tr>`;
}

function renderGoods({ declaration }: Order): Html {
  const lines = declaration?.lines ?? Array.from({ length: BLANK_ROW_COUNT }, () => undefined);
  return html`<table>
    <thead>
      <tr>
        <th style="width: 6%">No.</th>
        <th>Description of goods</th>
        <th style="width: 13%">HS code</th>
        <th style="width: 10%" class="number">Qty</th>
        <th style="width: 17%" class="number">Unit value</th>
        <th style="width: 20%" class="number">Total value</th>
      </tr>
    </thead>
    <tbody>
      ${lines.map(renderLine)}
      <tr class="total">
        <td colspan="4" class="number">Total declared value (VND)</td>
        <td colspan="2" class="number">
          ${declaration && formatAmount(calculateDeclaredValue(declaration))}
        </td>
      </tr>
    </tbody>
  </table>`;
}

export function buildInvoice(order: Order): HtmlDocument {
  const body = html`<header>
      <div>
        <h1>COMMERCIAL INVOICE</h1>
        <p>For customs purposes</p>
      </div>
      <dl class="reference">
        ${renderFact('Invoice no.', order.code)}
        ${renderFact('Date', formatDate(order.created_at, 'en'))}
      </dl>
      <div class="qr">${renderQrCode(order.code)}</div>
    </header>
    <div class="parties grid">
      <section>
        <h2>Shipper / exporter</h2>
        ${renderAddress(order.sender)}
      </section>
      <section>
        <h2>Consignee / ship to</h2>
        ${renderAddress(order.receiver)}
      </section>
    </div>
    ${renderFacts(order)} ${renderGoods(order)}
    <footer>
      <p>
        I declare that the information on this invoice is true and correct, and that the contents of
        this shipment are as stated above.
      </p>
      <div class="signature">
        <h2>Signature of shipper</h2>
        <h2>Name</h2>
        <h2>Date</h2>
      </div>
      <p class="notice">
        ${order.code} · Prepared with Gửi Xa from the shipper’s own information. Gửi Xa is not the
        carrier.
      </p>
    </footer>`;
  return buildDocument({
    fileName: `${order.code}-invoice`,
    pageSize: A4_SIZE,
    styles: STYLES,
    body,
  });
}
