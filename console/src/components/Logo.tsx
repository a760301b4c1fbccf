import type { ReactElement } from 'react';

import { LOBE_ANGLES, LOBE_PATH, LOGO_VIEW_BOX } from '../../../app/src/theme/logoShape';

export function Logo({ className }: { className: string }): ReactElement {
  return (
    <svg viewBox={LOGO_VIEW_BOX} fill="currentColor" aria-hidden className={className}>
      {LOBE_ANGLES.map((angle) => (
        <path key={angle} d={LOBE_PATH} transform={`rotate(${angle})`} />
      ))}
    </svg>
  );
}
