import {indexById} from '@helpers/collections';
import {getTreatmentMinutes} from '@modules/billing';
import type {GoalDomain} from '@modules/goals';
import type {Session} from '@modules/sessions';
import {
  buildClient,
  buildGoal,
  buildSessionRecord,
} from '../../support/factories';

const client = buildClient();

/** A 30-minute session with one trial on a goal of each domain. */
function getMinutes(domains: GoalDomain[], fields: Partial<Session> = {}) {
  const goals = domains.map(domain => buildGoal(client, {domain}));
  const targets = goals.map(goal => ({goalId: goal.id, correct: 1}));
  return getTreatmentMinutes(
    buildSessionRecord(client, targets, fields),
    indexById(goals),
  );
}

describe('getTreatmentMinutes', () => {
  it('prefills the session length when one area was treated', () => {
    expect(getMinutes(['articulation', 'articulation'])).toEqual({
      speech_sound: 30,
    });
  });

  it.each<[GoalDomain[]]>([
    [[]],
    [['articulation', 'language']],
    [['pragmatics']],
    [['language', 'literacy']],
  ])('prefills nothing for the domains %j', domains => {
    expect(getMinutes(domains)).toEqual({});
  });

  it('ignores a target without trials', () => {
    const voiceGoal = buildGoal(client, {domain: 'voice'});
    const languageGoal = buildGoal(client, {domain: 'language'});
    const record = buildSessionRecord(client, [
      {goalId: voiceGoal.id, incorrect: 1},
      {goalId: languageGoal.id},
    ]);

    expect(
      getTreatmentMinutes(record, indexById([voiceGoal, languageGoal])),
    ).toEqual({voice: 30});
  });

  it('returns the entered minutes without the areas at 0', () => {
    expect(
      getMinutes(['voice'], {minutesByDisorderArea: {voice: 0, language: 20}}),
    ).toEqual({language: 20});
  });

  it('does not restore a prefill that was cleared', () => {
    expect(getMinutes(['voice'], {minutesByDisorderArea: {voice: 0}})).toEqual(
      {},
    );
  });

  it('returns nothing when the entered minutes exceed durationSec', () => {
    expect(getMinutes(['voice'], {minutesByDisorderArea: {voice: 31}})).toEqual(
      {},
    );
  });

  it('returns nothing for a missed session', () => {
    expect(getMinutes(['voice'], {attendanceStatus: 'refused'})).toEqual({});
  });
});
