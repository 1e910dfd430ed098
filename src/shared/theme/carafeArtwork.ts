const CARAFE_PATH =
  'M12.5 2h15c1.3 0 2 1.2 1.4 2.3C27.2 7.5 26 10.6 26 14.5c0 8 11 13.5 11 26C37 49 32.5 54 26 54H14C7.5 54 3 49 3 40.5c0-12.5 11-18 11-26 0-3.9-1.2-7-2.9-10.2C10.5 3.2 11.2 2 12.5 2z';
const GLASS_PATH = 'M0 0h17l-1.7 20a2.3 2.3 0 0 1-2.3 2H4a2.3 2.3 0 0 1-2.3-2z';

/** The shapes of the app's artwork in a 96 × 96 view box. The icons are generated from them too. */
export const VESSELS = {
  carafe: {
    transform: 'translate(17 18)',
    outline: CARAFE_PATH,
    waves: [
      { path: 'M0 29q10 3 20 0t20 0V56H0z', opacity: 0.35 },
      { path: 'M0 31q10-3 20 0t20 0V56H0z', opacity: 1 },
    ],
  },
  glass: {
    transform: 'translate(59 50)',
    outline: GLASS_PATH,
    waves: [{ path: 'M0 10q10-3 20 0t20 0V56H0z', opacity: 1 }],
  },
};
