import { fireEvent, screen } from '@testing-library/react-native';

import { fireAndFlush, pressButton } from './userActions';

/** Opens Quick Add for `CLOSET`, from the Spaces tab. */
export async function openQuickAdd() {
  await pressButton(/^Closet/);
  await pressButton('Quick add');
}

export async function takePhotos(photoCount: number) {
  const shutter = screen.getByRole('button', { name: 'Take photo' });
  for (let index = 0; index < photoCount; index += 1) {
    await fireAndFlush(shutter, 'press');
  }
}

/** Types `name` and presses the keyboard's return key. */
export async function submitName(name: string) {
  const input = screen.getByLabelText('Name');
  fireEvent.changeText(input, name);
  await fireAndFlush(input, 'submitEditing');
}
