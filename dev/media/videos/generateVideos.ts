import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { MathUtils, Vector3 } from 'three';
import { getAssetPath, writeAsset, writeWebpAsset } from '../assets';
import type { FrameRequest } from '../render/request';
import type { StillRenderer } from '../render/stillRenderer';
import { CLIP_FRAME_COUNT, encodeVideo, type Clip } from './encodeVideo';
import { readCar } from './readCar';
import { STORYBOARDS, type Shot, type Storyboard } from './storyboards';
import { drawCaption, drawEndCard, VIDEO_HEIGHT, VIDEO_WIDTH } from './titles';

/** A still is larger than the video, so that it stays sharp when zoomed. */
const STILL_SCALE = 1.25;

function getCamera(
  { camera, orbitDegrees }: Shot,
  progress: number,
): FrameRequest['camera'] {
  if (!orbitDegrees || typeof camera === 'string' || !('position' in camera)) {
    return camera;
  }
  const angle = -MathUtils.degToRad(orbitDegrees) * progress;
  const position = new Vector3(...camera.position).applyAxisAngle(
    new Vector3(0, 1, 0),
    angle,
  );
  return { ...camera, position: position.toArray() };
}

async function renderClip(
  renderer: StillRenderer,
  shot: Shot,
  pathPrefix: string,
): Promise<Clip> {
  const { glb, definition, selection } = await readCar(
    shot.design,
    shot.bodyColour,
  );
  await renderer.loadSubject(glb, definition);
  const isSequence = shot.orbitDegrees !== undefined;
  const isInterior = shot.camera === 'driver';
  const frameCount = isSequence ? CLIP_FRAME_COUNT : 1;
  const scale = isSequence ? 1 : STILL_SCALE;
  for (let index = 0; index < frameCount; index++) {
    const image = await renderer.renderImage({
      camera: getCamera(shot, index / frameCount),
      selection,
      lighting: isInterior ? 'interior' : 'dark',
      backdrop: 'dark',
      width: VIDEO_WIDTH * scale,
      height: VIDEO_HEIGHT * scale,
      supersample: isSequence ? 1.25 : 1.5,
    });
    await image
      .png({ compressionLevel: 1 })
      .toFile(`${pathPrefix}-${index}.png`);
  }
  const captionPath = `${pathPrefix}-caption.png`;
  await drawCaption(shot).toFile(captionPath);
  return {
    imagePath: `${pathPrefix}-${isSequence ? '%d' : 0}.png`,
    isSequence,
    captionPath,
  };
}

/** Returns the video's duration in seconds. */
async function generateVideo(
  renderer: StillRenderer,
  { slug, title, shots }: Storyboard,
  frameDirectory: string,
): Promise<number> {
  const pathPrefix = path.join(frameDirectory, slug);
  const clips: Clip[] = [];
  for (const [index, shot] of shots.entries()) {
    clips.push(await renderClip(renderer, shot, `${pathPrefix}-${index}`));
  }
  // The crop removes the room left for the caption, which centres the car.
  const thumbnail = sharp(`${pathPrefix}-0-0.png`)
    .resize(VIDEO_WIDTH * STILL_SCALE)
    .extract({
      left: (VIDEO_WIDTH * (STILL_SCALE - 1)) / 2,
      top: 0,
      width: VIDEO_WIDTH,
      height: VIDEO_HEIGHT,
    });
  await writeWebpAsset(`videos/${slug}.webp`, thumbnail);
  const endCardPath = `${pathPrefix}-end.png`;
  await drawEndCard(title).toFile(endCardPath);
  return encodeVideo(clips, endCardPath, getAssetPath(`videos/${slug}.mp4`));
}

/** Requires ffmpeg on PATH, and the generated cars. */
export async function generateVideos(renderer: StillRenderer): Promise<void> {
  const frameDirectory = await mkdtemp(path.join(tmpdir(), 'ruri-videos-'));
  try {
    const videos = [];
    for (const storyboard of STORYBOARDS) {
      const durationSec = await generateVideo(
        renderer,
        storyboard,
        frameDirectory,
      );
      videos.push({
        slug: storyboard.slug,
        title: storyboard.title,
        durationSec,
      });
    }
    await writeAsset(
      'videos/videos.json',
      `${JSON.stringify(videos, null, 2)}\n`,
    );
  } finally {
    await rm(frameDirectory, { recursive: true });
  }
}
