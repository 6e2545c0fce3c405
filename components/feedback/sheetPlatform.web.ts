// BottomSheetTextInput throws in a browser, where no keyboard covers the sheet anyway.
export { TextInput as SheetInput } from 'react-native';

// A browser scrolls even a hidden overflow to show a focused field, which would push the sheet out of place.
// A detached sheet leaves the clipping to our frame.
export const SHEET_FRAME = { detached: true, style: { overflow: 'clip' } };
