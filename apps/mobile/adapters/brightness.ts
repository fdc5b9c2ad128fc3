import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';
import type { Services } from '../src/services';

let usual: number | null = null;
let queue = Promise.resolve();

/** In turn, or a quick leave and return would take full brightness for the usual one. */
function inTurn(step: () => Promise<void>): void {
  // A phone that refuses still shows the barcode.
  queue = queue.then(step).catch(() => undefined);
}

export const screenBrightness: Services['brightness'] = {
  raise: () =>
    inTurn(async () => {
      usual ??= await Brightness.getBrightnessAsync();
      await Brightness.setBrightnessAsync(1);
    }),
  restore: () =>
    inTurn(async () => {
      if (usual === null) return;
      await (Platform.OS === 'android'
        ? Brightness.restoreSystemBrightnessAsync()
        : Brightness.setBrightnessAsync(usual));
      usual = null;
    }),
};
