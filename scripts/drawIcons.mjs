// Renders the phones' icons from the browser's: npm run icons
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findBrowser } from './findBrowser.mjs';

const source = readFileSync('web/public/icon.svg', 'utf8');
const android = 'android/app/src/main/res';
const ios = 'ios/CoachingWorkspace/Images.xcassets';

// iOS rounds the corners itself, and the App Store refuses transparency.
const square = source.replace(/ rx="\d+"/, '');
// An adaptive icon shows the middle 72 of 108 units, on a background of its own.
const mark = source
  .replace(/<rect.*?\/>/, '')
  .replace('0 0 72 72', '-18 -18 108 108');

const densities = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const pictures = [
  ...Object.entries(densities).flatMap(([density, scale]) => [
    [`${android}/mipmap-${density}/ic_launcher.png`, source, 48 * scale],
    [`${android}/mipmap-${density}/ic_launcher_mark.png`, mark, 108 * scale],
  ]),
  [`${android}/drawable-xxxhdpi/launch_icon.png`, source, 96 * 4],
  [`${ios}/AppIcon.appiconset/icon.png`, square, 1024],
  [`${ios}/LaunchIcon.imageset/icon@2x.png`, source, 96 * 2],
  [`${ios}/LaunchIcon.imageset/icon@3x.png`, source, 96 * 3],
];

const browser = await chromium.launch({ executablePath: findBrowser() });
const page = await browser.newPage();
for (const [path, svg, size] of pictures) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<body style="margin: 0">${svg}</body>`);
  await page.screenshot({ path, omitBackground: svg !== square });
}
await browser.close();
