import { setOf } from './names';

/** What the words after a cue are. An aside is about something else, such as "knows Ava". */
export type Cue = 'name' | 'firstName' | 'lastName' | 'hometown' | 'major' | 'interests' | 'aside';

const PHRASES: Record<Cue, string> = {
  name: 'name, names, full name, named, this is, meet, add, new pnm',
  firstName: 'first name',
  lastName: 'last name, surname',
  hometown:
    'from, hometown, home town, home is, grew up, lives, live, raised, born and raised, originally from, ' +
    'hails from, comes from, native of',
  major:
    'major, majors, major in, majors in, majoring, majoring in, double major in, ' +
    'double majoring in, studying, studies, to study',
  interests:
    'likes, like, loves, love, enjoys, enjoy, into, plays, play, played, interests, interest, ' +
    'interested in, hobbies, hobby, fan of, obsessed with, really into, super into, big into, ' +
    'really likes, really loves, big fan of, huge fan of',
  aside:
    'not, doesnt, does not, dont, isnt, never, hates, dislikes, scared of, afraid of, knows, met at, met her, met him, ' +
    'met them, friend, friends with, friends of, roommate, roommates, rooming, dating, sister, brother, cousin, mom, dad, ' +
    'went to, goes by, referred, note, notes, minor, minoring, allergic, works at, transfer from, ' +
    'transferred, transferring, transfer student from, looks like, seems like, would like, ' +
    'reminds me, used to, no longer, quit, cant, wont, didnt, mother, father, parents, ' +
    'girlfriend, boyfriend, uncle, aunt, grandpa, grandma, twin',
};

let cues: Map<string, Cue> | undefined;

export function cueCalled(key: string): Cue | undefined {
  cues ??= new Map(
    Object.entries(PHRASES).flatMap(([cue, phrases]) =>
      phrases.split(', ').map((phrase) => [phrase, cue as Cue]),
    ),
  );
  return cues.get(key);
}

/** Words that hold a sentence together and say nothing by themselves. */
export const FILLERS = setOf(
  'a an and also the is are was has have with she shes he hes they theyre her his their i im my ' +
    'its who but um uh just met pnm to hi hey hello',
);

/** Words of a remark, which are no part of a name, a town or an unlisted interest. */
export const REMARKS = setOf(
  'legacy transfer student really very super so pretty kind kinda nice funny cool great shy ' +
    'quiet loud chill friendly outgoing smart tall good fit vibe vibes girl guy maybe seems wants ' +
    'gpa email phone class of in no needs at on for about by from invite back follow up call text came said asked ' +
    'talked spoke chatted saw this ones okay alright yo next please tonight today yesterday aka alpha beta gamma kappa sigma theta lambda omega epsilon',
);

/** Pastimes that nobody is called, beyond those that end in "ing" or "ball". */
export const NEVER_NAMES = setOf(
  'golf tennis soccer lacrosse lax hockey rugby hoops gym yoga pilates guitar piano cheer',
);

/** People's names that are also an interest, a city or a state. */
export const ALSO_NAMES = setOf(
  'hunter fisher baker cook archer walker rider ryder dancer art faith hope bowler skip chase ' +
    'reed read piper harper gardner gardener singer potter painter weaver brewer church park ' +
    'beach king bass golden christian cooper rose sailor ski swift ford jordan cricket ' +
    'austin houston dallas jackson washington madison charlotte savannah lincoln phoenix ' +
    'brooklyn montgomery virginia georgia montana eugene cheyenne cleveland mclean richmond',
);
