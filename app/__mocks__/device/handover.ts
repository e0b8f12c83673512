/** What passes between the app and the phone's other apps. */
class Handover {
  clipboard = '';
  /** Each file given to the share sheet, oldest first. */
  shared: { name: string; mimeType?: string; content: Buffer }[] = [];
  /** The file that the user chooses when the document picker next opens. Null cancels. */
  document: {
    name: string;
    mimeType?: string;
    content: Buffer | string;
  } | null = null;

  reset(): void {
    Object.assign(this, new Handover());
  }
}

export const handover = new Handover();
