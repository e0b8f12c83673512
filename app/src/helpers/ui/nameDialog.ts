/** Only a browser needs a modal to have a name. */
export function nameDialogAround(_inside: unknown, _name: string): void {}
