const DEFAULT_WIDTH = 390;
const DEFAULT_LANGUAGE = 'en';

/** Heights of the phones that have these widths. */
const HEIGHT_BY_WIDTH = { 320: 568, 390: 844, 430: 932 };

const width = Number(process.env.E2E_WIDTH ?? DEFAULT_WIDTH);

export const VIEWPORT = { width, height: HEIGHT_BY_WIDTH[width] ?? HEIGHT_BY_WIDTH[DEFAULT_WIDTH] };
export const LANGUAGE = process.env.E2E_LANGUAGE ?? DEFAULT_LANGUAGE;
export const APP_URL = process.env.E2E_APP_URL;

export const SCREENSHOT_DIRECTORY =
  width === DEFAULT_WIDTH && LANGUAGE === DEFAULT_LANGUAGE
    ? 'screenshots'
    : `screenshots/${LANGUAGE}-${width}`;
