// The words by which sheets name their parts and direct the player. Each is a regular expression.

type Language = {
  sections: string;
  /** Words that ask for a section again. */
  repeats: string;
  /** Other words that open a direction to the player. */
  cues?: string;
  /** Its players write H for B, and B for Bb. */
  writesH?: boolean;
};

const LANGUAGES: Record<string, Language> = {
  english: {
    sections:
      'intro|introduction|verse|chorus|pre[- ]?chorus|post[- ]?chorus|bridge|outro|solo|interlude|' +
      'instrumental|refrain|ending|coda|tag|break|riff|turnaround|hook',
    repeats: 'repeat',
    cues: 'same as|as before|fade out|to fade|back to|key change|let ring|spoken|softly',
  },
  german: {
    sections: 'strophe|vers|kehrvers|zwischenspiel|vorspiel|nachspiel|brücke|schluss',
    repeats: 'wiederholen|wiederholung',
    cues: 'wie oben|gesprochen',
    writesH: true,
  },
  italian: {
    sections: 'strofa|ritornello|rit|introduzione|ponte|inciso|finale|strumentale|assolo',
    repeats: 'ripeti|ripetere',
    cues: 'come sopra|parlato',
  },
  spanish: {
    sections: 'estrofa|verso|estribillo|(?:pre[- ]?)?coro|puente|introducción|interludio',
    repeats: 'repetir|se repite',
    cues: 'hablado',
  },
  portuguese: {
    sections: 'estrofe|(?:pré[- ]?)?refrão|introdução|interlúdio|(?:primeira|segunda) parte',
    repeats: 'repete',
    cues: 'falado',
  },
  french: {
    sections: 'couplet|pont|pré[- ]?refrain|ref',
    repeats: 'répéter|reprendre',
    cues: 'parlé',
  },
  dutch: {
    sections: 'refrein|brug|tussenspel|voorspel|naspel',
    repeats: 'herhaal',
    cues: 'gesproken',
  },
  czech: {
    sections: 'sloka|refrén|předehra|mezihra|dohra|sólo',
    repeats: 'opakovat',
    cues: 'recitativ',
    writesH: true,
  },
  polish: {
    sections: 'zwrotka|refren|wstęp|przejście|mostek|zakończenie',
    repeats: 'powtórz|powtórzyć',
    writesH: true,
  },
};

const all = Object.values(LANGUAGES);
const sectionsOf = (languages: Language[]): string =>
  languages.map(({ sections }) => sections).join('|');

export const SECTION_WORDS = sectionsOf(all);
export const SECTION_WORDS_WITH_H = sectionsOf(all.filter(({ writesH }) => writesH));
export const REPEAT_WORDS = all.map(({ repeats }) => repeats).join('|');
export const CUE_WORDS = [REPEAT_WORDS, ...all.flatMap(({ cues }) => cues ?? [])].join('|');

/** Words that direct the band, where brackets hold nothing else: "(drums in)", "(slow down)". */
export const DIRECTION_WORDS =
  'stop|pause|hold|slow(?:er|ly)?|fast(?:er)?|speed|build|fade|quiet(?:er|ly)?|loud(?:er)?|soft(?:er)?|' +
  'gently|(?:rall|ritard|accel|cresc|decresc)\\w*|tempo|(?:half|double)[- ]time|a cappella|' +
  'drums?|bass|guitars?|piano|keys|band|finger ?\\w+|pick\\w*|strum\\w*|arpeggi\\w+|(?:palm[- ])?mut(?:ed?|ing)';
/** What may stand beside them. */
export const DIRECTION_FILLERS =
  'a|and|the|all|full|no|only|just|in|out|up|down|here|enters?|single';

/** What a web page says round a song. */
export const PAGE_WORDS =
  '\\d+ (?:views|votes|likes|plays|ratings?)|comments?|rate (?:this|it)|corrections?|last (?:edit|update)\\w*|' +
  '(?:log|sign) ?(?:in|up)|subscribe|download|print|pdf|share (?:this|on)|report (?:an?|bad|this)|' +
  'privacy|cookies?|terms of|(?:about|contact) us|rights reserved|advertis\\w+|back to top|' +
  '(?:related|similar|more|other) (?:songs|tabs|versions)|auto-?scroll|transpose';
