import {createContext, type ReactNode} from 'react';

/** What every screen header shows beside its title: the running timers. */
export const HeaderAccessoryContext = createContext<ReactNode>(null);
