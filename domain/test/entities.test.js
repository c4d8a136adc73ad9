import { expect, test } from 'vitest';
import { emailSchema } from '../src/email.js';
import { ENTITIES, getAllFields } from '../src/entities.js';
import { RECORD_SCHEMAS } from '../src/recordSchemas.js';

const entityNames = Object.keys(ENTITIES);

test.each(entityNames)('%s is listed after the entities that it references', (entityName) => {
  const referencedNames = Object.values(getAllFields(ENTITIES[entityName]))
    .filter((field) => field.type === 'reference')
    .map((field) => field.entityName);
  const earlierNames = entityNames.slice(0, entityNames.indexOf(entityName));
  expect(earlierNames).toEqual(expect.arrayContaining(referencedNames));
});

test('an update applies no defaults to the fields that it omits', () => {
  expect(RECORD_SCHEMAS.openItem.update.parse({ title: 'Seal' })).toEqual({ title: 'Seal' });
});

test('an update cannot write a server field', () => {
  expect(RECORD_SCHEMAS.minutes.update.safeParse({ status: 'ready' }).success).toBe(false);
});

test('NUL characters are removed from text', () => {
  expect(RECORD_SCHEMAS.decision.update.parse({ text: 'a\0b' })).toEqual({ text: 'ab' });
});

test('an e-mail address is normalized in case and outer spaces', () => {
  expect(emailSchema.parse(' Info@Müller-Bau.DE ')).toBe('info@müller-bau.de');
});
