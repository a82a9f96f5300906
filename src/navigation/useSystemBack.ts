import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';

import type { Routes } from './routes';

/** On a phone the navigator hears the system's Back by itself. */
export function useSystemBack(_navigator: NavigationContainerRefWithCurrent<Routes>) {}
