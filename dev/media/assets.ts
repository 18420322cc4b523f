import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Sharp } from 'sharp';

const ASSET_DIRECTORY = fileURLToPath(new URL('assets', import.meta.url));

export function getAssetPath(relativePath: string): string {
  return path.join(ASSET_DIRECTORY, relativePath);
}

export async function writeAsset(
  relativePath: string,
  content: Uint8Array | string,
): Promise<void> {
  const assetPath = getAssetPath(relativePath);
  await mkdir(path.dirname(assetPath), { recursive: true });
  await writeFile(assetPath, content);
  console.log(`${relativePath}: ${Buffer.byteLength(content)} bytes`);
}

/** Alpha stays lossless, because lossy alpha shows as bands in a shadow. */
export async function writeWebpAsset(
  relativePath: string,
  image: Sharp,
): Promise<void> {
  await writeAsset(
    relativePath,
    await image.webp({ quality: 86, smartSubsample: true }).toBuffer(),
  );
}
