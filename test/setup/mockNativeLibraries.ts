// Third-party native libraries, replaced by the mocks that they ship.
import 'react-native-gesture-handler/jestSetup';

import type { PropsWithChildren } from 'react';
import type { SortableGridProps } from 'react-native-sortables';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureList = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureList,
    measureFirstChildLayout: measureList,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
  };
});
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// This library ships no mock and does not run on Reanimated's. The flows cover dragging.
jest.mock('react-native-sortables', () => {
  const { createElement, Fragment } = jest.requireActual('react');
  return {
    Grid: ({ data, keyExtractor, renderItem }: Required<SortableGridProps<unknown>>) =>
      data.map((item, index) =>
        createElement(Fragment, { key: keyExtractor(item) }, renderItem({ item, index })),
      ),
    Handle: ({ children }: PropsWithChildren) => children,
  };
});
// expo-router's testing library installs this mock, which lacks the hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
