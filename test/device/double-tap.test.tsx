import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/core/components/button';
import { IconButton } from '@/core/components/icon-button';

import { advanceTime, renderRoute } from './support/component-harness';

function tapButton(name, timeStamp, pageX = 100) {
  fireEvent.press(screen.getByRole('button', { name }), {
    timeStamp,
    nativeEvent: { pageX, pageY: 200 },
  });
}

function findCovers() {
  return screen.UNSAFE_root.findAll(
    ({ type, props }) =>
      type === 'View' && StyleSheet.flatten(props.style)?.left === 100
  );
}

it.each([
  ['150 ms later in the same place', 150, 104, 1],
  ['400 ms later in the same place', 400, 100, 2],
  ['150 ms later and 44 pt away', 150, 144, 2],
])(
  'a second tap %s acts the expected number of times',
  (_, delayMs, pageX, callCount) => {
    const onPress = jest.fn();
    renderRoute(<Button label="Compute" onPress={onPress} />);

    tapButton('Compute', 1000);
    tapButton('Compute', 1000 + delayMs, pageX);

    expect(onPress).toHaveBeenCalledTimes(callCount);
  }
);

it('a double tap spares the row that replaces the deleted one', () => {
  function SiteList() {
    const [names, setNames] = useState(['Mestas', 'Gardner']);
    return names.map((name) => (
      <Button
        key={name}
        label={name}
        onPress={() => setNames(names.filter((other) => other !== name))}
      />
    ));
  }
  renderRoute(<SiteList />);

  tapButton('Mestas', 1000);
  tapButton('Gardner', 1150);

  expect(screen.getByText('Gardner')).toBeOnTheScreen();
});

it('a repeatable button acts on every tap', () => {
  const onPress = jest.fn();
  renderRoute(
    <IconButton isRepeatable icon="chevronUp" label="Raise" onPress={onPress} />
  );

  tapButton('Raise', 1000);
  tapButton('Raise', 1150);

  expect(onPress).toHaveBeenCalledTimes(2);
});

it('the tapped point is covered only for the length of a double tap', async () => {
  renderRoute(<Button label="Close" onPress={jest.fn()} />);

  tapButton('Close', 1000);
  expect(findCovers()).toHaveLength(1);

  await advanceTime(350);
  expect(findCovers()).toHaveLength(0);
});
