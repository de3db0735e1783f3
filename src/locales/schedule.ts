import {formatCount} from './plural';

export const scheduleStrings = {
  title: 'Schedule',
  subtitle: 'Repeats every week',
  /** Indexed like `Date.getDay()`. */
  weekdays: [
    'Sunday',
    'Monday',
    'Tuesday',
    'Wednesday',
    'Thursday',
    'Friday',
    'Saturday',
  ],
  groupSize: (clientCount: number): string => `Group of ${clientCount}`,
  sessionCount: (count: number): string => formatCount(count, 'session'),
  showAll: (count: number): string => `Show all ${count}`,

  today: 'Today',
  todayHint: 'Tap a name to log an absence',
  nothingToday: 'Nothing is scheduled today.',
  noSchedule:
    'Add your weekly sessions once, then start each one from here in one tap.',
  start: 'Start',
  startEntry: (title: string, time: string): string =>
    `Start, ${title}, ${time}`,
  statuses: {
    inProgress: 'In progress',
    done: 'Done',
    partlyDone: 'Partly done',
    missed: 'Missed',
  },
  memberSeen: (name: string): string => `${name} seen`,
  memberMissed: (name: string): string => `${name} missed`,
  attendance: 'Attendance',
  absent: 'Absent',
  markAbsent: (name: string): string => `Absent, ${name}`,
  otherReason: (name: string): string => `Missed for another reason, ${name}`,
  groupMissed: 'The whole group missed it',
  restMissed: 'The rest missed it',
  missedDay: 'Cancel the rest of today',
  missedDaySubtitle: (count: number): string =>
    `${count} sessions not yet held today`,

  makeUpsTitle: 'Not made up',
  makeUpsSubtitle: (dayCount: number): string =>
    `Missed in the last ${dayCount} days`,
  showMore: (hiddenCount: number): string => `Show more (${hiddenCount})`,

  add: 'Add to schedule',
  emptyTitle: 'Plan your week',
  emptyMessage:
    'Add the individuals and groups you see every week. Each day’s sessions then wait on Home.',
  emptyDayTitle: (weekday: string): string => `Nothing on ${weekday}s`,
  emptyDayMessage: 'Add an individual or a group to this day.',
  overlaps: 'Overlaps',
  allDischarged: 'Discharged, so not shown on Home',
  entryOptions: (title: string, time: string): string =>
    `More options, ${title}, ${time}`,
  startNow: 'Start session now',
  remove: 'Remove from schedule',
  removed: 'Removed from the schedule',

  saved: (weekdays: string, time: string): string =>
    `Saved for ${weekdays} at ${time}`,
  editTitle: 'Edit schedule',
  clients: 'Client or group',
  chooseClients: 'Choose clients',
  clientsRequired: 'Choose at least one client.',
  days: 'Days',
  daysRequired: 'Choose at least one day.',
  startTime: 'Start time',
  minutes: 'Minutes',
  invalidMinutes: (maximum: number): string =>
    `Enter a whole number from 1 to ${maximum}.`,
  overlapTitle: 'This overlaps another session',
  overlapMessage: (weekday: string, time: string, title: string): string =>
    `${weekday} at ${time}: ${title}. You can still save it.`,
};
