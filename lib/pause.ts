/** Lets the screen draw and take input before long work goes on. */
export const pause = () => new Promise((resume) => setTimeout(resume, 0));
