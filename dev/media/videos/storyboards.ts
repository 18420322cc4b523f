import type { BodyColourSlug } from '../cars/colours';
import { minamo } from '../cars/designs/minamo/design';
import { nagi } from '../cars/designs/nagi/design';
import { takane } from '../cars/designs/takane/design';
import type { CarDesign } from '../cars/types';
import type { FixedCamera, FrameRequest } from '../render/request';

export interface LocalizedText {
  ja: string;
  en: string;
}

/** One still, which the video zooms slowly. */
export interface Shot {
  design: CarDesign;
  bodyColour: BodyColourSlug;
  camera: FrameRequest['camera'];
  /** A small line above the caption. */
  label?: string;
  caption: LocalizedText;
}

export interface Storyboard {
  slug: string;
  title: LocalizedText;
  /** The first shot, without its caption, is also the thumbnail. */
  shots: Shot[];
}

// The car sits above the frame's centre, which leaves room for the caption.
const FRONT: FixedCamera = {
  position: [7.6, 1.1, 7],
  target: [0.15, 0.42, 0],
  fieldOfView: 19,
};
const FRONT_LEFT: FixedCamera = { ...FRONT, position: [8.4, 0.9, -6] };
const SIDE: FixedCamera = {
  position: [0, 0.9, 16],
  target: [0, 0.42, 0],
  fieldOfView: 13,
};
const REAR: FixedCamera = {
  position: [-7.6, 1.4, 7],
  target: [-0.15, 0.52, 0],
  fieldOfView: 20.5,
};
const ABOVE: FixedCamera = {
  position: [5, 4.2, 9],
  target: [0.1, 0.35, 0.1],
  fieldOfView: 21,
};
const HEADLAMP: FixedCamera = {
  position: [5.6, 1.35, 3.1],
  target: [1.75, 0.6, 0.5],
  fieldOfView: 15,
};
const WHEEL: FixedCamera = {
  position: [3.6, 0.5, 4.6],
  target: [0.9, 0.5, 0.9],
  fieldOfView: 17,
};

export const STORYBOARDS: Storyboard[] = [
  {
    slug: 'vision',
    title: { ja: 'Ruriが描く未来', en: 'The Ruri vision' },
    shots: [
      {
        design: minamo,
        bodyColour: 'blue',
        camera: FRONT,
        caption: {
          ja: '瑠璃。深く、澄んだ青。',
          en: 'Ruri: the deep, clear blue of lapis lazuli.',
        },
      },
      {
        design: minamo,
        bodyColour: 'blue',
        camera: HEADLAMP,
        caption: {
          ja: '必要なものだけを、美しく。',
          en: 'Only what matters, made beautifully.',
        },
      },
      {
        design: nagi,
        bodyColour: 'sand',
        camera: SIDE,
        label: 'NAGI',
        caption: { ja: '街には、凪の静けさを。', en: 'Calm for the city.' },
      },
      {
        design: takane,
        bodyColour: 'green',
        camera: REAR,
        label: 'TAKANE',
        caption: {
          ja: '週末には、遠くの高嶺へ。',
          en: 'Distant peaks for the weekend.',
        },
      },
      {
        design: minamo,
        bodyColour: 'white',
        camera: FRONT_LEFT,
        label: 'MINAMO',
        caption: {
          ja: 'クルマとの出会いを、もっと自由に。',
          en: 'A freer way to meet your car.',
        },
      },
    ],
  },
  {
    slug: 'buying-online',
    title: { ja: 'オンライン購入の流れ', en: 'How buying online works' },
    shots: [
      {
        design: nagi,
        bodyColour: 'white',
        camera: FRONT_LEFT,
        label: 'STEP 1',
        caption: {
          ja: 'グレードとカラーを3Dで選ぶ',
          en: 'Choose a grade and colours in 3D',
        },
      },
      {
        design: nagi,
        bodyColour: 'red',
        camera: ABOVE,
        label: 'STEP 2',
        caption: {
          ja: '税金・諸費用込みの総額を確認',
          en: 'See the total, with taxes and fees',
        },
      },
      {
        design: nagi,
        bodyColour: 'red',
        camera: 'driver',
        label: 'STEP 3',
        caption: {
          ja: 'アプリで署名し、申込金をお支払い',
          en: 'Sign and pay the deposit in the app',
        },
      },
      {
        design: nagi,
        bodyColour: 'red',
        camera: REAR,
        label: 'STEP 4',
        caption: {
          ja: '車両の登録後に、残金をお支払い',
          en: 'Pay the balance once the car is registered',
        },
      },
      {
        design: nagi,
        bodyColour: 'red',
        camera: FRONT,
        label: 'STEP 5',
        caption: {
          ja: 'ご指定の場所へお届けします',
          en: 'We deliver to the place you choose',
        },
      },
    ],
  },
  {
    slug: 'model-film',
    title: { ja: 'Minamo — 水面のように', en: 'Minamo: like still water' },
    shots: [
      {
        design: minamo,
        bodyColour: 'red',
        camera: FRONT_LEFT,
        label: 'MINAMO',
        caption: {
          ja: '光を映す、電気のセダン。',
          en: 'The electric sedan that mirrors the light.',
        },
      },
      {
        design: minamo,
        bodyColour: 'red',
        camera: WHEEL,
        caption: {
          ja: '細部まで、研ぎ澄ます。',
          en: 'Refined to the last detail.',
        },
      },
      {
        design: minamo,
        bodyColour: 'red',
        camera: SIDE,
        caption: {
          ja: 'ひと筆で描いたシルエット。',
          en: 'A silhouette drawn in one stroke.',
        },
      },
      {
        design: minamo,
        bodyColour: 'red',
        camera: 'driver',
        caption: {
          ja: '静けさに包まれる室内。',
          en: 'A cabin wrapped in quiet.',
        },
      },
      {
        design: minamo,
        bodyColour: 'red',
        camera: REAR,
        caption: {
          ja: '余韻を残して、その先へ。',
          en: 'Onward, with barely a ripple.',
        },
      },
    ],
  },
];
