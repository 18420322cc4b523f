import { writeWebpAsset } from '../assets';
import { PartCollector } from '../export/parts';
import { encodeProp } from '../export/prop';
import type { StillRenderer } from '../render/stillRenderer';
import { addChargingCable } from './chargingCable';
import { addDashCamera, addEtcUnit } from './electronics';
import { addCargoTray, addFloorMats } from './liners';
import { ACCESSORY_MATERIALS, type AccessoryParts } from './materials';
import { addRoofCarrier } from './roofCarrier';

const IMAGE_SIZE = 640;

const ACCESSORIES = [
  {
    slug: 'floor-mats',
    addParts: addFloorMats,
    azimuthDegrees: 160,
    elevationDegrees: 52,
  },
  {
    slug: 'dash-camera',
    addParts: addDashCamera,
    azimuthDegrees: 115,
    elevationDegrees: 16,
  },
  {
    slug: 'etc-unit',
    addParts: addEtcUnit,
    azimuthDegrees: 62,
    elevationDegrees: 32,
  },
  {
    slug: 'roof-carrier',
    addParts: addRoofCarrier,
    azimuthDegrees: 48,
    elevationDegrees: 30,
  },
  {
    slug: 'cargo-tray',
    addParts: addCargoTray,
    azimuthDegrees: 155,
    elevationDegrees: 44,
  },
  {
    slug: 'charging-cable',
    addParts: addChargingCable,
    azimuthDegrees: 65,
    elevationDegrees: 46,
  },
];

export async function generateAccessories(
  renderer: StillRenderer,
): Promise<void> {
  for (const { slug, addParts, ...angles } of ACCESSORIES) {
    const parts: AccessoryParts = new PartCollector();
    addParts(parts);
    await renderer.loadSubject(
      await encodeProp(parts.mergeParts(), ACCESSORY_MATERIALS),
    );
    const image = await renderer.renderImage({
      camera: { ...angles, coverage: 0.76 },
      lighting: 'light',
      width: IMAGE_SIZE,
      height: IMAGE_SIZE,
      supersample: 2,
    });
    await writeWebpAsset(`accessories/${slug}.webp`, image);
  }
}
