import type { Connectivity } from '../helpers/connectivity';
import { useAppSelector } from './useAppState';

export function useConnectivity(): Connectivity {
  return useAppSelector(({ device }) => device);
}
