/** The range of the WEBP quality setting. */
export const LOWEST_QUALITY = 50;
export const HIGHEST_QUALITY = 100;
