import { z } from 'zod';

/** One text of a screen. A new `key` is another text; a new `source` is the same text, edited. */
export type MarkupBlock = {
  key: string;
  source: string;
  look: 'card' | 'instructions' | 'plain';
  heading?: string;
  /** Shows the preamble and this many questions. All of them when left out. */
  visibleQuestions?: number;
  /** Marks where the questions split, for the editor's preview. */
  showSplits?: boolean;
};

const reportSchema = z.object({
  problems: z.array(z.object({ line: z.number(), message: z.string() })),
  /** The labels of the top-level numbered questions, in order. */
  questions: z.array(z.string()),
  figureIds: z.array(z.string()),
  formulaCount: z.number(),
});

export type MarkupReport = z.infer<typeof reportSchema>;
export type MarkupProblem = MarkupReport['problems'][number];

export type FigureState = { dataUri: string } | 'loading' | 'offline' | 'missing';

/** The page's own words, in the app's language. */
export type PageTexts = Record<'enlarge' | 'loading' | 'offline' | 'missing' | 'question', string>;

export type PageContent = { blocks: MarkupBlock[]; fontScale: number; texts: PageTexts };

/** From the app to the page, as JSON. */
export type AppMessage =
  | { type: 'show'; revision: number; content: PageContent }
  | { type: 'prepare'; sources: string[] }
  | { type: 'figures'; figures: Record<string, FigureState> };

const pageMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({
    type: z.literal('drawn'),
    revision: z.number(),
    height: z.number(),
    reports: z.record(z.string(), reportSchema),
  }),
  z.object({ type: z.literal('resized'), height: z.number() }),
  z.object({ type: z.literal('link'), url: z.string().regex(/^https:\/\//i) }),
  z.object({
    type: z.literal('enlarge'),
    uri: z.string().regex(/^(https:\/\/|data:image\/)/i),
    caption: z.string(),
  }),
]);

/** From the page to the app, as JSON. */
export type PageMessage = z.infer<typeof pageMessageSchema>;

/** The page shows what other people wrote, so the app acts only on messages that it knows. */
export function readPageMessage(json: string): PageMessage | undefined {
  try {
    return pageMessageSchema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
