/** How much the app itself must enlarge text. A phone applies the system's text size on its own. */
export const ownTextScale = () => 1;
