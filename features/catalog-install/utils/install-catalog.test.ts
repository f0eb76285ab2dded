import { createTestServices } from '@/dev/testing/test-runtime';
import { createRuntime } from '@/services/runtime/runtime';

import { installCatalog } from './install-catalog';

function installWithWrongChecksum(services, { isBundled }) {
  const { manifest, copyArchive } = services.bundledCatalog;
  return installCatalog(createRuntime(services), {
    metadata: { ...manifest, sha256: '0'.repeat(64) },
    isBundled,
    writeArchive: copyArchive,
    onUnzipProgress: jest.fn(),
  });
}

it('does not unzip a download whose checksum is wrong', async () => {
  const services = createTestServices();
  const unzipArchive = jest.spyOn(services.files, 'unzipArchive');

  await expect(installWithWrongChecksum(services, { isBundled: false })).rejects.toThrow('expected sha256');

  expect(unzipArchive).not.toHaveBeenCalled();
});

it('leaves no file of a bundled archive whose checksum is wrong', async () => {
  const services = createTestServices();

  await expect(installWithWrongChecksum(services, { isBundled: true })).rejects.toThrow('expected sha256');

  expect(await services.files.listDirectory('.')).toEqual(['user.db']);
});

it('reports the checksum when the unzip of a bundled archive fails too', async () => {
  const services = createTestServices();
  jest.spyOn(services.files, 'unzipArchive').mockRejectedValue(new Error('invalid block type'));

  await expect(installWithWrongChecksum(services, { isBundled: true })).rejects.toMatchObject({
    code: 'checksum_mismatch',
  });
});
