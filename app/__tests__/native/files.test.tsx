import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import Pdf from 'react-native-pdf';
import { makePdf, publishPdf } from '../../../testing/pdfFixtures';
import { disk } from '../../__mocks__/device/disk';
import { handover } from '../../__mocks__/device/handover';
import { streams } from '../../__mocks__/expo/fetch';
import { notBackedUp } from '../../__mocks__/react-native-blob-util';
import { network } from '../../__mocks__/device/network';
import '../../App';
import { downloadFile } from '../../src/api/transport/download';
import { PdfView } from '../../src/components/documents/PdfView';
import { copyIn, readBytes, writeFile } from '../../src/helpers/storage/files';
import { shareFile } from '../../src/helpers/files/shareFile';
import { staff } from '../support/server';

test("the app's files stay out of iCloud's backup", () => {
  expect([...notBackedUp]).toEqual(
    Platform.OS === 'ios' ? [`${disk.documentUri}/`] : [],
  );
});

test('bytes that a full disk takes only in part never replace a file, nor get shared', async () => {
  await writeFile('tile', Uint8Array.of(1, 2));
  disk.full = true;
  const content = Uint8Array.of(3, 4, 5, 6);
  await expect(writeFile('tile', content)).rejects.toThrow();
  await expect(
    shareFile({ name: 'list.csv', mimeType: 'text/csv', content }),
  ).rejects.toThrow();
  expect(await readBytes('tile')).toEqual(Uint8Array.of(1, 2));
  expect(disk.documents()).toEqual(['tile']);
  expect(handover.shared).toEqual([]);
});

test('a photo that the encoder left empty is not kept', async () => {
  await expect(
    copyIn(disk.putInCache('empty.jpg', ''), 'photo.jpg'),
  ).rejects.toThrow('empty');
  expect(disk.documents()).toEqual([]);
});

test('a title with square brackets can be shared', async () => {
  await shareFile({
    name: 'Order [2] of 5^th.pdf',
    mimeType: 'application/pdf',
    content: 'text',
  });
  expect(handover.shared[0].name).toBe('Order 2 of 5 th.pdf');
});

const PARTS = {
  PDF: ({ id, size_bytes, sha256 }) => ({
    path: `/documents/${id}/file`,
    saveAs: 'cut',
    bytes: size_bytes,
    sha256,
  }),
  'compressed text': ({ id, text_size_bytes, text_sha256 }) => ({
    path: `/documents/${id}/text`,
    saveAs: 'cut',
    bytes: text_size_bytes,
    sha256: text_sha256,
  }),
};

const download = (file, signal = new AbortController().signal) =>
  downloadFile(file, { accountId: null, signal, onProgress() {} });

test.each(Object.entries(PARTS))(
  'a %s cut before its first read neither hangs nor counts as damaged',
  async (_, fileOf) => {
    const document = await publishPdf(await staff(), await makePdf(['Cut']));
    const file = fileOf(document);
    streams.stops.push({
      path: /documents/,
      afterBytes: 20,
      then: 'cut_unread',
    });
    const giveUp = new AbortController();
    const outcome = download(file, giveUp.signal).catch(({ kind }) => kind);
    while (!network.requests.some(({ status }) => status))
      await new Promise(setImmediate);
    if (Platform.OS === 'ios') giveUp.abort();
    expect(await outcome).toBe('unreachable');

    await download(file);
    expect(disk.documents()).toEqual(['cut']);
    await (await staff()).delete(`/documents/${document.id}`);
  },
);

test('a text is asked for whole, and after a cut only its rest is fetched', async () => {
  const document = await publishPdf(await staff(), await makePdf(['Cut']));
  const file = PARTS['compressed text'](document);
  streams.stops.push({ path: /\/text$/, afterBytes: 20, then: 'cut' });
  await expect(download(file)).rejects.toMatchObject({ kind: 'unreachable' });
  await download(file);
  expect(
    network.requests.map(({ headers, replyBytes }) => [
      headers.range,
      replyBytes,
    ]),
  ).toEqual([
    [undefined, 20],
    ['bytes=20-', file.bytes - 20],
  ]);
  expect(disk.documents()).toEqual(['cut']);
  await (await staff()).delete(`/documents/${document.id}`);
});

test("the PDF's zoom button undoes a pinch", async () => {
  const viewer = createRef();
  const uri = disk.putInCache('act.pdf', '%PDF- /Type /Page %%EOF');
  render(
    <PdfView
      ref={viewer}
      uri={uri}
      firstPage={() => 1}
      onPageChange={() => {}}
    />,
  );
  const props = () => screen.UNSAFE_getByType(Pdf).props;
  props().onScaleChanged(1.3);
  await act(async () => viewer.current.zoomBy(1 / 1.5));
  expect(props().scale).not.toBe(1);
  expect(props().scale).toBeCloseTo(1);
});
