import type { Connectivity } from '../../helpers/network/connectivity';
import { useAppSelector } from './useAppState';

export function useConnectivity(): Connectivity {
  return useAppSelector(({ device }) => device);
}
