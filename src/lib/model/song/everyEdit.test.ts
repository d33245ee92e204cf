import fc from 'fast-check';
import * as v from 'valibot';
import { blank, entering, HAND, rewriting, typing } from '../../../../jest/songs';
import { shape, STANDARD } from '../../../../scripts/accuracy/cases';
import {
  allChords,
  bestVoicings,
  beatsIn,
  changeLineChords,
  chordsIn,
  formatShape,
  leadsVoices,
  passesOf,
  PATTERNS,
  stepsOf,
  STYLES,
  topOf,
  voicingOf,
  withFingers,
  withoutLooseGaps,
  writeChart,
  writeChordPro,
} from '../../music';
import { DEFAULT_SETTINGS } from '../appData';
import { readBackup, writeBackup, writeSong } from '../backup/format';
import { ProgressionSchema } from '../schema';
import { applyEdit } from './applyEdit';
import { spotOf } from './barEdits';
import { chordOf, identityOf, isMisnamed } from './chordNames';
import * as edits from './edits';
import { textOf } from './entry';
import { choicesLost } from './losses';
import { loopAt, momentOf, routeOf } from './route';
import { fingerprint } from './sameSong';
import { setupOf } from './setup';
import { simplifications } from './simplify';
import { sectionAt, syllablesOf } from './syllables';
import { changesOf, stepOf, traceStep } from './timeline';
import { toChart, toShapedChart } from './toChart';
import { placeOf } from './wordEdits';

const STARS = { G: '3x0003', Bm: 'xx4432', F: '1x321x' };
const STARRED = {
  ...HAND,
  thumb: true,
  stars: Object.entries(STARS).map(([chordName, frets]) => ({
    id: chordName,
    chordName,
    pitches: STANDARD,
    voicing: voicingOf(shape(frets)),
  })),
};

const PARTS = [
  '[Verse]\nOh [G]say, a[C:2]long the [D:2]way\n{comment: softly}\n[Em]home [C]again\n\nwith no chord here',
  '[Chorus]\n| C G | Am | F:1 G:3 |\n| C | / | N.C. G |',
  '[Chorus]\n[C]Sing it [G]low\n[Am:6]Sing it [F:2]slow',
  '[Chorus]',
  '[Intro]\n{x_top: E5 - G4}\n| Cmaj7 A-7 | D/F# |\n| Am7:2 | G:6 |',
  '[Riff]\n{start_of_tab}\ne|--0--3--|\nB|--1--0--|\n{end_of_tab}',
  '{x_section: Spoken}\nonly some words to say\nand then a few more',
  '[Bridge]\n| Dm7 Db7 C G | Em7 A7 |\n{comment: hold it}\n[F]over the [G]bridge',
];

const pick = (list, number) => list[number % list.length];
const all = () => true;
const isChord = (step) => (other) =>
  other.sectionId === step.sectionId && other.chordId === step.chordId;
const isLike = (step) => (other) => identityOf(other.chordName) === identityOf(step.chordName);
const inBarOf =
  (song, ...steps) =>
  (other) =>
    steps.some(
      (step) =>
        other.sectionId === step.sectionId &&
        spotOf(song, step).bar.some(({ id }) => id === other.chordId),
    );
const inSectionOf =
  (...steps) =>
  (other) =>
    steps.some(({ sectionId }) => sectionId === other.sectionId);
/** A chord that goes from a copy into its original cannot keep the id that they share. */
const hasIdIn = (song, { sectionId }, { chordId }) =>
  stepsOf(song).some((twin) => twin.chordId === chordId && twin.sectionId === sectionId);
const ADDED_TEXT = /^(more words|Tablature for)/;
const textsOf = (song) =>
  passesOf(song).flatMap(({ section }) =>
    section.lines.flatMap((line) => line.words ?? line.text ?? []),
  );

