export { DataProvider } from './DataProvider';
export { useFederation, type FederationValue } from './federation';
export type { StorageProblem } from './runtime';
export { useSession, type SessionValue } from './session';
