export const staffRecords = {
  uploading: 'Uploading',
  checking: 'Checking the file',
  picture: {
    choose: 'Choose a picture',
    remove: 'Remove picture',
    notChosen: 'No picture was chosen',
    unreadable:
      'This device cannot read that picture. Choose a JPEG or PNG instead.',
    denied: 'Allow access to your photos in the settings.',
  },
  conflict: {
    changed: {
      title: 'Changed since you opened it',
      message:
        'Your changes are still in the form. Check what has changed, then save again.',
    },
    deleted: {
      title: 'Deleted since you opened it',
      message:
        'What you typed is still in the form. If you save it, it is added as a new record.',
    },
    changedTo: 'It was changed to',
    kept: 'Saving keeps this change.',
    replacedBy: 'Saving replaces that with yours',
    takeTheirs: 'Keep their change',
  },
  values: {
    on: 'Yes',
    off: 'No',
    empty: 'Nothing',
    newFile: 'Another file',
    pickedFile: 'The file that you chose',
    unlisted: 'Another choice',
  },
};
