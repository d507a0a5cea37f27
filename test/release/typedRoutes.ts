import type { router } from 'expo-router';

// Checked by `npm run typecheck`. Without the generated route types, any text passes for a route.

type IsRoute<Path> = Path extends Parameters<typeof router.navigate>[0] ? true : false;

export const aRealRouteIsAccepted: IsRoute<'/history'> = true;
export const aMisspeltRouteIsAccepted: IsRoute<'/histroy'> = false;
