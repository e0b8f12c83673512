export { Barcode } from './Barcode';
export { QrCode } from './QrCode';
