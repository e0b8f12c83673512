import { camera } from './device/camera';
import { disk } from './device/disk';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

/** A real, green JPEG of 8 by 6 pixels, which the server can decode. */
export const SMALL_JPEG = Buffer.from(
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAGAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAf/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAABv/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AJwAHgL/2Q==',
  'base64',
);

function imageOf(width: number, height: number) {
  return {
    width,
    height,
    release() {},
    async saveAsync({ format = 'jpeg', compress = 1 } = {}) {
      const number = camera.saves.push({ width, height, format, compress });
      const name = `ImageManipulator/${number}.${format}`;
      return { uri: disk.putInCache(name, SMALL_JPEG), width, height };
    },
  };
}

export const ImageManipulator = {
  manipulate(uri: string) {
    const resizes: { width?: number; height?: number }[] = [];
    camera.mostDecoded = Math.max(camera.mostDecoded, ++camera.decoded);
    return {
      resize(size) {
        resizes.push(size);
        return this;
      },
      /** Decodes upright, and enlarges if asked to. */
      async renderAsync() {
        await camera.decodesAfter;
        const shot = JSON.parse(disk.read(uri).toString());
        if (shot.damaged) throw new Error('Could not load the image');
        let { width, height } = shot;
        for (const size of resizes) {
          const ratio = width / height;
          width = size.width ?? Math.trunc(Number(size.height) * ratio);
          height = size.height ?? Math.trunc(width / ratio);
        }
        return imageOf(width, height);
      },
      release() {
        camera.decoded -= 1;
      },
    };
  },
};
