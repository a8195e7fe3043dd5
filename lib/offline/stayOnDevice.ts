/** An installed app already has its code and its storage for good. */
export const stayOnDevice = (): void => undefined;
