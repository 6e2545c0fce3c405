let scale: number | undefined;

/** React Native for Web sets sizes in pixels, which would ignore the browser's text size. */
export const ownTextScale = () =>
  (scale ??= parseFloat(getComputedStyle(document.documentElement).fontSize) / 16);
