import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles, durations, radii } from '../../theme';
import { ListRow } from './ListRow';
import type { ListRowProps } from './ListRow';

const TRACK_WIDTH = 48;
const THUMB_SIZE = 24;
const TRACK_PADDING = 3;

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'description' | 'icon' | 'leading' | 'disabled'
> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is one switch, so its indicator is drawn instead of being a second control. */
export function SwitchRow({
  value,
  onValueChange,
  ...props
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => {
    const offset = value ? TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING : 0;
    return {
      transform: [
        { translateX: withTiming(offset, { duration: durations.fast }) },
      ],
    };
  });

  function handlePress(): void {
    void selectionAsync();
    onValueChange(!value);
  }

  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      onPress={handlePress}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radii.full,
    backgroundColor: colors.borderStrong,
  },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.onPrimary,
  },
}));
