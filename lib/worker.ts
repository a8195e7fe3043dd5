import { causeOf, Failure } from '@/domain/failure';

type Task = (...input: never[]) => Promise<unknown>;

type Reply = { result: unknown } | Pick<Failure, 'key' | 'values'> | { cause: string };

/** The worker's side. An error loses its class on the way, so a failure travels in parts. */
export function serve(task: Task): void {
  self.onmessage = async ({ data }: MessageEvent<never[]>) => {
    const reply: Reply = await task(...data).then(
      (result) => ({ result }),
      (error: unknown) =>
        error instanceof Failure ? { key: error.key, values: error.values } : { cause: causeOf(error) },
    );
    self.postMessage(reply);
  };
}

/** The page's side: the task that a worker serves, with a worker of its own for each call. */
export function servedBy<Served extends Task>(start: () => Worker): Served {
  const task: Task = async (...input) => {
    const worker = start();
    const reply = await new Promise<Reply>((resolve) => {
      worker.onmessage = ({ data }: MessageEvent<Reply>) => resolve(data);
      worker.onerror = ({ message = 'A script could not be loaded' }) => resolve({ cause: message });
      worker.postMessage(input);
    }).finally(() => worker.terminate());
    if ('result' in reply) return reply.result;
    throw 'key' in reply ? new Failure(reply.key, reply.values) : new Error(reply.cause);
  };
  return task as Served;
}
