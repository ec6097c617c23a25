/** react-native-web sets sizes in pixels, which ignore the browser's font size unless it is applied here. */
export const TEXT_SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
