import AsyncStorage from "@react-native-async-storage/async-storage";
import createPersistence from "../../src/redux/persistence";

const OUTBOX = { items: [{ id: "item" }], failures: [] };
const LARGE_ENTRY = { text: "Đặng 😀".repeat(400_000) };

const saveCacheEntry = (entry, storage = AsyncStorage) =>
  createPersistence(storage).saveState(() => ({ cache: { acme: entry }, outbox: OUTBOX }));

const loadState = () => createPersistence(AsyncStorage).loadState();

it("keeps each key of a large cache under Android's 2 MB", async () => {
  await saveCacheEntry(LARGE_ENTRY);

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(Math.max(...entries.map(([, value]) => Buffer.byteLength(value)))).toBeLessThan(2_000_000);
});

it("restores a large cache whole", async () => {
  await saveCacheEntry(LARGE_ENTRY);

  expect((await loadState()).cache.acme).toEqual(LARGE_ENTRY);
});

it("restores a cache that has shrunk", async () => {
  await saveCacheEntry(LARGE_ENTRY);

  await saveCacheEntry({ text: "small" });

  expect((await loadState()).cache.acme).toEqual({ text: "small" });
});

it("restores the outbox beside a half-written cache", async () => {
  await saveCacheEntry(LARGE_ENTRY);
  await AsyncStorage.removeItem("leavebook/cache/acme#2");

  expect(await loadState()).toEqual({ cache: {}, outbox: OUTBOX });
});

it("saves the outbox when the cache does not fit", async () => {
  const multiSet = jest.fn(AsyncStorage.multiSet).mockRejectedValueOnce(new Error("disk full"));

  await saveCacheEntry(LARGE_ENTRY, { ...AsyncStorage, multiSet });

  expect(await loadState()).toEqual({ cache: {}, outbox: OUTBOX });
});
