/** The words move to the next line together. */
export const unbroken = (text: string) => text.replaceAll(' ', '\u00a0');

export const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);
