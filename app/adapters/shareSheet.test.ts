import Share from 'react-native-share';

import { shareSheet } from './shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

it('shares text without treating a cancellation as a failure', async () => {
  await shareSheet.shareText('Wool coat');

  expect(Share.open).toHaveBeenCalledWith({
    message: 'Wool coat',
    failOnCancel: false,
  });
});
