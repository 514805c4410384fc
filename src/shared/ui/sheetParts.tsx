// Replacements for the parts of a bottom sheet that a screen reader would stop at, in English.
import {
  BottomSheetBackdrop,
  BottomSheetHandle,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetHandleProps,
} from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';

/** null overrides the library's default. */
export const UNLABELED_PROPS = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
};

export function SheetBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      {...UNLABELED_PROPS}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

export function SheetHandle(props: BottomSheetHandleProps) {
  return (
    <View aria-hidden>
      <BottomSheetHandle {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  background: { pointerEvents: 'none' },
});
