import {z} from 'zod';

export const REFERENCE_CATEGORIES = [
  'articulation',
  'dysphagia',
  'voice',
  'aac',
  'fluency',
] as const;

const textSchema = z.string().min(1);
const colorSchema = z.string().regex(/^#[0-9A-F]{6}$/);

const ipaSoundSchema = z.strictObject({
  symbol: textSchema,
  word: textSchema,
  isVoiceless: z.boolean().optional(),
});

const figureSchema = z.discriminatedUnion('type', [
  z.strictObject({
    type: z.literal('acquisition'),
    consonants: z.array(
      z.strictObject({
        symbol: textSchema,
        meanAgeMonths: z.number(),
        sdMonths: z.number(),
      }),
    ),
  }),
  z.strictObject({
    type: z.literal('ipaGrid'),
    columns: z.array(z.strictObject({name: textSchema, shortName: textSchema})),
    rows: z.array(
      z.strictObject({
        name: textSchema,
        cells: z.array(z.array(ipaSoundSchema)),
      }),
    ),
  }),
  z.strictObject({
    type: z.literal('iddsi'),
    levels: z.array(
      z.strictObject({
        level: z.int().min(0).max(7),
        name: textSchema,
        colorName: textSchema,
        /** Part of the standard, so it is the same in both themes. */
        color: colorSchema,
        numeralColor: colorSchema,
        description: textSchema,
      }),
    ),
  }),
  z.strictObject({
    type: z.literal('checklist'),
    groups: z.array(
      z.strictObject({
        title: textSchema,
        items: z.array(
          z.strictObject({label: textSchema, detail: textSchema.optional()}),
        ),
      }),
    ),
  }),
  z.strictObject({type: z.literal('wordList'), words: z.array(textSchema)}),
]);

export const referenceTopicSchema = z.strictObject({
  id: textSchema,
  category: z.enum(REFERENCE_CATEGORIES),
  title: textSchema,
  summary: textSchema,
  /** A Material Design icon name. */
  icon: textSchema,
  tags: z.array(textSchema).min(1),
  /** Listed on the Library tab. */
  isFeatured: z.boolean().optional(),
  /** Sections that each start with a level-2 heading. */
  bodyMarkdown: z.string().startsWith('## '),
  /** Keyed by the heading of the section that the figure ends. */
  figures: z.record(textSchema, figureSchema).optional(),
  billingCodes: z.array(textSchema).optional(),
  sourceIds: z.array(textSchema).min(1),
});

export type ReferenceTopic = z.infer<typeof referenceTopicSchema>;
export type ReferenceCategory = (typeof REFERENCE_CATEGORIES)[number];
export type IpaSound = z.infer<typeof ipaSoundSchema>;
export type TopicFigure = z.infer<typeof figureSchema>;
export type FigureProps<Type extends TopicFigure['type']> = {
  figure: Extract<TopicFigure, {type: Type}>;
};

export interface TopicSection {
  heading: string;
  markdown: string;
  figure?: TopicFigure;
}

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

export interface TopicMatch {
  topic: ReferenceTopic;
  title: TextSegment[];
  excerpt: TextSegment[];
}

interface TopicSearchResult {
  /** The best matches, up to `limit`. */
  matches: TopicMatch[];
  totalCount: number;
}

export type SearchTopics = (query: string, limit?: number) => TopicSearchResult;
