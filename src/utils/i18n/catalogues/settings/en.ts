export const en = {
  title: 'Settings',
  language: 'Language',
  system: 'System language',
  unit: 'Unit',
  defaultPalette: 'Default palette',
  defaultEmissivity: 'Default emissivity',
  deleteAfterUpload: 'Delete local copy after upload',
  deleteAfterUploadHint: 'Removes only the PDF. The report and its captures stay.',
  privacyTitle: 'What leaves the phone',
  privacy:
    'Only what you share or upload. An upload sends the report’s PDF and this install’s random key to the report server, where it stays until you delete the report. There are no accounts and no analytics.',
  noBackup: 'Captures are not backed up. Uninstalling Kelvmark deletes them.',
  version: 'Kelvmark, version {{version}}',
} as const;
