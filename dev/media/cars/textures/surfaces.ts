// Lengths are in pixels.
import { drawText, rasterizeSvg, repeatMarkup } from '../../export/svg';
import type { CarDesign } from '../types';

const TYRE_SIZE = 640;
const TREAD_BLOCK_COUNT = 72;

/** A showroom plate with the model's name. */
export function createPlateTexture({ slug }: CarDesign): Promise<Buffer> {
  const text = { x: 165, anchor: 'middle', fill: '#f1f3f6' } as const;
  return rasterizeSvg(
    330,
    165,
    `<rect width="330" height="165" fill="#151a2b"/>
    ${drawText('RURI', { ...text, y: 54, size: 24, letterSpacing: 14, fill: '#a5b4fc' })}
    ${drawText(slug.toUpperCase(), { ...text, y: 122, size: 56, letterSpacing: 6 })}`,
    16,
  );
}

/** Alternating dark and light waves that tile horizontally. */
export function createWoodTexture({ woodColors }: CarDesign): Promise<Buffer> {
  const grain = repeatMarkup(260, index => {
    const y = (index * 37.7) % 256;
    return `<path d="M0 ${y}q128 ${Math.sin(y / 30) * 9} 256 0t256 0" fill="none"
      stroke="${index % 2 ? woodColors.dark : woodColors.light}" stroke-opacity=".4"
      stroke-width="${0.5 + (index % 3) * 0.5}"/>`;
  });
  return rasterizeSvg(
    512,
    256,
    `<rect width="512" height="256" fill="${woodColors.base}"/>${grain}`,
    16,
  );
}

/** Text along the sidewall, centred on `centreDegrees` from the top. */
function drawSidewallText(text: string, centreDegrees: number): string {
  return repeatMarkup(text.length, index => {
    const degrees = centreDegrees + (index - (text.length - 1) / 2) * 4.2;
    const letter = drawText(text[index], {
      x: 0,
      y: -272,
      size: 23,
      anchor: 'middle',
      fill: '#505052',
    });
    return `<g transform="rotate(${degrees})">${letter}</g>`;
  });
}

/** The tyre seen along its axle: tread grooves, sidewall ribs and lettering. */
export function createTyreTexture(): Promise<Buffer> {
  const grooves = repeatMarkup(
    TREAD_BLOCK_COUNT,
    index =>
      `<path transform="rotate(${(360 * index) / TREAD_BLOCK_COUNT})" d="M0 -298l3 -30" stroke="#080808" stroke-width="4"/>`,
  );
  return rasterizeSvg(
    TYRE_SIZE,
    TYRE_SIZE,
    `<rect width="100%" height="100%" fill="#2d2d2e"/>
    <g transform="translate(${TYRE_SIZE / 2} ${TYRE_SIZE / 2})">
      <circle r="281" fill="none" stroke="#242425" stroke-width="24"/>
      <circle r="295" fill="none" stroke="#161617" stroke-width="2"/>
      ${grooves}${drawSidewallText('RURI', -20)}${drawSidewallText('SILENT TOURING', 160)}
    </g>`,
    8,
  );
}
