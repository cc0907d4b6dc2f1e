/** The parts that the invoice and the labels share. Both are in English, for customs and carriers. */
import { renderSVG } from 'uqr';

import type { Address, Mode } from '@/api/generated';
import type { HtmlDocument } from '@/device/services';
import { getCountryName } from '@/domain/country';
import { formatLocality, formatStreet } from '@/domain/format/formatAddress';

import { html, Html } from './html';

export const MODE_NAMES: Record<Mode, string> = { air: 'Air', express: 'Express', sea: 'Sea' };

/** These countries share Han characters but draw them differently; `lang` selects the font. */
const HAN_LANGUAGE_TAGS: Partial<Record<string, string>> = {
  CN: 'zh-Hans',
  HK: 'zh-Hant',
  JP: 'ja',
  KR: 'ko',
  MO: 'zh-Hant',
  SG: 'zh-Hans',
  TW: 'zh-Hant',
};

const BASE_STYLES = `
  * { box-sizing: border-box; margin: 0; min-width: 0; }
  body {
    font-family: -apple-system, Roboto, 'Noto Sans', Arial, sans-serif;
    color: #000;
    background: #fff;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: none;
    -webkit-print-color-adjust: exact;
  }
  svg { display: block; shape-rendering: crispEdges; }
  address { font-style: normal; }
`;

export function renderQrCode(text: string): Html {
  return new Html(renderSVG(text, { ecc: 'Q', border: 0 }));
}

export function renderAddress(address: Address): Html {
  return html`<address lang="${HAN_LANGUAGE_TAGS[address.country_code] ?? 'en'}">
    <p class="name">${address.contact_name}</p>
    <p class="street">${formatStreet(address)}</p>
    <p class="locality">${formatLocality(address)}</p>
    <p class="country">${getCountryName(address.country_code, 'en')}</p>
    <p class="phone">Tel. ${address.phone}</p>
  </address>`;
}

interface DocumentParts extends Omit<HtmlDocument, 'html'> {
  styles: string;
  body: Html;
}

export function buildDocument({ fileName, pageSize, styles, body }: DocumentParts): HtmlDocument {
  const pageRule = `@page { size: ${pageSize.width}pt ${pageSize.height}pt; }`;
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${fileName}</title>
        ${new Html(`<style>${pageRule}${BASE_STYLES}${styles}</style>`)}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  return { html: page.source, fileName, pageSize };
}
