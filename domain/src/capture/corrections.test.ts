import { expect, it } from 'vitest';
import { afterHandEdit, withCorrections } from './corrections';
import { readLine } from './line';

const read = (line) => readLine(line, { now: '2027-01-06T12:00:00Z' });

it('never overwrites a field that was corrected or cleared, whatever the line becomes', () => {
  const corrections = afterHandEdit(read('jamie rivers 3.4'), {}, { lastName: 'Rivera', gpa: '' });
  for (const line of ['jamie rivera', '', 'jamie rivers 3.5']) {
    expect(withCorrections(read(line), corrections)).toMatchObject({ lastName: 'Rivera', gpa: '' });
  }
  expect(withCorrections(read('jaime rivers 2030'), corrections)).toMatchObject({
    firstName: 'Jaime',
    gradYear: '2030',
  });
});

it('keeps chips added and removed by hand while the line goes on', () => {
  const reading = read('Sam Lee golf, guitar, @sam');
  const corrections = afterHandEdit(reading, {}, { interests: ['Guitar', 'Chess'], details: [] });
  const stored = JSON.parse(JSON.stringify(corrections));
  expect(withCorrections(read('Sam Lee golf, guitar, @sam, yoga'), stored)).toMatchObject({
    interests: ['Guitar', 'Yoga', 'Chess'],
    details: [],
  });
  const restored = afterHandEdit(reading, stored, { interests: ['Guitar', 'Golf'] });
  expect(withCorrections(reading, restored).interests).toEqual(['Golf', 'Guitar']);
});
