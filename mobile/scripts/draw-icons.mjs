// Redraws the app's icons: a chapter house whose columns are people.
import { Buffer } from 'node:buffer';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const NAVY = '#0F1838';
const GOLD = '#EAB308';

const person = (x) =>
  `<circle cx="${x}" cy="47" r="7"/><path d="M${x - 8} 82V65a8 8 0 0 1 16 0v17z"/>`;

const house = `
  <path d="M50 7 90 31H10z" stroke="${GOLD}" stroke-width="6" stroke-linejoin="round"/>
  ${[25, 50, 75].map(person).join('')}
  <rect x="7" y="86" width="86" height="8" rx="3"/>`;

function draw(file, { pixels, scale, corner }) {
  const ground =
    corner == null ? '' : `<rect width="100" height="100" rx="${corner}" fill="${NAVY}"/>`;
  const offset = 50 - 50 * scale;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">
    ${ground}<g fill="${GOLD}" transform="translate(${offset} ${offset}) scale(${scale})">${house}</g></svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store refuses an icon with an alpha channel.
  return (corner === 0 ? image.removeAlpha() : image)
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(`../${file}`, import.meta.url)));
}

await Promise.all([
  draw('assets/icon.png', { pixels: 1024, scale: 0.64, corner: 0 }),
  draw('assets/adaptive-icon.png', { pixels: 1024, scale: 0.46 }),
  draw('assets/splash.png', { pixels: 1024, scale: 0.7 }),
  draw('assets/favicon.png', { pixels: 96, scale: 0.76, corner: 22 }),
  draw('public/icon.png', { pixels: 512, scale: 0.64, corner: 0 }),
]);
