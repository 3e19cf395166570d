import { imageModule } from '@/modules/quipbox-image';
import { createRejection } from '@/test/support/native/rejection';

import { clipboard } from './clipboard';

jest.mock('@/modules/quipbox-image', () => ({ imageModule: { copyImage: jest.fn() } }));

it('copies a GIF through the image module, which keeps its bytes', async () => {
  await clipboard.copyImage('/a.gif', 'image/gif');

  expect(imageModule.copyImage).toHaveBeenCalledWith('/a.gif', 'image/gif');
});

it('rejects with fileMissing for an absent image', async () => {
  imageModule.copyImage.mockRejectedValueOnce(createRejection('NSCocoaErrorDomain:260'));

  await expect(clipboard.copyImage('/a.gif', 'image/gif')).rejects.toMatchObject({
    code: 'fileMissing',
  });
});
