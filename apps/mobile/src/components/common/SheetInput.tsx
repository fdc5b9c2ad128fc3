// Tells the sheet about the keyboard, so that it rises above it.
export { BottomSheetTextInput as SheetInput } from '@gorhom/bottom-sheet';
