/** Display names of the enumerations that several features share. */
export const clinicalTerms = {
  settings: {
    school: 'School',
    hospital: 'Hospital',
    private: 'Private practice',
    snf: 'Skilled nursing',
    telepractice: 'Telepractice',
  },
  domains: {
    articulation: 'Articulation',
    language: 'Language',
    fluency: 'Fluency',
    voice: 'Voice',
    pragmatics: 'Pragmatics',
    literacy: 'Literacy',
    aac: 'AAC',
    swallowing: 'Swallowing',
    cognition: 'Cognition',
    motor_speech: 'Motor speech',
  },
  goalStatuses: {
    not_started: 'Not started',
    in_progress: 'In progress',
    met: 'Met',
    discontinued: 'Discontinued',
  },
  cueLevels: {
    independent: 'Independent',
    minimal: 'Minimal cues',
    moderate: 'Moderate cues',
    maximal: 'Maximal cues',
  },
  /** Completes a sentence such as "Maya scored 80% …". */
  cuePhrases: {
    independent: 'independently',
    minimal: 'with minimal cues',
    moderate: 'with moderate cues',
    maximal: 'with maximal cues',
  },
  attendanceStatuses: {
    attended: 'Attended',
    client_absent: 'Client absent',
    clinician_absent: 'Clinician absent',
    refused: 'Refused',
    cancelled: 'Canceled',
  },
  disorderAreas: {
    speech_sound: 'Speech sounds',
    language: 'Language',
    fluency: 'Fluency',
    voice: 'Voice',
    swallowing: 'Swallowing',
  },
  ageInYears: (years: number): string => `${years} y`,
  trialRatio: (correct: number, trialCount: number): string =>
    `${correct} of ${trialCount}`,
};
