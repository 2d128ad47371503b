/** In the order in which Help lists them. */
export const HELP_TOPIC_IDS = [
  'monthlyReport',
  'workTravel',
  'tolls',
  'claimContents',
  'taxFreePart',
  'recording',
  'automation',
] as const;

export type HelpArticleId = (typeof HELP_TOPIC_IDS)[number] | 'privacy' | 'credits';

/** Plain text, displayed in the order of the fields. */
export interface HelpSection {
  heading: string;
  paragraphs?: string[];
  bullets?: string[];
  /** A numbered list. */
  steps?: string[];
}

export interface HelpArticle {
  title: string;
  summary: string;
  sections: HelpSection[];
  links?: { label: string; url: string }[];
}
