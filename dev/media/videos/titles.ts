import sharp, { type Sharp } from 'sharp';
import { drawText } from '../export/svg';
import type { LocalizedText, Shot } from './storyboards';

export const VIDEO_WIDTH = 1280;
export const VIDEO_HEIGHT = 720;

const JAPANESE_FONT_FILE =
  '@fontsource/noto-sans-jp/files/noto-sans-jp-japanese-500-normal.woff2';
const CENTRED = { x: VIDEO_WIDTH / 2, anchor: 'middle' } as const;

function rasterizeFrame(markup: string): Sharp {
  return sharp(
    Buffer.from(
      `<svg width="${VIDEO_WIDTH}" height="${VIDEO_HEIGHT}">${markup}</svg>`,
    ),
  );
}

/** Sized to be legible on a phone held upright. `y` is the Japanese baseline. */
function drawBothLanguages({ ja, en }: LocalizedText, y: number): string {
  return (
    drawText(ja, {
      ...CENTRED,
      y,
      size: 48,
      fill: '#fff',
      letterSpacing: 4,
      fontFile: JAPANESE_FONT_FILE,
    }) + drawText(en, { ...CENTRED, y: y + 54, size: 34, fill: '#cbd5e1' })
  );
}

/** A transparent overlay. */
export function drawCaption({ label, caption }: Shot): Sharp {
  return rasterizeFrame(`
    <linearGradient id="scrim" x2="0" y2="1">
      <stop offset="0.58" stop-color="#05070d" stop-opacity="0"/>
      <stop offset="0.9" stop-color="#05070d" stop-opacity="0.8"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#scrim)"/>
    ${label ? drawText(label, { ...CENTRED, y: 86, size: 32, fill: '#a5b4fc', letterSpacing: 12 }) : ''}
    ${drawBothLanguages(caption, 612)}`);
}

export function drawEndCard(title: LocalizedText): Sharp {
  return rasterizeFrame(`
    <rect width="100%" height="100%" fill="#0b1024"/>
    ${drawText('RURI', { ...CENTRED, y: 330, size: 120, fill: '#fff', letterSpacing: 48 })}
    <rect x="600" y="386" width="80" height="4" fill="#6366f1"/>
    ${drawBothLanguages(title, 476)}`);
}
