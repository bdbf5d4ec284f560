import type { z } from 'zod';

import { catalogueContracts } from './catalogue/contracts';
import { noteContracts } from './notes/contracts';
import { orderContracts } from './orders/contracts';
import { signInContracts } from './people/sign-in-contracts';
import { teamContracts } from './people/team-contracts';
import { shiftContracts } from './shifts/contracts';

export const FUNCTIONS_REGION = 'europe-west1';

export const callableContracts = {
  ...signInContracts,
  ...teamContracts,
  ...shiftContracts,
  ...catalogueContracts,
  ...orderContracts,
  ...noteContracts,
};

type Contracts = typeof callableContracts;
export type CallableName = keyof Contracts;
export type CallableAccess<Name extends CallableName> = Contracts[Name]['access'];
export type CallablePayload<Name extends CallableName> = z.output<Contracts[Name]['payload']>;
/** The fields that a success adds to `{ ok: true }`. */
export type CallableReply<Name extends CallableName> = Contracts[Name] extends {
  reply: infer Schema;
}
  ? z.output<Schema>
  : void;

export const CALLABLE_NAMES = Object.keys(callableContracts) as CallableName[];
