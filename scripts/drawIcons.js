// Draws the app icon and the mark for the splash and Android's adaptive icon: `node scripts/drawIcons.js`.
import fs from 'node:fs/promises';
import sharp from 'sharp';
import { fromRoot } from './run.js';

const { colours } = JSON.parse(await fs.readFile(fromRoot('mobile/src/styles/theme/colours.json'))).light;

const point = (angle, length, width) =>
  `<g transform="rotate(${angle})"><path d="M0 ${-length}L${width} ${-width}L0 0Z"/><path opacity=".6" d="M0 ${-length}L${-width} ${-width}L0 0Z"/></g>`;
const rose = (start, length, width) => [0, 90, 180, 270].map((angle) => point(start + angle, length, width)).join('');

const picture = (scale, ground) => `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">
  <rect x="-512" y="-512" width="1024" height="1024" fill="${ground}"/>
  <g transform="scale(${scale})" fill="${colours.primary}">
    <circle r="380" fill="${colours.card}"/>${rose(45, 220, 36)}${rose(0, 320, 62)}
  </g></svg>`;

await sharp(Buffer.from(picture(1, colours.primary)))
  .removeAlpha()
  .toFile(fromRoot('mobile/assets/icon.png'));
await sharp(Buffer.from(picture(0.7, 'none'))).toFile(fromRoot('mobile/assets/mark.png'));

// Android draws a notification's icon from its outline alone.
const outline = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-340 -340 680 680" width="96" height="96" fill="${colours.card}">${rose(45, 220, 36)}${rose(0, 320, 62)}</svg>`;
await sharp(Buffer.from(outline)).toFile(fromRoot('mobile/assets/notification.png'));
