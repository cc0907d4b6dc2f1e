// Writes the country names (Unicode CLDR, through Node's ICU) and the flags (circle-flags, MIT).
// Hermes has no Intl.DisplayNames, so the app ships the names as data.
// Usage: node scripts/generate-countries.mjs
import { copyFileSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';

const FLAG_PACKAGE = 'node_modules/circle-flags';
const OUTPUT_DIRECTORY = 'assets/countries';
const NON_ISO_CODES = 'AC AN CP CQ DG EA EU FX IC SU TA UK UN XK XX YU'.split(' ');

/** The first entry is the name that senders use; the others are search aliases. */
const VIETNAMESE_NAMES = {
  AE: ['UAE', 'Dubai', 'Ả Rập'],
  AU: ['Úc', 'Ốt-xtrây-li-a'],
  CH: ['Thụy Sĩ', 'Thụy Sỹ'],
  CZ: ['Séc', 'Tiệp', 'Cộng hòa Séc', 'Czech Republic'],
  GB: ['Anh', 'Anh Quốc', 'UK', 'England', 'Britain', 'Scotland', 'Wales'],
  HK: ['Hồng Kông', 'Hongkong'],
  IT: ['Ý', 'Italia'],
  KR: ['Hàn Quốc', 'Nam Hàn', 'Đại Hàn'],
  MO: ['Ma Cao', 'Macau'],
  MY: ['Malaysia', 'Mã Lai'],
  NL: ['Hà Lan', 'Holland'],
  NZ: ['New Zealand', 'Niu Di-lân', 'Tân Tây Lan'],
  PH: ['Philippines', 'Phi-líp-pin'],
  PS: ['Palestine'],
  SG: ['Singapore', 'Xin-ga-po'],
  TR: ['Thổ Nhĩ Kỳ', 'Turkey'],
  US: ['Mỹ', 'Mĩ', 'USA', 'America'],
};
const ENGLISH_NAMES = { HK: 'Hong Kong', MO: 'Macao', PS: 'Palestine' };

const vietnameseNames = new Intl.DisplayNames('vi', { type: 'region' });
const englishNames = new Intl.DisplayNames('en', { type: 'region' });

function createCountry(code) {
  const [vi, ...aliases] = new Set([...(VIETNAMESE_NAMES[code] ?? []), vietnameseNames.of(code)]);
  return { code, vi, en: ENGLISH_NAMES[code] ?? englishNames.of(code), aliases };
}

/** Drops the SVG root and its circular mask; the Flag component clips with a border radius. */
function readFlagShapes(code) {
  const svg = readFileSync(`${FLAG_PACKAGE}/flags/${code.toLowerCase()}.svg`, 'utf8');
  const shapes = svg.match(/<g mask="url\(#a\)">(.*)<\/g><\/svg>/s)[1];
  // The package's off-white looks grey on a white card.
  return shapes.replaceAll('"#eee"', '"#fff"');
}

const codes = readdirSync(`${FLAG_PACKAGE}/flags`)
  .filter((fileName) => /^[a-z]{2}\.svg$/.test(fileName))
  .map((fileName) => fileName.slice(0, 2).toUpperCase())
  .filter((code) => !NON_ISO_CODES.includes(code));
const flags = Object.fromEntries(codes.map((code) => [code, readFlagShapes(code)]));

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(`${OUTPUT_DIRECTORY}/names.json`, JSON.stringify(codes.map(createCountry), null, 2));
writeFileSync(`${OUTPUT_DIRECTORY}/flags.json`, JSON.stringify(flags, null, 2));
copyFileSync(`${FLAG_PACKAGE}/LICENSE.md`, `${OUTPUT_DIRECTORY}/circle-flags-LICENSE.txt`);
