import type { SampleProfile } from './buildSample';

export const FAMILY_PROFILES: SampleProfile[] = [
  { name: 'Rosa Marín', age: 84, cardNote: 'Likes a straw', targetMl: 1500, todayMl: 660 },
];

export const WARD_PROFILES: SampleProfile[] = [
  { name: 'Rosa Marín', age: 84, cardNote: 'Room 4, likes a straw', targetMl: 1500, todayMl: 660 },
  {
    name: 'Walter Okafor',
    age: 91,
    cardNote: 'Room 2',
    targetMl: 1600,
    todayMl: 300,
    declinedNote: 'declined, sore throat',
  },
  { name: 'June Whitlock', age: 88, cardNote: 'Room 7', targetMl: 1400, todayMl: 1080 },
  { name: 'Hiro Tanaka', age: 79, cardNote: 'Room 1', targetMl: 1500, todayMl: 1290 },
  { name: 'Edith Clarke', age: 93, cardNote: 'Room 9', targetMl: 1300, todayMl: 1350 },
  { name: 'Rosa Delgado', age: 81, cardNote: 'Room 5', targetMl: 1500, todayMl: 840 },
  { name: 'Omar Haddad', age: 76, targetMl: 1000, targetType: 'limit', todayMl: 1120 },
  { name: 'Bea Lindqvist', age: 85, targetMl: 1200, targetType: 'limit', todayMl: 950 },
  { name: 'Frank Doyle', age: 90, cardNote: 'Room 3', targetMl: 1800, todayMl: 960 },
  { name: 'Mei Chen', age: 87, cardNote: 'Room 10, warm drinks', targetMl: 1400, todayMl: 900 },
  { name: 'Ángel Ruiz', age: 82, cardNote: 'Room 11', targetMl: 1600, todayMl: 1260 },
  { name: 'Nora Blake', age: 95, cardNote: 'Room 12', targetMl: 1200, todayMl: 600 },
];

/** Text at its length limits, markup as a name, and the widest figures. */
export const LONG_TEXT_PROFILES: SampleProfile[] = [
  {
    name: 'María de los Ángeles Fernández Rodríguez',
    age: 104,
    cardNote: 'Room 14 by the garden door, thickened drinks from a blue cup',
    targetMl: 10_000,
    todayMl: 2340,
    declinedNote:
      'declined, said her throat was sore and that the juice tasted sour. Offered water and warm tea instead, but she wanted to rest first. Her daughter will bring the lemon drink that she likes tonight.',
  },
  {
    name: '<b>Zoë & "Jo"</b>',
    targetMl: 1200,
    todayMl: 1900,
    declinedNote:
      '=1+1 <i>asleep</i> when the trolley came round, so the cup was left on the bedside table with a lid on it. Please check whether any was taken before the evening meal, and offer a fresh one.',
  },
];
