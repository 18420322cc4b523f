import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { getAssetPath, writeAsset, writeWebpAsset } from '../assets';
import type { StillRenderer } from '../render/stillRenderer';
import { encodeVideo, type Clip } from './encodeVideo';
import { readCar } from './readCar';
import { STORYBOARDS, type Shot, type Storyboard } from './storyboards';
import { drawCaption, drawEndCard, VIDEO_HEIGHT, VIDEO_WIDTH } from './titles';

/** A still is larger than the video, so that it stays sharp when zoomed. */
const STILL_SCALE = 1.25;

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
  const image = await renderer.renderImage({
    camera: shot.camera,
    selection,
    lighting: shot.camera === 'driver' ? 'interior' : 'dark',
    backdrop: 'dark',
    width: VIDEO_WIDTH * STILL_SCALE,
    height: VIDEO_HEIGHT * STILL_SCALE,
  });
  const clip = {
    imagePath: `${pathPrefix}.png`,
    captionPath: `${pathPrefix}-caption.png`,
  };
  await image.toFile(clip.imagePath);
  await drawCaption(shot).toFile(clip.captionPath);
  return clip;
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
  const thumbnail = sharp(clips[0].imagePath).extract({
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
