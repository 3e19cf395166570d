import { shareModule } from '@/test/support/native/sheet-modules';

import { createRejection } from '@/test/support/native/rejection';

import { shareSheet } from './share-sheet';

it('passes file URLs and no message', async () => {
  shareModule.open.mockResolvedValue({ success: true });

  await shareSheet.shareFiles(['/memes/a.gif', '/Quipbox backup.zip']);

  expect(shareModule.open).toHaveBeenLastCalledWith({
    urls: ['file:///memes/a.gif', 'file:///Quipbox%20backup.zip'],
    failOnCancel: false,
  });
});

it.each([
  [true, 'completed'],
  [false, 'cancelled'],
])('maps success %s to %s', async (success, outcome) => {
  shareModule.open.mockResolvedValue({ success });

  expect(await shareSheet.shareFiles(['/a.gif'])).toBe(outcome);
});

it('rejects with shareFailed when the activity fails', async () => {
  shareModule.open.mockRejectedValue(createRejection('error', 'activityError'));

  await expect(shareSheet.shareFiles(['/a.gif'])).rejects.toMatchObject({ code: 'shareFailed' });
});
