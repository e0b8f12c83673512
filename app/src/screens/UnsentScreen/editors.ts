import type { AppNavigation } from '../../helpers/navigation';
import type { RecordKind } from '../../reducers/uploads/types';

type OpenEditor = (navigation: AppNavigation, id: string) => void;

export const editors: Partial<Record<RecordKind, OpenEditor>> = {};
