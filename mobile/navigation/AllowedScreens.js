import { createContext } from 'react';

/** The screens that the signed-in user's role may open. */
export const AllowedScreens = createContext([]);
