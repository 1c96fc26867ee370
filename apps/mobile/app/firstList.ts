import { createContext } from 'react';

/** What the list calls once it is on screen. The rest of the launch waits for that. */
export const OnFirstList = createContext<() => void>(() => undefined);