/** Words have no bar lines, so their chords fall on other beats when part of a bar comes or goes. */
const shiftedBy = (song, ...steps) =>
  song.sections.some(
    ({ id, lines }) =>
      inSectionOf(...steps)({ sectionId: id }) &&
      stepsOf(song).some(
        (step) =>
          step.sectionId === id &&
          lines.some(({ kind }) => kind === 'sung') &&
          beatsIn(spotOf(song, step).bar) % song.beatsPerBar,
      ),
  )
    ? inSectionOf(...steps)
    : undefined;
const inBar = (song, ...steps) => ({
  timing: inBarOf(song, ...steps),
  beat: shiftedBy(song, ...steps),
});

/** A syllable of a pass, if that has words. */
function anyPlace(song, place, n) {
  const { id: passId, section } = passesOf(song)[place];
  const places = section.lines.flatMap((sung, line) =>
    sung.kind === 'sung' ? syllablesOf(sung).map(({ at }) => ({ passId, line, at })) : [],
  );
  return pick(places, n);
}

/** An edit of the order. The words are then those of the passes that are left. */
const reordering = (song, order) => ({ texts: textsOf({ ...song, order }), moves: true });

/** Edit as text, with the text that `changed` has. */
function retyping(song, changed, aim) {
  const passes = passesOf(changed).filter(({ section }) => section.name || section.lines.length);
  const tidy = {
    ...changed,
    sections: [...new Set(passes.map(({ section }) => section))],
    order: passes.map(({ id, section }) => ({ id, sectionId: section.id })),
  };
  const { text } = textOf(tidy);
  return (
    tidy.sections.length > 0 && [rewriting(() => text), { ...aim, text, texts: textsOf(tidy) }]
  );
}
const withLines = (song, id, change) => ({
  ...song,
  sections: song.sections.map((section) =>
    section.id === id ? { ...section, lines: withoutLooseGaps(change(section.lines)) } : section,
  ),
});

// Text cannot say which of two equal lines or sections came, went or moved.
const lineKey = (line) => `${line.words} ${chordsIn(line).map(({ name, beats }) => name + beats)}`;
const inLinesLike = (song, line) => (step) => lineKey(spotOf(song, step).line) === lineKey(line);
const inSectionsLike =
  (song, { name }) =>
  (step) =>
    spotOf(song, step).section.name === name;
const hasTwin = (song, line) =>
  song.sections.flatMap(({ lines }) => lines).filter((other) => lineKey(other) === lineKey(line))
    .length > 1;

