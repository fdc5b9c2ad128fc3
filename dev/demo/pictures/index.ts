import { icons } from '@iconify-json/fluent-emoji-flat';
import { palette } from '@lukoshko/core';
import { savePicture } from '@lukoshko/server/api/catalogue/pictures';
import type { Files } from '@lukoshko/server/services';
import sharp from 'sharp';
import { dice } from '../dice';
import { COLOURS, type Colour } from './colours';
import { GEAR } from './gear';
import { box, DARK, inset, LIGHT, MAIN, MOTIF } from './pen';
import { SMALL_GOODS } from './small-goods';
import { WEAR } from './wear';

const SIDE = 640;
const OBJECT_SHARE = 0.62;
const DRAWINGS: Record<string, string[]> = { ...WEAR, ...GEAR, ...SMALL_GOODS };

/** Each background, with the colours that would be lost on it. */
const TINTS: [string, Colour[]][] = [
  [palette.primary.tint, ['green', 'mint']],
  [palette.bonus.tint, ['sand', 'yellow']],
  [palette.info.tint, ['sky', 'mint']],
  [palette.gift.tint, ['lilac', 'grey']],
  [palette.family.tint, ['sky', 'grey']],
  [palette.error.tint, ['pink', 'sand']],
];

/** The fills of an emoji that take the product's colour. */
const DYED: Record<string, Record<string, string>> = {
  't-shirt': { '#86d72f': MAIN, '#44911b': DARK, '#c3ef3c': LIGHT, '#00d26a': DARK },
  jeans: { '#00a6ed': MAIN, '#0074ba': DARK },
  shorts: { '#6afcac': MAIN, '#00d26a': DARK },
  dress: { '#46a4fb': MAIN, '#6b438b': DARK },
  coat: { '#ffdea7': MAIN, '#e19747': DARK, '#f3c07b': DARK, '#f3ad61': LIGHT },
  scarf: { '#f8312f': MAIN, '#ca0b4a': DARK, '#990838': DARK },
  gloves: { '#b859d3': MAIN, '#8c42b3': DARK, '#6b438b': DARK },
  'billed-cap': { '#8bafff': MAIN, '#6683ff': DARK, '#6a8cff': DARK, '#526ce3': DARK },
  'running-shoe': { '#9b9b9b': MAIN, '#635994': DARK },
  'hiking-boot': { '#ffb02e': MAIN },
  'flat-shoe': { '#00a6ed': MAIN, '#0074ba': DARK },
  backpack: { '#f8312f': MAIN, '#ca0b4a': DARK },
  bicycle: { '#f92f60': MAIN },
  'kick-scooter': { '#26c9fc': MAIN },
  'bowl-with-spoon': { '#00a6ed': MAIN, '#0074ba': DARK, '#26eafc': LIGHT },
};

/** How far to raise the emoji that sit at the foot of their square. */
const LIFT: Record<string, number> = {
  'flat-shoe': 9,
  'mans-shoe': 7,
  'hiking-boot': 4,
  'racing-car': 9,
  'police-car': 4,
  'fire-engine': 3,
  'womans-hat': 4,
  't-shirt': 2,
  bed: 5,
  bicycle: 4,
  sled: 4,
  tractor: 2,
};

/** Microsoft's Fluent Emoji (MIT). */
function emoji(name: string): string {
  const icon = icons.icons[name];
  if (!icon) throw new Error(`No drawing or emoji is named ${name}`);
  return icon.body;
}

/**
 * Draws and stores a square picture, and returns its address. A recipe is `name[:colour][+motif]`:
 * a drawing of ours or an emoji, its colour, and an emoji printed on it, as in `jar:green+broccoli`.
 */
export async function drawPicture(files: Files, recipe: string, chosen?: Colour): Promise<string> {
  const [subject = '', motif] = recipe.split('+');
  const [name, colour = chosen] = subject.split(':') as [string, Colour?];
  const { main, dark, light } = COLOURS[colour ?? 'sky'];
  const outline = DRAWINGS[name]?.join('') ?? emoji(name).replace(/#\w{6}/g, (fill) => DYED[name]?.[fill] ?? fill);
  const object = outline
    .replaceAll(MAIN, main)
    .replaceAll(DARK, dark)
    .replaceAll(LIGHT, light)
    .replace(MOTIF, motif ? emoji(motif) : '');
  const [tint] = dice(`${recipe} ${colour}`).pick(TINTS.filter(([, lost]) => !colour || !lost.includes(colour)));
  const scene =
    box(tint, 0, 0, 32, 32, 0) + inset(16, 16 - (LIFT[name] ?? 0) * OBJECT_SHARE, 32 * OBJECT_SHARE, object);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}" viewBox="0 0 32 32">${scene}</svg>`;
  return savePicture(files, await sharp(Buffer.from(svg)).removeAlpha().png({ compressionLevel: 1 }).toBuffer());
}
