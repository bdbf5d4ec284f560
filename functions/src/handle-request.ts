import {
  RefusalError,
  callableContracts,
  queuedCallSchema,
  type CallableName,
} from '@tallybay/domain';

import { authorizeRequest, type PublicContext } from './core/context';
import type { Services } from './core/services';
import { handlers } from './handlers';

export interface HandlerRequest {
  name: CallableName;
  userId: string | undefined;
  data: unknown;
}

type UntypedHandler = (payload: unknown, context: PublicContext) => Promise<object | void>;

function parsePayload({ name, data }: HandlerRequest): unknown {
  const result = callableContracts[name].payload.safeParse(data, {
    error: (issue) => (issue.code === 'custom' ? String(issue.params?.message) : undefined),
  });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue?.path.join('.') || 'payload';
  throw new RefusalError('invalid_input', `${field}: ${issue?.message}`, { field });
}

/** Checks the sign-in, the role and the payload against the contract, then runs the handler. */
export async function handleRequest(
  services: Services,
  request: HandlerRequest,
): Promise<{ ok: true }> {
  const context = await authorizeRequest(
    services,
    callableContracts[request.name].access,
    request.userId,
  );
  const expectedTeamId = queuedCallSchema.safeParse(request.data).data?.expectedTeamId;
  if (expectedTeamId && 'teamId' in context && context.teamId !== expectedTeamId) {
    throw new RefusalError('no_team', `The caller is no longer in team ${expectedTeamId}`);
  }
  // The contract ties each name to its payload and context, which a union of names cannot express.
  const handler = handlers[request.name] as UntypedHandler;
  return { ok: true, ...(await handler(parsePayload(request), context)) };
}
