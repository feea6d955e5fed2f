import type { Route } from '@react-navigation/native';
import { screens, type ScreenEntry } from './screens';

function isModalRoute({ name }: Route<string>) {
  const screensByName: Record<string, ScreenEntry<never>> = screens;
  return screensByName[name]?.options?.presentation !== undefined;
}

/**
 * On iOS, a route above a modal defaults to a page sheet. KeyboardAvoidingView does not account
 * for the sheet's top offset, so the keyboard would cover the page's footer.
 */
export function getDefaultPresentation(routes: Route<string>[], routeKey: string) {
  const routeIndex = routes.findIndex(({ key }) => key === routeKey);
  const isAboveModal = routes.some((route, index) => index < routeIndex && isModalRoute(route));
  return isAboveModal ? 'fullScreenModal' : undefined;
}
