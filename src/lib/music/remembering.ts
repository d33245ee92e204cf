const MAX_REMEMBERED = 5000;

/** Reads each text once, since words and lines come again. What it gives is shared, so is never changed. */
export function remembering<Reading>(read: (text: string) => Reading): (text: string) => Reading {
  const known = new Map<string, Reading>();
  return (text) => {
    if (known.size >= MAX_REMEMBERED) known.clear();
    return known.get(text) ?? known.set(text, read(text)).get(text)!;
  };
}
