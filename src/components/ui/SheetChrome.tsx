// The library's own versions of these parts are screen reader stops with English labels.
import { BottomSheetBackdrop } from '@gorhom/bottom-sheet';
import type {
  BottomSheetBackdropProps,
  BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii } from '../../theme';

/** Keeps VoiceOver inside the sheet. */
export function SheetContainer({ children }: PropsWithChildren): ReactNode {
  return (
    <View accessibilityViewIsModal style={useStyles().container}>
      {children}
    </View>
  );
}

export function SheetBackdrop({
  isDismissible,
  ...props
}: BottomSheetBackdropProps & { isDismissible: boolean }): ReactNode {
  return (
    <View aria-hidden style={useStyles().container}>
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={isDismissible ? 'close' : 'none'}
      />
    </View>
  );
}

export function SheetBackground({
  style,
}: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

export function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles(colors => ({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  background: {
    borderRadius: radii.sheet,
    backgroundColor: colors.sheet,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: radii.full,
    backgroundColor: colors.borderStrong,
  },
}));
