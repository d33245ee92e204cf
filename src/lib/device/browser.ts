// What only a browser needs, which browser.web.ts has. A phone has one window, and keeps its apps' data.

export function workOffline(): void {}

export function claimData(): void {}

export const isDataClaimed = async (): Promise<boolean> => false;

export const askToKeepData = async (): Promise<boolean> => true;
