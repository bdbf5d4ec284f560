/** The request got no reply. It may or may not have reached the server. */
export class NetworkError extends Error {
  override name = 'NetworkError';
}

export class TimeoutError extends NetworkError {
  override name = 'TimeoutError';
}

/** For background work that is retried. A network failure there is expected and is not logged. */
export function logBackgroundError(error: unknown): void {
  if (!(error instanceof NetworkError)) console.warn('Background task failed', error);
}
