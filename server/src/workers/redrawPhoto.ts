import { type PhotoOrder, redraw, refuseAsDamaged } from '../photos/redraw';
import { serveTask } from '../workerPool/serveTask';

serveTask(({ picture, format, options }: PhotoOrder) =>
  redraw(picture, options).catch(refuseAsDamaged(format)),
);
