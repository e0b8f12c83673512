/** 255 bytes is the limit of a name, and an accented letter takes two. */
const MAX_STEM = 80;

/** A title as a file name that every file system takes, with its extension kept. */
export function safeFileName(name: string): string {
  // Android's files are opened by URI, which takes no square brackets or caret either.
  const clean = name.replace(/[\s/\\:*?"<>|#%[\]^]+/g, ' ').trim();
  const extension = /\.\w{1,10}$/.exec(clean)?.[0] ?? '';
  const stem = clean.slice(0, clean.length - extension.length);
  return [...stem].slice(0, MAX_STEM).join('') + extension;
}
