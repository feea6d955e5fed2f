export const backup = {
  title: 'Export and import',
  intro: 'It is left out of cloud backups. Export it now and then, and before you change phones.',
  export: {
    title: 'Export',
    everything: {
      title: 'Everything',
      subtitle: 'One JSON file that Mesura can import',
      fileName: 'mesura',
    },
    diary: { title: 'Food diary', subtitle: 'CSV, for a spreadsheet', fileName: 'mesura-diary' },
    weights: { title: 'Weigh-ins', subtitle: 'CSV, for a spreadsheet', fileName: 'mesura-weight' },
    notice: 'Exports hold your health data and are not encrypted. Keep them somewhere private.',
    failed: "Couldn't export. Free up some storage and try again.",
  },
  import: {
    title: 'Import',
    action: 'Import from a file',
    subtitle: 'Restores an export, without duplicates',
    welcomeAction: 'New phone? Import your diary',
    confirmTitle: 'Import this file?',
    contents:
      'Exported on {{date}}.\nFoods:\u00a0{{entryCount}} · Weigh-ins:\u00a0{{weightCount}} · Fasts:\u00a0{{fastCount}}',
    mergeNotice:
      'What you logged on this phone stays. The file replaces your goals, reminders and preferences.',
    confirm: 'Import',
    done: 'Your data is imported.',
    failed: "Couldn't import that file. Please try again.",
    refused: 'Nothing was imported',
    errors: {
      tooLarge: 'That file is over {{max}} MB, too large to be a Mesura export.',
      notAnExport: "That isn't a Mesura export. Choose the .json file made by Export › Everything.",
      malformedJson:
        'That export is incomplete or was changed. Export it again from your other phone.',
      newerVersion: 'That export comes from a newer Mesura. Update the app, then try again.',
      invalidValue: 'That export has a missing or impossible value at {{path}}.',
    },
  },
  columns: {
    date: 'Date',
    time: 'Time',
    slot: 'Meal',
    dish: 'Dish',
    food: 'Food',
    grams: 'Amount (g)',
  },
};
