export default {
  plain: {
    profileDeleted: 'This profile has been deleted.',
    newerDatabase: 'These records were saved by a newer version of HACCP Log. Update the app to open them.',
    recordsLost: 'The records on this device are damaged. Close the app and open it again to see what to do.',
    deviceFull: 'This device is full. Free some space, then try again.',
    insecureAddress: 'A browser keeps records only for an https address, or on localhost.',
    openInAnotherTab: 'HACCP Log is already open in another tab. Close that tab, then try again.',
    dayHasReadings: 'Food was measured on this day, so it cannot be marked Closed.',
    wrongClockForTimes:
      "This phone's clock is wrong. Set the right date and time before you change check times.",
    notText: 'Write this as text',
    notAddress: 'Write the address like name@example.com',
  },
  empty: {
    profileName: 'Enter the profile name',
    userName: 'Enter the name',
    label: 'Enter the label',
    group: 'Enter the group name',
    ask: 'Enter the question',
    note: 'Enter the note',
  },
  tooLong: {
    profileName: 'Shorten the profile name to {{most}} characters',
    location: 'Shorten the location to {{most}} characters',
    userName: 'Shorten the name to {{most}} characters',
    label: 'Shorten the label to {{most}} characters',
    group: 'Shorten the group name to {{most}} characters',
    ask: 'Shorten the question to {{most}} characters',
    answer: 'Shorten the answer to {{most}} characters',
    note: 'Shorten the note to {{most}} characters',
    email: 'Shorten the address to {{most}} characters',
  },
  tooManyAddresses:
    'A profile holds up to {{most}} addresses. Remove an address in the profile editor first.',
  fault: {
    crashed: 'Something went wrong',
    notOpened: 'Could not open the records',
    notRead: 'Could not read the records',
    nothingLost: 'Nothing has been changed or removed.',
  },
  lost: {
    damaged: {
      title: 'The records are damaged',
      text: 'The app cannot read some or all of the records on this device. First try to open the records, and save a backup file or export what you can. Then start again, and restore from a backup file or your backup server.',
    },
    emptied: {
      title: 'The records are gone',
      text: 'This device had readings, and now has none. The system removed the records, or their file was damaged. Start again, then restore from a backup file or your backup server.',
    },
    startAgain: 'Start again',
    tryToOpen: 'Try to open the records',
    failed: 'That did not work',
    symptom: 'SQLite reports: {{symptom}}',
    confirm: {
      title: 'Start with no records?',
      text: 'The app keeps the damaged file, in place of any older damaged file, and does not open it again. In Settings you can save the file for repair.',
      button: 'Start empty',
    },
  },
} as const;