const TEXT_EDITS = {
  append: ({ n }) => [
    typing(pick(['Bm', '| E7 G | Bm |', '[Coda]\n[Bm]more words to sing'], n)),
    { addsText: true },
  ],
  insert: ({ song, step, n }) => [
    typing(pick(['Bm', 'E7 C', '| C F |'], n), pick(['before', 'after'], n >> 2), step.position),
    inBar(song, step),
  ],
  insertWords: ({ step, n }) => [
    typing('[F]more words', pick(['before', 'after'], n), step.position),
    { addsText: true, beat: inSectionOf(step) },
  ],
  replace: ({ song, step, n }) => [
    typing(pick(['Bm', 'C', 'E7 G'], n), 'replace', step.position),
    { ...inBar(song, step), name: isChord(step), pin: isChord(step) },
  ],
  renameChord: ({ song, step, spot }) =>
    retyping(
      song,
      withLines(song, step.sectionId, (lines) =>
        lines.map((line) =>
          changeLineChords(line, (chord) => chord === spot.chord && { name: 'B7' }),
        ),
      ),
      { name: isChord(step), pin: isChord(step) },
    ),
  changeWords: ({ song, step, spot: { line } }) =>
    line.words &&
    retyping(
      song,
      withLines(song, step.sectionId, (lines) =>
        lines.map((other) => (other === line ? { ...line, words: `${line.words} oh` } : other)),
      ),
      {},
    ),
  deleteLine: ({ song, step, spot: { line } }) =>
    retyping(
      song,
      withLines(song, step.sectionId, (lines) => lines.filter((other) => other !== line)),
      { gone: inLinesLike(song, line), beat: inSectionOf(step) },
    ),
  duplicateLine: ({ song, step, spot: { line } }) =>
    retyping(
      song,
      withLines(song, step.sectionId, (lines) =>
        lines.flatMap((other) => (other === line ? [line, line] : other)),
      ),
      { beat: inSectionOf(step) },
    ),
  moveLine({ song, step, other, spot: { line }, n }) {
    const without = withLines(song, step.sectionId, (lines) => lines.filter((one) => one !== line));
    const leaves = step.sectionId !== other.sectionId;
    return retyping(
      song,
      withLines(without, other.sectionId, (lines) =>
        lines.toSpliced(n % (lines.length + 1), 0, line),
      ),
      {
        moves: true,
        beat: inSectionOf(step, other),
        gone: hasTwin(song, line)
          ? (one) => inLinesLike(song, line)(one) || inSectionOf(step, other)(one)
          : (one) =>
              leaves && (one.isRepeat || hasIdIn(song, other, one)) && inLinesLike(song, line)(one),
        travels: leaves && inLinesLike(song, line),
      },
    );
  },
  deleteSection: ({ song, spot: { section } }) =>
    retyping(
      song,
      { ...song, order: song.order.filter(({ sectionId }) => sectionId !== section.id) },
      { gone: inSectionsLike(song, section) },
    ),
  duplicateSection: ({ song, spot: { section } }) =>
    retyping(
      song,
      {
        ...song,
        sections: [...song.sections, { ...section, id: 'copy' }],
        order: [...song.order, { id: 'copy', sectionId: 'copy' }],
      },
      {},
    ),
  moveSection({ song, step, spot: { section }, n }) {
    const from = song.order.findIndex(({ id }) => id === step.passId);
    const isAlone =
      passesOf(song).filter((pass) => pass.section.name === section.name).length === 1;
    return retyping(song, edits.movePass(from, n % song.order.length)(song), {
      moves: true,
      gone: !isAlone && inSectionsLike(song, section),
    });
  },
  pasteWords({ song, step, spot: { line } }) {
    const chords = chordsIn(line).map((chord, place) => ({
      ...chord,
      beats: song.beatsPerBar,
      at: 3 * place,
    }));
    const sung = { kind: 'sung', chords, words: 'la '.repeat(chords.length).trim() };
    if (line.kind !== 'bars') return false;
    const [edit, aim] = retyping(
      song,
      withLines(song, step.sectionId, (lines) =>
        lines.map((other) => (other === line ? sung : other)),
      ),
      {},
    );
    return [edit, { texts: aim.texts, beat: inSectionOf(step), syllable: inLinesLike(song, line) }];
  },
};

/**
 * For each edit, a use of it and what that is aimed at. `gone`, `name`, `timing`, `beat`, `syllable`,
 * `mates` (in a bar), `pin` and `shape` say which steps may go or change in that way. `details` lists the fields that may change.
 */
