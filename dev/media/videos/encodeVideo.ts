import { execFileSync } from 'node:child_process';
import { VIDEO_HEIGHT, VIDEO_WIDTH } from './titles';

const FRAME_RATE = 24;
const CLIP_SECONDS = 4.5;
const FADE_SECONDS = 0.5;
const CLIP_FRAME_COUNT = CLIP_SECONDS * FRAME_RATE;
/** The fraction that a zoom crops from each edge. */
const ZOOM_INSET = 0.035;

export interface Clip {
  imagePath: string;
  captionPath: string;
}

/** `perspective` samples between pixels; `zoompan` does not, and so it jitters. */
function createZoomFilter(isZoomingIn: boolean): string {
  const progress = `on/${CLIP_FRAME_COUNT}`;
  const inset = `${ZOOM_INSET}*(${isZoomingIn ? progress : `1-${progress}`})`;
  const [left, right] = [`W*${inset}`, `W-W*${inset}`];
  const [top, bottom] = [`H*${inset}`, `H-H*${inset}`];
  const corners = [left, top, right, top, left, bottom, right, bottom];
  return `perspective=${corners.join(':')}:eval=frame`;
}

const REPEAT_FILTER = `loop=${CLIP_FRAME_COUNT - 1}:1,setpts=N/${FRAME_RATE}/TB`;
const COLOUR_FILTER = 'scale=out_color_matrix=bt709,format=yuv420p';

/** Input 2 * `index` is the clip's image, and the next input is its caption. */
function createClipFilter(index: number): string {
  const motion = `${REPEAT_FILTER},${createZoomFilter(index % 2 === 0)}`;
  return `[${2 * index}]${COLOUR_FILTER},${motion},scale=${VIDEO_WIDTH}:${VIDEO_HEIGHT}[image${index}];
    [${2 * index + 1}]${REPEAT_FILTER},fade=in:st=0.4:d=0.5:alpha=1,fade=out:st=3.7:d=0.3:alpha=1[caption${index}];
    [image${index}][caption${index}]overlay,fps=${FRAME_RATE}[clip${index}]`;
}

/** Cross-fades `clips` and the end card into an H.264 file; returns its seconds. */
export function encodeVideo(
  clips: Clip[],
  endCardPath: string,
  outputPath: string,
): number {
  const stepSeconds = CLIP_SECONDS - FADE_SECONDS;
  const durationSec = clips.length * stepSeconds + 3;
  const inputPaths = [
    ...clips.flatMap(clip => [clip.imagePath, clip.captionPath]),
    endCardPath,
  ];
  const filters = [
    ...clips.map((_, index) => createClipFilter(index)),
    `[${2 * clips.length}]${COLOUR_FILTER},${REPEAT_FILTER},fps=${FRAME_RATE}[clip${clips.length}]`,
    '[clip0]null[mix0]',
    ...clips.map(
      (_, index) =>
        `[mix${index}][clip${index + 1}]xfade=duration=${FADE_SECONDS}:offset=${(index + 1) * stepSeconds}[mix${index + 1}]`,
    ),
  ];
  execFileSync('ffmpeg', [
    ...['-y', '-loglevel', 'error'],
    ...inputPaths.flatMap(path => ['-framerate', `${FRAME_RATE}`, '-i', path]),
    ...['-filter_complex', filters.join(';'), '-map', `[mix${clips.length}]`],
    ...[
      '-t',
      `${durationSec}`,
      '-c:v',
      'libx264',
      '-preset',
      'faster',
      '-crf',
      '22',
    ],
    ...['-pix_fmt', 'yuv420p', '-colorspace', 'bt709'],
    // A keyframe every two seconds and the index first, for seeking by range requests.
    ...['-g', `${2 * FRAME_RATE}`, '-movflags', '+faststart', outputPath],
  ]);
  return durationSec;
}
