import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import {
  Dimensions,
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';

import { Dialog } from '@/core/components/dialog';
import { Page } from '@/core/components/page';
import { Sheet } from '@/core/components/sheet';
import { SheetScrollView } from '@/core/components/sheet-scroll-view';
import { TextField } from '@/core/components/text-field';
import { showToast } from '@/core/toasts/toast-host';

import {
  advanceTime,
  hideAndroidKeyboard,
  renderRoute,
  showAndroidKeyboard,
} from './support/component-harness';

const KEYBOARD_HEIGHT = 300;

beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

describe('a page', () => {
  const getBottomMargin = () =>
    StyleSheet.flatten(screen.UNSAFE_getByType(ScrollView).props.style)
      .marginBottom;

  beforeEach(async () => {
    renderRoute(<Page title="Settings" />);
    await showAndroidKeyboard(KEYBOARD_HEIGHT);
  });

  it('ends at the top of the keyboard', () => {
    expect(getBottomMargin()).toBe(KEYBOARD_HEIGHT);
  });

  it('fills the window again when the keyboard closes', async () => {
    await hideAndroidKeyboard();

    expect(getBottomMargin()).toBe(0);
  });

  it('shows a toast above the keyboard', () => {
    act(() => showToast({ tone: 'error', message: { key: 'retry' } }));

    expect(screen.getByTestId('toast-container')).toHaveStyle({
      bottom: KEYBOARD_HEIGHT + 8,
    });
  });
});

describe('a dialog', () => {
  let fieldRef;

  beforeEach(() => {
    fieldRef = createRef();
    renderRoute(
      <Dialog title="Rename">
        <TextField ref={fieldRef} autoFocus aria-label="Name" />
      </Dialog>
    );
    fieldRef.current.focus.mockClear();
  });

  it('does not focus its field before its window is shown', async () => {
    await advanceTime(1000);

    expect(screen.getByLabelText('Name').props.autoFocus).toBe(false);
    expect(fieldRef.current.focus).not.toHaveBeenCalled();
  });

  it('focuses its field once its window is shown', async () => {
    fireEvent(screen.UNSAFE_getByType(Modal), 'show');
    await advanceTime(1000);

    expect(fieldRef.current.focus).toHaveBeenCalledTimes(1);
  });

  it('stays above the keyboard', async () => {
    const view = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType(View);
    const layout = { x: 0, y: 0, ...Dimensions.get('window') };
    await act(() =>
      view.props.onLayout({ persist() {}, nativeEvent: { layout } })
    );

    await showAndroidKeyboard(KEYBOARD_HEIGHT);

    expect(StyleSheet.flatten(view.props.style).paddingBottom).toBe(
      KEYBOARD_HEIGHT
    );
  });
});

describe('a sheet', () => {
  it('scrolls the focused field to the top, below one row', async () => {
    renderRoute(
      <Sheet>
        <SheetScrollView />
      </Sheet>
    );
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
      measureLayout: (_, onSuccess) => onSuccess(0, 700),
    });

    await showAndroidKeyboard(KEYBOARD_HEIGHT);

    expect(
      screen.UNSAFE_getByType(BottomSheetScrollView).instance.scrollTo
    ).toHaveBeenCalledWith({ y: 700 - 48 });
  });
});
