import { AxeBuilder } from '@axe-core/playwright';
import { legibilityFaults } from './support/legibility-faults';
import { expect, namesWhere, test } from './support/test';
import { tour } from './support/tour';

const WINDOWS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
];
const SMALLEST_TEXT = { large: 18, extra_large: 22.5 };
/** Long enough for a sheet to fade in: axe would take its half-faded text for poor contrast. */
const SETTLE_MS = 400;

const longest = (column) => namesWhere(`true ORDER BY length(${column}) DESC LIMIT 1`);

for (const viewport of WINDOWS) {
  for (const [size, smallestText] of Object.entries(SMALLEST_TEXT)) {
    for (const [colorScheme, order] of [
      ['light', 'english'],
      ['dark', 'latin'],
    ]) {
      test.describe(() => {
        test.use({ viewport, colorScheme });

        test(`every screen is legible at ${viewport.width} pt, ${size}, ${colorScheme}`, async ({
          app,
          page,
        }, info) => {
          test.setTimeout(600_000);
          let stop = 0;
          const look = async (screen) => {
            await page.waitForTimeout(SETTLE_MS);
            await page.screenshot({
              path: info.outputPath(`${String(++stop).padStart(2, '0')} ${screen}.png`),
            });
            const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
            const faults = [
              ...(await page.evaluate(legibilityFaults, smallestText)),
              ...violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
            ];
            expect.soft(faults, screen).toEqual([]);
          };

          await app.start({ text_size: size, name_order: order, swipe_hint: 'shown' });
          await tour(app, look, [
            ...(await longest('english_name')),
            ...(await longest('latin_name')),
          ]);
        });
      });
    }
  }
}
