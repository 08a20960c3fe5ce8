import { lazy } from './lazy';
import { phraseKey } from './tokens';

/** The words around interests, by the part they play. `_` joins the words of a phrase. */
const WORDS = {
  /** Starts the next item. */
  and: 'and n plus also then as_well_as along_with',
  or: 'or nor',
  /** Starts the next item and ends a negation. */
  but: 'but however though although yet instead especially including such_as mostly mainly besides',
  /** Rules out what follows. */
  not: `not no never dont doesnt didnt cant cannot wont hate hated hating dislike despise detest
    rather_than instead_of neither quit avoid gave_up stopped allergic_to sick_of tired_of`,
  /** Rules out what follows, unless it follows a negation: "no hobbies other than reading". */
  except: 'except other_than apart_from aside_from anything_but everything_but',
  /** Rules out what came before. */
  isnt: 'isnt arent aint is_not are_not is_boring are_boring sucks not_so_much not_for_me',
  /** Filler that also ends a negation, as in "I hate running and love hiking". */
  liking: `i im ive id love loved loving luv enjoy enjoyed enjoying adore prefer
    cant_live_without cant_get_enough cant_stop cant_go_without cannot_live_without never_miss
    not_only not_just not_gonna_lie not_to_mention no_matter dont_mind nothing_beats
    never_get_tired_of never_say_no nothing_except nothing_other_than`,
  /** Filler that announces an interest, so unknown words after it are one: "I do kendama". */
  doing: `play playing played do doing practice practicing practising watch watching into like
    liking try trying collect learning_to learn_to learning_how_to learn_how_to learning_about
    learn_about fan_of interested_in obsessed_with passionate_about`,
  /** Starts a remark on the item, which is no part of its name. */
  aside: 'with w/ because cause bc cuz since when whenever while which who that where if so',
  /** Starts a remark too, unless it is inside a name: "letters to strangers". */
  place: 'in at on for from to by during after before around near about through over',
  /** Dropped from either end of a name. */
  filler: `a an the my our your his her their me we you it its this these those them some any all
    of is are am was were be been being have has had having does did done will would can could
    should may might liked interested interest interesting hobby passion passionate obsessed
    addicted fond keen fan big huge major avid total lover enthusiast addict junkie nerd geek buff
    favorite favourite fave fav really very super pretty quite just too well much more most lot
    alot lots bit little kinda sorta kind sort type always usually often sometimes occasionally
    currently recently lately generally definitely honestly basically literally actually probably
    maybe absolutely totally regularly casually competitively badly recreationally professionally
    daily weekly every everyday again still now ever even only watched listen listening go going
    goes went get getting got tried spend spending spent take taking attend attending visit
    visiting follow following start started starting want wanna used use using keep keeping
    include includes see seeing find finding check checking hang hanging staying laying sitting
    grabbing rewatching hitting hit how what free_time spare_time down_time quality_time time
    leisure pastime fun good great nice cool awesome amazing best new different various other
    others own many several few one two three first second stuff thing anything everything
    something whatever etc ect activity related general weekend out up there here as than also
    guess think say know mean feel make makes helps happy possible able chance lol lmao haha
    hahaha hehe tbh imo ngl btw um umm uh hmm oh ok okay yeah yes yep hi hello hey thanks thank
    please idk dunno n/a na none nothing nope nah nil null tbd tba unknown unsure undecided sure
    idea same blank applicable answer particular ie eg 24/7 myself alone together running_on_empty
    running_on_fumes run_a running_a run_my running_my run_the running_the i_run_on i_run_a
    i_run_my i_run_the i_run_an running_late running_errands run_errands fishing_for_compliments
    work_in_progress state_of_the_art the_art_of the_house my_house unwind vibing destress hooked repeat
    caring_for taking_care_of take_care_of either specially`,
  /** Says nothing alone and doesn't change the interest before it, but may be part of a name. */
  generic: `team club class lesson player practice match tournament competition event session
    person guy girl boy kid life world day night morning evening year week month hour
    summer winter spring fall season college high_school university campus varsity jv captain
    student freshman sophomore junior senior minor group project skill scene industry
    collection content genre online home local live pickup pick_up casual competitive
    recreational amateur professional pro indoor outdoor long short late busy old making work working
    roommate boyfriend girlfriend partner mom dad parent brother sister job tutorial awareness`,
};

export type Part = keyof typeof WORDS;

export const partsByKey = lazy(
  (): ReadonlyMap<string, Part> =>
    new Map(
      // Reversed so that a word listed twice plays the earlier part.
      (Object.keys(WORDS) as Part[])
        .reverse()
        .flatMap((part) =>
          WORDS[part]
            .split(/\s+/)
            .map((word) => [phraseKey(word.replace(/_/g, ' ')), part] as const),
        ),
    ),
);
