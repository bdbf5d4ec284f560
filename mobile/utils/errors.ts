import { RefusalError } from '@tallybay/domain';

/** The request got no reply. It may or may not have reached the server. */
export class NetworkError extends Error {
  override name = 'NetworkError';
}

export class TimeoutError extends NetworkError {
  override name = 'TimeoutError';
}

/** For background work that is retried. Network failures and refusals are expected there. */
export function logBackgroundError(error: unknown): void {
  if (!(error instanceof NetworkError || error instanceof RefusalError))
    console.warn('Background task failed', error);
}
