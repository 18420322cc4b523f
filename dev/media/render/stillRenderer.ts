// Renders GLB files in headless Chromium. SwiftShader needs no GPU.
import { fileURLToPath } from 'node:url';
import { chromium, type Page } from '@playwright/test';
import { build } from 'esbuild';
import sharp, { type Sharp } from 'sharp';
import type { ModelDefinition } from '../../../viewer/src/protocol';
import { findChromium } from '../../../e2e/support/environment';
import { drawBackdrop, drawEdgeMask, type BackdropName } from './backdrops';
import type { FrameRequest } from './request';

export interface ImageRequest extends FrameRequest {
  /** Without one, the background is transparent and the edges fade. */
  backdrop?: BackdropName;
  /** Rendered pixels per output pixel along each axis. Default 1.5. */
  supersample?: number;
}

export class StillRenderer {
  constructor(private readonly page: Page) {}

  /** Replaces the subject. Pass a `definition` for a car, and none for a prop. */
  async loadSubject(
    glb: Uint8Array,
    definition?: ModelDefinition,
  ): Promise<void> {
    await this.page.evaluate(
      subject =>
        window.stillPage.loadSubject(subject.glbBase64, subject.definition),
      { glbBase64: Buffer.from(glb).toString('base64'), definition },
    );
  }

  async renderImage({
    backdrop,
    supersample = 1.5,
    ...request
  }: ImageRequest): Promise<Sharp> {
    const { width, height } = request;
    const dataUrl = await this.page.evaluate(
      frame => window.stillPage.renderFrame(frame),
      {
        ...request,
        width: Math.round(width * supersample),
        height: Math.round(height * supersample),
      },
    );
    const image = sharp(Buffer.from(dataUrl.split(',')[1], 'base64')).resize(
      width,
      height,
    );
    return image.composite(
      backdrop
        ? [{ input: drawBackdrop(backdrop, width, height), blend: 'dest-over' }]
        : (['x', 'y'] as const).map(axis => ({
            input: drawEdgeMask(axis, width, height),
            blend: 'dest-in',
          })),
    );
  }
}

/** Keeps Chromium open while `renderImages` runs. */
export async function withStillRenderer(
  renderImages: (renderer: StillRenderer) => Promise<void>,
): Promise<void> {
  const bundle = await build({
    entryPoints: [fileURLToPath(new URL('page.ts', import.meta.url))],
    bundle: true,
    write: false,
  });
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader'],
  });
  try {
    const page = await browser.newPage();
    page.on('pageerror', error => console.error(error));
    page.on('console', message => {
      if (message.type() === 'error') {
        console.error(message.text());
      }
    });
    await page.addScriptTag({ content: bundle.outputFiles[0].text });
    await renderImages(new StillRenderer(page));
  } finally {
    await browser.close();
  }
}
