import { act, screen } from '@testing-library/react-native';

import { runUntilIdle } from './app-harness';
import { createUserFile } from './fake-files';
import { pressButton } from './user-actions';

/** Runs the timers between the reader's slices until it has finished. */
export async function waitForReader() {
  while (screen.queryByText('Reading…'))
    await act(() => jest.advanceTimersByTimeAsync(1));
}

/** Opens a file from another app. */
export async function openFile({ services }, name, content) {
  await runUntilIdle(() =>
    services.files.openFile(createUserFile(name, content))
  );
  await waitForReader();
}

export async function openImportSheet() {
  await pressButton('Project');
  await pressButton('Import');
}
