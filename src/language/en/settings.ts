export default {
  title: 'Settings',
  lostOnClose: 'The change is lost when the app closes.',
  unit: 'Temperature unit',
  language: {
    title: 'Language',
    ofPhone: 'Same as the phone',
    ofSettings: 'Same as Settings',
    forName: 'Language for {{name}}',
    overridden: '{{chosen}}. The chosen user has another language.',
  },
  measuring: 'Measuring',
  pairedProbe: 'Paired probe',
  noProbe: 'Not paired',
  window: {
    title: 'Stability window',
    value_one: 'Steady for {{count, number}} second',
    value_other: 'Steady for {{count, number}} seconds',
  },
  tolerance: { title: 'Stability tolerance', value: 'Within ±{{difference}}' },
  decrease: 'Decrease {{setting}}',
  increase: 'Increase {{setting}}',
  skipNotes: { title: 'Skip notes on a pass', detail: 'A fail still asks for a corrective action' },
  reminders: {
    title: 'Reminders',
    notAllowed: 'Notifications are not allowed',
    allow: 'Allow',
    allowInBrowser: "Allow notifications in the browser's settings for this site.",
    detail: 'When a check or a cooling reading is due',
    onTime: 'Get reminders on time',
    onTimeDetail: 'Android can be an hour late. Allow “Alarms & reminders” for HACCP Log.',
    onlyWhileOpen: 'In a browser, reminders show only while the app is open.',
  },
  diagnostics: {
    title: 'Diagnostics',
    send: 'Send crash reports',
    detail: 'To Firebase Crashlytics, with no readings, names or addresses. Applies after a restart.',
    unavailable: 'Diagnostics are not set up in this build, so nothing is sent.',
  },
  privacy: {
    title: 'Privacy',
    detail: 'What is stored and sent',
    summary: 'HACCP Log needs no account. It has no ads and does not track you.',
    device: {
      title: 'On this device',
      text: 'The app stores your checklists, readings and notes, the names of staff, and the addresses that you mail results to. Your phone’s own iCloud or Google backup may include them.',
    },
    sending: {
      title: 'What you send',
      text: 'A mail, print, backup file or probe log leaves the app only when you ask. Backup files are not encrypted, and one saved during a restore names your backup account. The probe log holds no person’s name and no item.',
    },
    backup: {
      title: 'Cloud backup',
      text: 'If you sign in, your e-mail address, password and records go to the server that you chose. Whoever runs that server can read the records. They stay there after you sign out.',
    },
    crashes: {
      title: 'Crash reports',
      text: 'They are off unless you turn them on. A report goes to Google’s Firebase Crashlytics. It says where the app failed and on what kind of phone, with a random id. It holds no readings, names or addresses.',
    },
    bluetooth: {
      title: 'Bluetooth',
      text: 'The app uses Bluetooth only to find and read your probe. Android 11 and older ask for Location before any search, but the app never reads your location.',
    },
    deleting: {
      title: 'Deleting your data',
      text: 'Remove the app, or clear the site’s data in a browser. For the copy on a server, ask whoever runs it.',
    },
  },
} as const;
