/** The ways in which a sheet is saved, for `describe.each`. */
export const SAVED_FORMS = [
  ['as typed', (text) => text],
  [
    'with a BOM, CRLF and hard spaces',
    (text) => `\ufeff${text.replace(/\n/g, '\r\n').replace(/ /g, '\u00a0')}`,
  ],
];
