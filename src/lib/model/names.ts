/** A message if a name is too long. An emoji counts as one character, not as its two halves. */
export function nameLengthFault(name: string, limit: number): string | null {
  const { length } = [...name.trim()];
  return length > limit ? `A name can have at most ${limit} characters. This has ${length}.` : null;
}

export function newId(): string {
  return Date.now().toString(36) + Math.random().toString(36).slice(2, 10);
}
