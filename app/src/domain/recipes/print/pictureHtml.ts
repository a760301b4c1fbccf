import { html, type Html } from '../../html/html';
import { drawPicture, PICTURE_VIEW_BOX, type Picture } from '../picture/picture';

export function renderPicture(picture: Picture): Html {
  const paths = drawPicture(picture).map(
    ({ d, fill, stroke = 'none', strokeWidth = 0, transform = '' }) =>
      html`<path
        d="${d}"
        fill="${fill}"
        stroke="${stroke}"
        stroke-width="${strokeWidth}"
        transform="${transform}"
      />`,
  );
  return html`<svg
    class="picture"
    viewBox="${PICTURE_VIEW_BOX}"
    stroke-linecap="round"
    stroke-linejoin="round"
    aria-hidden="true"
  >
    ${paths}
  </svg>`;
}
