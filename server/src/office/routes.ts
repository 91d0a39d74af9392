import type { Store } from '../database/store';
import type { Api } from '../http/api';

export function officeRoutes(_app: Api, _store: Store): void {}
