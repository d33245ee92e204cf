import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Button, IconButton } from '../../../components/controls/Button';
import { DragList } from '../../../components/controls/DragList';
import { Notice } from '../../../components/feedback/Notice';
import { tidyName } from '../../../lib/model/names';
import type { Progression } from '../../../lib/model/schema';
import { choicesLost, lossWords } from '../../../lib/model/song/losses';
import { titleFault } from '../../../lib/model/song/titles';
import { isSung, passesOf, timesPlayed, type Step } from '../../../lib/music';
import { songActions } from '../../../lib/state/songActions';
import { undoEdit } from '../../../lib/state/songEdits';
import { showToast } from '../../../lib/state/toast';
import { layout } from '../../../lib/theme';
import { PASS_HEIGHT, PassRow, titleOf } from './PassRow';
import { OnlyThisTime, repeatWarning } from './RepeatNote';
import { SectionNameField } from './SectionNameField';

type Props = { song: Progression; /** Its pass is chosen at first. */ step?: Step };

/** The song's sections in playing order, over the tools for the one that is chosen. */
export function SectionsForm({ song, step }: Props): ReactElement {
  const { id } = song;
  const passes = passesOf(song);
  const [place, setPlace] = useState(() => passes.findIndex((pass) => pass.id === step?.passId));
  const [typed, setTyped] = useState<{ passId: string; text: string }>();
  const index = Math.max(0, Math.min(place, passes.length - 1));
  if (passes.length === 0)
    return <Notice title="No sections" detail="Add chords or words first." />;

  const { id: passId, section } = passes[index];
  const times = timesPlayed(song, section.id);
  const name = typed?.passId === passId ? typed.text : section.name;
  const contents = isSung(section.lines) ? 'its words' : 'all that is in it';

  function choose(at: number): void {
    setPlace(at);
    setTyped(undefined);
  }
  function move(from: number, to: number): void {
    if (!passes[to]) return;
    songActions.movePass(id, from, to);
    choose(to);
  }
  function rename(text: string): void {
    setTyped({ passId, text });
    // A section with no lines would go with its name.
    if (!titleFault(text) && (tidyName(text) || section.lines.length > 0))
      songActions.renameSection(id, passId, tidyName(text));
  }
  function remove(): void {
    const { song: after = song } = songActions.removePass(id, passId);
    const taken = lossWords(choicesLost(song, after), 'That took');
    const title = titleOf(section);
    showToast(
      times > 1
        ? `Took out one time through ${title}`
        : `Removed ${title}, with ${contents}${taken && `. ${taken}`}`,
      {
        label: `Undo removing ${title}`,
        act: () => undoEdit(id),
      },
    );
  }

  return (
    <>
      {/* On Android a modal is outside the app's own root for gestures. */}
      <GestureHandlerRootView style={{ height: passes.length * PASS_HEIGHT, flexShrink: 1 }}>
        <DragList
          isVertical
          items={passes}
          itemSize={PASS_HEIGHT}
          focusIndex={index}
          onMove={move}
          renderItem={(pass, at, isDragged) => {
            const same = passes.filter((other) => other.section === pass.section);
            return (
              <PassRow
                section={pass.section}
                index={at}
                time={same.indexOf(pass) + 1}
                times={same.length}
                isChosen={isDragged || at === index}
                onChoose={() => choose(at)}
                onMove={(to) => move(at, to)}
              />
            );
          }}
        />
      </GestureHandlerRootView>
      <SectionNameField
        value={name}
        onChangeText={rename}
        hint={times > 1 ? repeatWarning(times) : `Played once. Removing it takes ${contents}.`}
      >
        <IconButton
          label="Move earlier"
          icon="up"
          repeats
          disabled={index === 0}
          onPress={() => move(index, index - 1)}
        />
        <IconButton
          label="Move later"
          icon="down"
          repeats
          disabled={index === passes.length - 1}
          onPress={() => move(index, index + 1)}
        />
      </SectionNameField>
      <View style={layout.row}>
        <Button label="Repeat" isTight onPress={() => songActions.repeatPass(id, passId)} />
        <OnlyThisTime songId={id} passId={passId} disabled={times === 1} />
        <Button label="Remove" variant="danger" isTight onPress={remove} />
      </View>
    </>
  );
}
