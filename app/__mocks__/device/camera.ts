import { disk } from './disk';

export interface Shot {
  /** As displayed. */
  width: number;
  height: number;
  /** Stored on its side, so that the picker reports the sides swapped. */
  rotated?: boolean;
  damaged?: boolean;
}

/** The camera and the photo library, under the fakes of the picker and the manipulator. */
class Camera {
  allowed = { camera: true, library: true };
  /** What the user takes or chooses when a picker next opens. None cancels. */
  next: Shot[] = [{ width: 64, height: 48 }];
  /** The picker never answers, as when Android kills the app behind it. */
  killsApp = false;
  /** What Android holds for the app's next start. */
  pending: Shot[] | null = null;
  launches: { source: string; options: Record<string, unknown> }[] = [];
  saves: { width: number; height: number; format: string; compress: number }[] =
    [];
  /** No photo is decoded before this resolves. */
  decodesAfter: Promise<void> | null = null;
  /** Photos decoded and not yet released. */
  decoded = 0;
  mostDecoded = 0;
  private count = 0;

  /** Leaves a shot in the system's cache, as the picker does. */
  asset(shot: Shot) {
    const name = `ImagePicker/${++this.count}.heic`;
    return {
      uri: disk.putInCache(name, JSON.stringify(shot)),
      width: shot.rotated ? shot.height : shot.width,
      height: shot.rotated ? shot.width : shot.height,
      type: 'image',
    };
  }

  reset(): void {
    Object.assign(this, new Camera(), { count: this.count });
  }
}

export const camera = new Camera();
