// Textures are drawn as SVG. Text becomes outlines of a font from npm, so the
// output does not depend on the installed fonts. Lengths are in pixels.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';
import sharp from 'sharp';
import { createSequence } from '../geometry/math';

const DEFAULT_FONT_FILE =
  '@fontsource/inter/files/inter-latin-500-normal.woff2';
const fontByFile = new Map<string, Font>();
const ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 };

interface TextOptions {
  x: number;
  /** The baseline. */
  y: number;
  size: number;
  fill: string;
  anchor?: keyof typeof ANCHOR_FRACTIONS;
  letterSpacing?: number;
  /** A module specifier. The default is Inter's Latin subset. */
  fontFile?: string;
}

function loadFont(fontFile: string): Font {
  const font =
    fontByFile.get(fontFile) ??
    (create(
      readFileSync(createRequire(import.meta.url).resolve(fontFile)),
    ) as Font);
  fontByFile.set(fontFile, font);
  return font;
}

/** Returns an SVG path of `text`. */
export function drawText(
  text: string,
  {
    x,
    y,
    size,
    fill,
    anchor = 'start',
    letterSpacing = 0,
    fontFile = DEFAULT_FONT_FILE,
  }: TextOptions,
): string {
  const font = loadFont(fontFile);
  const scale = size / font.unitsPerEm;
  const { glyphs, positions, advanceWidth } = font.layout(text);
  const width = advanceWidth * scale + letterSpacing * (glyphs.length - 1);
  let cursorX = x - width * ANCHOR_FRACTIONS[anchor];
  const paths = glyphs.map((glyph, index) => {
    const path = glyph.path.scale(scale, -scale).translate(cursorX, y);
    cursorX += positions[index].xAdvance * scale + letterSpacing;
    return path.toSVG();
  });
  return `<path d="${paths.join('')}" fill="${fill}"/>`;
}

export function repeatMarkup(
  count: number,
  drawItem: (index: number) => string,
): string {
  return createSequence(count, drawItem).join('');
}

/** Returns a palette PNG of `markup`, the content of an SVG element. */
export function rasterizeSvg(
  width: number,
  height: number,
  markup: string,
  colourCount = 64,
): Promise<Buffer> {
  return sharp(
    Buffer.from(`<svg width="${width}" height="${height}">${markup}</svg>`),
  )
    .png({ colours: colourCount, dither: 0, compressionLevel: 9 })
    .toBuffer();
}
