/** A file of SQLite's own did not arrive. That says nothing about the records. */
export class MissingCodeError extends Error {}

/** expo-sqlite never listens for its worker's failure, so without this a missing worker is an endless wait. */
export function noticingMissingCode<T>(open: () => Promise<T>): Promise<T> {
  const PlainWorker = window.Worker;
  return new Promise<T>((resolve, reject) => {
    window.Worker = new Proxy(PlainWorker, {
      construct(_, args: ConstructorParameters<typeof Worker>) {
        const worker = new PlainWorker(...args);
        worker.addEventListener('error', () => reject(new MissingCodeError('The worker did not start')));
        return worker;
      },
    });
    open().then(resolve, (error: unknown) =>
      reject(/fetching of the wasm|CompileError/.test(String(error)) ? new MissingCodeError(String(error)) : error),
    );
  }).finally(() => (window.Worker = PlainWorker));
}
