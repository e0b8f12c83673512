import { counted } from '../numbers';

export const documents = {
  title: 'Regulations',
  menuDescription: 'Laws, season orders and forms',
  categories: {
    national_law: 'National law',
    regional_law: 'Regional law',
    season_order: 'Season orders',
    federation_rules: 'Federation rules',
    forms: 'Forms',
  },
  pages: (pages: number): string => counted(pages, 'page'),
  page: (page: number): string => `Page ${page}`,
  recognised: 'Read from a scan',
  inForce: (from: string | null, to: string | null): string =>
    ['In force', from && `from ${from}`, to && `until ${to}`]
      .filter(Boolean)
      .join(' '),
  badges: {
    new: 'New',
    saved: 'Saved',
    update: 'Update available',
    damaged: 'Copy damaged',
    upcoming: 'Not yet in force',
    expired: 'Expired',
    replaced: 'Replaced',
    withdrawn: 'Withdrawn',
    scan: 'Not searchable',
  },
  filter: 'Show',
  empty: 'No documents yet',
  emptyHint: 'The federation has not published any. Pull down to look again.',
  noneSaved: 'Nothing saved yet',
  noneSavedHint: 'Save the documents that you need before you leave coverage.',
  showAll: 'Show all documents',

  search: {
    label: 'Search titles and text',
    titles: 'Titles',
    inText: 'In the text',
    none: (query: string): string => `Nothing found for “${query}”`,
    noneHint: 'Try fewer words, or the start of a word.',
    savedOnly: (documents: number): string =>
      documents === 0
        ? 'With no signal only saved documents can be searched inside, and none is saved.'
        : `With no signal, this searches inside your ${counted(documents, 'saved document')} only.`,
  },

  saving: {
    save: 'Save offline',
    saveAgain: 'Save again',
    updateNow: 'Update now',
    saveNow: 'Save now',
    remove: 'Remove',
    of: (action: string, title: string): string => `${action}: ${title}`,
    progress: 'Saving',
    removeTitle: 'Remove this copy?',
    removeAll: 'Remove all copies',
    removeAllTitle: 'Remove all copies?',
    removeMessage: 'You will need a connection to read it again.',
    removeAllMessage: 'You will need a connection to read them again.',
    removeLastMessage:
      'It has been withdrawn, so you may not be able to get it again.',
    summary: (saved: number, total: number): string =>
      saved === 0
        ? 'Read with no signal'
        : `${saved} of ${total} saved offline`,
    summaryHint: 'Save a category, or everything',
    spaceUsed: (size: string): string => `${size} used on this phone`,
    everything: 'Everything',
    toSave: (documents: number, size: string): string =>
      `${counted(documents, 'document')}, ${size}`,
    allSaved: 'All saved',
    leftOut: 'Expired, replaced and withdrawn documents are left out.',
    left: (documents: number): string =>
      `${counted(documents, 'document')} to go`,
    cancelAll: 'Cancel all',
  },

  viewer: {
    title: 'Document',
    opening: 'Opening',
    notOnPhone: 'This document is not on your phone',
    damaged: 'The saved copy is missing or damaged',
    needsSignal: 'It opens by itself as soon as there is a signal.',
    unreadable: 'The pages could not be drawn. The text view may still work.',
    find: 'Find in this document',
    closeFind: 'Close the search',
    hit: (position: number, hits: number): string =>
      position > 0
        ? `${position} of ${counted(hits, 'page')}`
        : `On ${counted(hits, 'page')}`,
    noHits: 'Not found',
    nextHit: 'Next hit',
    previousHit: 'Previous hit',
    nextPage: 'Next page',
    previousPage: 'Previous page',
    position: (page: number, pages: number): string => `${page} / ${pages}`,
    positionLabel: (page: number, pages: number): string =>
      `Page ${page} of ${pages}. Go to page`,
    goTo: 'Go to page',
    go: 'Go',
    pageNumber: 'Page number',
    pageRange: (pages: number): string => `Enter a number from 1 to ${pages}`,
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    textView: 'Text view',
    pageView: 'Page view',
    noText: 'This page is a picture, with no text to show or search.',
    recognised:
      'This text was read from a scan and may have mistakes. Check names and figures in the page view.',
    contents: 'Contents',
    contentsAndBookmarks: 'Contents and bookmarks',
    noContents: 'This PDF has no table of contents',
    bookmarks: 'Bookmarks',
    noBookmarks: 'No bookmarks yet',
    noBookmarksHint: 'Tap the ribbon under a page to keep it here.',
    addBookmark: 'Bookmark this page',
    removeBookmark: 'Remove bookmark',
    about: 'Save, share and details',
    share: 'Share or print',
    notShared: 'Not shared',
    version: (version: number, day: string): string =>
      `Version ${version}, ${day}`,
    withdrawn: 'The federation has withdrawn this document. Do not rely on it.',
    replaced: (title?: string): string =>
      title
        ? `Replaced by “${title}”.`
        : 'A newer document has replaced this one.',
    openCurrent: 'Open the current one',
    expired: (day: string): string =>
      `This document was in force until ${day}.`,
    upcoming: (day: string): string =>
      `This document comes into force on ${day}.`,
    update: (note: string | null): string =>
      `You are reading an older version. ${note ?? ''}`,
  },

  staff: {
    title: 'Documents',
    menuDescription: 'Upload, revise and withdraw regulations',
    search: 'Search titles',
    upload: 'Upload',
    editorTitle: 'Document',
    emptyHint: 'Upload a PDF to start the library.',
    file: 'PDF file',
    fileHint: (size: string, pages: number): string =>
      `Up to ${size} and ${counted(pages, 'page')}`,
    chooseFile: 'Choose a PDF',
    chooseAnother: 'Choose another PDF',
    fileRequired: 'Choose the PDF to upload',
    tooLarge: (size: string): string => `A PDF can be at most ${size}`,
    newVersion: 'New version',
    newVersionHint: (version: number): string =>
      `Now at version ${version}. Links keep working, and saved copies update on Wi-Fi.`,
    changeNote: 'What changed',
    changeNoteHint: 'Readers with an older copy see this line.',
    documentTitle: 'Title',
    category: 'Category',
    publishedOn: 'Published on',
    inForceFrom: 'In force from (optional)',
    inForceTo: 'In force until (optional)',
    replaces: 'Replaces (optional)',
    replacesNothing: 'No other document',
    withdrawn: 'Withdrawn',
    withdrawnHint: 'It stays readable, marked as no longer to be relied on.',
    createLabel: 'Publish',
    saved: 'Document saved',
    deleted: 'Document deleted',
    scanSaved:
      'This PDF has no text of its own. Its scanned pages can be searched once the server has read them.',
    reading: {
      waiting: 'Waiting for its text to be read',
      label: 'Reading scans',
      progress: (done: number, pages: number): string =>
        `Reading scans: ${done} of ${counted(pages, 'page')}`,
      failed: 'Its text could not be read. The server tries again each day.',
      failedPages: (pages: number[]): string =>
        `${pages.length > 10 ? counted(pages.length, 'page') : `${pages.length === 1 ? 'Page' : 'Pages'} ${pages.join(', ')}`} could not be read. To try again, upload a new scan as a new version.`,
    },
    deleteTitle: 'Delete this document?',
    deleteMessage:
      'It leaves the library and links to it stop working. Saved copies stay on phones, marked as withdrawn.',
  },
};
