/** Wraps `loadModel` so that each model is loaded once in this thread, and stays loaded. */
export function cacheByModel(loadModel) {
  const instances = new Map();
  return (model) => {
    if (!instances.has(model.id)) instances.set(model.id, loadModel(model));
    return instances.get(model.id);
  };
}
