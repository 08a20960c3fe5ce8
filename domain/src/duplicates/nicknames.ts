import { groupBy } from '../common/lists';

/** Model-written. Each line is a given name, then its short forms and other spellings. */
const FAMILIES = `
abigail abby abbie abbey abi gail
abraham abe
addison addie addy
adeline addie addy adaline
albert al bert
alejandra ale alex
alejandro ale alex
alexander alex xander zander al sasha alec
alexandra alex lexi lexie allie ally sasha alexa sandra
alexandria alex lexi lexie allie ally
alexis lexi lexie lex alex
alfred al alfie fred
allison allie ally ali alison allyson
alyssa aly ally lyssa
amanda mandy mandi
amelia millie mia amy
anastasia ana stacy stacey
andrea andi andie drea
andrew andy drew
angela angie
angelina angie lina
annabelle anna annie belle annabel
anne ann annie anna
anthony tony ant
antonio tony
arianna ari ariana
arthur art artie
ashley ash ashleigh ashlee
augustus gus august
barbara barb barbie
beatrice bea
benjamin ben benny benji
bennett ben
bradley brad
brianna bri bree briana breanna
brittany britt brit britney
brooklyn brooke
caitlin cait kait kate katie kaitlyn katelyn caitlyn kaitlin
calvin cal
cameron cam
camille cami cam millie
caroline carrie caro carly carolyn
cassandra cassie cass sandra
cassidy cass cassie
cecilia cece celia
charles charlie chuck chaz chip
charlotte charlie lottie char
christian chris
christina chris tina chrissy christy kristina christine
christopher chris topher kit
clayton clay
constance connie
cynthia cindy
daniel dan danny
danielle dani daniela daniella
david dave davey
deborah deb debbie debra
delaney laney lainey
dominic dom nick dominick
donald don donnie
dorothy dot dottie
douglas doug
eduardo eddie ed lalo
edward ed eddie ted teddy ned
eleanor ellie nora elle ella nell
elijah eli
elizabeth liz lizzie lizzy beth betsy betty eliza libby ellie elle elisabeth
emily em emmy emmie
emma em emmy emmie
emmanuel manny
enrique kike
eugene gene
evelyn evie eve
ezekiel zeke
finley finn
frances fran frannie frankie
francesca fran frankie
francis frank frankie
francisco paco pancho cisco
franklin frank frankie
frederick fred freddy freddie
gabriel gabe
gabriella gabby gabi gabbie ella gabriela gabrielle
genevieve gen evie
george georgie
georgia georgie
gerald gerry jerry
giovanni gio
grace gracie
gregory greg
guadalupe lupe lupita
guillermo memo
gwendolyn gwen
hailey haley hayley haylee hailee
harold harry hal
harrison harry
henry hank harry
ignacio nacho
isaac ike zac
isabella bella izzy izzie isa belle isabel isabelle
jackson jack jax jaxon
jacob jake jakob
jacqueline jackie jacquelyn
james jim jimmy jamie
jasmine jas jazz jasmin jazmin
jeffrey jeff geoff geoffrey
jennifer jen jenn jenny
jeremiah jeremy jerry
jessica jess jessie
jillian jill gillian
joanna jo johanna
john jack johnny jon
jonathan jon jonny johnny john
jose pepe
joseph joe joey
josephine josie jo
joshua josh
julia jules julie
juliana jules julie julianna
katherine kate katie kathy kat katy kit cate cathy cat catherine kathryn katharine
kathleen kate katie kathy kat
kenneth ken kenny
kimberly kim kimmy
lawrence larry laurence
leonard leo len lenny
leonardo leo
lillian lily lilly lil liliana
louis lou louie
lucas luke lukas
lucille lucy lucia
mackenzie kenzie mack mac mckenzie makenzie
madeline maddie maddy madi madeleine madelyn
madison maddie maddy madi maddi
manuel manny
margaret maggie meg margo margot peggy greta
marcus marc mark
martin marty
matthew matt matty mathew
maxwell max
maximilian max
megan meg meghan
melanie mel
melissa mel missy
meredith mer
michael mike mikey mick mickey
michaela mikayla makayla kayla
michelle shelly
mitchell mitch
muhammad mo mohammed mohamed mohammad
natalie nat natalia
natasha tasha nat
nathaniel nate nathan nat
nicholas nick nicky nico nic nicolas
nicole nikki nicki
oliver ollie
olivia liv livvy livi
patricia pat patty trish tricia
patrick pat paddy
penelope penny
peter pete
philip phil phillip
rafael rafa raphael
randall randy
raymond ray
rebecca becca becky rebekah
richard rich rick ricky richie dick
robert rob bob bobby robbie robby bert
roberto beto
ronald ron ronnie
rosemary rose rosie
russell russ
samantha sam sammy sammie sami
samuel sam sammy
santiago santi
savannah sav savvy
sean shawn shaun
sebastian seb bash
siddharth sid
sophia sophie soph sofia
stephanie steph stef
stephen steve stevie steven
susan sue susie suzy susanna suzanne
sydney syd sidney
tatiana tati
theodore theo ted teddy
theresa tess tessa terri teresa
thomas tom tommy
tiffany tiff
timothy tim timmy
tobias toby
tyler ty
valerie val valeria
valentina val tina
veronica ronnie vero
victor vic
victoria tori vicky vicki vic
vincent vince vinny
virginia ginny
vivian viv vivi vivienne
walter walt wally
wesley wes
william will bill billy willy willie liam
zachary zach zack zac zak
zoe zoey`;

let familiesByName: Map<string, { name: string; family: string }[]> | undefined;

/** The given names that a folded name can stand for: "sam" for Samantha and Samuel. */
export function givenNamesFor(name: string): string[] {
  familiesByName ??= groupBy(
    FAMILIES.split('\n').flatMap((row) => {
      const names = row.split(' ');
      return names.map((member) => ({ name: member, family: names[0] ?? member }));
    }),
    (entry) => entry.name,
  );
  return familiesByName.get(name)?.map((entry) => entry.family) ?? [name];
}
