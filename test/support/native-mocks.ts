jest.mock('react-native-reanimated', () =>
  jest.requireActual('react-native-reanimated/mock')
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// The library's mock ignores its methods and its footer. This one reports them as a finished animation does.
jest.mock('@gorhom/bottom-sheet', () => {
  const libraryMock = jest.requireActual('@gorhom/bottom-sheet/mock');
  const { createElement, Fragment } = jest.requireActual('react');
  class BottomSheet extends libraryMock.default {
    snapToIndex(index) {
      this.props.onChange?.(index);
    }
    close() {
      this.props.onClose?.();
    }
    forceClose() {
      this.close();
    }
    render() {
      const { children, footerComponent } = this.props;
      const footer = footerComponent && createElement(footerComponent);
      return createElement(Fragment, null, children, footer);
    }
  }
  return {
    ...libraryMock,
    __esModule: true,
    default: BottomSheet,
    BottomSheetFooter: ({ children }) => children,
  };
});
