import { createContext } from 'react';

/** Whether every drawing of the neck is mirrored. */
export const LeftHanded = createContext(false);
