import { useState } from 'react';
import { useGetRecordQuery } from '../../store/records.js';

/** The language follows the project's until the user chooses one. */
export function useSpokenLanguage(projectId) {
  const projectQuery = useGetRecordQuery({ entityName: 'project', id: projectId });
  const [chosenLanguage, setLanguage] = useState(null);
  return { projectQuery, language: chosenLanguage ?? projectQuery.data?.language, setLanguage };
}
