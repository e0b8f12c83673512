import qrcode from 'qrcode-generator';
import { useMemo, type ReactElement } from 'react';
import { ModuleGrid } from './ModuleGrid';

const QUIET_ZONE = { x: 4, y: 4 };

interface Props {
  address: string;
  /** Follows the address. Capitals, digits and dots only, which take fewer modules. */
  token: string;
  maxWidth: number;
  label: string;
}

function qrRows(address: string, token: string): string[] {
  const code = qrcode(0, 'M');
  code.addData(address, 'Byte');
  code.addData(token, 'Alphanumeric');
  code.make();
  const indexes = Array.from({ length: code.getModuleCount() }, (_, i) => i);
  return indexes.map((row) =>
    indexes.map((column) => (code.isDark(row, column) ? '1' : '0')).join(''),
  );
}

export function QrCode({ address, token, ...layout }: Props): ReactElement {
  const rows = useMemo(() => qrRows(address, token), [address, token]);
  return <ModuleGrid rows={rows} quietZone={QUIET_ZONE} {...layout} />;
}
