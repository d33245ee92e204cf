const STAFF =
  /^\w{0,2} ?[|:[]{1,3}[-–—\d][-–—\dx]|\d[-–—]{1,30}\d\d?[-–—]{1,30}\d|^[a-g][#b]? ?[-–—]{2}[-–—\d|]{2}[^A-G]*$|^[-–—\d]{4}/i;
/** A string's name, and then frets or a bar line among any signs, as in `G-3/5--` and `D|2===`. */
const STRING = /^(?:[a-hA-H][#b]?)? ?(?:[-–—=:|] ?){1,3}(?=[^\sA-G]{6})[^\sA-G]*[\d|]/;

/** A row of dashes, which is a string with no notes or only a rule across the page. */
export const isRule = (line: string): boolean => /^[-–—=]{4,}$/.test(line);

export const isTablature = (line: string): boolean =>
  (line.match(/[-–—=]/g)?.length ?? 0) >= 4 &&
  !isRule(line) &&
  (STAFF.test(line) || STRING.test(line));

/** What old files write along a staff: H and P for the left hand, a count, or strokes. */
export const isStaffMarks = (line: string): boolean =>
  /^(?:(?:[HPSThpsvx]|p\.?m\.?|PM|[\d&+^~.|/\\*:-]+)(?: |$))+$/.test(line);

/** A row of chord boxes that are drawn in text, as `||x||| x---0-` is. */
export const isBoxRow = (line: string): boolean =>
  /^(?:[-=_|+xo*\d]{6}(?: |$)){2,}$/i.test(line) && /[-=_|+]/.test(line);
