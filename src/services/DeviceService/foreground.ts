import { device } from '.';

/** Resolves once the app is in front, which it may be already. */
export function whenInForeground(): Promise<void> {
  if (device.isForeground()) return Promise.resolve();
  return new Promise((resolve) => {
    const stop = device.onForegroundChange((foreground) => {
      if (!foreground) return;
      stop();
      resolve();
    });
  });
}
