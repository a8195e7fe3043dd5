export const inNextTask = (run: () => void): void => void setTimeout(run, 0);
