import { QueryView } from './QueryView.jsx';
import { Screen } from './Screen.jsx';

/** Replaces a screen while its `query` is loading, has failed, or has found no record. */
export function QueryScreen({ title, query, shape }) {
  return (
    <Screen title={title}>
      <QueryView query={query} shape={shape} />
    </Screen>
  );
}
