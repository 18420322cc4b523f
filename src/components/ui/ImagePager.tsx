import { useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { useI18n } from '../../i18n';
import { createThemedStyles, radii, spacing } from '../../theme';
import { IconButton } from './IconButton';

interface ImagePagerProps {
  imageKeys: readonly string[];
  renderPage: (imageKey: string, index: number) => ReactElement;
  height: number;
  initialIndex?: number;
  /** Adds Previous and Next buttons, for users who cannot swipe. */
  hasArrows?: boolean;
  /** The distance of the dots and arrows from the bottom. */
  controlsOffset?: number;
}

/** Window-wide pages with dots, of which the current one is elongated. */
export function ImagePager({
  imageKeys,
  renderPage,
  height,
  initialIndex = 0,
  hasArrows = false,
  controlsOffset = spacing.sm,
}: ImagePagerProps): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const listRef = useRef<FlatList<string>>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);

  return (
    <View style={{ height }}>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={imageKeys}
        keyExtractor={(imageKey, index) => `${index}:${imageKey}`}
        initialScrollIndex={initialIndex}
        initialNumToRender={2}
        windowSize={3}
        getItemLayout={(_data, index) => ({
          index,
          length: width,
          offset: width * index,
        })}
        onScroll={event =>
          setCurrentIndex(Math.round(event.nativeEvent.contentOffset.x / width))
        }
        scrollEventThrottle={32}
        renderItem={({ item, index }) => (
          <View style={{ width, height }}>{renderPage(item, index)}</View>
        )}
      />
      {imageKeys.length > 1 && (
        <View style={[styles.controls, { bottom: controlsOffset }]}>
          {hasArrows && (
            <IconButton
              icon="chevron-back"
              label={t('common.previousImage')}
              variant="overlay"
              disabled={currentIndex <= 0}
              onPress={() =>
                listRef.current?.scrollToIndex({ index: currentIndex - 1 })
              }
            />
          )}
          <View aria-hidden style={styles.dots}>
            {imageKeys.map((_imageKey, index) => (
              <View
                key={index}
                style={[
                  styles.dot,
                  index === currentIndex && styles.currentDot,
                ]}
              />
            ))}
          </View>
          {hasArrows && (
            <IconButton
              icon="chevron-forward"
              label={t('common.nextImage')}
              variant="overlay"
              disabled={currentIndex >= imageKeys.length - 1}
              onPress={() =>
                listRef.current?.scrollToIndex({ index: currentIndex + 1 })
              }
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  controls: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  dots: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: 6,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    opacity: 0.85,
    pointerEvents: 'none',
  },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radii.full,
    backgroundColor: colors.borderStrong,
  },
  currentDot: { width: spacing.lg, backgroundColor: colors.text },
}));
