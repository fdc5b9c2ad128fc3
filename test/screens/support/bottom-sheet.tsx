// The library's own mock shows every sheet at once. This one shows a sheet only while it is presented.
import { useImperativeHandle, useState } from 'react';

export { ScrollView as BottomSheetScrollView, TextInput as BottomSheetTextInput } from 'react-native';

export const BottomSheetModalProvider = ({ children }) => children;

export function BottomSheetModal({ ref, children }) {
  const [open, setOpen] = useState(false);
  useImperativeHandle(ref, () => ({ present: () => setOpen(true), dismiss: () => setOpen(false) }));
  return open ? children : null;
}
