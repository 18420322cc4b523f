import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useEffect, useState } from 'react';
import type {
  Dispatch,
  PropsWithChildren,
  ReactNode,
  SetStateAction,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useRequiredContext } from '../../context/useRequiredContext';

const SetSheetCountContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null);

/** Draws sheets above `children`. Android has no `accessibilityViewIsModal`, so there it hides them from TalkBack. */
export function SheetProvider({ children }: PropsWithChildren): ReactNode {
  const [sheetCount, setSheetCount] = useState(0);
  const isHidden = Platform.OS === 'android' && sheetCount > 0;
  return (
    <SetSheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        <View
          // Flattening would move the native screens to another parent whenever a sheet opens.
          collapsable={false}
          importantForAccessibility={isHidden ? 'no-hide-descendants' : 'auto'}
          style={styles.screens}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetSheetCountContext>
  );
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useSheetRegistration(): void {
  const setSheetCount = useRequiredContext(
    SetSheetCountContext,
    'SheetProvider',
  );
  useEffect(() => {
    setSheetCount(count => count + 1);
    return () => setSheetCount(count => count - 1);
  }, [setSheetCount]);
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
