/** A browser shows the data URL itself. */
export function logoUriOf(image: string): Promise<string> {
  return Promise.resolve(image);
}
