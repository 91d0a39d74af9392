export function routeLabel(routeName: string | null): string {
  return routeName ?? 'No route';
}
