import { spelledOut } from './directives';
import { headingOf } from './headings';
import { plain, type LineContent, type Overrule, type SheetLine } from './sheetLine';
import { readBracketed, readWords } from './sungLine';
import type { Tokenizer } from './tokens';

/** What a line holds if it is of this kind, whatever it looks like. */
export function readAs(kind: Overrule, line: SheetLine, tokenize: Tokenizer): LineContent {
  const text = plain(line).replace(/^\{\w+: ?(\S.*)\}$/, '$1');
  switch (kind) {
    case 'chords':
      return line.kind === kind
        ? line
        : { kind, tokens: tokenize(text.replace(/[[\]]/g, ' ')), isBare: true };
    case 'words': {
      const bracketed = readBracketed(text, tokenize);
      return bracketed?.kind === kind ? bracketed : readWords(text, tokenize);
    }
    case 'heading':
      return line.kind === kind
        ? line
        : { kind, heading: headingOf(text.replace(/^[[(]([^[(]+)[\])]$/, '$1')) };
    case 'cue':
      return { kind, note: spelledOut(plain(line)) };
    case 'note':
      return { kind, note: spelledOut(plain(line)), isAside: true };
    case 'tab':
      return { kind };
    case 'title':
      return { kind, details: [['title', text.replace(/^title ?: ?/i, '')]] };
  }
}
