import { Resvg } from '@resvg/resvg-js';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { LOBE_ANGLES, LOBE_PATH, LOGO_VIEW_BOX } from '../src/theme/logoShape';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets');

const GRADIENT_BACKGROUND = `
  <linearGradient id="background" x2="1" y2="1">
    <stop stop-color="#0E8069"/><stop offset="1" stop-color="#07473D"/>
  </linearGradient>
  <rect width="100" height="100" fill="url(#background)"/>`;

interface IconSpecification {
  fileName: string;
  pixelSize: number;
  /** The logo's width as a percentage of the image's width. */
  logoPercent: number;
  color: string;
  background?: string;
}

const ICONS: IconSpecification[] = [
  {
    fileName: 'icon.png',
    pixelSize: 1024,
    logoPercent: 66,
    color: '#8FF0D2',
    background: GRADIENT_BACKGROUND,
  },
  // Android masks an adaptive icon to the central 61%.
  { fileName: 'adaptive-icon.png', pixelSize: 1024, logoPercent: 48, color: '#8FF0D2' },
  { fileName: 'notification-icon.png', pixelSize: 96, logoPercent: 92, color: '#FFFFFF' },
  { fileName: 'splash-light.png', pixelSize: 640, logoPercent: 70, color: '#0A6B59' },
  { fileName: 'splash-dark.png', pixelSize: 640, logoPercent: 70, color: '#52D9B5' },
];

function createSvg({ logoPercent, color, background = '' }: IconSpecification): string {
  const offset = (100 - logoPercent) / 2;
  const lobes = LOBE_ANGLES.map((angle) => `<path d="${LOBE_PATH}" transform="rotate(${angle})"/>`);
  return `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
      ${background}
      <svg x="${offset}" y="${offset}" width="${logoPercent}" height="${logoPercent}"
           viewBox="${LOGO_VIEW_BOX}" fill="${color}">${lobes.join('')}</svg>
    </svg>`;
}

for (const icon of ICONS) {
  const image = new Resvg(createSvg(icon), { fitTo: { mode: 'width', value: icon.pixelSize } });
  writeFileSync(path.join(OUTPUT_DIRECTORY, icon.fileName), image.render().asPng());
}
