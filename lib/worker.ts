import { causeOf, Failure } from '@/domain/failure';

import { inSlices } from './pause';

type Task = (...input: never[]) => Promise<unknown>;

/** Each argument travels apart, so that copying many large ones leaves time for the screen. */
type Request = { argument: unknown } | 'run';

type Reply = { result: unknown } | Pick<Failure, 'key' | 'values'> | { cause: string };

/** The worker's side. An error loses its class on the way, so a failure travels in parts. */
export function serve(task: Task): void {
  const input: never[] = [];
  self.onmessage = async ({ data }: MessageEvent<Request>) => {
    if (data !== 'run') return void input.push(data.argument as never);
    const reply: Reply = await task(...input).then(
      (result) => ({ result }),
      (error: unknown) =>
        error instanceof Failure ? { key: error.key, values: error.values } : { cause: causeOf(error) },
    );
    self.postMessage(reply);
  };
}

function* send(worker: Worker, input: readonly unknown[]) {
  for (const [index, argument] of input.entries()) {
    worker.postMessage({ argument } satisfies Request);
    yield index / input.length;
  }
  worker.postMessage('run' satisfies Request);
}

/** The page's side: the task that a worker serves, with a worker of its own for each call. */
export function servedBy<Served extends Task>(start: () => Worker): Served {
  const task: Task = async (...input) => {
    const worker = start();
    const reply = await new Promise<Reply>((resolve, reject) => {
      worker.onmessage = ({ data }: MessageEvent<Reply>) => resolve(data);
      // Only a script that did not arrive leaves no message.
      worker.onerror = ({ message }) =>
        reject(message ? new Error(message) : new Failure('errors.notLoaded'));
      inSlices(send(worker, input)).catch(reject);
    }).finally(() => worker.terminate());
    if ('result' in reply) return reply.result;
    throw 'key' in reply ? new Failure(reply.key, reply.values) : new Error(reply.cause);
  };
  return task as Served;
}
