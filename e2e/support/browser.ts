import { execSync } from 'node:child_process';

export const PORT = Number(process.env.PORT ?? 4173);
export const ORIGIN = `http://127.0.0.1:${PORT}`;

export const launchOptions = {
  executablePath: process.env.CHROMIUM ?? execSync('command -v chromium').toString().trim(),
};

export const phone = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  deviceScaleFactor: 2,
};
