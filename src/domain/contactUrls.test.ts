import { buildMailtoUrl, buildTelUrl } from './contactUrls';

test('buildTelUrl removes the spaces of a number', () => {
  expect(buildTelUrl('+84 90 123 4567')).toBe('tel:+84901234567');
});

test('buildMailtoUrl escapes the recipient and the subject', () => {
  const actual = buildMailtoUrl('a?cc=b@example.com', 'Đơn & giá');
  expect(actual).toBe('mailto:a%3Fcc%3Db@example.com?subject=%C4%90%C6%A1n%20%26%20gi%C3%A1');
});
