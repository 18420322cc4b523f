// The page's entry point. It excludes three.js, so that the model's download
// starts at once and a device without WebGL 2 downloads nothing more.
import { downloadFile } from './download';
import { listenToHost, sendToHost } from './host';
import type { ViewerErrorCode, ViewerState } from './protocol';
import type { Viewer } from './viewer';

function reportError(code: ViewerErrorCode, cause: unknown): void {
  sendToHost({ type: 'error', code, detail: String(cause) });
}

async function startViewer(
  canvas: HTMLCanvasElement,
  context: WebGL2RenderingContext,
): Promise<void> {
  let viewer: Viewer | undefined;
  let state: ViewerState | undefined;
  listenToHost(message => {
    if (message.type === 'setState') {
      state = message.state;
      viewer?.setState(state);
    } else if (message.type === 'resetCamera') {
      viewer?.resetCamera();
    }
  });
  sendToHost({ type: 'ready' });

  // The lighting is prepared while the model is still downloading.
  async function createViewer(): Promise<Viewer> {
    const module = await import('./viewer');
    viewer = new module.Viewer(canvas, context, sendToHost);
    if (state) {
      viewer.setState(state);
    }
    return viewer;
  }

  let errorCode: ViewerErrorCode = 'download_failed';
  try {
    const modelUrl = new URL(document.baseURI).searchParams.get('model');
    if (!modelUrl) {
      throw new Error('The query parameter "model" is missing');
    }
    const [glbBytes, createdViewer] = await Promise.all([
      downloadFile(modelUrl),
      createViewer(),
    ]);
    errorCode = 'invalid_model';
    await createdViewer.loadModel(glbBytes);
  } catch (error) {
    reportError(errorCode, error);
  }
}

const canvas = document.body.appendChild(document.createElement('canvas'));
const context = canvas.getContext('webgl2');
if (context) {
  canvas.addEventListener('webglcontextlost', event =>
    reportError('context_lost', event.type),
  );
  // A GLB that parses can still throw when it is drawn.
  window.addEventListener('error', event =>
    reportError('invalid_model', event.message),
  );
  void startViewer(canvas, context);
} else {
  reportError('unsupported', 'getContext("webgl2") returned null');
}
