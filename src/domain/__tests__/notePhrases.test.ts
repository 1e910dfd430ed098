import { togglePhrase } from '../notePhrases';

it.each([
  ['', 'via straw'],
  ['coughed', 'coughed, via straw'],
  ['coughed, ', 'coughed, via straw'],
  ['Via straw', ''],
  ['via straw - slowly', 'slowly'],
  ['via strawberry', 'via strawberry, via straw'],
  ['coughed, via straw, then slept', 'coughed, then slept'],
  ['not via straw', 'not via straw, via straw'],
])('toggles "via straw" in "%s" to give "%s"', (note, expectedNote) => {
  expect(togglePhrase(note, 'via straw')).toBe(expectedNote);
});
