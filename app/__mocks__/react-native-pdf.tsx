import { useEffect, useImperativeHandle, useState } from 'react';
import { Text } from 'react-native';
import { disk } from './device/disk';

/** Every set of props that a viewer was given. Android loads the file again for each. */
export const pdfLog = { loads: [] as Record<string, unknown>[] };
beforeEach(() => {
  pdfLog.loads = [];
});

function pagesIn(uri: string): number {
  if (!disk.files.has(uri)) return 0;
  const content = disk.read(uri).toString('latin1');
  const whole = content.startsWith('%PDF-') && content.includes('%%EOF');
  return whole ? content.match(/\/Type \/Page\b/g)!.length : 0;
}

/** Shows "PDF page 2 of 4", and only for a whole PDF that is on the disk. */
export default function Pdf({ ref, ...props }) {
  const { source, page = 1, onLoadComplete, onPageChanged, onError } = props;
  const [shown, show] = useState<number>();
  const [pages] = useState(() => pagesIn(source.uri));
  const turnTo = (wanted: number): void => {
    show(wanted);
    onPageChanged?.(wanted, pages);
  };
  useImperativeHandle(ref, () => ({ setPage: turnTo }));
  useEffect(() => {
    if (pdfLog.loads.at(-1)?.onPageChanged === onPageChanged) return;
    pdfLog.loads.push({ trustAllCerts: true, ...props });
    if (pages === 0) return void onError?.(new Error('Load pdf failed'));
    onLoadComplete?.(pages);
    turnTo(page);
  });
  return shown && <Text>{`PDF page ${shown} of ${pages}`}</Text>;
}
