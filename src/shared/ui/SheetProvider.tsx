import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { createRequiredContext } from '../react/createRequiredContext';

const [SheetCountContext, useSetSheetCount] =
  createRequiredContext<Dispatch<SetStateAction<number>>>('SheetCount');

/** Shows sheets above `children`, and meanwhile hides `children` from TalkBack. */
export function SheetProvider({ children }: PropsWithChildren) {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        <View
          // Hiding a flattened view would remount the native views of the screens.
          collapsable={false}
          importantForAccessibility={sheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.screens}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetCountContext>
  );
}

/** Holds one sheet. VoiceOver skips the siblings of this modal view, which are the screens. */
export function SheetContainer({ children }: PropsWithChildren) {
  const setSheetCount = useSetSheetCount();
  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  container: { pointerEvents: 'box-none' },
});
