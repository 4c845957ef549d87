/** Spanish month and weekday names are lower case, except at the start of a line. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
