export const recovery = {
  title: 'Your data could not be opened',
  unreadable:
    'The phone’s storage did not answer. Nothing has been changed. Try again, or restart your phone.',
  corrupt:
    'Part of the stored data is damaged. Nothing has been changed. Save what is readable as a backup file, reset, and then restore that file.',
  newerFormat:
    'This data was saved by a newer version of Tallyjar. Update the app to open it. Nothing has been changed.',
  exportBackup: 'Save readable data as a backup',
  exportRaw: 'Export raw data',
  exportFailed: 'Nothing could be exported. Try again.',
  reset: 'Reset this phone’s data',
  resetTitle: 'Erase everything on this phone?',
  resetMessage:
    'This can’t be undone. Backup files and your cloud backup are not touched.',
  resetConfirm: 'Erase',
  writeFailed:
    'Your latest changes are not saved yet. Free up storage and keep Tallyjar open.',
  eraseFailed:
    'The data could not be erased. Restart your phone and try again.',
  missingRecord: {
    title: 'This is no longer here',
    message: 'It was deleted, perhaps on another phone.',
  },
  crashTitle: 'Something went wrong',
  crashMessage: 'Everything you saved is still here. Restart to carry on.',
  restart: 'Restart',
};
