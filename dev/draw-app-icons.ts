// Redraws the app's icons from the logo: npx tsx dev/draw-app-icons.ts
import { iconSvg, palette } from '@lukoshko/core';
import sharp from 'sharp';
import { APP_FOLDER } from './expo';

const SIDE = 1024;

async function draw(name: string, logo: string, share: number, background?: string): Promise<void> {
  const size = SIDE * share;
  const placed = logo.replace(
    '<svg ',
    `<svg x="${(SIDE - size) / 2}" y="${(SIDE - size) / 2}" width="${size}" height="${size}" `,
  );
  const canvas = sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">${placed}</svg>`),
  );
  await canvas
    .flatten(background ? { background } : false)
    .png()
    .toFile(`${APP_FOLDER}/src/assets/${name}.png`);
}

const logo = iconSvg('logo');
await draw('icon', logo, 0.75, palette.primary.tint);
// Android masks an adaptive icon to its middle two thirds, and tints a one-colour icon itself.
await draw('emblem', logo, 0.54);
await draw(
  'outline',
  logo
    .replace(/fill="#\w+"/g, 'fill="none"')
    .replace(/<circle[^>]+>/g, '')
    .replace(palette.art.olive, palette.white),
  0.6,
);
