import { cn } from '@heroui/react';
import type { ReactElement } from 'react';

import { TONE_CLASSES, type Tone } from './tones';

const AVATAR_TONES: Tone[] = ['blue', 'orange', 'violet', 'brown', 'pink', 'success'];

/** Shows the start of the pseudonym's last word, in a color derived from that word. */
export function PatientAvatar({
  name,
  className,
}: {
  name: string;
  className?: string;
}): ReactElement {
  const lastWord = name.slice(name.lastIndexOf(' ') + 1);
  const checksum = Array.from(lastWord).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  const tone = AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'accent';
  return (
    <span
      aria-hidden
      className={cn(
        'grid size-11 shrink-0 place-items-center rounded-2xl text-[14px] font-bold',
        TONE_CLASSES[tone],
        className,
      )}
    >
      {lastWord.slice(0, 2)}
    </span>
  );
}
