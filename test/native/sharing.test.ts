import Share from 'react-native-share';
import { sharing } from '../../src/platform/native/sharing';
import { addFile, fileContents, resetFileSystem } from './support/fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./support/fakeFileSystem'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

function shareReport(contents: string) {
  addFile('/temporary/report1234.pdf', contents);
  return sharing.shareFile({
    uri: 'file:///temporary/report1234.pdf',
    fileName: 'report.pdf',
    mimeType: 'application/pdf',
  });
}

beforeEach(resetFileSystem);

test('shares the file under fileName and allows cancellation', async () => {
  await shareReport('first');
  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///caches/share/report.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('keeps the shared copy for the receiving app', async () => {
  await shareReport('first');
  expect(fileContents.get('/caches/share/report.pdf')).toBe('first');
});

test('replaces the previous copy', async () => {
  await shareReport('first');
  await shareReport('second');
  expect(fileContents.get('/caches/share/report.pdf')).toBe('second');
});

test('deleteSharedCopy deletes the copy', async () => {
  await shareReport('first');
  await sharing.deleteSharedCopy();
  expect(fileContents.has('/caches/share/report.pdf')).toBe(false);
});
