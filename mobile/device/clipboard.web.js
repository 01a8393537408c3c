/** Rejects where the browser refuses. expo-clipboard's fallback reports success in a dialog without copying. */
export async function copyText(text) {
  await navigator.clipboard.writeText(text);
  return true;
}
