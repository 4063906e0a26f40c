import { deleteExportFiles, shareCsv } from '@/services/csvExport';

import { buildEndpoint } from '../builders';
import { createFakeServices } from '../fakes/fakeServices';

const ENDPOINTS = [buildEndpoint({ route: '/v1/refunds' })];

describe('shareCsv', () => {
  it('shares the cards as a CSV file named after the local time', async () => {
    const services = createFakeServices();

    await shareCsv(services, ENDPOINTS);

    expect(services.sharing.sharedFiles).toEqual([
      {
        filename: 'endpoint-changes-20270110-1042.csv',
        mimeType: 'text/csv',
        content: expect.stringContaining('updatedAt\r\n/v1/refunds,GET,Added,'),
      },
    ]);
  });

  it.each([
    ['sheetClosed', {}, {}],
    ['writeFailed', { rejectsWrites: true }, {}],
    ['sharingUnavailable', {}, { isUnavailable: true }],
    ['shareFailed', {}, { rejectsShares: true }],
  ])('reports %s and leaves no file', async (outcome, fileFaults, sharingFaults) => {
    const services = createFakeServices();
    Object.assign(services.files, fileFaults);
    Object.assign(services.sharing, sharingFaults);

    expect(await shareCsv(services, ENDPOINTS)).toEqual({ outcome, isFileDeleted: true });
    expect(services.files.cacheFiles.size).toBe(0);
  });

  it('opens no share sheet after a failed write', async () => {
    const services = createFakeServices();
    services.files.rejectsWrites = true;

    await shareCsv(services, ENDPOINTS);

    expect(services.sharing.sharedFiles).toEqual([]);
  });

  it('keeps the file while the share sheet is open', async () => {
    const services = createFakeServices();
    let openFileCount;
    services.sharing.shareFile = async () => {
      await new Promise(setImmediate);
      openFileCount = services.files.cacheFiles.size;
    };

    await shareCsv(services, ENDPOINTS);

    expect(openFileCount).toBe(1);
  });

  it('reports a file that could not be deleted', async () => {
    const services = createFakeServices();
    jest.spyOn(services.files, 'deleteCacheFile').mockRejectedValue(new Error('File is busy.'));

    expect(await shareCsv(services, ENDPOINTS)).toEqual({
      outcome: 'sheetClosed',
      isFileDeleted: false,
    });
  });
});

describe('deleteExportFiles', () => {
  it('deletes leftover exports and no other cache file', async () => {
    const { files } = createFakeServices();
    files.cacheFiles.set('endpoint-changes-20270101-0900.csv', '');
    files.cacheFiles.set('endpoint-changes-20270102-0900.csv', '');
    files.cacheFiles.set('font.ttf', '');

    expect(await deleteExportFiles(files)).toBe(true);
    expect([...files.cacheFiles.keys()]).toEqual(['font.ttf']);
  });
});
