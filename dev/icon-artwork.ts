// Ridgelink's mark on a 1024-unit square: two masts on a ridge, with a radio link between them.

import { lightPalette } from '@/core/theme/palettes';

/** Both ridges run past the square, so that a scaled-down mark still reaches its edges. */
const FAR_RIDGE_PATH =
  'M-400 760 L-60 610 L120 720 L400 640 L530 520 L660 660 L860 760 L1100 640 L1424 780 V1424 H-400 Z';
const NEAR_RIDGE_PATH =
  'M-400 900 L-40 830 L240 560 L370 700 L430 668 L610 850 L790 680 L1060 900 L1424 840 V1424 H-400 Z';
/** The shaded east faces of the near ridge's two summits. */
const SHADED_FACES_PATH =
  'M240 560 L370 700 L430 668 L610 850 L900 1140 L560 1424 H420 L250 860 L292 740 Z M790 680 L1060 900 L1424 840 V1424 H1000 L790 900 L818 800 Z';

function drawLink(color: string): string {
  return `
    <g fill="none" stroke="${color}" stroke-linecap="round">
      <path d="M240 572 V400 M790 692 V520" stroke-width="30"/>
      <path d="M240 392 Q580 70 790 516" stroke-width="48" pathLength="7" stroke-dasharray="0 1"/>
    </g>
    <g fill="${color}">
      <circle cx="240" cy="392" r="56"/>
      <circle cx="790" cy="516" r="56"/>
    </g>`;
}

const COLOR_MARK = `
  <path d="${FAR_RIDGE_PATH}" fill="#0A3FAE"/>
  <path d="${NEAR_RIDGE_PATH}" fill="#FFFFFF"/>
  <path d="${SHADED_FACES_PATH}" fill="#C4DAFF"/>
  ${drawLink('#FFFFFF')}`;

const MONOCHROME_MARK = `${drawLink('#000000')}<path d="${NEAR_RIDGE_PATH}"/>`;

const SKY = `
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#0D52D6"/>
    <stop offset="0.35" stop-color="${lightPalette.accent}"/>
    <stop offset="0.8" stop-color="#3DB4F5"/>
  </linearGradient>
  <rect width="1024" height="1024" fill="url(#sky)"/>`;

function createSvg(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${content}</svg>`;
}

/** Android shows only the middle two thirds of an adaptive icon. */
function scaleToAdaptiveMask(content: string): string {
  return `<g transform="translate(512 512) scale(0.62) translate(-512 -512)">${content}</g>`;
}

export const SVG_BY_FILE_NAME = {
  'icon.png': createSvg(SKY + COLOR_MARK),
  'adaptive-icon.png': createSvg(scaleToAdaptiveMask(COLOR_MARK)),
  'monochrome-icon.png': createSvg(scaleToAdaptiveMask(MONOCHROME_MARK)),
  // A disc, because Android masks the splash icon with a circle.
  'splash-icon.png': createSvg(`
    <clipPath id="disc"><circle cx="512" cy="512" r="512"/></clipPath>
    <g clip-path="url(#disc)">${SKY}${COLOR_MARK}</g>`),
};
