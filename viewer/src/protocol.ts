// The messages between the viewer page and its host (a WebView or an iframe).
// Each message is one JSON string. This file imports nothing, so that hosts can
// use it without bundling three.js.

export type Point = [x: number, y: number, z: number];

/** A viewpoint in the GLB's own coordinates. */
export interface SeatCamera {
  position: Point;
  target: Point;
}

/** The catalogue data that describes a GLB. */
export interface ModelDefinition {
  paintMaterialNames: string[];
  upholsteryMaterialNames: string[];
  /** The node names of all grades. Each is hidden unless the selection names it. */
  optionalNodeNames: string[];
  driverCamera: SeatCamera | null;
  rearSeatCamera: SeatCamera | null;
}

export type PaintFinish = 'solid' | 'metallic' | 'pearl';

export interface Selection {
  gradeNodeNames: string[];
  bodyColour: { hex: string; finish: PaintFinish };
  interiorColour: { hex: string };
}

export type ExteriorView = 'front' | 'side' | 'rear';
export type InteriorView = 'driver' | 'rearSeat';
export type View = ExteriorView | InteriorView;
type Theme = 'light' | 'dark';

/** Everything that the host controls. The viewer stores nothing between loads. */
export interface ViewerState {
  model: ModelDefinition;
  selection: Selection;
  view: View;
  theme: Theme;
  /** While true, no frame is drawn. */
  isPaused: boolean;
}

export type HostMessage =
  | { type: 'setState'; state: ViewerState }
  /** Returns the camera to the preset of the current view. */
  | { type: 'resetCamera' };

export type ViewerErrorCode =
  'unsupported' | 'download_failed' | 'invalid_model' | 'context_lost';

export type ViewerMessage =
  /** The page is listening; the host answers with `setState`. */
  | { type: 'ready' }
  /** The first frame is drawn. The lists hold every name in the GLB. */
  | { type: 'loaded'; materialNames: string[]; nodeNames: string[] }
  /** The user has started to move the camera away from its preset. */
  | { type: 'cameraMoved' }
  | { type: 'error'; code: ViewerErrorCode; detail: string };

/** Returns the address of the viewer page for the GLB at `modelUrl`. */
export function getViewerUrl(apiBaseUrl: string, modelUrl: string): string {
  return `${apiBaseUrl}/viewer/?model=${encodeURIComponent(modelUrl)}`;
}

export function isInteriorView(view: View): view is InteriorView {
  return view === 'driver' || view === 'rearSeat';
}

/** Returns null for other data: browser extensions also post to windows. */
export function parseMessage<Message extends HostMessage | ViewerMessage>(
  data: unknown,
): Message | null {
  if (typeof data !== 'string') {
    return null;
  }
  try {
    const message = JSON.parse(data) as Message | null;
    return typeof message?.type === 'string' ? message : null;
  } catch {
    return null;
  }
}
