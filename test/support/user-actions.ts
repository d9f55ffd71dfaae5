import { fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { chart } from '@/core/theme/tokens';

import { runUntilIdle } from './app-harness';

const CHART_WIDTH = 358;

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function getToast() {
  return screen.getByTestId('toast');
}

export async function pressElement(element) {
  expect(element).toBeEnabled();
  await runUntilIdle(() => fireEvent.press(element));
}

export function pressButton(name) {
  return pressElement(getButton(name));
}

export function pressToastAction(label) {
  return pressElement(within(getToast()).getByRole('button', { name: label }));
}

export function pressRadioOption(name) {
  return pressElement(screen.getByRole('radio', { name }));
}

/** Opens the picker row `label` and chooses an option. */
export async function selectPickerOption(label, optionName) {
  await pressButton(label);
  await pressRadioOption(optionName);
}

export function typeText(label, text) {
  const input = screen.getByLabelText(label);
  return runUntilIdle(() => fireEvent.changeText(input, text));
}

/** Opens the Parameters sheet, types each text into the field with that label, and applies. */
export async function applyParameters(textsByLabel) {
  await pressButton('Parameters');
  for (const [label, text] of Object.entries(textsByLabel))
    await typeText(label, text);
  await pressButton('Apply');
}

export async function openSearch(query = '') {
  const label = 'Search a place or coordinates';
  const input = screen.getByLabelText(label);
  await runUntilIdle(() => fireEvent(input, 'focus'));
  await typeText(label, query);
}

export async function openProfile() {
  await pressButton('Profile');
  const chartView = screen.getByLabelText('Path profile chart');
  const layout = { width: CHART_WIDTH, height: 260 };
  await runUntilIdle(() =>
    fireEvent(chartView, 'layout', { nativeEvent: { layout } })
  );
}

export function getChartX(pathFraction) {
  const { left, right } = chart.insets;
  return left + pathFraction * (CHART_WIDTH - left - right);
}

/** Drags through each fraction of the path's length, and releases at the last. */
export function dragProfileCursor(...pathFractions) {
  const moves = pathFractions.map((fraction) => ({
    state: State.ACTIVE,
    x: getChartX(fraction),
    translationX: getChartX(fraction) - getChartX(pathFractions[0]),
  }));
  return runUntilIdle(() =>
    fireGestureHandler(getByGestureTestId('profile-drag'), [
      { state: State.BEGAN },
      moves[0],
      ...moves,
      { ...moves.at(-1), state: State.END },
    ])
  );
}

/** Picks the pin up by its centre at (100, 200), and releases it after the translation. */
export function dragPin(gestureTestId, translationX, translationY) {
  const touch = { absoluteX: 100, absoluteY: 200, x: 22, y: 22 };
  return runUntilIdle(() =>
    fireGestureHandler(getByGestureTestId(gestureTestId), [
      { state: State.BEGAN, ...touch },
      { state: State.ACTIVE, ...touch, translationX: 0, translationY: 0 },
      { state: State.ACTIVE, translationX, translationY },
      { state: State.END, translationX, translationY },
    ])
  );
}

export function dragTransmitter(translationX, translationY) {
  return dragPin('transmitter-drag', translationX, translationY);
}

/** The number in a figure that screen readers read as `label: 1,234.5 unit`. */
export function readFigure(label) {
  const { props } = screen.getByLabelText(new RegExp(`^${label}: `));
  const [, text] = (props['aria-label'] ?? props.accessibilityLabel).split(
    ': '
  );
  return parseFloat(text.replace('−', '-').replace(/,/g, ''));
}
