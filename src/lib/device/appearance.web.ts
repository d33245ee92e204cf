import type { ThemeChoice } from '../model/ranges';

/** index.html reads the choice, to colour the page before the database has opened. */
export function showTheme(choice: ThemeChoice): void {
  document.documentElement.dataset.theme = choice;
  try {
    localStorage.setItem('theme', choice);
  } catch {
    // A browser that blocks storage starts in the system's theme.
  }
}
