import { expect, it } from 'vitest';
import { splitName } from './names';

it.each([
  ['jamie rivers', 'Jamie', 'Rivers'],
  ['  JAMIE   RIVERS ', 'Jamie', 'Rivers'],
  ['Stone, Mary Kate', 'Mary Kate', 'Stone'],
  ['Mary Kate Stone', 'Mary Kate', 'Stone'],
  ['Ava van den Berg', 'Ava', 'van den Berg'],
  ['ava van den berg', 'Ava', 'van den Berg'],
  ['Luis De La Cruz', 'Luis', 'De La Cruz'],
  ['van den Berg, Ava', 'Ava', 'van den Berg'],
  ['Van Nguyen', 'Van', 'Nguyen'],
  ['minh le', 'Minh', 'Le'],
  ['DeShawn McAllister-Ruiz Jr.', 'DeShawn', 'McAllister-Ruiz Jr.'],
  ['deshawn mcallister-ruiz, jr.', 'Deshawn', 'McAllister-Ruiz Jr.'],
  ['Ruiz, Jr., Luis', 'Luis', 'Ruiz Jr.'],
  ['Ruiz, Luis Jr.', 'Luis', 'Ruiz Jr.'],
  ['john smith iii', 'John', 'Smith III'],
  ['zoë o’dell', 'Zoë', 'O’Dell'],
  ['tj ford', 'TJ', 'Ford'],
  ['AJ Ford', 'AJ', 'Ford'],
  ['John F. Ford', 'John F.', 'Ford'],
  ['Juan Carlos García López', 'Juan Carlos', 'García López'],
  ['Ms. Ava St. Clair', 'Ava', 'St. Clair'],
  ['jake s', 'Jake', 'S'],
  ['Jake', 'Jake', ''],
  ['Jake,', 'Jake', ''],
  ['', '', ''],
])('splits %j', (text, firstName, lastName) =>
  expect(splitName(text)).toEqual({ firstName, lastName }),
);
