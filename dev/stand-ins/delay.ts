/** Starts no timer for 0, so that a stand-in without a delay also works under fake timers. */
export async function simulateDelay(milliseconds: number): Promise<void> {
  if (milliseconds > 0) await new Promise(resolve => setTimeout(resolve, milliseconds));
}
