import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** The Chromium on the PATH, unless the CHROMIUM variable names another. */
export function chromiumOptions(): LaunchOptions {
  return { executablePath: which.sync(process.env.CHROMIUM ?? 'chromium') };
}
