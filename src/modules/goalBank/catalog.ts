// Load this file only with import(); see useGoalTemplates.
import aac from '@assets/goalTemplates/aac.json';
import articulation from '@assets/goalTemplates/articulation.json';
import cognition from '@assets/goalTemplates/cognition.json';
import fluency from '@assets/goalTemplates/fluency.json';
import language from '@assets/goalTemplates/language.json';
import literacy from '@assets/goalTemplates/literacy.json';
import motorSpeech from '@assets/goalTemplates/motorSpeech.json';
import pragmatics from '@assets/goalTemplates/pragmatics.json';
import swallowing from '@assets/goalTemplates/swallowing.json';
import voice from '@assets/goalTemplates/voice.json';
import {goalTemplateSchema, type GoalTemplate} from './types';

export const GOAL_TEMPLATES: GoalTemplate[] = goalTemplateSchema
  .array()
  .parse([
    ...articulation,
    ...language,
    ...fluency,
    ...voice,
    ...pragmatics,
    ...literacy,
    ...aac,
    ...swallowing,
    ...cognition,
    ...motorSpeech,
  ]);
