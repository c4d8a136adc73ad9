/** Wraps `loadModel` so that each model is loaded once in this thread, and stays loaded. */
export function cacheByModel(loadModel) {
  const instances = new Map();
  return (model) => {
    // Moonshine keeps its id when its beam search is built, but then takes another input format.
    const cacheKey = JSON.stringify([model.id, model.paths]);
    if (!instances.has(cacheKey)) instances.set(cacheKey, loadModel(model));
    return instances.get(cacheKey);
  };
}
