/** Lets a progress indicator be drawn before work that holds the thread. */
export const nextFrame = () => new Promise((resolve) => requestAnimationFrame(resolve));
