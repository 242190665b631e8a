import type englishCatalogue from './catalogues/en.json';

type MessagePaths<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string[]
    ? `${Key}.${number}`
    : Node[Key] extends string | { other: string }
      ? Key
      : `${Key}.${MessagePaths<Node[Key]>}`;
}[keyof Node & string];

/** The dotted path of a message in the English catalogue. */
export type MessageKey = MessagePaths<typeof englishCatalogue>;

/** Placeholder values. Numbers are formatted for the language, and `count` also selects the plural form. */
export type MessageValues = Record<string, string | number>;

export type FormatMessage = (key: MessageKey, values?: MessageValues) => string;
