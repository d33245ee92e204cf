export type NeckLayout = {
  width: number;
  strings: number;
  stringGap: number;
  firstFret: number;
  fretCount: number;
  /** Room beside the nut for open and muted marks. */
  gutter: number;
  leftHanded: boolean;
  /** The fret that stands in for the nut, and that the others count from. */
  capo?: number;
};

export type Geometry = NeckLayout & {
  /** The height of the wood. Fret numbers go below it. */
  height: number;
  fretWidth: number;
  /** The sign of a step along x from the nut toward the bridge. */
  toBridge: 1 | -1;
  /** The frets in view, from the nut's side. */
  frets: number[];
  /** Where a finger on this fret goes. Fret 0 is the gutter. */
  x: (fret: number) => number;
  /** The wire on the bridge side of this fret. */
  wireX: (fret: number) => number;
  y: (string: number) => number;
  /** The left edge and width of a run of frets. */
  across: (fromFret: number, toFret: number) => { x: number; width: number };
  fretAt: (x: number) => number;
  shows: (fret: number) => boolean;
};

/** Places everything on every drawing of the neck. Only this mirrors it for the left hand. */
export function neckGeometry(layout: NeckLayout): Geometry {
  const { width, strings, stringGap, firstFret, fretCount, gutter, leftHanded } = layout;
  const fretWidth = (width - gutter) / fretCount;
  const mirrored = (x: number): number => (leftHanded ? width - x : x);
  const wireX = (fret: number): number => mirrored(gutter + (fret - firstFret + 1) * fretWidth);
  return {
    ...layout,
    height: strings * stringGap,
    fretWidth,
    toBridge: leftHanded ? -1 : 1,
    frets: Array.from({ length: fretCount }, (_, index) => firstFret + index),
    x: (fret) => (fret === 0 ? mirrored(gutter / 2) : wireX(fret - 0.5)),
    wireX,
    y: (string) => (strings - string - 0.5) * stringGap,
    across: (fromFret, toFret) => ({
      x: Math.min(wireX(fromFret - 1), wireX(toFret)),
      width: (toFret - fromFret + 1) * fretWidth,
    }),
    fretAt: (x) => firstFret + Math.floor((mirrored(x) - gutter) / fretWidth),
    shows: (fret) => fret === 0 || (fret >= firstFret && fret < firstFret + fretCount),
  };
}

export type BoxGeometry = {
  frets: number[];
  fretHeight: number;
  /** The side that the lowest string is on, as the sign of a step along x. */
  toBass: 1 | -1;
  x: (string: number) => number;
  y: (fret: number) => number;
};

/** The neck stood upright in a box: the nut at the top, and the lowest string on the left unless mirrored. */
export function boxGeometry(
  box: { width: number; height: number },
  strings: number,
  window: FretWindow,
  leftHanded: boolean,
): BoxGeometry {
  const stringGap = box.width / (strings - 1);
  const neck = neckGeometry({
    ...window,
    width: box.height,
    gutter: 0,
    strings,
    stringGap,
    leftHanded: false,
  });
  return {
    frets: neck.frets,
    fretHeight: neck.fretWidth,
    toBass: leftHanded ? 1 : -1,
    x: (string) => (leftHanded ? box.width - string * stringGap : string * stringGap),
    y: neck.x,
  };
}

export type FretWindow = { firstFret: number; fretCount: number };

/** The first fret of a window centred on `fret`, kept on the neck. */
export function windowAround(fret: number, fretCount: number, lastFret: number): number {
  return Math.max(1, Math.min(Math.round(fret - (fretCount - 1) / 2), lastFret - fretCount + 1));
}

/** A window of at least `minFrets` that holds all of `frets`, from the nut if they fit there. */
export function windowFor(
  frets: readonly (number | null)[],
  minFrets: number,
  lastFret: number,
): FretWindow {
  const fretted = frets.filter((fret): fret is number => !!fret);
  const high = Math.max(1, ...fretted);
  const low = Math.min(high, ...fretted);
  const fretCount = Math.max(minFrets, high - low + 1);
  const firstFret =
    high <= fretCount ? 1 : windowAround((low + high) / 2, fretCount, Math.max(high, lastFret));
  return { firstFret, fretCount };
}
