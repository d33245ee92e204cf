import { SAVED_FORMS } from '../../../../jest/savedForms';
import { chord, readTable } from '../../../../scripts/accuracy/cases';
import { chordKey, readChart, writeChart } from '..';

const keyOf = (name) => chordKey(chord(name));
const changes = (names) => names.filter((name, at) => name !== names[at - 1]);

describe.each(SAVED_FORMS)('%s', (_, saved) => {
  test.each(readTable('cases/sheet-traps.tsv'))('%s is %s', (text, chords, details) => {
    const pairs = details.split('; ').filter(Boolean);
    const { sung, unsung, kept, error, ...wanted } = Object.fromEntries(
      pairs.map((pair) => pair.split(/=(.*)/)),
    );
    const result = readChart(saved(text.replace(/\\n/g, '\n')));
    if (chords === 'refused') return expect(result.error).toContain(error);
    expect(result.error).toBeUndefined();

    const { chart, unread } = result;
    const steps = chart.steps.filter(({ name }) => name);
    const listed = chords.split(' ').map((step) => step.split(':'));
    if (chords.includes(':'))
      expect(steps.map(({ name, beats }) => [keyOf(name), beats])).toEqual(
        listed.map(([name, beats]) => [keyOf(name), Number(beats)]),
      );
    else
      expect(changes(steps.map(({ name }) => keyOf(name)))).toEqual(
        changes(listed.map(([name]) => keyOf(name))),
      );
    expect({
      unread: wanted.unread === '*' ? '*' : unread.map(({ token }) => token).join(' '),
      capo: String(chart.capo ?? 0),
      title: chart.title ?? '',
      tuning: chart.pitches?.join('-') ?? '',
      sections: steps.flatMap(({ section }) => section ?? []).join(' ¦ '),
      words: steps.map(({ words }) => words?.trim()).join(' ¦ '),
    }).toMatchObject({ unread: '', ...wanted });

    const words = chart.sections.flatMap(({ lines }) => lines.flatMap((line) => line.words ?? []));
    for (const part of sung?.split(' ¦ ') ?? []) expect(words.join('\n')).toContain(part);
    for (const part of unsung?.split(' ¦ ') ?? []) expect(words.join('\n')).not.toContain(part);
    let rest = writeChart(chart);
    for (const part of kept?.split(' ¦ ') ?? []) {
      expect(rest).toContain(part);
      rest = rest.slice(rest.indexOf(part) + part.length);
    }
  });
});
