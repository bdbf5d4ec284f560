import { TimeoutError } from './errors';

export type Unsubscribe = () => void;

export function applyTimeout<Result>(request: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new TimeoutError(`No reply within ${timeoutMs} ms`)),
      timeoutMs,
    );
    void request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Returns a function that runs each task after the previous one has settled. */
export function createSerialQueue(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task, task);
    tail = result;
    return result;
  };
}

export function combineUnsubscribes(...unsubscribes: Unsubscribe[]): Unsubscribe {
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}
