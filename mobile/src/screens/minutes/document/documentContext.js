import { createContext, useContext } from 'react';

/** The ids of the minutes and their project, and the editor's commands. It rarely changes. */
export const DocumentContext = createContext(null);

/** The outline's groups and the state of "Next to check". */
export const ReviewContext = createContext(null);

export const useDocument = () => useContext(DocumentContext);
export const useReview = () => useContext(ReviewContext);
