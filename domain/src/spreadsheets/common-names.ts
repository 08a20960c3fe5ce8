import { isSecondGivenName, type Name } from '../capture/names';
import { fold } from '../common/fold';
import { givenNamesFor } from '../duplicates/nicknames';
import { lazy } from '../interests/lazy';

// Model-written, and only evidence of which column is which. A name that can be either is in both.
const FIRST_NAMES = `
aaliyah aaron ada adam addison adrian adriana aidan aiden aisha alan alana alina alondra amara
amber amir ananya andre andres angelica anika anya aria ariel arjun asher ashley ashlyn aubrey
audrey aurora austin autumn ava avery ayden bailey bella bianca blake braden brady brandon brayden
brendan brett brian brianna bridget brody brooke brooklyn bryan bryce cade caden caleb callie
cameron camila camille cara carly carmen carson carter cecilia celeste chad charlotte chase
chelsea chloe clara cody cole colin colton connor cooper cora courtney cristian daisy dakota
dalton damian daniela darius delaney derek destiny devin diana diego dominic dylan easton eden
eduardo elena eli eliana elias elijah elise eliza ellie emerson emery emilia emily emma eric erica
erin esther ethan eva evan eve evelyn ezra faith fatima felix finn fiona gabriela garrett gavin
gemma genesis georgia gianna giovanni grant grayson griffin hadley hailey haley hana hannah harper
harrison hassan hayden hazel heather heidi henry holly hope hudson hunter ian ibrahim imani ines
iris isaac isaiah isla ivan ivy jace jackson jada jade jalen jamal jamie jared jasmine jason
javier jayden jenna jesse jesus jocelyn joel jonah jordan jordyn jorge josiah juan julia julian
juliana justin kai kara karen kayla kaylee keira kelly kelsey kendall kennedy kevin kiara kyle
kylie landon laura lauren layla leah leila leo levi liam lila lily lindsey logan lola lucas lucia
lucy luke luna lydia macy maeve makayla malik mallory marco marcus mariah mariana marissa mario
mark mary mason mateo max maya mckenna mei melanie mia micah mila miles min miranda mohammed molly
morgan muhammad nadia naomi nevaeh nia nina noah noelle nolan noor nora oliver olivia omar oscar
owen paige parker payton pedro penelope peyton phoebe piper preston priya quinn rachel rafael
rahul ravi reagan reese reid ricardo riley rohan roman rowan ruby ryan rylee sabrina sadie sage
santiago sara sarah savannah scarlett sean sebastian selena serena seth shane shelby sienna sierra
simon skylar sloane sophia sophie spencer stella summer sydney talia tanner tara taylor tessa
tiffany travis trent trevor trinity tristan tyler valentina valeria vanessa violet vivian wei
wesley whitney willow wyatt xavier ximena yasmin yuki yusuf zara zoe zoey`;

const LAST_NAMES = `
adams aguilar ahmed alexander ali allen alvarez anderson andrews armstrong arnold austin bailey
baker banks barnes becker bell bennett berry bishop black boyd bradley brennan brooks brown bryant
burke burns butler campbell carlson carpenter carroll carter castillo castro chan chang chapman
charles chavez chen cho choi clark cohen cole coleman collins contreras cook cooper cox crawford
cruz cunningham daniel daniels das david davidson davis day dean delgado desai diaz dixon douglas
duncan dunn edwards elliott ellis espinoza evans ferguson fernandez fields fischer fisher
fitzgerald flores ford foster fox francis frank franklin freeman friedman gallagher garcia gardner
garza george gibson gilbert goldberg gomez gonzales gonzalez gordon graham grant gray green greene
griffin gupta gutierrez guzman haddad hall hamilton han hansen hanson harper harris harrison hart
harvey hassan hawkins hayes henderson henry hernandez herrera hicks hill ho hoffman holmes howard
howell huang hudson hughes hunt hunter hussain jackson jacobs james jenkins jensen jimenez john
johnson johnston jones jordan joseph kang kaplan kaur keller kelley kelly kennedy khan kim king
klein knight kowalski kumar lam lane larson lawrence lawson le lee levy lewis li lim lin liu long
lopez lucas lynch marshall martin martinez mason matthews may medina mehta mendez mendoza meyer
miller mills mitchell montgomery moore morales moreno morgan morris morrison munoz murphy murray
myers nair nelson ng nguyen nichols novak nunez obrien oconnor okafor oliver olson ortega ortiz
owen owens palmer park parker patel patrick patterson paul payne pena perez perkins perry peters
peterson pham phillips pierce porter powell price quinn ramirez ramos rao ray reddy reed reid
reyes reynolds rice richard richards richardson riley rios rivera rivers roberts robertson
robinson rodriguez rogers romero rose ross rossi ruiz russell russo ryan salazar sanchez sanders
sandoval santiago santos sato schmidt schneider schultz schwartz scott shah shapiro sharma shaw
silva simmons simon simpson sims singh smith snyder soto spencer stanley stephens stevens stewart
stone sullivan tan tanaka taylor thomas thompson torres tran tucker turner tyler valdez vargas
vasquez vazquez vega wagner walker wallace walsh wang ward warren washington watkins watson weaver
webb weber weiss wells west wheeler white williams willis wilson wong wood woods wright wu xu yang
young yu zhang zhao zhou zimmerman`;

const setOf = (names: string) => lazy(() => new Set(names.trim().split(/\s+/)));
const [firstNames, lastNames] = [setOf(FIRST_NAMES), setOf(LAST_NAMES)];

/** Those that have nicknames are known from that table. */
const isFirstName = (word: string) =>
  firstNames().has(word) ||
  isSecondGivenName(word) ||
  givenNamesFor(word).some((given) => given !== word);

const isLastName = (word: string) => lastNames().has(word) || /^mc[a-z]{3}/.test(word);

const firstWord = (name: string) => fold(name).split(/[ -]/)[0] ?? '';

/** How many of the two parts are common in their place: 0, 1 or 2. */
export const familiarity = ({ firstName, lastName }: Name): number =>
  Number(isFirstName(firstWord(firstName))) + Number(isLastName(firstWord(lastName)));
