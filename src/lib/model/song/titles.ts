import { nameLengthFault, tidyName } from '../names';

export const UNTITLED = 'Untitled';
const MAX_NAME_LENGTH = 60;

/** For the name of a progression or of a section. */
export function titleFault(name: string): string | null {
  return nameLengthFault(name, MAX_NAME_LENGTH);
}

/** A sheet's title as a song's name. It ends in "…" if it had to be cut. */
export const nameFromTitle = (title: string): string =>
  fitTitle(title, titleFault(title) ? '…' : '');

/** Shortens a name that was not typed here, such as a sheet's title, to leave room for `ending`. */
export function fitTitle(name: string, ending = '', limit = MAX_NAME_LENGTH): string {
  return (
    [...tidyName(name.slice(0, 20 * limit))]
      .slice(0, limit - ending.length)
      .join('')
      .trim() + ending
  );
}
