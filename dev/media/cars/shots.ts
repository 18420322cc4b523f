// The images of one car, each with its path under the model's directory.
import type { ExteriorView, Selection } from '../../../viewer/src/protocol';
import type { ImageRequest } from '../render/stillRenderer';
import { BODY_COLOURS, INTERIOR_COLOURS } from './colours';
import { convertInteriorCamera, getGradeNodeName } from './modelData';
import type { CarDesign } from './types';

export interface Shot {
  path: string;
  request: ImageRequest;
}

// All are 16:10. A phone shows 1200 pixels across; the gallery can be zoomed.
const PHONE_SIZE = { width: 1200, height: 750 };
const LARGE_SIZE = { width: 1600, height: 1000 };
const EXTERIOR_VIEWS: ExteriorView[] = ['front', 'side', 'rear'];

type InteriorCamera = 'driver' | 'seats' | 'dashboard';

function createInteriorRequest(
  { style }: CarDesign,
  cameraName: InteriorCamera,
): Pick<ImageRequest, 'camera' | 'lighting' | 'backdrop'> {
  const cameras = {
    // The viewer's own preset, so that the image can cross-fade to it.
    driver: 'driver',
    seats: {
      ...convertInteriorCamera(style, {
        position: [0.58, 1.25, 0.1],
        target: [-0.4, 0.95, -0.2],
      }),
      fieldOfView: 66,
    },
    dashboard: {
      ...convertInteriorCamera(style, {
        position: [-0.12, 1.24, -0.3],
        target: [0.7, 0.88, 0.24],
      }),
      fieldOfView: 50,
    },
  } satisfies Record<InteriorCamera, ImageRequest['camera']>;
  return { camera: cameras[cameraName], lighting: 'interior', backdrop: 'sky' };
}

/** The highest grade in the design's hero colours. */
function createHeroSelection({ grades, heroColours }: CarDesign): Selection {
  return {
    gradeNodeNames: [getGradeNodeName(grades[grades.length - 1])],
    bodyColour: BODY_COLOURS[heroColours.body],
    interiorColour: INTERIOR_COLOURS[heroColours.interior],
  };
}

export function listHeroShots(design: CarDesign): Shot[] {
  const request: ImageRequest = {
    ...LARGE_SIZE,
    camera: { azimuthDegrees: 44, elevationDegrees: 3, coverage: 0.82 },
    lighting: 'light',
    selection: createHeroSelection(design),
    steeringAngle: 0.22,
  };
  return [{ path: 'hero.webp', request }];
}

export function listGalleryShots(design: CarDesign): Shot[] {
  const { frontX, rearX, frontAxleX, headlampY, tailLampY, wheelRadius } =
    design.style;
  const light = { lighting: 'light', backdrop: 'light' } as const;
  const dark = { lighting: 'dark', backdrop: 'dark' } as const;
  const selection = createHeroSelection(design);
  const selectPaint = (bodyColour: Selection['bodyColour']): Selection => ({
    ...selection,
    bodyColour,
  });
  const requests: Omit<ImageRequest, 'width' | 'height'>[] = [
    {
      ...dark,
      camera: { azimuthDegrees: -32, elevationDegrees: 2, coverage: 0.8 },
      steeringAngle: -0.25,
    },
    {
      ...light,
      camera: { azimuthDegrees: 143, elevationDegrees: 5, coverage: 0.8 },
    },
    {
      ...dark,
      camera: { azimuthDegrees: 90, elevationDegrees: 1, coverage: 0.86 },
      selection: selectPaint(BODY_COLOURS.silver),
    },
    {
      ...light,
      camera: {
        position: [frontX + 2.6, 1.15, 2.5],
        target: [frontX - 0.42, headlampY - 0.13, 0.5],
        fieldOfView: 17,
      },
    },
    createInteriorRequest(design, 'dashboard'),
    createInteriorRequest(design, 'seats'),
    {
      ...dark,
      camera: {
        position: [rearX - 2.7, 1.3, -2.3],
        target: [rearX + 0.3, tailLampY - 0.06, -0.4],
        fieldOfView: 17,
      },
    },
    {
      ...light,
      camera: {
        position: [frontAxleX + 1.5, 0.6, 4],
        target: [frontAxleX - 0.2, wheelRadius + 0.1, 0.9],
        fieldOfView: 18,
      },
    },
    {
      ...light,
      camera: { azimuthDegrees: 35, elevationDegrees: 20, coverage: 0.8 },
      selection: selectPaint(BODY_COLOURS.white),
      steeringAngle: 0.25,
    },
  ];
  return requests.map((request, index) => ({
    path: `gallery/${index + 1}.webp`,
    request: { ...LARGE_SIZE, selection, ...request },
  }));
}

/** The viewer's presets with straight wheels, so that each can cross-fade to 3D. */
export function listExteriorShots(design: CarDesign): Shot[] {
  const { interiorColour } = createHeroSelection(design);
  return design.grades.flatMap(grade =>
    Object.entries(BODY_COLOURS).flatMap(([colourSlug, bodyColour]) =>
      EXTERIOR_VIEWS.map((view): Shot => ({
        path: `exterior/${grade.slug}-${colourSlug}-${view}.webp`,
        request: {
          ...PHONE_SIZE,
          camera: view,
          lighting: 'light',
          selection: {
            gradeNodeNames: [getGradeNodeName(grade)],
            bodyColour,
            interiorColour,
          },
        },
      })),
    ),
  );
}

export function listInteriorShots(design: CarDesign): Shot[] {
  return Object.entries(INTERIOR_COLOURS).flatMap(
    ([colourSlug, interiorColour]) =>
      (['driver', 'seats'] as const).map(view => ({
        path: `interior/${colourSlug}-${view}.webp`,
        request: {
          ...PHONE_SIZE,
          ...createInteriorRequest(design, view),
          selection: { ...createHeroSelection(design), interiorColour },
        },
      })),
  );
}
