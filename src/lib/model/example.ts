export const EXAMPLE_TITLE = 'Lantern on the Water';

/** Offered under the list of songs, to show what a sheet becomes. */
export const EXAMPLE_SHEET = `Title: ${EXAMPLE_TITLE}
Tempo: 88
An example. Change it, or swipe it away in the list.

[Verse]
I [G]set a paper [D/F#]lantern on the [Em7]river after [Cadd9]dark
And [G]watched it find the [D/F#]current like a [Am7]slow and steady [D]spark

[Chorus]
[C]Carry it [G/B]on, [Am7]carry it [Em7]home
[C]Nobody [G]sails the [Dsus4]evening [D]alone
`;
