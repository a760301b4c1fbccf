import { GUIDE_TITLE } from '@content/recipes/guide';

import { html, type Html } from '@/domain/html/html';
import { LOBE_ANGLES, LOBE_PATH, LOGO_VIEW_BOX } from '@/theme/logoShape';

import { getPageNumber } from './pageNumbers';

export function renderLogo(): Html {
  const lobes = LOBE_ANGLES.map(
    (angle) => html`<path d="${LOBE_PATH}" transform="rotate(${angle})" />`,
  );
  return html`<svg class="logo" viewBox="${LOGO_VIEW_BOX}" aria-hidden="true">${lobes}</svg>`;
}

/** A numbered page whose footer links to the contents. */
export function renderPage(pageId: string, className: string, content: Html): Html {
  return html`<div id="${pageId}" class="page ${className}">
    <div class="content">${content}</div>
    <footer>
      ${renderLogo()} <a href="#contents">${GUIDE_TITLE}</a> <b>${getPageNumber(pageId)}</b>
    </footer>
  </div>`;
}

/** A link to a page: its title, then its number. */
export function renderPageLink(pageId: string, title: string): Html {
  return html`<a href="#${pageId}">${title}&nbsp;<b>${getPageNumber(pageId)}</b></a>`;
}
