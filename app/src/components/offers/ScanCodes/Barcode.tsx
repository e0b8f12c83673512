import { CODE128 } from 'jsbarcode/bin/barcodes/CODE128';
import { useMemo, type ReactElement } from 'react';
import { ModuleGrid } from './ModuleGrid';

const QUIET_ZONE = { x: 10, y: 0 };
const HEIGHT = 64;

interface Props {
  text: string;
  maxWidth: number;
  label: string;
}

/** Code 128, the symbology that tills use for letters and digits. */
export function Barcode({ text, ...layout }: Props): ReactElement {
  const rows = useMemo(() => [new CODE128(text, {}).encode().data], [text]);
  return (
    <ModuleGrid
      rows={rows}
      quietZone={QUIET_ZONE}
      height={HEIGHT}
      {...layout}
    />
  );
}
