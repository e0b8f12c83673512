/** Paths in a box of 100 by 100. The stag is its right half and that half's mirror image. */
export const logo = {
  shield: 'M50 4 88 15v35c0 23-16 38-38 47C28 88 12 73 12 50V15Z',
  antler:
    'M54 48c10-4 18-12 18-26M60 45c-3-5-4-10-3-15M67 39c-3-5-4-10-3-16M69 36c4-1 8-3 10-7',
  antlerWidth: 3.6,
  head: 'M49.8 47H55l4 4c4-3 9-3 14-2-2 6-7 9-13 9-1 8-4 13-5 20-1 3-3 4-5.2 4Z',
  mirror: 'translate(100 0) scale(-1 1)',
} as const;
