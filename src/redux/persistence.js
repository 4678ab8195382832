import { readValues, removeValue, writeValue } from "./storageFormat";

// In the order of writing. `auth` is last, so no account is stored beside another's data.
const PERSISTED_SLICES = ["outbox", "workbooks", "invitation", "settings", "auth"];
const CACHE_PREFIX = "cache/";

const isCacheName = (name) => name.startsWith(CACHE_PREFIX);

/** Caches come first, so that a sent request is on disk before it leaves the outbox. */
const listStoredValues = (state) =>
  Object.fromEntries([
    ...Object.entries(state.cache).map(([workbookId, entry]) => [CACHE_PREFIX + workbookId, entry]),
    ...PERSISTED_SLICES.map((name) => [name, state[name]]),
  ]);

/** Keeps the Redux state in `storage`, writing only the values that have changed. */
const createPersistence = (storage) => {
  let savedValues = {};
  let lastSave = Promise.resolve();

  const saveValue = async (name, value) => {
    try {
      await writeValue(storage, name, value);
    } catch (error) {
      if (!isCacheName(name)) throw error;
      // A cache can be fetched again, so one that does not fit must not block the outbox.
      await removeValue(storage, name);
    }
    savedValues[name] = value;
  };

  const saveChanges = async (state) => {
    const values = listStoredValues(state);
    for (const name of Object.keys(savedValues).filter((savedName) => !(savedName in values))) {
      await removeValue(storage, name);
      delete savedValues[name];
    }
    for (const [name, value] of Object.entries(values)) {
      if (value !== savedValues[name]) await saveValue(name, value);
    }
  };

  return {
    async loadState() {
      savedValues = await readValues(storage);
      const state = { cache: {} };
      for (const [name, value] of Object.entries(savedValues)) {
        // Immer skips a frozen object, instead of walking every row of its snapshot.
        if (isCacheName(name)) state.cache[name.slice(CACHE_PREFIX.length)] = Object.freeze(value);
        else state[name] = value;
      }
      return state;
    },

    /** Resolves once the state is on disk. Saves run one at a time. */
    saveState(getState) {
      const runSave = () => saveChanges(getState());
      lastSave = lastSave.then(runSave, runSave);
      return lastSave;
    },
  };
};

export default createPersistence;
