import { en } from '../locales/en';
import { es } from '../locales/es';

function extractPlaceholders(node) {
  if (typeof node === 'string') return new Set(node.match(/{{\w+}}/g));
  return Object.fromEntries(
    Object.entries(node).map(([key, child]) => [key, extractPlaceholders(child)]),
  );
}

it('uses the same placeholders in Spanish as in English', () => {
  expect(extractPlaceholders(es)).toEqual(extractPlaceholders(en));
});
