// Text is sized in rem, so the browser's own font size plays the part of the phone's.
export const BROWSER_TEXT_SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const useTextScale = () => BROWSER_TEXT_SCALE;
