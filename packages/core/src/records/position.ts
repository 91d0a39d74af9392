/** Other programs write 0, 0 for "not known", and directions to it would lead out to sea. */
export function meansNoPosition(lat: number | null | undefined, lng: number | null | undefined): boolean {
  return lat === 0 && lng === 0;
}
