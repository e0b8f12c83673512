// The encoder alone: the package's index also bundles its DOM renderers and every other symbology.
declare module 'jsbarcode/bin/barcodes/CODE128' {
  export class CODE128 {
    constructor(data: string, options: object);
    encode(): { data: string };
  }
}
