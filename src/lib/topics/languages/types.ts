export type WordForm = 'plain' | 'plural' | 'past' | 'gerund';

export interface Word {
  /** As it was typed, in lower case. */
  text: string;
  /** Without accents. */
  key: string;
  /** A hyphen joins it to the word before. */
  isJoined: boolean;
  /** It comes first in the name, or after a comma, a bracket or an "of". */
  opensClause: boolean;
  afterArticle: boolean;
}

/** What is known of a language's words apart from their meaning. All of them are folded. */
export interface Morphology {
  /** Whether a phrase's main noun comes before its modifiers. */
  headFirst: boolean;
  articles: ReadonlySet<string>;
  /** Prepositions and conjunctions, which end the phrase before them. */
  links: ReadonlySet<string>;
  /** Words that say when or how, and nothing about what is measured. */
  fillers: ReadonlySet<string>;
  formOf(word: Word): WordForm;
  /** The dictionary forms that a word could have, likeliest first. */
  basesOf(word: Word, form: WordForm): string[];
  /** Whether a name that starts with this word tells someone to do something. */
  isVerb(key: string): boolean;
  /** How an unknown word is tracked, by its ending. */
  endings: [ending: RegExp, metrics: string][];
}
