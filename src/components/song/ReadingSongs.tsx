import type { ReactElement } from 'react';
import { Notice } from '../feedback/Notice';

/** Stands in for whatever shows or changes songs, until the list has been read after launch. */
export function ReadingSongs(): ReactElement {
  return <Notice title="Reading your songs" detail="They will be here in a moment." />;
}
