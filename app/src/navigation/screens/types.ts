import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import type { PageProps, RouteParams } from '../params';

export interface ScreenEntry<Props> {
  /** A function, so that a page's code runs when it first opens and not at launch. */
  page: () => (props: Props) => ReactNode;
  options?: NativeStackNavigationOptions;
  /** Also reachable from Welcome and Onboarding, where there may be no profile. */
  beforeOnboarding?: boolean;
}

export type Screens<Params> = {
  [Name in keyof Params & keyof RouteParams]: ScreenEntry<PageProps<Name>>;
};

/** For a page that draws its own sheet over the page before it. */
export const overlay: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
};
