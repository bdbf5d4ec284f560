import { LIMITS, type ProductSummary } from '@tallybay/domain';
import { t } from 'i18next';
import { useState } from 'react';

import { announceText, playHaptic, type HapticPattern } from '@/utils/feedback';

const HAPTIC_PATTERNS_BY_OUTCOME = {
  matched: 'press',
  created: 'press',
  notOrdered: 'warning',
  alreadyCounted: 'tick',
  unknown: 'error',
  archived: 'error',
  notCounted: 'error',
  tooLong: 'error',
  overLimit: 'error',
} satisfies Record<string, HapticPattern>;

export type ScanOutcome = keyof typeof HAPTIC_PATTERNS_BY_OUTCOME;

export interface ScanFeedback {
  outcome: ScanOutcome;
  text: string;
  product?: ProductSummary;
}

export function useScanFeedback(): {
  feedback: ScanFeedback | null;
  reportOutcome(outcome: ScanOutcome, product?: ProductSummary): void;
} {
  const [feedback, setFeedback] = useState<ScanFeedback | null>(null);
  return {
    feedback,
    reportOutcome(outcome, product) {
      const text = t(`scanner.outcomes.${outcome}`, {
        name: product?.name,
        limit: LIMITS.barcodeLength,
      });
      setFeedback({ outcome, text, product });
      playHaptic(HAPTIC_PATTERNS_BY_OUTCOME[outcome]);
      announceText(text);
    },
  };
}
