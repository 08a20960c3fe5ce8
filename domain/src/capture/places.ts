import { wordsOf } from '../search/words';

/** Model-written: each state, with cities that are recognised without the word "from". */
const TABLE = `AL Alabama: Birmingham, Huntsville, Montgomery, Tuscaloosa
AK Alaska: Anchorage
AZ Arizona: Phoenix, Tucson, Scottsdale, Tempe, Mesa
AR Arkansas: Little Rock, Fayetteville
CA California: Los Angeles, San Diego, San Francisco, San Jose, Sacramento, Oakland, Fresno, Irvine, Long Beach, Newport Beach, Santa Barbara, Santa Monica, Pasadena, Palo Alto, Orange County, Bay Area
CO Colorado: Denver, Boulder, Colorado Springs, Fort Collins
CT Connecticut: Hartford, Greenwich, Stamford, New Haven
DE Delaware: Wilmington
DC District of Columbia: Washington
FL Florida: Miami, Tampa, Orlando, Jacksonville, Tallahassee, Fort Lauderdale, Boca Raton, Naples, Gainesville
GA Georgia: Atlanta, Savannah, Athens, Marietta, Alpharetta, Augusta
HI Hawaii: Honolulu
ID Idaho: Boise
IL Illinois: Chicago, Naperville, Evanston, Springfield
IN Indiana: Indianapolis, Fort Wayne, Bloomington, South Bend
IA Iowa: Des Moines, Iowa City, Cedar Rapids
KS Kansas: Wichita, Overland Park, Topeka
KY Kentucky: Louisville, Lexington
LA Louisiana: New Orleans, Baton Rouge, Shreveport
ME Maine: Portland, Bangor
MD Maryland: Baltimore, Bethesda, Annapolis
MA Massachusetts: Boston, Cambridge, Worcester
MI Michigan: Detroit, Ann Arbor, Grand Rapids, Lansing
MN Minnesota: Minneapolis, St. Paul, Duluth
MS Mississippi: Jackson, Oxford
MO Missouri: St. Louis, Kansas City
MT Montana: Bozeman, Missoula
NE Nebraska: Omaha, Lincoln
NV Nevada: Las Vegas, Reno
NH New Hampshire: Manchester
NJ New Jersey: Newark, Jersey City, Hoboken, Princeton
NM New Mexico: Albuquerque, Santa Fe
NY New York: New York, New York City, NYC, Brooklyn, Buffalo, Long Island, Albany, Rochester, Syracuse
NC North Carolina: Charlotte, Raleigh, Durham, Chapel Hill, Asheville, Greensboro, Winston-Salem
ND North Dakota: Fargo
OH Ohio: Columbus, Cleveland, Cincinnati, Dayton, Toledo, Akron
OK Oklahoma: Oklahoma City, Tulsa
OR Oregon: Portland, Eugene
PA Pennsylvania: Philadelphia, Philly, Pittsburgh, State College
PR Puerto Rico: San Juan
RI Rhode Island: Providence
SC South Carolina: Charleston, Columbia, Greenville
SD South Dakota: Sioux Falls
TN Tennessee: Nashville, Memphis, Knoxville, Chattanooga
TX Texas: Houston, Dallas, Austin, San Antonio, Fort Worth, El Paso, Plano, Frisco, Waco, Lubbock, College Station, The Woodlands
UT Utah: Salt Lake City, Provo, Park City
VT Vermont: Burlington
VA Virginia: Richmond, Virginia Beach, Arlington, Charlottesville, Norfolk, McLean
WA Washington: Seattle, Spokane, Tacoma, Bellevue
WV West Virginia: Morgantown
WI Wisconsin: Milwaukee, Madison, Green Bay
WY Wyoming: Cheyenne, Jackson Hole`;

const COUNTRIES =
  'Argentina, Australia, Brazil, Canada, Chile, China, Colombia, England, France, Germany, Ghana, ' +
  'Greece, India, Ireland, Italy, Japan, Kenya, Korea, Mexico, Netherlands, New Zealand, Nigeria, ' +
  'Ontario, Pakistan, Peru, Philippines, Scotland, Singapore, South Africa, South Korea, Spain, ' +
  'Sweden, Switzerland, Taiwan, UK, Venezuela, Vietnam';

/** A US state, or a country, whose code is its name. */
export interface State {
  code: string;
  name: string;
}

const keyOf = (text: string) => wordsOf(text).join(' ');

function readTable() {
  const states = new Map<string, State>();
  const cities = new Map<string, string>();
  const cityStates = new Set<string>();
  for (const row of TABLE.split('\n')) {
    const [name = '', ...towns] = row.slice(3).split(/[:,] /);
    const state = { code: row.slice(0, 2), name };
    for (const form of [state.code, [...state.code].join('.'), name])
      states.set(keyOf(form), state);
    for (const town of towns) {
      cities.set(keyOf(town), town);
      cityStates.add(`${keyOf(town)}/${state.code}`);
    }
  }
  for (const name of COUNTRIES.split(', ')) states.set(keyOf(name), { code: name, name });
  return { states, cities, cityStates };
}

let places: ReturnType<typeof readTable> | undefined;
const known = () => (places ??= readTable());

/** These take folded words. A state is found by its name or its postal code. */
export const stateCalled = (key: string): State | undefined => known().states.get(key);
export const cityCalled = (key: string): string | undefined => known().cities.get(key);
export const isCityIn = (key: string, { code }: State): boolean =>
  known().cityStates.has(`${key}/${code}`);
