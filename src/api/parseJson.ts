/** Returns undefined for missing or malformed `text`, which the caller's schema then rejects. */
export function parseJson(text: string | null | undefined): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}
