/** Vertical gradients, from the top of the image to the bottom. */
const BACKDROPS = {
  light: ['#c5cbd5', '#dfe3e9', '#eceef2', '#d8dce3'],
  dark: ['#05070d', '#131926', '#2b3345', '#141925'],
  /** What the windows show in an interior image. */
  sky: ['#b9c9dd', '#e9eef4', '#dde1e6', '#c9ced5'],
};
const STOP_OFFSETS = [0, 0.4, 0.68, 1];

export type BackdropName = keyof typeof BACKDROPS;

/** Returns an SVG document. */
export function drawBackdrop(
  name: BackdropName,
  width: number,
  height: number,
): Buffer {
  const stops = BACKDROPS[name].map(
    (color, index) =>
      `<stop offset="${STOP_OFFSETS[index]}" stop-color="${color}"/>`,
  );
  return Buffer.from(`<svg width="${width}" height="${height}">
    <linearGradient id="backdrop" x2="0" y2="1">${stops.join('')}</linearGradient>
    <rect width="100%" height="100%" fill="url(#backdrop)"/>
  </svg>`);
}

/** An SVG mask that fades both ends of `axis`, where the frame would cut a shadow. */
export function drawEdgeMask(
  axis: 'x' | 'y',
  width: number,
  height: number,
): Buffer {
  return Buffer.from(`<svg width="${width}" height="${height}">
    <linearGradient id="mask" ${axis === 'y' ? 'x2="0" y2="1"' : ''}>
      <stop stop-opacity="0"/><stop offset=".06"/>
      <stop offset=".94"/><stop offset="1" stop-opacity="0"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#mask)"/>
  </svg>`);
}
