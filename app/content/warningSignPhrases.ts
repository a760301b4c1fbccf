import type { LocalDate } from '@/domain/dates/localDate';

/** The date of a clinician's sign-off on these rules and the advice they trigger, or null. */
export const CHAT_ADVICE_REVIEWED_ON: LocalDate | null = null;

export const CHAT_EMERGENCY_ADVICE = {
  title: 'This may need help now',
  body: 'Don’t wait for a reply here. Call your emergency number or go to an emergency department.',
} as const;

/**
 * What makes chat show emergency advice. A rule matches a sentence that matches all its patterns.
 * Negations such as "no black stools" match too: the advice never blocks a message.
 */
export const WARNING_SIGN_RULES: readonly (readonly RegExp[])[] = [
  // Vomiting blood. "Blood test" and similar phrases are not bleeding.
  [
    /\b(vomm?it\w*|puk\w+|sp[ia]t(ting)?|(thr[eo]w\w*|cough\w*|brought|bring\w*) up|(been|being|was|my) sick)\b/,
    /\b(bloody?\b(?! (test|pressure|sugar|glucose|result|work|count))|coffee.?ground|bright red)/,
  ],
  [/\bha?ematemesis\b/],
  // Black or bloody stools.
  [
    /\b(stools?|poo(s|ed|ing)?|poop\w*|fa?eces|bowel (movement|motion)s?|diarrho?ea)\b/,
    /\b(black\w*|dark|tar|tarry|bloody?\b(?! (test|pressure|sugar|glucose|result|work|count)))\b/,
  ],
  [/\bmela?ena\b/],
  [/\bbleed\w*/, /\b(bottom|bum|rectum|rectal|back passage)\b/],
  // Confusion.
  [/\bconfus(ed|ion)\b(?! (about|by|over|as to)\b)/],
  [
    /\b(disorient\w+|drowsy|very sleepy|unconscious|seizures?|(hard|difficult) to wake|can'?t wake)\b/,
  ],
  // Yellow skin or eyes.
  [/\byellow\w*/, /\b(skin|eyes?|face|look\w*|turn\w*|gone|going)\b/],
  [/\bjaundice/],
  // An overdose.
  [/\bover.?dos\w+/],
  [
    /\b(too (many|much)|whole (pack\w*|box|bottle)|(took|taken|swallowed) \d\d(?! ?mg))\b/,
    /\b(pills|tablets|paracetamol|acetaminophen|tylenol|medic\w+|painkillers?)\b/,
  ],
  // Self-harm.
  [/\b(suicid\w+|self.?harm\w*|(want to|wanna) die|better off dead)\b/],
  [/\b(don'?t|do not) (want to|wanna) (live|be alive|be here)\b/],
  [/\b(kill|harm|hurt|cut)\w* myself\b/],
  [/\b(end|ending|take|taking) (my (own )?life|it all)\b/],
];
