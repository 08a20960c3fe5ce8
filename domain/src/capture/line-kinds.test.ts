import { describe, expect, it } from 'vitest';
import { isSeveralPeople, readLine } from './line';
import { blankReading, LEFTOVER_LABEL } from './reading';

const now = '2027-01-06T12:00:00Z';
const detail = (label, value) => ({ details: [{ label, value }] });
const noted = (value) => detail(LEFTOVER_LABEL, value);
const reads = (line, name, fields = {}) => {
  const [firstName, lastName] = name.split('|');
  expect(readLine(line, { now })).toEqual({ ...blankReading(), firstName, lastName, ...fields });
};
const adds = (rest, fields) => reads(`Ivy Moss ${rest}`, 'Ivy|Moss', fields);

describe('a hometown', () => {
  it.each([
    ['from outside Chicago', { hometown: 'Chicago', ...noted('outside Chicago') }],
    ['grew up near Katy TX', { hometown: 'Katy, TX', ...noted('near Katy TX') }],
    ['from a small town in Ohio', { hometown: 'Ohio', ...noted('a small town in Ohio') }],
    ['from the Houston area', { hometown: 'Houston', ...noted('the Houston area') }],
    ['from the Bay Area', { hometown: 'Bay Area' }],
    ['from The Woodlands', { hometown: 'The Woodlands' }],
    ['born and raised in Seattle', { hometown: 'Seattle' }],
    ['from upstate new york', { hometown: 'Upstate New York' }],
    ['from North Little Rock', { hometown: 'North Little Rock' }],
    ['from Cape Cod', { hometown: 'Cape Cod' }],
    ['from hoover al tennis', { hometown: 'Hoover, AL', interests: ['Tennis'] }],
    ['from Miami Beach', { hometown: 'Miami Beach' }],
    ['from crystal lake golf', { hometown: 'Crystal Lake', interests: ['Golf'] }],
  ])('is read from %j', adds);

  it.each([
    'lives in Smith Hall',
    'from the mixer',
    'from church camp',
    'transfer from Baylor',
    'wants to move to Chicago',
    'roommates with Georgia Hall',
    'w/ a hat',
    'her big is Madison',
    'studied abroad in Spain',
    'letter from Mrs. Adams',
  ])('is not read from %j', (rest) => adds(rest, noted(rest)));
});

describe('a cue after its value', () => {
  it.each([
    ['turfgrass science major', { major: 'Turfgrass Science' }],
    ['nursing student', { major: 'Nursing' }],
    ['bio pre-med', { major: 'Biology, Pre-Med' }],
    ['finance and accounting', { major: 'Finance and Accounting' }],
    ['finance and music', { major: 'Finance', interests: ['Music'] }],
    ['bio major chem minor', { major: 'Biology', ...noted('chem minor') }],
    ['on the swim team', { interests: ['Swimming'] }],
    ['huge tennis fan', { interests: ['Tennis'] }],
  ])('is read in %j', adds);
});

it.each(['super sweet', 'scared of dogs'])('%j is no interest', (rest) => adds(rest, noted(rest)));

describe('a number', () => {
  it.each([
    ['two oh two five five five zero one double four', { phone: '2025550144' }],
    ['GPA three point seventy five', { gpa: '3.75' }],
    ['four point oh', { gpa: '4.00' }],
    ['class of twenty twenty-nine', { gradYear: '2029' }],
    ['graduating two thousand thirty', { gradYear: '2030' }],
    ['PNM number one twelve', { pnmNumber: '112' }],
    ['number two hundred five', { pnmNumber: '205' }],
    ['has two dimples', noted('has two dimples')],
    ['| Year - 2029', { gradYear: '2029' }],
    ['4.5/5', noted('4.5/5')],
    ['2.5 hours away', noted('2.5 hours away')],
    ['ACT 31', detail('ACT', '31')],
    ["mom's cell 202-555-0111", detail("Mom's cell", '202-555-0111')],
    ['instagram ivy_m', detail('Instagram', 'ivy_m')],
  ])('is put in its place in %j', adds);
});

describe('the name', () => {
  it.each([
    ['Elizabeth “Liz” Warner', 'Elizabeth|Warner', noted('goes by Liz')],
    ['William (Will) Foster', 'William|Foster', noted('goes by Will')],
    ['"Vu, Kelly" <kvu@example.edu>', 'Kelly|Vu', { email: 'kvu@example.edu' }],
    ['Last: Vu First: Kelly', 'Kelly|Vu', {}],
    ['Hi I’m *Kelly Vu*', 'Kelly|Vu', {}],
    ['Kelly Vu⭐️ golf', 'Kelly|Vu', { interests: ['Golf'], ...noted('⭐️') }],
    ['Kelly Vu comma Tampa', 'Kelly|Vu', { hometown: 'Tampa' }],
    ['Kelly Vu, wants to meet Sam Lee', 'Kelly|Vu', noted('wants to meet Sam Lee')],
    ['Denver Mills', 'Denver|Mills', {}],
    ['Denver Kelly Vu', 'Kelly|Vu', { hometown: 'Denver' }],
    ['Ji Woo Park', 'Ji Woo|Park', {}],
    ['Guy Martin', 'Guy|Martin', {}],
    ['soccer player Diego Luna', 'Diego|Luna', { interests: ['Soccer'] }],
    ['jake golf', 'Jake|', { interests: ['Golf'] }],
    ['Rene\u0301e Nu\u0301n\u0303ez', 'Renée|Núñez', {}],
  ])('is found in %j', reads);
});

describe('a contact', () => {
  it.each([
    'Kelly Vu\nmobile\n713 555 0188\nhome\nkvu@example.edu',
    'Kelly Vu 📞 713 555 0188 ✉️ kvu@example.edu',
    'BEGIN:VCARD\r\nVERSION:3.0\r\nN:Vu;Kelly;;;\r\nFN:Kelly Vu\r\nTEL;type=CELL:713 555 0188\r\nitem1.EMAIL:kvu@example.edu\r\nEND:VCARD',
  ])('is one person in %j', (card) => {
    reads(card, 'Kelly|Vu', { phone: '713 555 0188', email: 'kvu@example.edu' });
    expect(isSeveralPeople(card, { now })).toBe(false);
  });
});
