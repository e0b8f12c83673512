import { network } from './device/network';

export const ExecutionEnvironment = {
  Bare: 'bare',
  StoreClient: 'storeClient',
};

export default {
  executionEnvironment: ExecutionEnvironment.Bare,
  expoConfig: {
    name: 'Hunting Federation',
    scheme: 'hunting-federation',
    version: '0.1.0',
    extra: {
      get apiUrl(): string {
        return network.apiUrl;
      },
      sentryDsn: undefined as string | undefined,
    },
  },
};
