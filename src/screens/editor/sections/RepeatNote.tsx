import type { ComponentProps, ReactElement } from 'react';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import type { Progression } from '../../../lib/model/schema';
import { timesPlayed, type Step } from '../../../lib/music';
import { songActions } from '../../../lib/state/songActions';
import { showToast } from '../../../lib/state/toast';

export const isRepeated = (song: Progression, { sectionId }: Pick<Step, 'sectionId'>): boolean =>
  timesPlayed(song, sectionId) > 1;

export const repeatWarning = (times: number): string =>
  `Played ${times} times. An edit changes every time through.`;

type ButtonProps = { songId: string; passId: string } & Partial<ComponentProps<typeof Button>>;

export function OnlyThisTime({ songId, passId, ...button }: ButtonProps): ReactElement {
  function detach(): void {
    if (!songActions.detachPass(songId, passId).refusal) showToast('This time is now its own copy');
  }
  return <Button label="Only this time" isTight {...button} onPress={detach} />;
}

/** For a chord whose section is played more than once. */
export function RepeatNote({
  song,
  step,
}: {
  song: Progression;
  step?: Step;
}): ReactElement | null {
  if (!step || !isRepeated(song, step)) return null;
  return (
    <Banner message={repeatWarning(timesPlayed(song, step.sectionId))}>
      <OnlyThisTime songId={song.id} passId={step.passId} variant="plain" />
    </Banner>
  );
}
