import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { resetFileSystem } from '@/dev/testing/expo-file-system-mock';

import { createExpoDocumentService } from './expo-document-service';

jest.mock('expo-file-system', () => jest.requireActual('@/dev/testing/expo-file-system-mock'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DOCUMENT = { fileName: 'export.gpx', mimeType: 'application/gpx+xml', text: '<name>궁</name>' };

const { shareDocument, pickDocument, deleteTemporaryFiles } = createExpoDocumentService();

const getLastSharedFile = () => new File(shareAsync.mock.lastCall[0]);

/** As on Android with a provider that reports no size. */
function mockPickedFile(text) {
  const copy = new File(Paths.cache, 'DocumentPicker', 'copy.json');
  copy.create({ intermediates: true });
  copy.write(text);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri, name: 'export.json' }] });
}

beforeEach(resetFileSystem);

it('shares a file under its name and MIME type', async () => {
  await shareDocument(DOCUMENT);

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/export\.gpx$/), {
    mimeType: DOCUMENT.mimeType,
  });
});

it('keeps the file for the receiving app after the share sheet closes', async () => {
  await shareDocument(DOCUMENT);

  expect(await getLastSharedFile().text()).toBe(DOCUMENT.text);
});

it.each(['export.gpx', 'export.json'])('deletes the previous file when it shares %s', async (fileName) => {
  await shareDocument(DOCUMENT);

  await shareDocument({ ...DOCUMENT, fileName });

  expect(getLastSharedFile().parentDirectory.list()).toHaveLength(1);
});

it('measures and reads a picked file', async () => {
  mockPickedFile('궁');

  const { sizeBytes, readText } = await pickDocument();

  expect([sizeBytes, await readText()]).toEqual([3, '궁']);
});

it('resolves to null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickDocument()).toBeNull();
});

it('deletes shared and picked copies and no other cached file', async () => {
  new File(Paths.cache, 'photo.jpg').create();
  await shareDocument(DOCUMENT);
  mockPickedFile('{}');

  await deleteTemporaryFiles();

  expect(Paths.cache.list().map((entry) => entry.name)).toEqual(['photo.jpg']);
});
