import { chromium } from '@playwright/test';
import drawings from '../apps/mobile/src/ui/plant/drawings.json';
import { chromiumPath } from '../tests/support/chromium';

const LEAF = 'M0 0C5-9 19-10 30 0C19 9 6 8 0 0Z';
const MOSS = '#35603F';
const PAINTS: Record<string, string> = { leaf: '#F7F3EA', deepLeaf: '#A5C98B' };

/** The sprout, filling `share` of a square. */
function sprout(share: number, paint: (colour: string) => string | undefined): string {
  const shapes = drawings.sprout.map(({ colour, path, width, leaf }) =>
    leaf
      ? `<path d="${LEAF}" fill="${paint(colour)}" transform="translate(${leaf[0]} ${leaf[1]}) rotate(${leaf[2]}) scale(${leaf[3]})"/>`
      : `<path d="${path}" fill="none" stroke="${paint(colour)}" stroke-width="${width}" stroke-linecap="round"/>`,
  );
  const side = 80 / share;
  return `<svg viewBox="${101 - side / 2} ${134 - side / 2} ${side} ${side}">${shapes.join('')}</svg>`;
}

const onMoss = (colour: string): string | undefined => PAINTS[colour];
const ICONS = [
  { file: 'assets/icon.png', size: 1024, ground: MOSS, picture: sprout(0.64, onMoss) },
  { file: 'assets/adaptive-icon.png', size: 1024, picture: sprout(0.46, onMoss) },
  { file: 'assets/splash.png', size: 512, picture: sprout(0.64, () => '#6FA268') },
  { file: 'assets/notification-icon.png', size: 96, picture: sprout(0.9, () => 'white') },
  { file: 'public/icon-192.png', size: 192, ground: MOSS, picture: sprout(0.58, onMoss) },
  { file: 'public/icon-512.png', size: 512, ground: MOSS, picture: sprout(0.58, onMoss) },
];

const browser = await chromium.launch({ executablePath: chromiumPath() });
for (const { file, size, ground, picture } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin: 0; line-height: 0; background: ${ground ?? 'none'}">${picture}</body>`,
  );
  await page.screenshot({ path: `apps/mobile/${file}`, omitBackground: !ground });
}
await browser.close();
