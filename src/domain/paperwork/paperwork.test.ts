import { JSDOM } from 'jsdom';

import type { Address, Declaration } from '@/api/generated';
import type { HtmlDocument } from '@/device/services';

import { RECEIVER_ADDRESS } from '../../../tests/support/api';
import { buildOrder } from '../../../tests/support/buildOrder';
import { renderQrCode } from './document';
import { buildInvoice } from './invoice';
import { buildLabels } from './labels';

const DECLARATION: Declaration = {
  purpose: 'sale',
  lines: [
    { description: 'Wool sweater', quantity: 3, unit_value_vnd: 450_000, hs_code: '6110.11' },
    { description: 'Roasted coffee', quantity: 2, unit_value_vnd: 120_000 },
  ],
};

const parseDocument = ({ html }: HtmlDocument) => new JSDOM(html).window.document;

const listTexts = (document: HtmlDocument, selector: string) =>
  Array.from(parseDocument(document).querySelectorAll(selector), (node) => node.textContent.trim());

function buildOrderWithText(text: string, hasDeclaration: boolean) {
  const address: Address = {
    ...RECEIVER_ADDRESS,
    contact_name: text,
    phone: text,
    line: text,
    line2: text,
    city: text,
    postcode: text,
  };
  const line = { description: text, hs_code: text, quantity: 1, unit_value_vnd: 1 };
  return buildOrder({
    sender: address,
    receiver: address,
    goods_description: text,
    carrier: text,
    tracking_number: text,
    declaration: hasDeclaration ? { purpose: 'gift', lines: [line] } : undefined,
  });
}

describe.each([buildInvoice, buildLabels])('%p', (build) => {
  const listTagNames = (text: string, hasDeclaration: boolean) =>
    Array.from(
      parseDocument(build(buildOrderWithText(text, hasDeclaration))).querySelectorAll('*'),
      (element) => element.tagName,
    );

  test.each([
    'Đặng Mỹ Duyên',
    '佐藤 花',
    '김민준',
    '陳怡君',
    `<b>"O'Neil" &amp; co`,
    'ệ'.repeat(500),
  ])('keeps name %# intact', (name) => {
    expect(listTexts(build(buildOrderWithText(name, true)), '.name')).toEqual([name, name]);
  });

  test.each([true, false])(
    'makes no element from markup in a field (declaration: %p)',
    (hasDeclaration) => {
      const expected = listTagNames('plain', hasDeclaration);
      expect(listTagNames('"></p><script>alert(1)</script>', hasDeclaration)).toEqual(expected);
    },
  );

  test('holds the QR code of the order code', () => {
    expect(build(buildOrder()).html).toContain(renderQrCode('UC-270108-0042').source);
  });
});

test('buildInvoice lists each declaration line with its value', () => {
  const invoice = buildInvoice(buildOrder({ declaration: DECLARATION }));
  expect(listTexts(invoice, 'tbody tr:first-child td')).toEqual([
    '1',
    'Wool sweater',
    '6110.11',
    '3',
    '450,000',
    '1,350,000',
  ]);
});

test('buildInvoice totals the declaration', () => {
  const invoice = buildInvoice(buildOrder({ declaration: DECLARATION }));
  expect(listTexts(invoice, '.total td:last-child')).toEqual(['1,590,000']);
});

test('buildInvoice without a declaration describes the goods and leaves the total blank', () => {
  const invoice = buildInvoice(buildOrder());
  expect(listTexts(invoice, '.contents dd, .total td:last-child')).toEqual(['Áo len', '']);
});

test('buildLabels numbers one label for each package', () => {
  expect(listTexts(buildLabels(buildOrder({ packages: 3 })), '.index')).toEqual([
    '1/3',
    '2/3',
    '3/3',
  ]);
});

test('buildLabels keeps the leading zero of a postcode', () => {
  const receiver = { ...RECEIVER_ADDRESS, country_code: 'KR', postcode: '04524' };
  expect(listTexts(buildLabels(buildOrder({ receiver })), '.postcode')).toEqual(['04524']);
});
