import BottomSheet from '@gorhom/bottom-sheet';
import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { Sheet } from '@/core/components/sheet';
import { UNREACHABLE_FAILURE } from '@/core/errors/failure';
import { createFailureToast, createUndoToast } from '@/core/toasts/toast';
import { showToast, withdrawToast } from '@/core/toasts/toast-host';

import { advanceTime, INSETS, renderRoute } from './support/component-harness';

const OUTAGE_TOAST = createFailureToast(UNREACHABLE_FAILURE, () => {});
const UNDO_TOAST = createUndoToast({ key: 'back' }, () => {});

describe('timers', () => {
  beforeEach(() => renderRoute(null));

  it('keeps Undo for its full time after two outage toasts in one render', async () => {
    act(() => [OUTAGE_TOAST, OUTAGE_TOAST].forEach(showToast));
    await advanceTime(6000);

    act(() => showToast(UNDO_TOAST));
    await advanceTime(7999);

    expect(screen.getByText('Undo')).toBeOnTheScreen();
  });

  it('hides a toast with an action after 8 s', async () => {
    act(() => showToast(UNDO_TOAST));

    await advanceTime(8000);

    expect(screen.queryByTestId('toast')).toBeNull();
  });
});

describe('the end of an outage', () => {
  beforeEach(() => renderRoute(null));

  it('withdraws its toast', () => {
    act(() => showToast(OUTAGE_TOAST));

    act(() => withdrawToast('outage'));

    expect(screen.queryByTestId('toast')).toBeNull();
  });

  it('leaves a later toast', () => {
    act(() => [OUTAGE_TOAST, UNDO_TOAST].forEach(showToast));

    act(() => withdrawToast('outage'));

    expect(screen.getByText('Undo')).toBeOnTheScreen();
  });
});

describe('on a 320 × 568 window', () => {
  function showToastOverSheet(sheetTop) {
    jest
      .spyOn(Dimensions, 'get')
      .mockReturnValue({ width: 320, height: 568, scale: 2, fontScale: 1 });
    renderRoute(<Sheet />);
    act(() => screen.UNSAFE_getByType(BottomSheet).props.onChange(0, sheetTop));
    act(() => showToast(UNDO_TOAST));
    return screen.getByTestId('toast-container');
  }

  it('covers the top bar, and neither the map nor a low sheet', () => {
    expect(showToastOverSheet(300)).toHaveStyle({ top: INSETS.top + 8 });
  });

  it('leaves the header of a tall sheet free', () => {
    expect(showToastOverSheet(30)).toHaveStyle({ bottom: INSETS.bottom + 8 });
  });
});
