import { counted } from '../numbers';

export const drawing = {
  map: 'Map to draw on',
  centring: 'Finding the place',
  centringHint: 'You can draw in a moment, or move the map yourself.',
  tooFarOut: 'Zoom in, or tap the place where you want to draw.',
  crossing: 'The edges cross. Drag a corner, or undo.',
  undo: 'Undo',
  finish: 'Finish',
  area: {
    pin: (number: number): string => `Corner ${number}`,
    count: (value: number): string => counted(value, 'corner'),
    start: 'Tap the map at each corner, in order.',
    adjust: 'Tap to add a corner, or drag one to move it.',
    here: 'Add a corner at my position',
    atCentre: 'Add a corner at the middle of the map',
  },
  line: {
    pin: (number: number): string => `Point ${number}`,
    count: (value: number): string => counted(value, 'point'),
    start: 'Tap the map along the line, in order.',
    adjust: 'Tap to add a point, or drag one to move it.',
    here: 'Add a point at my position',
    atCentre: 'Add a point at the middle of the map',
  },
  point: {
    pin: (): string => 'The point',
    count: (value: number): string =>
      value === 0 ? 'No point yet' : 'Point placed',
    start: 'Tap the map at the place.',
    adjust: 'Tap elsewhere or drag the point to move it.',
    here: 'Put the point at my position',
    atCentre: 'Put the point at the middle of the map',
  },
};
