import { createContext, useContext } from 'react';

/** Given by the navigator to each screen: its registration, where it stands, and the room that its bars take. */
export const ScreenContext = createContext({ screen: {}, insets: { top: 0, bottom: 0 } });

/** How far the floating bars reach into the screen, from the top and from the bottom. */
export const useScreenInsets = () => useContext(ScreenContext).insets;
