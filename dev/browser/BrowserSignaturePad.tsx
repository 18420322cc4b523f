import {
  useImperativeHandle,
  useRef,
  type PointerEvent,
  type ReactElement,
} from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import type { SignaturePadProps } from '../../src/platform/types';

const PIXEL_RATIO = 2;
const PEN_WIDTH = 2.5;

export function BrowserSignaturePad({
  ref,
  accessibilityLabel,
  penColor,
  backgroundColor,
  onStrokeStart,
  style,
}: SignaturePadProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const strokesRef = useRef<Path2D[]>([]);

  function drawStrokes(): void {
    const context = canvasRef.current?.getContext('2d');
    if (!context) {
      return;
    }
    context.setTransform(PIXEL_RATIO, 0, 0, PIXEL_RATIO, 0, 0);
    context.fillStyle = backgroundColor;
    context.fillRect(0, 0, context.canvas.width, context.canvas.height);
    context.strokeStyle = penColor;
    context.lineWidth = PEN_WIDTH;
    context.lineCap = 'round';
    context.lineJoin = 'round';
    strokesRef.current.forEach(stroke => context.stroke(stroke));
  }

  function resizeCanvas({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (canvasRef.current) {
      canvasRef.current.width = layout.width * PIXEL_RATIO;
      canvasRef.current.height = layout.height * PIXEL_RATIO;
      drawStrokes();
    }
  }

  function extendStroke(event: PointerEvent<HTMLCanvasElement>): void {
    if (event.currentTarget.hasPointerCapture(event.pointerId)) {
      const { offsetX, offsetY } = event.nativeEvent;
      strokesRef.current.at(-1)?.lineTo(offsetX, offsetY);
      drawStrokes();
    }
  }

  function startStroke(event: PointerEvent<HTMLCanvasElement>): void {
    const stroke = new Path2D();
    stroke.moveTo(event.nativeEvent.offsetX, event.nativeEvent.offsetY);
    strokesRef.current.push(stroke);
    event.currentTarget.setPointerCapture(event.pointerId);
    extendStroke(event);
    onStrokeStart?.();
  }

  useImperativeHandle(ref, () => ({
    clear: () => {
      strokesRef.current = [];
      drawStrokes();
    },
    readSignature: async () =>
      canvasRef.current && strokesRef.current.length > 0
        ? canvasRef.current.toDataURL('image/png')
        : null,
  }));

  return (
    <View style={[{ flex: 1 }, style]} onLayout={resizeCanvas}>
      <canvas
        ref={canvasRef}
        aria-label={accessibilityLabel}
        onPointerDown={startStroke}
        onPointerMove={extendStroke}
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          touchAction: 'none',
        }}
      />
    </View>
  );
}
