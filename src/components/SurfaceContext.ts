import {createContext} from 'react';

/** True inside a panel or a sheet, where controls take the page colour to stand out. */
export const SurfaceContext = createContext(false);
