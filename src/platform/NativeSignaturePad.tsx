import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import SignatureCanvas, {
  type SignatureViewRef,
} from 'react-native-signature-canvas';

import type { SignaturePadProps } from './types';

// The screen draws the frame and the buttons.
const WEB_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    border: 0; border-radius: 0; box-shadow: none; background: transparent;
  }
  .m-signature-pad--footer { display: none; }
`;

export function NativeSignaturePad({
  ref,
  accessibilityLabel,
  penColor,
  backgroundColor,
  onStrokeStart,
  style,
}: SignaturePadProps): ReactElement {
  const canvasRef = useRef<SignatureViewRef>(null);
  const isLoadedRef = useRef(false);
  const pendingReadsRef = useRef<((dataUri: string | null) => void)[]>([]);

  function resolveReads(dataUri: string | null): void {
    pendingReadsRef.current.splice(0).forEach(resolve => resolve(dataUri));
  }

  function handleLoadEnd(): void {
    isLoadedRef.current = true;
    // A reloaded page is blank and never answers the previous page's reads.
    resolveReads(null);
  }

  useImperativeHandle(ref, () => ({
    clear: () => canvasRef.current?.clearSignature(),
    readSignature: async () => {
      if (!isLoadedRef.current) {
        return null;
      }
      return new Promise(resolve => {
        pendingReadsRef.current.push(resolve);
        canvasRef.current?.readSignature();
      });
    },
  }));

  return (
    <View style={[styles.container, { backgroundColor }, style]}>
      <SignatureCanvas
        ref={canvasRef}
        imageType="image/png"
        penColor={penColor}
        backgroundColor={backgroundColor}
        minWidth={1.2}
        maxWidth={3}
        minDistance={2}
        webStyle={WEB_STYLE}
        webviewContainerStyle={styles.webView}
        webviewProps={{
          accessibilityLabel,
          onRenderProcessGone: () => canvasRef.current?.reinitialize(),
        }}
        onLoadEnd={handleLoadEnd}
        onBegin={onStrokeStart}
        onOK={resolveReads}
        onEmpty={() => resolveReads(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  webView: { backgroundColor: 'transparent' },
});
