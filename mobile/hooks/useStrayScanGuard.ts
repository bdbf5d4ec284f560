import { isValidGtin } from '@tallybay/domain';
import { useRef } from 'react';
import type { TextInputProps } from 'react-native';

/** A keyboard scanner types faster than this, and a person does not for several keys in a row. */
export const SCANNER_KEY_INTERVAL_MS = 60;
const MIN_BURST_KEY_COUNT = 4;
const GTIN_LENGTHS = [13, 12, 8];

type GuardProps = Pick<
  TextInputProps,
  'onChangeText' | 'onSubmitEditing' | 'submitBehavior' | 'blurOnSubmit'
>;

/** Props for a form field that undo a keyboard scanner's input, and report it, when it sends Enter. */
export function useStrayScanGuard(
  getText: () => string,
  setText: (text: string) => void,
  onStrayScan: () => void,
): GuardProps {
  const burst = useRef({ textBefore: '', keyCount: 0, lastKeyTimeMs: -Infinity });
  const isBurstActive = (): boolean =>
    performance.now() - burst.current.lastKeyTimeMs < SCANNER_KEY_INTERVAL_MS;

  return {
    submitBehavior: 'submit',
    // React Native for Web reads only this older prop.
    blurOnSubmit: false,
    onChangeText() {
      const { textBefore, keyCount } = isBurstActive()
        ? burst.current
        : { textBefore: getText(), keyCount: 0 };
      burst.current = { textBefore, keyCount: keyCount + 1, lastKeyTimeMs: performance.now() };
    },
    onSubmitEditing() {
      const isBurst = isBurstActive() && burst.current.keyCount >= MIN_BURST_KEY_COUNT;
      const text = getText();
      // A busy JavaScript thread can split a burst, so a trailing GTIN also identifies a scan.
      const gtinLength = GTIN_LENGTHS.find((length) => isValidGtin(text.slice(-length)));
      const isBurstComplete =
        isBurst &&
        (!gtinLength ||
          isValidGtin(text.slice(-burst.current.keyCount)) ||
          burst.current.keyCount > gtinLength);
      if (isBurstComplete) setText(burst.current.textBefore);
      else if (gtinLength) setText(text.slice(0, -gtinLength));
      else return;
      onStrayScan();
    },
  };
}