const USES = {
  duplicateChord: ({ song, step }) => [edits.duplicateChord(step.id), inBar(song, step)],
  removeChord: ({ song, step }) => [
    edits.removeChord(step.id),
    { ...inBar(song, step), gone: isChord(step) },
  ],
  moveChord: ({ song, step, other }) => [
    edits.moveChord(step.position, other.position),
    {
      moves: true,
      travels: isChord(step),
      syllable: (one) =>
        isChord(step)(one) || (step.passId === other.passId && inSectionOf(step)(one)),
      gone: (one) =>
        isChord(step)(one) &&
        step.sectionId !== other.sectionId &&
        (one.isRepeat ||
          stepsOf(song).some((twin) => twin.chordId === one.chordId && twin.id !== one.id)),
      beat: inSectionOf(step, other),
      // Over words, the chords between the two each move up a syllable.
      timing: (one) =>
        inBarOf(song, step, other)(one) ||
        (step.passId === other.passId &&
          inSectionOf(step)(one) &&
          spotOf(song, one).line.kind === 'sung'),
    },
  ],
  setBeats: ({ song, step, n }) => [
    edits.setBeats(step.id, pick([0.5, 1, 2, 3, 6, 64], n)),
    { timing: inBarOf(song, step), beat: inSectionOf(step), mates: inSectionOf(step) },
  ],
  placeChord({ song, n, place }) {
    const goal = anyPlace(song, place, n);
    const inSection = goal && inSectionOf({ sectionId: sectionAt(song, goal).id });
    const sharesBar = (one) => inSection(one) && spotOf(song, one).bar.length > 1;
    return (
      goal && [
        edits.placeChord(goal, 'Bm'),
        { timing: sharesBar, beat: shiftedBy(song, ...stepsOf(song).filter(inSection)) },
      ]
    );
  },
  moveToSyllable({ song, step, spot, n, place }) {
    const goal = spot.line.kind === 'sung' && anyPlace(song, place, n);
    if (!goal) return false;
    const target = { sectionId: sectionAt(song, goal).id };
    const leaves = target.sectionId !== step.sectionId;
    const others = stepsOf(song).filter((one) => one.passId === goal.passId && !isChord(step)(one));
    const distance = (one) => {
      const { line, at } = placeOf(song, one);
      return line - goal.line || at - goal.at;
    };
    const beside = [
      others.findLast((one) => distance(one) < 0),
      ...others.filter((one) => distance(one) === 0),
      others.find((one) => distance(one) > 0),
    ].filter(Boolean);
    return [
      edits.moveToSyllable(step.id, goal),
      {
        moves: true,
        travels: leaves && isChord(step),
        syllable: isChord(step),
        timing: inBarOf(song, step, ...beside),
        beat: shiftedBy(song, step, target),
        gone: (one) => leaves && isChord(step)(one) && (one.isRepeat || hasIdIn(song, target, one)),
      },
    ];
  },
  renameChord: ({ step }) => [
    edits.renameChord(step.id, 'B7'),
    { name: isChord(step), pin: isChord(step) },
  ],
  rename: () => [edits.rename('Mine'), { details: ['name'] }],
  setStrum: ({ n }) => [
    edits.setStrum(pick(['D.DU.UDU', '.U'], n)),
    { details: ['pattern', 'strum'] },
  ],
  setPattern: ({ n }) => [edits.setPattern(pick(PATTERNS, n)), { details: ['pattern'] }],
  setScrollSpeed: ({ n }) => [edits.setScrollSpeed(1 + (n % 20)), { details: ['scrollSpeed'] }],
  setSwing: ({ song }) => [edits.setSwing(!song.swing), { details: ['swing'] }],
  setTempo: ({ n }) => [edits.setTempo(n), { details: ['tempoBpm'] }],
  enterText: (given) => pick(Object.values(TEXT_EDITS), given.kind)(given),
  chooseShape: ({ song, step, n }) =>
    step.voicing && [
      edits.chooseShape(
        step.id,
        step.chordName,
        pick(bestVoicings(4, chordOf(step.chordName), song.pitches), n),
      ),
      { pin: isChord(step) },
    ],
  pin: ({ step }) => [
    edits.pin(step.id),
    { pin: (one) => isLike(step)(one) && !one.pinned, keepsFrets: true },
  ],
  setFingers: ({ step }) =>
    step.voicing && [
      edits.setFingers(
        step.id,
        withFingers(
          step.voicing.frets,
          step.voicing.fingers.map((finger) => (finger === 3 ? 4 : finger)),
        ),
      ),
      {
        pin: (one) => isChord(step)(one) || (isLike(step)(one) && !one.onlyHere),
        keepsFrets: true,
      },
    ],
  setScope: ({ step, n }) => [
    edits.setScope(step.id, n % 2 ? 'here' : 'everywhere'),
    {
      pin: (one) => isChord(step)(one) || (n % 2 === 0 && isLike(step)(one) && !one.onlyHere),
      joinsPins: n % 2 === 0,
    },
  ],
  setTop: ({ step, n }) => [
    edits.setTop(step.id, n % 4 ? 60 + (n % 20) : undefined),
    { name: isChord(step), shape: isChord(step), setsTop: true },
  ],
  unpin: ({ step }) => [
    edits.unpin(step.id),
    { pin: step.onlyHere ? isChord(step) : (one) => isLike(step)(one) && !one.onlyHere },
  ],
  detachPass: ({ pass }) => [edits.detachPass(pass.id), {}],
  movePass({ song, place, n }) {
    const to = n % song.order.length;
    const order = song.order.toSpliced(place, 1).toSpliced(to, 0, song.order[place]);
    return [edits.movePass(place, to), reordering(song, order)];
  },
  removePass: ({ song, pass, place }) => [
    edits.removePass(pass.id),
    {
      ...reordering(song, song.order.toSpliced(place, 1)),
      gone: ({ passId }) => passId === pass.id,
    },
  ],
  repeatPass: ({ song, pass, place }) => [
    edits.repeatPass(pass.id),
    reordering(song, song.order.toSpliced(place, 0, pass)),
  ],
  renameSection: ({ pass, n }) => [edits.renameSection(pass.id, pick(['Chorus', 'A', ''], n)), {}],
  nameSectionAt({ song, step, n }) {
    const name = pick(['Chorus', 'Tag', ''], n);
    const above = song.order[song.order.findIndex(({ id }) => id === step.passId) - 1];
    const joined = !name && above ? inSectionOf(step, above) : inSectionOf(step);
    const gone = (one) => !name && inSectionOf(step)(one) && !!above && hasIdIn(song, above, one);
    return [edits.nameSectionAt(step.id, name), { travels: joined, beat: joined, gone }];
  },
  applySetup({ song, n, kind }) {
    const tuning = { id: 'drop-d', pitches: [38, ...STANDARD.slice(1)] };
    const [setup, aim] = pick(
      [
        [{ capo: n % 5 }, { details: ['capo'] }],
        [
          { shift: (n % 23) - 11 },
          { name: all, pin: ({ pinned }) => pinned, shape: all, addsText: true },
        ],
        [
          { tuning },
          {
            details: ['tuningId', 'pitches'],
            pin: ({ pinned, voicing }) => pinned && voicing.frets[0] !== null,
            shape: all,
          },
        ],
        [{ beatsPerBar: 2 + (n % 11) }, { details: ['beatsPerBar', 'tempoBpm'], timing: all }],
      ],
      kind,
    );
    return [edits.applySetup({ ...setupOf(song), ...setup }), aim];
  },
  appendShown: ({ n }) => [
    edits.appendShown({
      name: 'C',
      voicing: voicingOf(shape(pick(['x32010', 'x35553'], n))),
      pitches: STANDARD,
      capo: 0,
      isChosen: n % 3 === 0,
      ownFingers: false,
    }),
    {},
  ],
  simplify({ song, step }) {
    const chosen = simplifications(song, STARRED, step).slice(0, 1);
    const shape = (one) => chosen.some(({ to }) => isLike({ chordName: to.name })(one));
    return [edits.simplify(chosen), { name: isLike(step), pin: isLike(step), shape }];
  },
  optimize: () => [edits.optimize(), { shape: all }],
  restyle: ({ n }) => [
    edits.restyle(pick(STYLES, n), n % 5 === 0),
    { details: ['style'], shape: all, pin: n % 5 === 0 && (({ pinned }) => pinned) },
  ],
};

