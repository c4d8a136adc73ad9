/** Lets rendering and touch events run between the steps of a long task. */
export const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve));
