import { getDocumentAsync } from "expo-document-picker";

/** Resolves with `{ name, size, formPart }`, or with null if the user cancels. */
const pickFile = async () => {
  // No type filter: Android's file providers label CSV files with many different MIME types.
  const { canceled, assets } = await getDocumentAsync();
  if (canceled) return null;
  const [{ name, size, uri, mimeType }] = assets;
  return { name, size, formPart: { uri, name, type: mimeType ?? "application/octet-stream" } };
};

export default pickFile;
