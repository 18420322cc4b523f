import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { View } from '../../../viewer/src/protocol';
import { spacing, useTheme } from '../../theme';
import { StudioBackdrop } from '../ui';
import { CarStill } from './CarStill';
import {
  getViewerModel,
  getViewerSelection,
  type CarSelection,
} from './selection';
import { StageControls } from './StageControls';
import type { ViewerEvent, ViewerStatus } from './useViewerStatus';
import { ViewerWebView, type ViewerHandle } from './ViewerWebView';

interface CarStageProps {
  selection: CarSelection;
  view: View;
  onViewChange: (view: View) => void;
  viewerStatus: ViewerStatus;
  onViewerEvent: (event: ViewerEvent) => void;
}

export function useStageHeight(): number {
  const { width, height } = useWindowDimensions();
  return Math.round(Math.min(0.8 * width, 0.42 * height));
}

/** The car on its backdrop: a still at once, then the 3D view where it works. */
export function CarStage({
  selection,
  view,
  onViewChange,
  viewerStatus,
  onViewerEvent,
}: CarStageProps): ReactNode {
  const { colorScheme } = useTheme();
  const height = useStageHeight();
  const isFocused = useIsFocused();
  const viewerRef = useRef<ViewerHandle>(null);
  const [movedView, setMovedView] = useState<View | null>(null);
  if (
    movedView !== null &&
    (movedView !== view || viewerStatus.phase !== 'loaded')
  ) {
    setMovedView(null);
  }
  const { viewer } = selection.model;
  const { attemptIndex } = viewerStatus;
  const phase = viewer ? viewerStatus.phase : null;

  function selectView(nextView: View): void {
    if (nextView === movedView) {
      viewerRef.current?.resetCamera();
      setMovedView(null);
    }
    onViewChange(nextView);
  }

  return (
    <StudioBackdrop style={{ height, marginBottom: spacing.xs }}>
      {viewer && (phase === 'loading' || phase === 'loaded') && (
        <ViewerWebView
          key={attemptIndex}
          ref={viewerRef}
          glbKey={viewer.glbKey}
          state={{
            model: getViewerModel(selection.model, viewer),
            selection: getViewerSelection(selection),
            view,
            theme: colorScheme,
            isPaused: !isFocused,
          }}
          onLoaded={() => onViewerEvent({ type: 'loaded', attemptIndex })}
          onFailed={code =>
            onViewerEvent({ type: 'failed', attemptIndex, code })
          }
          onCameraMoved={() => setMovedView(view)}
        />
      )}
      {phase !== 'loaded' && <CarStill selection={selection} view={view} />}
      <StageControls
        view={view}
        isAtPreset={movedView === null}
        viewerPhase={phase}
        onViewChange={selectView}
      />
    </StudioBackdrop>
  );
}
