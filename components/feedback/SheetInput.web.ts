// BottomSheetTextInput throws in a browser, where no keyboard covers the sheet anyway.
export { TextInput as SheetInput } from 'react-native';
