import {
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import { reportCrash } from '../helpers/crashes/crashReports';
import { appReducer, type AppState } from '../reducers';
import { basemapSaga } from './basemap';
import { documentsSaga } from './documents';
import { downloadsSaga } from './downloads';
import { newsSaga } from './news';
import { uploadsSaga } from './uploads';

const featureSagas = [
  uploadsSaga,
  downloadsSaga,
  documentsSaga,
  newsSaga,
  basemapSaga,
];

export type AppDispatch = ThunkDispatch<AppState, undefined, UnknownAction>;
export type AppStore = Store<AppState> & { dispatch: AppDispatch };

export function startStore(): { store: AppStore; stop: () => void } {
  const sagas = createSagaMiddleware();
  const store = configureStore({
    reducer: appReducer,
    // Both checks walk the whole state, which may hold a boundary of 100,000 vertices.
    middleware: (defaults) =>
      defaults({ immutableCheck: false, serializableCheck: false }).concat(
        sagas,
      ),
  });
  // Each runs by itself, so that a fault in one cannot stop the queue.
  const tasks = featureSagas.map((saga) => sagas.run(saga));
  tasks.forEach((task) => void task.toPromise().catch(reportCrash));
  return { store, stop: () => tasks.forEach((task) => task.cancel()) };
}
