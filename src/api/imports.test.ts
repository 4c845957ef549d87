import { installMemoryServices } from '@test/memoryServices';

import { rosterImportApi } from './imports';

test('a document above 5 MB is refused without a request', async () => {
  installMemoryServices();
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  const document = {
    name: 'video.mov',
    content: { size: 5 * 1024 * 1024 + 1 } as Blob,
    release: jest.fn(),
  };

  await expect(rosterImportApi.requestPreview([document], {})).rejects.toMatchObject({
    code: 'import_too_large',
  });
  expect(fetchSpy).not.toHaveBeenCalled();
});
