import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../theme';

interface ImagePagerProps {
  imageKeys: readonly string[];
  renderPage: (imageKey: string, index: number) => ReactElement;
  height: number;
  initialIndex?: number;
  dotsStyle?: StyleProp<ViewStyle>;
}

/** Window-wide pages with dots, of which the current one is elongated. */
export function ImagePager({
  imageKeys,
  renderPage,
  height,
  initialIndex = 0,
  dotsStyle,
}: ImagePagerProps): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);

  return (
    <View style={{ height }}>
      <FlatList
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
        <View aria-hidden style={[styles.dots, dotsStyle]}>
          {imageKeys.map((_imageKey, index) => (
            <View
              key={index}
              style={[styles.dot, index === currentIndex && styles.currentDot]}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  dots: {
    position: 'absolute',
    bottom: spacing.sm,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: 6,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radii.full,
    opacity: 0.55,
    backgroundColor: colors.onMedia,
  },
  currentDot: { width: spacing.lg, opacity: 1 },
}));
