import { WARNING_SIGN_RULES } from '@content/warningSignPhrases';

/** A sentence that refers back stays joined to the previous one: "I threw up. It was bloody." */
const SENTENCE_BOUNDARY = /[.!?] (?!(?:it|its|they|theyre|there|theres|some|lots)\b)/;

export function mentionsWarningSign(text: string): boolean {
  const sentences = text
    .toLowerCase()
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .split(SENTENCE_BOUNDARY);
  return sentences.some((sentence) =>
    WARNING_SIGN_RULES.some((patterns) => patterns.every((pattern) => pattern.test(sentence))),
  );
}
