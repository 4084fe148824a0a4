// Usage: screenshots.ts [FOLDER [WIDTH [TEXT_PERCENT [LOCALE]]]]. Without a folder it writes the README's pictures.
import { chromium } from '@playwright/test';
import { Driver } from '../e2e/driver';
import { tour } from '../e2e/tour';
import { TOUR_DAY } from '../e2e/tourHousehold';
import { startProvider } from '../test/support/provider';
import { launchOptions } from './chromium';
import { serve } from './serve';

const [folder, width = '390', textPercent = '100', locale = 'en-US'] = process.argv.slice(2);
const IN_README = ['light-home', 'light-calendar', 'light-bill', 'light-bills', 'dark-ai-draft', 'dark-statistics'];

async function main() {
  const [site, provider, browser] = await Promise.all([serve(0), startProvider(), chromium.launch(launchOptions())]);
  const household = { language: locale.slice(0, 2), extremes: width !== '390' || textPercent !== '100' };
  try {
    await Promise.all(
      (['light', 'dark'] as const).map(async (colorScheme) => {
        const page = await browser.newPage({
          colorScheme,
          viewport: { width: Number(width), height: 844 },
          deviceScaleFactor: folder ? 1 : 1.5,
          locale,
        });
        await page.clock.install({ time: new Date(`${TOUR_DAY}T10:00`) });
        await page.goto(site.url);
        await page.addStyleTag({ content: `html { font-size: ${textPercent}% }` });
        await tour(new Driver(page), provider, household, async (screen) => {
          const name = `${colorScheme}-${screen}`;
          await page.waitForTimeout(300);
          if (folder || IN_README.includes(name))
            await page.screenshot({ path: `${folder ?? 'docs/screenshots'}/${name}.png` });
        });
      }),
    );
  } finally {
    await Promise.all([browser.close(), provider.close(), site.close()]);
  }
}

void main();
