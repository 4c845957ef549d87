function splitWords(name: string): string[] {
  return name.split(/\s+/).filter((word) => word !== '');
}

export function getFirstName(name: string): string {
  return splitWords(name)[0] ?? '';
}

/** Returns the first letter of the first two words of `name`. */
export function getInitials(name: string): string {
  return splitWords(name)
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
