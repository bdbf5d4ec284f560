import { useRef } from 'react';
import type { TextInputProps } from 'react-native';

/** A keyboard scanner types faster than this, and a person does not for several keys in a row. */
export const SCANNER_KEY_INTERVAL_MS = 60;
const MIN_BURST_KEY_COUNT = 4;
const TRAILING_BARCODE_PATTERN = /\d{8,14}$/;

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
      if (!isBurst && !TRAILING_BARCODE_PATTERN.test(getText())) return;
      setText(isBurst ? burst.current.textBefore : getText().replace(TRAILING_BARCODE_PATTERN, ''));
      onStrayScan();
    },
  };
}
