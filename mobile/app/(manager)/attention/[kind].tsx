import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AttentionList } from '@/components/screens/figures/AttentionList';
import { ATTENTION_KINDS } from '@/hooks/useAttentionList';

export default function AttentionRoute(): ReactElement {
  const params = useLocalSearchParams();
  const kind = ATTENTION_KINDS.find((candidate) => candidate === params.kind);
  return kind ? <AttentionList kind={kind} /> : <Redirect href="/" />;
}
