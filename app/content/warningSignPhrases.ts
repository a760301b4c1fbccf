import type { LocalDate } from '@/domain/dates/localDate';

/** The date of a clinician's sign-off on these rules and the advice they trigger, or null. */
export const CHAT_ADVICE_REVIEWED_ON: LocalDate | null = null;

/**
 * What makes chat show emergency advice. A rule matches a sentence that matches all its patterns.
 * Negations such as "no black stools" match too: the advice never blocks a message.
 */
export const WARNING_SIGN_RULES: readonly (readonly RegExp[])[] = [
  // Vomiting blood. "Blood test" and similar phrases are not bleeding.
  [
    /\b(vomit\w*|puk\w+|(thr[eo]w\w*|cough\w*|brought|bring\w*) up|(been|being|was|my) sick)\b/,
    /\b(bloody?\b(?! (test|pressure|sugar|glucose|result|work|count))|coffee.?ground)/,
  ],
  [/\bha?ematemesis\b/],
  // Black or bloody stools.
  [
    /\b(stools?|poos?|poop\w*|fa?eces|bowel (movement|motion)s?|diarrho?ea)\b/,
    /\b(black\w*|tar|tarry|bloody?\b(?! (test|pressure|sugar|glucose|result|work|count)))\b/,
  ],
  [/\bmela?ena\b/],
  // Confusion.
  [/\bconfus(ed|ion)\b(?! (about|by|over|as to)\b)/],
  [/\b(disorient\w+|drowsy|unconscious|seizures?|(hard|difficult) to wake|can'?t wake)\b/],
  // Yellow skin or eyes.
  [/\byellow\w*/, /\b(skin|eyes?|face|look\w*|turn\w*|gone|going)\b/],
  [/\bjaundice/],
  // An overdose.
  [/\bover.?dos\w+/],
  [
    /\btoo (many|much)\b/,
    /\b(pills|tablets|paracetamol|acetaminophen|tylenol|medic\w+|painkillers?)\b/,
  ],
  // Self-harm.
  [/\b(suicid\w+|self.?harm\w*|want to die|better off dead)\b/],
  [/\b(kill|harm|hurt|cut)\w* myself\b/],
  [/\b(end|ending|take|taking) (my (own )?life|it all)\b/],
];
