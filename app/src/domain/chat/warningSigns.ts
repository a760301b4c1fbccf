import { WARNING_SIGN_RULES } from '@content/warningSignPhrases';

export function mentionsWarningSign(text: string): boolean {
  const sentences = text
    .toLowerCase()
    .replace(/’/g, "'")
    .split(/[.!?]\s/);
  return sentences.some((sentence) =>
    WARNING_SIGN_RULES.some((patterns) => patterns.every((pattern) => pattern.test(sentence))),
  );
}
