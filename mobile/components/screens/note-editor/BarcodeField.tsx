import { t } from 'i18next';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, type TextInput } from 'react-native';

import { TextField } from '@/components/ui';
import { SCANNER_KEY_INTERVAL_MS } from '@/hooks/useStrayScanGuard';
import { sizes } from '@/styles/tokens';

interface BarcodeFieldProps {
  /** Whether the field should hold the focus, which a keyboard scanner needs. */
  isActive: boolean;
  onSubmit: (text: string) => void;
}

/** Takes codes from a keyboard scanner and, after a tap, from the on-screen keyboard. */
export function BarcodeField({ isActive, onSubmit }: BarcodeFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  // Uncontrolled, because a controlled input drops characters at a scanner's speed.
  const buffer = useRef({ text: '', submittedText: '', lastKeyTimeMs: 0 });
  const [isTyping, setIsTyping] = useState(false);

  // Runs after every render, since pressing any of the editor's buttons can take the focus.
  useEffect(() => {
    if (isActive) inputRef.current?.focus();
    else inputRef.current?.blur();
  });

  function submitText(): void {
    const { text, submittedText } = buffer.current;
    // A native clear() is asynchronous, and is dropped if the next scan has already begun.
    const remainingText = Platform.OS === 'web' ? '' : text;
    buffer.current = { ...buffer.current, text: remainingText, submittedText: remainingText };
    inputRef.current?.clear();
    setIsTyping(false);
    onSubmit(text.slice(submittedText.length));
  }

  function trackText(text: string): void {
    const { submittedText } = buffer.current;
    const wasCleared = text.length <= submittedText.length || !text.startsWith(submittedText);
    buffer.current = {
      text,
      submittedText: wasCleared ? '' : submittedText,
      lastKeyTimeMs: performance.now(),
    };
    if (text.endsWith('\t')) submitText();
  }

  function handleBlur(): void {
    // A scanner that ends a code with Tab moves the focus right after its last character.
    const isTabTerminated =
      performance.now() - buffer.current.lastKeyTimeMs < SCANNER_KEY_INTERVAL_MS;
    if (isActive && isTabTerminated) submitText();
    else setIsTyping(false);
    // A tap on the list blurs the field. In a browser, refocusing would trap keyboard navigation.
    if (isActive && !isTyping && Platform.OS !== 'web') inputRef.current?.focus();
  }

  return (
    <TextField
      // Remounting applies showSoftInputOnFocus, which a focused input ignores.
      key={String(isTyping)}
      ref={inputRef}
      label={t('scanner.field')}
      isLabelHidden
      showSoftInputOnFocus={isTyping || Platform.OS === 'web'}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      submitBehavior="submit"
      blurOnSubmit={false}
      onPress={() => setIsTyping(true)}
      onKeyPress={({ nativeEvent: { key } }) => {
        const { text, submittedText } = buffer.current;
        if (key === 'Tab' && text !== submittedText)
          buffer.current.lastKeyTimeMs = performance.now();
      }}
      onChangeText={trackText}
      onSubmitEditing={submitText}
      onBlur={handleBlur}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({ input: { minHeight: sizes.largeTarget } });
