import notoSansRegular from '@fontsource/noto-sans-jp/files/noto-sans-jp-japanese-400-normal.woff2';
import notoSansBold from '@fontsource/noto-sans-jp/files/noto-sans-jp-japanese-700-normal.woff2';
import robotoRegular from '@fontsource/roboto/files/roboto-latin-400-normal.woff2';
import robotoMedium from '@fontsource/roboto/files/roboto-latin-500-normal.woff2';
import robotoSemibold from '@fontsource/roboto/files/roboto-latin-600-normal.woff2';
import robotoBold from '@fontsource/roboto/files/roboto-latin-700-normal.woff2';
import robotoExtrabold from '@fontsource/roboto/files/roboto-latin-800-normal.woff2';

const FONT_FACES = [
  { family: 'Roboto', weight: '400', url: robotoRegular },
  { family: 'Roboto', weight: '500', url: robotoMedium },
  { family: 'Roboto', weight: '600', url: robotoSemibold },
  { family: 'Roboto', weight: '700', url: robotoBold },
  { family: 'Roboto', weight: '800', url: robotoExtrabold },
  { family: 'Noto Sans JP', weight: '400', url: notoSansRegular },
  { family: 'Noto Sans JP', weight: '700', url: notoSansBold },
];

/** Loads Android's system fonts, so that text wraps identically on every computer. */
export async function loadPhoneFonts(): Promise<void> {
  await Promise.all(
    FONT_FACES.map(async ({ family, weight, url }) => {
      const fontFace = new FontFace(family, `url("${url}")`, { weight });
      document.fonts.add(await fontFace.load());
    }),
  );
}
