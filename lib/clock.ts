import { AppState } from 'react-native';

export interface Clock {
  now(): Date;
  /** Calls back whenever time may have moved on noticeably: each minute, and on return to the foreground. */
  onTick(listener: () => void): () => void;
}

const minute = 60_000;

export const systemClock: Clock = {
  now: () => new Date(),
  onTick(listener) {
    let timer: ReturnType<typeof setTimeout>;
    const waitForNextMinute = () => {
      timer = setTimeout(
        () => {
          waitForNextMinute();
          listener();
        },
        minute - (Date.now() % minute),
      );
    };
    waitForNextMinute();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  },
};
