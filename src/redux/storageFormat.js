// Each stored value is the JSON of { formatVersion, data }, split over the keys "<name>#<index>".
// A change to the shape of `data` needs a new FORMAT_VERSION, and an upgrade in `readValues`.
const FORMAT_VERSION = 1;
const KEY_PREFIX = "leavebook/";
// Android reads at most 2 MB from one key, and a character takes up to 3 bytes.
const CHUNK_LENGTH = 500_000;
const HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]/;

const getChunkKey = (name, index) => `${KEY_PREFIX}${name}#${index}`;

const listChunkKeys = (keys, name) => keys.filter((key) => key.startsWith(getChunkKey(name, "")));

const splitText = (text) => {
  const chunks = [];
  for (let start = 0; start < text.length; start += chunks.at(-1).length) {
    const end = start + CHUNK_LENGTH;
    // Half of a surrogate pair would not survive the conversion to UTF-8.
    chunks.push(
      text.slice(start, HIGH_SURROGATE_PATTERN.test(text.charAt(end - 1)) ? end - 1 : end),
    );
  }
  return chunks;
};

/** Returns every stored value by name. One whose write was interrupted is left out. */
export const readValues = async (storage) => {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const chunksByKey = Object.fromEntries(await storage.multiGet(keys));
  const names = new Set(keys.map((key) => key.slice(KEY_PREFIX.length, key.lastIndexOf("#"))));
  const values = {};
  for (const name of names) {
    const chunks = listChunkKeys(keys, name).map(
      (_, index) => chunksByKey[getChunkKey(name, index)],
    );
    try {
      values[name] = JSON.parse(chunks.join("")).data;
    } catch {
      await removeValue(storage, name);
    }
  }
  return values;
};

export const writeValue = async (storage, name, data) => {
  const chunks = splitText(JSON.stringify({ formatVersion: FORMAT_VERSION, data }));
  const entries = chunks.map((chunk, index) => [getChunkKey(name, index), chunk]);
  await storage.multiSet(entries);
  await removeValue(storage, name, { keptKeys: entries.map(([key]) => key) });
};

export const removeValue = async (storage, name, { keptKeys = [] } = {}) => {
  const keys = listChunkKeys(await storage.getAllKeys(), name);
  const obsoleteKeys = keys.filter((key) => !keptKeys.includes(key));
  if (obsoleteKeys.length > 0) await storage.multiRemove(obsoleteKeys);
};
