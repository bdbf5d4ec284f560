import type { CodeRecipient, Instant } from '@tallybay/domain';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

export type CodeMessage = CodeRecipient & { text: string };

export interface CodeDelivery {
  send(message: CodeMessage): Promise<void>;
}

export interface Services {
  db: Firestore;
  auth: Auth;
  delivery: CodeDelivery;
  now: () => Instant;
}
