import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../components/QueryScreen.jsx';
import { useGetRecordQuery } from '../../store/records.js';

/** Renders `children(record)` once the record `id` is loaded, or at once without an `id`. */
export function RecordLoader({ entityName, id, children }) {
  const { t } = useTranslation();
  const query = useGetRecordQuery({ entityName, id }, { skip: !id });
  if (!id || query.data) return children(query.data);
  return <QueryScreen title={t(`projects.entities.${entityName}`)} query={query} shape="form" />;
}
