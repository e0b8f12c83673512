export { DataProvider } from './DataProvider';
export { useFederation } from './federation';
export { useSession, type SessionValue } from './session';
