import { QueryView } from '../../components/QueryView.jsx';
import { Screen } from '../../components/Screen.jsx';
import { useGetRecordQuery } from '../../store/records.js';

/** Renders `children(record)` once the record `id` is loaded, or at once without an `id`. */
export function RecordLoader({ entityName, id, children }) {
  const query = useGetRecordQuery({ entityName, id }, { skip: !id });
  if (!id || query.data) return children(query.data);
  return (
    <Screen>
      <QueryView query={query} />
    </Screen>
  );
}