/** The edit and its aim, or nothing if it cannot be used on this song. */
function use(song, [name, first, second, n, kind]) {
  const steps = stepsOf(song);
  if (steps.length === 0) return false;
  const [step, other, place] = [pick(steps, first), pick(steps, second), first % song.order.length];
  const spot = spotOf(song, step);
  return USES[name]({ song, step, other, spot, place, pass: song.order[place], n, kind });
}

/** A top note that the chord has, near where its shape lies. */
const withTop = (step, n) => (song, hand) =>
  step.voicing
    ? edits.setTop(
        step.id,
        topOf(pick(bestVoicings(4, chordOf(step.chordName), song.pitches), n), song.pitches),
      )(song, hand)
    : song;

const number = fc.noBias(fc.nat(255));
const anyUse = (...names) => fc.tuple(fc.constantFrom(...names), number, number, number, number);
const anySong = fc
  .tuple(
    fc.constantFrom(...STYLES),
    fc.array(fc.constantFrom(...PARTS), { minLength: 2, maxLength: 5 }),
    fc.array(anyUse('repeatPass', 'detachPass', 'chooseShape', 'setScope', 'setFingers'), {
      minLength: 4,
      maxLength: 8,
    }),
    fc.array(anyUse(...Object.keys(USES)), { maxLength: 3 }),
    fc.array(fc.tuple(number, number), { maxLength: 4 }),
  )
  .map(([style, parts, choices, others, tops]) => ({
    tops,
    style,
    text: parts.join('\n'),
    uses: [...choices, ...others],
  }));

