export const en = {
  password: {
    title: 'Change password',
    current: 'Current password',
    currentHint: 'Leave it empty if you have none, or have just signed in with a code.',
    notice:
      'A new password signs you out on your other devices. If you have forgotten the current one, sign out and choose “Forgot password?”.',
  },
  inventory: {
    records: { title: 'Trips, expenses and favourites', format: 'With your profile and vehicles, as JSON' },
    tracks: { title: 'Routes', format: 'One GPX file for each recorded trip' },
    receipts: { title: 'Receipts', format: 'The photos, as JPEG' },
    reports: { title: 'Sent reports', format: 'PDF and CSV, as they were sent' },
  },
  export: {
    title: 'Export all data',
    heading: 'Everything in one zip file',
    message: 'The file shows where you have driven, so keep it somewhere safe.',
    submit: 'Export and share',
    incomplete_one: '{{count}} change could not be synced, and will be missing from the export.',
    incomplete_other: '{{count}} changes could not be synced, and will be missing from the export.',
    showFailed: 'Show and fix',
  },
  deletion: {
    title: 'Delete account',
    heading: 'This deletes everything',
    message:
      'All your trips, routes, receipts and reports are deleted at once, from the server and from this phone. Reports that you have sent stay with their recipients.',
    exportFirst: 'Export your data first',
    exportReason: 'You may need it as documentation later.',
    acknowledge: 'I understand that this cannot be undone',
    submit: 'Delete my account',
    confirmTitle: 'Delete for good?',
    confirmMessage: 'The account {{email}} and its whole logbook will be gone.',
    confirm: 'Delete for good',
  },
};
