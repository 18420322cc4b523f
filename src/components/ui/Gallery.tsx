import { useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import {
  Modal,
  Pressable,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useI18n } from '../../i18n';
import { createThemedStyles, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { ImagePager } from './ImagePager';
import { RemoteImage } from './RemoteImage';
import { StudioImage } from './StudioBackdrop';

const MAX_ZOOM = 4;

interface GalleryProps {
  imageKeys: readonly string[];
  /** What the images show, for screen readers. */
  label: string;
  /** The images' width divided by their height. */
  aspectRatio: number;
}

/** A window-wide paging gallery. Tapping an image opens it full screen. */
export function Gallery({
  imageKeys,
  label,
  aspectRatio,
}: GalleryProps): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [fullScreenIndex, setFullScreenIndex] = useState<number | null>(null);
  const imageHeight = window.width / aspectRatio;

  function getImageLabel(index: number): string {
    return t('common.galleryImage', {
      label,
      number: index + 1,
      imageCount: imageKeys.length,
    });
  }

  if (imageKeys.length === 0) {
    return (
      <RemoteImage
        imageKey={null}
        label={label}
        style={{ height: imageHeight }}
      />
    );
  }
  return (
    <>
      <ImagePager
        imageKeys={imageKeys}
        height={imageHeight}
        renderPage={(imageKey, index) => (
          <Pressable
            role="button"
            aria-label={getImageLabel(index)}
            onPress={() => setFullScreenIndex(index)}
            style={StyleSheet.absoluteFill}
          >
            <RemoteImage
              imageKey={imageKey}
              contentFit="contain"
              style={StyleSheet.absoluteFill}
            />
          </Pressable>
        )}
      />
      {fullScreenIndex !== null && (
        <Modal
          animationType="fade"
          statusBarTranslucent
          navigationBarTranslucent
          onRequestClose={() => setFullScreenIndex(null)}
        >
          <StatusBar barStyle="light-content" />
          <GestureHandlerRootView style={styles.fullScreen}>
            <ImagePager
              imageKeys={imageKeys}
              height={window.height}
              initialIndex={fullScreenIndex}
              hasArrows
              controlsOffset={insets.bottom + spacing.xl}
              renderPage={(imageKey, index) => (
                <PinchZoom>
                  <StudioImage
                    imageKey={imageKey}
                    label={getImageLabel(index)}
                    style={{ height: imageHeight }}
                  />
                </PinchZoom>
              )}
            />
            <View style={[styles.close, { top: insets.top + spacing.xs }]}>
              <IconButton
                icon="close"
                label={t('common.close')}
                variant="overlay"
                onPress={() => setFullScreenIndex(null)}
              />
            </View>
          </GestureHandlerRootView>
        </Modal>
      )}
    </>
  );
}

/** Zooms around the fingers while they pinch, and returns on release. */
function PinchZoom({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const focalOffset = useSharedValue({ x: 0, y: 0 });
  const pinch = Gesture.Pinch()
    .onUpdate(event => {
      scale.set(clamp(event.scale, 1, MAX_ZOOM));
      focalOffset.set({
        x: event.focalX - width / 2,
        y: event.focalY - height / 2,
      });
    })
    .onEnd(() => scale.set(withTiming(1)));
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: focalOffset.get().x * (1 - scale.get()) },
      { translateY: focalOffset.get().y * (1 - scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={pinch} touchAction="pan-x">
      <View collapsable={false} style={styles.page}>
        <Animated.View style={animatedStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(colors => ({
  fullScreen: { flex: 1, backgroundColor: colors.media },
  page: { flex: 1, justifyContent: 'center' },
  close: { position: 'absolute', right: spacing.sm },
}));
