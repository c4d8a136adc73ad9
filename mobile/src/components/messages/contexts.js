import { createContext } from 'react';

// Two contexts, so that a new message does not re-render the components that can show one.
export const MessageActionsContext = createContext(null);
export const MessageStateContext = createContext(null);