function build({ style, text, tops, uses }) {
  // Ids are drawn from this, so a song that fails can be built again.
  let seed = 1;
  Math.random = () => (seed = (seed * 48271) % 2147483647) / 2147483647;
  const start = tops.reduce(
    (song, [at, n]) => applyEdit(withTop(pick(stepsOf(song), at), n), song, STARRED),
    applyEdit(typing(`| G | C G |\n${text}`), { ...blank(), style }, STARRED),
  );
  return uses.reduce((song, drawn) => {
    const [edit] = use(song, drawn) || [];
    return edit ? applyEdit(edit, song, STARRED) : song;
  }, start);
}

/** What a step should keep, in the ways that the edit is not aimed at it. `was` is the step before. */
function factsOf(song, step, was, aim) {
  const spares = (...ways) => ways.every((way) => !aim[way] || !aim[way](was));
  const { chord, line, bar } = spotOf(song, step);
  const frets = step.voicing && formatShape(step.voicing.frets);
  return {
    position: was.position,
    name: spares('name') && [step.chordName, step.top],
    beats: spares('timing') && step.beats,
    beat: spares('timing', 'beat') && step.beat,
    syllable: spares('syllable') && chord.at,
    mates: spares('timing', 'mates', 'syllable') && line.kind === 'bars' && bar.length,
    pin: spares('pin') && [
      step.pinned && frets,
      step.onlyHere,
      step.ownFingers && step.voicing.fingers,
    ],
    frets: (aim.keepsFrets || spares('pin', 'shape')) && frets,
  };
}

function expectWhole(song) {
  expect(v.safeParse(ProgressionSchema, song).issues).toBeUndefined();
  const idLists = [
    song.sections,
    song.order,
    ...song.sections.map(({ lines }) => lines.flatMap(chordsIn)),
  ];
  expect(idLists.map((list) => new Set(list.map(({ id }) => id)).size)).toEqual(
    idLists.map(({ length }) => length),
  );
  expect(stepsOf(song).filter((step) => isMisnamed(step, song.pitches))).toEqual([]);
  const chords = allChords(song);
  expect(new Set(Object.keys(song.shapes))).toEqual(
    new Set(chords.flatMap(({ name }) => name ?? [])),
  );
}

/** Own shapes that the player did not choose, and that neither Closest nor a top note asks for. */
const strayShapes = (song) =>
  leadsVoices(song.style)
    ? []
    : allChords(song).filter(
        ({ shape: own, name }) =>
          own &&
          !own.pinned &&
          !allChords(song).some(
            (other) => other.top && identityOf(other.name) === identityOf(name),
          ),
      );

