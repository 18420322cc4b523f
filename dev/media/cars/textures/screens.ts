// One texture for both displays. Lengths are in pixels.
import { drawText, rasterizeSvg, repeatMarkup } from '../../export/svg';
import type { CarDesign } from '../types';

const TEXT_COLOR = '#f2f4f6';
const SECONDARY_TEXT_COLOR = '#9aa3ad';
const RANGE_COLOR = '#5bd69a';
const ACCENT_COLOR = '#818cf8';

/** The range of texture v that each display shows. */
export const SCREEN_ATLAS = {
  centreDisplay: { topV: 0, bottomV: 0.715 },
  instrumentDisplay: { topV: 0.73, bottomV: 0.99 },
};

/** Roads, a bay, the route and the position marker. */
function drawMap(): string {
  const roads = repeatMarkup(16, index => {
    const vertical = `M${250 + index * 57} 0l${-120 + ((index * 7) % 40)} 440`;
    const horizontal = `M300 ${index * 47 - 150}l740 ${150 + ((index * 13) % 50)}`;
    return `<path d="${vertical}${horizontal}" stroke="#2b333d" stroke-width="${index % 4 ? 2 : 6}"/>`;
  });
  return `<g transform="translate(-340 0) scale(1 1.3)">${roads}
    <path d="M820 0q-60 150 80 230t124 190V0z" fill="#16303f"/>
    <path d="M620 360l28-110 -110-28 30-130 150 30" fill="none" stroke="${ACCENT_COLOR}" stroke-width="9" stroke-linejoin="round"/>
    <path d="M624 342l12 36-17-9-20 3z" fill="${TEXT_COLOR}"/>
  </g>`;
}

/** Gear, range and media, on the driver's (right) side of the display. */
function drawStatusPanel(range: string): string {
  const bars = repeatMarkup(
    5,
    index =>
      `<path d="M${59 + index * 14} ${418 - ((index * 3) % 5) * 5}v${24 + ((index * 3) % 5) * 10}"/>`,
  );
  return `<g transform="translate(684 0)">
    <rect width="340" height="600" fill="#0b0d10"/>
    ${drawText('P R N D', { x: 32, y: 60, size: 26, fill: SECONDARY_TEXT_COLOR })}
    ${drawText('82%', { x: 32, y: 190, size: 104, fill: TEXT_COLOR })}
    ${drawText(range, { x: 32, y: 240, size: 30, fill: SECONDARY_TEXT_COLOR })}
    <rect x="32" y="270" width="270" height="10" rx="5" fill="#2b333d"/>
    <rect x="32" y="270" width="220" height="10" rx="5" fill="${RANGE_COLOR}"/>
    <rect x="24" y="360" width="292" height="140" rx="16" fill="#1b2027"/>
    <rect x="42" y="385" width="90" height="90" rx="10" fill="#4f46e5"/>
    <g stroke="${TEXT_COLOR}" stroke-width="6" stroke-linecap="round">${bars}</g>
    ${drawText('Night Drive', { x: 150, y: 425, size: 26, fill: TEXT_COLOR })}
    ${drawText('Radio', { x: 150, y: 460, size: 20, fill: SECONDARY_TEXT_COLOR })}
  </g>`;
}

function drawClimateBar(): string {
  // Home, navigation, play, menu and power.
  const icons = [
    'M2 34V14L18 2l16 12v20z',
    'M18 2l14 32-14-8-14 8z',
    'M6 2l26 16L6 34z',
    'M2 6h32M2 18h32M2 30h32',
    'M18 0v16M9 7a15 15 0 1 0 18 0',
  ].map(
    (path, index) =>
      `<path transform="translate(${330 + index * 80} 552)" d="${path}"/>`,
  );
  return `<g fill="none" stroke="#b9c0c8" stroke-width="3" stroke-linejoin="round">${icons.join('')}</g>
    ${drawText('21.5°', { x: 40, y: 582, size: 32, fill: TEXT_COLOR })}
    ${drawText('21.0°', { x: 900, y: 582, size: 32, fill: TEXT_COLOR })}`;
}

function drawInstruments(range: string): string {
  return `${drawText('P', { x: 130, y: 760, size: 60, fill: TEXT_COLOR })}
    ${drawText('0', { x: 512, y: 770, size: 130, anchor: 'middle', fill: TEXT_COLOR })}
    ${drawText('km/h', { x: 512, y: 820, size: 34, anchor: 'middle', fill: SECONDARY_TEXT_COLOR })}
    ${drawText(range, { x: 760, y: 755, size: 46, fill: RANGE_COLOR })}`;
}

export function createScreenTexture({ rangeKm }: CarDesign): Promise<Buffer> {
  const range = `${rangeKm} km`;
  return rasterizeSvg(
    1024,
    860,
    `<rect width="1024" height="860" fill="#151a20"/>
    ${drawMap()}${drawStatusPanel(range)}
    <rect y="530" width="1024" height="330" fill="#060708"/>
    ${drawClimateBar()}${drawInstruments(range)}`,
  );
}
