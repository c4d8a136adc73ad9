/** Returns the JSON value stored under `key`, or null. */
export async function getCachedValue(reader, key) {
  const row = await reader.getFirst('SELECT value FROM cachedValues WHERE key = ?', [key]);
  return row && JSON.parse(row.value);
}

export async function setCachedValue(transaction, key, value) {
  await transaction.run('INSERT OR REPLACE INTO cachedValues (key, value) VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
}
