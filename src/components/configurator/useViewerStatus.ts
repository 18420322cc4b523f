import { useReducer } from 'react';

import type { ViewerErrorCode } from '../../../viewer/src/protocol';
import { useDependencies } from '../../context/DependenciesContext';

export interface ViewerStatus {
  phase: 'loading' | 'loaded' | ViewerErrorCode;
  /** Each attempt has its own WebView. */
  attemptIndex: number;
  hasRetried: boolean;
}

export type ViewerEvent =
  | { type: 'loaded'; attemptIndex: number }
  | { type: 'failed'; attemptIndex: number; code: ViewerErrorCode }
  | { type: 'retry' };

function reduceStatus(status: ViewerStatus, event: ViewerEvent): ViewerStatus {
  const nextAttempt = {
    phase: 'loading',
    attemptIndex: status.attemptIndex + 1,
  } as const;
  if (event.type === 'retry') {
    return { ...nextAttempt, hasRetried: false };
  }
  // One failure can raise several events; those of a replaced WebView are stale.
  if (event.attemptIndex !== status.attemptIndex) {
    return status;
  }
  if (event.type === 'loaded') {
    return { ...status, phase: 'loaded' };
  }
  return status.hasRetried || event.code === 'unsupported'
    ? { ...nextAttempt, phase: event.code, hasRetried: true }
    : { ...nextAttempt, hasRetried: true };
}

/** Restarts a failed viewer once; after that, only a `retry` event does. */
export function useViewerStatus(): [
  ViewerStatus,
  (event: ViewerEvent) => void,
] {
  const { deviceInfo } = useDependencies();
  return useReducer(reduceStatus, {
    phase: deviceInfo.isLowMemory ? 'unsupported' : 'loading',
    attemptIndex: 0,
    hasRetried: false,
  });
}
