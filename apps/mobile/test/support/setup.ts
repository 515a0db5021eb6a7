import 'expo-router/testing-library';

// expo-router/testing-library installs Reanimated's mock, which has no CSS animation API.
jest.dontMock('react-native-reanimated');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// The library's mock renders a sheet in place. The real one uses a portal, outside the screen's context.
jest.mock('@gorhom/bottom-sheet', () => ({
  ...require('@gorhom/bottom-sheet/mock'),
  BottomSheetModal: require('@gorhom/portal').Portal,
  BottomSheetModalProvider: require('@gorhom/portal').PortalProvider,
}));

// FlashList renders every row when the viewport and the rows measure 0.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 70 }),
}));

let consoleError;
beforeEach(() => {
  consoleError = jest.spyOn(console, 'error');
});
afterEach(() => {
  expect(consoleError).not.toHaveBeenCalled();
});
