export const photos = {
  label: 'Photos',
  add: 'Add photo',
  sheetTitle: 'Add a photo',
  camera: 'Camera',
  gallery: 'Gallery',
  view: 'View',
  remove: 'Remove',
  preparing: 'Preparing photos',
  numbered: (number: number, count: number): string =>
    `Photo ${number} of ${count}`,
  previous: 'Previous photo',
  next: 'Next photo',
  unavailable: 'Not on this phone',
  unavailableHint: 'It loads when you have a connection.',
  unavailableLabel: (label: string): string => `${label}, not on this phone`,
  denied: {
    camera: {
      title: 'No access to the camera',
      message:
        'Allow the camera in the settings to take photos. You can go on without them.',
    },
    library: {
      title: 'No access to your photos',
      message:
        'Allow photos in the settings to attach them. You can go on without them.',
    },
  },
  openSettings: 'Open settings',
  notOpened: {
    camera: 'The camera could not be opened. You can go on without photos.',
    library:
      'That photo could not be opened. Choose another, or go on without it.',
  },
  notAttached: (count: number): string =>
    `${count === 1 ? 'A photo' : `${count} photos`} could not be attached. The file may be damaged or in a format that this device cannot read, or the storage may be full.`,
  tooMany: (most: number): string =>
    `Only ${most} photos fit, so the rest were left out.`,
};
