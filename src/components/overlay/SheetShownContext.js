import { createContext } from 'react';

/** Whether the enclosing Sheet has been presented, and so holds the focus. False outside a Sheet. */
export default createContext(false);
