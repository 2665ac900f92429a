// Draws the files in assets/. Run with `npx tsx scripts/icons.ts` after changing the mark.
import { chromium } from '@playwright/test';

import { LIGHT } from '@/constants/theme';

import { launchOptions } from './chromium';
import { runCommand } from './command';

/** Five vertebrae on a gentle curve, growing downward. `scale` keeps them inside a platform's mask. */
function mark(ink: string, scale: number, ground = 'none'): string {
  const bones = [
    [54, 19, 20, 12],
    [49, 34, 25, 7],
    [47.5, 49.5, 30, -2],
    [51, 65.5, 35, -9],
    [54, 82, 40, -3],
  ].map(
    ([x = 0, y = 0, width = 0, tilt = 0]) =>
      `<rect x="${x - width / 2}" y="${y - 5.5}" width="${width}" height="11" rx="5.5" transform="rotate(${tilt} ${x} ${y})"/>`,
  );
  return `<svg viewBox="0 0 100 100" style="display:block"><rect width="100" height="100" fill="${ground}"/><g fill="${ink}" transform="translate(50 50) scale(${scale}) translate(-52 -50)">${bones.join('')}</g></svg>`;
}

const FILES: [string, number, string][] = [
  ['icon', 1024, mark(LIGHT.ground, 0.88, LIGHT.accent)],
  ['favicon', 192, mark(LIGHT.ground, 0.88, LIGHT.accent)],
  ['mark-light', 1024, mark(LIGHT.ground, 0.62)],
  ['mark-dark', 1024, mark(LIGHT.accent, 0.62)],
  ['notification', 96, mark('#fff', 1.15)],
];

runCommand(async () => {
  const browser = await chromium.launch(launchOptions());
  for (const [name, size, svg] of FILES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0">${svg}`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
});
