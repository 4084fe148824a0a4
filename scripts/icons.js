// Draws the app's icons into assets/ and public/: a receipt with a part-filled bar.
const { chromium } = require('@playwright/test');
const { launchOptions } = require('./chromium');

const MARK = `
  <mask id="cut">
    <path fill="#fff" d="M26 24a7 7 0 0 1 7-7h34a7 7 0 0 1 7 7v59l-8-5-8 5-8-5-8 5-8-5-8 5z"/>
    <g fill="none" stroke="#000" stroke-linecap="round" stroke-linejoin="round">
      <path d="M39 39l8 8 14-15" stroke-width="6"/>
      <path d="M37 63h26" stroke-width="7" opacity=".25"/>
      <path d="M37 63h14" stroke-width="7"/>
    </g>
  </mask>
  <rect width="100" height="100" fill="#fff" mask="url(#cut)"/>`;

const ICONS = [
  { name: 'icon', size: 1024, scale: 0.95, radius: 0 },
  { name: 'favicon', size: 64, scale: 1.1, radius: 22 },
  { name: 'icon-foreground', size: 1024, scale: 0.68 },
  { name: 'notification-icon', size: 96, scale: 1.35 },
  { name: 'icon-192', size: 192, scale: 0.95, radius: 0, folder: 'public' },
  { name: 'icon-512', size: 512, scale: 0.95, radius: 0, folder: 'public' },
];

(async () => {
  const browser = await chromium.launch(launchOptions());
  for (const { name, size, scale, radius, folder = 'assets' } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    const ground = radius === undefined ? '' : `<rect width="100" height="100" rx="${radius}" fill="#006C4C"/>`;
    const mark = `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${MARK}</g>`;
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${ground}${mark}</svg>`,
    );
    await page.screenshot({ path: `${folder}/${name}.png`, omitBackground: radius !== 0 });
  }
  await browser.close();
})();
