import { logoColors } from '../theme/colors';

/** The app's mark, three parcels on a dark tile, as an SVG document. */
export const LOGO_SVG =
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">' +
  `<rect width="64" height="64" rx="15" fill="${logoColors.tile}"/>` +
  '<g stroke-width="3" stroke-linejoin="round">' +
  `<path d="M14 20l19-4v16l-19 4z" fill="${logoColors.land}" stroke="${logoColors.land}"/>` +
  `<path d="M39.5 14.6L50 12.4v16l-10.5 2.2z" fill="${logoColors.water}" stroke="${logoColors.water}"/>` +
  `<path d="M14 42.6l36-7.6v9l-36 7.6z" fill="${logoColors.base}" stroke="${logoColors.base}"/>` +
  '</g></svg>';
