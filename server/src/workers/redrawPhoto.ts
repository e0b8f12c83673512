import {
  type PhotoOptions,
  type Picture,
  redraw,
  refuseAsDamaged,
} from '../photos/redraw';
import { serveTask } from '../workerPool/serveTask';

interface PhotoOrder {
  picture: Picture;
  format: string;
  options: PhotoOptions;
}

serveTask(({ picture, format, options }: PhotoOrder) =>
  redraw(picture, options).catch(refuseAsDamaged(format)),
);
