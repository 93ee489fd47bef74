import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from './user-actions';

/** Makes the picker return `content` as a file, and presses the button that opens the picker. */
export async function chooseFile(services, content, overrides = {}) {
  const bytes = new TextEncoder().encode(content);
  services.filePicker.pickFile.mockResolvedValueOnce({
    name: 'lunch.csv',
    sizeBytes: bytes.length,
    readBytes: async () => bytes,
    ...overrides,
  });
  await pressButton(/^Choose (another )?file$/);
}

export async function continueToStep(stepNumber) {
  await pressButton('Continue');
  await screen.findByText(`Step ${stepNumber} of 5`);
}

/** Goes from the venue's Menus tab to the last step, choosing the target `modeLabel` if given. */
export async function prepareImport(services, content, modeLabel) {
  await pressButton(/Import CSV/);
  await chooseFile(services, content);
  await continueToStep(3);
  await continueToStep(4);
  if (modeLabel) await pressControl('radio', new RegExp(modeLabel));
  await continueToStep(5);
}

export async function confirmImport() {
  await pressButton(/^(Import|Replace with) \d+ items?$/);
  await screen.findByText('Import finished');
}
