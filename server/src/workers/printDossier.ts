import { type Dossier, printDossier } from '../features/incidents/dossier';
import { serveTask } from '../workerPool/serveTask';

serveTask<Dossier, Buffer>(printDossier);