function expectOnlyAimChanged(before, after, aim, position) {
  const among = stepsOf(before);
  const isSpared = (step) => !(aim.gone && aim.gone(step));
  const travels = (step) => aim.travels && aim.travels(step);
  const now = (step) => (travels(step) ? traceStep(after, among, step) : stepOf(after, step.id));
  const spared = among.filter(isSpared);
  for (const step of spared)
    expect(now(step) && factsOf(after, now(step), step, aim)).toEqual(
      factsOf(before, step, step, aim),
    );
  const positions = spared.map((step) => now(step).position);
  if (!aim.moves) expect(positions).toEqual(positions.toSorted((one, other) => one - other));

  const texts = textsOf(after).filter((text) => !aim.addsText || !ADDED_TEXT.test(text));
  expect(texts).toEqual(
    (aim.texts ?? textsOf(before)).filter((text) => !aim.addsText || !ADDED_TEXT.test(text)),
  );
  if (aim.text) expect(textOf(after).text).toBe(aim.text);
  const changed = Object.keys(before).filter((field) => before[field] !== after[field]);
  expect(['sections', 'order', 'shapes', ...(aim.details ?? [])]).toEqual(
    expect.arrayContaining(changed),
  );

  const start = pick(among, position);
  if (isSpared(start))
    expect(momentOf(after, { among, position: start.position, beat: 0 }).position).toBe(
      now(start).position,
    );
  for (const kind of ['section', 'change']) {
    const loop = loopAt(before, kind, start.position);
    const [was, is] = [before, after].map((song) => routeOf(song, loop));
    const looped = among.filter((step) => was.has(step.position));
    if (!looped.every(isSpared) || (kind === 'section' && looped.some(travels))) continue;
    if (loop.kind === 'change') {
      const [from, to] = [loop.from, loop.to].map((step) => now(step).position);
      expect([is.kind, is.first]).toEqual(['change', from]);
      // If the edit parted the two, the loop keeps only the first.
      if (!changesOf(after).some((change) => change.from === from && change.to === to)) continue;
    }
    const stay = spared.filter((step) => kind === 'change' || !travels(step));
    expect([is.kind, stay.filter((step) => is.has(now(step).position))]).toEqual([
      was.kind,
      looped,
    ]);
  }
}

/** The player's choices of each kind, counted from the stored chords and with no tracing of steps. */
function tally(song) {
  const chords = allChords(song);
  const followed = chords.filter(({ name, shape: own }) => name && !own);
  const pins = [
    ...chords.map(({ shape: own }) => own),
    ...new Map(followed.map(({ name }) => [identityOf(name), song.shapes[name]])).values(),
  ].filter((one) => one?.pinned);
  const tops = stepsOf(song).filter(({ top, isRepeat }) => top && !isRepeat);
  return {
    pin: pins.length,
    fingers: pins.filter(({ ownFingers }) => ownFingers).length,
    top: tops.length,
    heard: tops.filter(({ top, voicing }) => voicing && topOf(voicing, song.pitches) === top)
      .length,
  };
}

function expectLossesTold(before, after, aim) {
  const losses = choicesLost(before, after);
  const told = (...kinds) => losses.filter(({ kind }) => kinds.includes(kind));
  const [had, has] = [before, after].map(tally);
  // Pinning everywhere joins a chord's own pin to a song's pin that is the same.
  const joined = Number(!!aim.joinsPins);
  expect(told('pin').length + joined).toBeGreaterThanOrEqual(had.pin - has.pin);
  expect(told('fingers').length + joined).toBeGreaterThanOrEqual(had.fingers - has.fingers);
  expect(told('top').length).toBeGreaterThanOrEqual(had.top - has.top);
  expect(told('top', 'hidden').length).toBeGreaterThanOrEqual(had.heard - has.heard);

  // Counts would miss one choice that goes as another comes, so each chord that stays is checked too.
  const isTold = (was, ...kinds) =>
    told(...kinds).some(
      ({ step }) => isChord(was)(step) || (kinds[0] !== 'top' && isLike(was)(step)),
    );
  const distances = new Set();
  for (const was of stepsOf(before)) {
    const now = stepOf(after, was.id);
    if (!now || now.sectionId !== was.sectionId) continue;
    if (was.onlyHere && !isTold(was, 'pin')) expect(now.pinned).toBe(true);
    if (was.onlyHere && was.ownFingers && !isTold(was, 'fingers'))
      expect(now.ownFingers).toBe(true);
    if (!was.top || isTold(was, 'top', 'hidden')) continue;
    distances.add(now.top - was.top);
    if (was.voicing && topOf(was.voicing, before.pitches) === was.top)
      expect(topOf(now.voicing, after.pitches)).toBe(now.top);
  }
  // The melody moves as one, or not at all.
  if (!aim.setsTop) expect(distances.size).toBeLessThanOrEqual(1);
  // Nor is there a false alarm.
  if (!['gone', 'name', 'pin', 'shape'].some((way) => aim[way])) expect(losses).toEqual([]);
}

