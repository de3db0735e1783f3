export const aboutStrings = {
  title: 'About and privacy',
  version: (version: string): string => `Version ${version}`,
  privacyHeading: 'Privacy',
  privacy: {
    offline: {
      title: 'Everything stays on this phone',
      subtitle:
        'There is no account, server, advertising or analytics. Tallylark never goes online, and speech is transcribed on the phone.',
    },
    encryption: {
      title: 'Your records are encrypted',
      subtitle:
        'Names, birth dates, diagnoses, goals and notes are encrypted with a key that never leaves this phone. Recordings, session dates and counts rely on the phone’s own encryption, so keep a passcode on it.',
    },
    sharing: {
      title: 'You decide what leaves',
      subtitle:
        'Only what you copy, share or back up. Shared text and spreadsheets aren’t encrypted, and copied text can sync to your other devices. Your keyboard and its dictation follow their own privacy settings.',
    },
    backup: {
      title: 'Backups are up to you',
      subtitle:
        'Your records are left out of iCloud and Google backups. If the phone is lost or the app is deleted, only a Tallylark backup brings them back.',
    },
  },
  sourcesHeading: 'Sources',
  sources: [
    {
      title: 'MLU',
      subtitle: 'Brown (1973); Miller & Chapman (1981); Rice et al. (2010)',
    },
    {title: 'DDK rates', subtitle: 'Fletcher (1972); Icht & Ben-David (2014)'},
    {title: 'Stuttering-like disfluencies', subtitle: 'Ambrose & Yairi (1999)'},
    {
      title: 'Billing codes',
      subtitle:
        'CPT® is a registered trademark of the American Medical Association. Check every code with the payer.',
    },
    {title: 'Library', subtitle: 'Each topic lists its own sources.'},
  ],
  disclaimer:
    'Norms and severity bands are screening guides. They don’t diagnose, and they don’t replace your clinical judgment.',
  licences: 'Open-source licenses',
  licencesDescription: 'The libraries and fonts in Tallylark',
};