/** Set EDIT_RUNS for a longer search. */
const RUNS = Number(process.env.EDIT_RUNS ?? 30);

function checkUses(anyDrawn) {
  let used = 0;
  const property = fc.property(anySong, anyDrawn, number, (drawnSong, drawn, position) => {
    const before = build(drawnSong);
    const [edit, aim] = use(before, drawn) || [];
    if (!edit) return;
    const after = applyEdit(edit, before, STARRED);
    used += Number(after !== before);
    expectWhole(after);
    // Add stores the shape that was shown. No other edit leaves one that Optimize would take away.
    const isClean =
      drawn[0] === 'optimize' ||
      drawn[0] === 'restyle' ||
      (drawn[0] !== 'appendShown' && strayShapes(before).length === 0);
    if (isClean) expect(strayShapes(after)).toEqual([]);
    expectOnlyAimChanged(before, after, aim, position);
    expectLossesTold(before, after, aim);
  });
  fc.assert(property, { numRuns: RUNS, seed: 1 });
  expect(used).toBeGreaterThan(0);
}

test.each(Object.keys(edits).filter((name) => name !== 'enterText'))(
  '%s changes only what it is aimed at, and takes no choice untold',
  (name) => checkUses(anyUse(name)),
);

test.each(Object.keys(TEXT_EDITS).map((name, kind) => [name, kind]))(
  'the text edit %s changes only what it is aimed at, and takes no choice untold',
  (_, kind) => checkUses(anyUse('enterText').map((drawn) => drawn.with(4, kind))),
);

test('a starred shape is what a new chord gets, and what Optimize leaves it', () => {
  const check = (drawn) => {
    const song = build(drawn);
    const isFree =
      song.style === 'familiar' &&
      song.pitches === STANDARD &&
      !stepsOf(song).some(isLike({ chordName: 'Bm' }));
    fc.pre(isFree);
    const added = applyEdit(typing('Bm'), song, STARRED);
    for (const result of [added, applyEdit(edits.optimize(), added, STARRED)])
      expect(formatShape(stepsOf(result).at(-1).voicing.frets)).toBe(STARS.Bm);
  };
  fc.assert(fc.property(anySong, check), { numRuns: 10, seed: 1 });
});

test(
  'any song that the editor can make survives text, ChordPro and a backup',
  async () => {
    const seen = (song) => [song.name, fingerprint(song).split(/(?="kind"|"voicing")/)];
    const plain = (song) => ({ ...song, ...toChart(song), pitches: STANDARD });
    const opened = (text) =>
      applyEdit(entering({ purpose: { kind: 'append' }, title: '', text }), blank(), HAND);
    const check = async (drawn) => {
      const song = build(drawn);
      const text = writeChart(toChart(song));
      expect(
        applyEdit(
          rewriting((same) => same),
          song,
          STARRED,
        ),
      ).toBe(song);
      expect(applyEdit(typing(text, 'rewrite'), song, STARRED)).toBe(song);
      expect(seen(plain(opened(text)))).toEqual(seen(plain(song)));
      expect(seen(opened(writeChordPro(toShapedChart(song))))).toEqual(seen(song));
      const backup = writeBackup(
        { createdAt: 0, settings: DEFAULT_SETTINGS, tunings: [], stars: [], sets: [] },
        [writeSong(song)],
      );
      const { songs } = await readBackup(backup, (items, work) => Promise.all(items.map(work)));
      expect(songs.map(seen)).toEqual([seen(song)]);
    };
    await fc.assert(fc.asyncProperty(anySong, check), { numRuns: 5 * RUNS, seed: 1 });
  },
  10_000 * RUNS,
);
