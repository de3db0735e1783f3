import {createWordSet} from '@helpers/createWordSet';

/** Transcription marks for speech that was not understood. */
export const UNINTELLIGIBLE_PATTERN = /^(x+|y{3}|unintelligible|inaudible)$/;

/** Repeated for emphasis, so that every occurrence counts. */
export const EMPHASIS_WORDS = createWordSet('no yes yeah very really');

/** Words that end like an inflection and have none. */
export const UNINFLECTED_WORDS = createWordSet(`
  as is was has does his hers its ours yours theirs this us yes thus plus
  always sometimes perhaps besides towards backwards forwards afterwards
  sideways anyways upstairs downstairs indoors outdoors overalls
  ourselves yourselves themselves
  pants underpants jeans shorts tights trousers pajamas pyjamas jammies clothes
  scissors pliers tongs tweezers binoculars goggles sunglasses glasses
  news series species gymnastics mathematics measles lens gas bus canvas
  christmas texas thomas james lucas nicholas marcus charles chris carlos
  mrs oops whoops woops yikes thanks
  bed red fed led shed sled wed bled fled sped bred need seed weed feed speed
  bleed greed breed indeed hundred naked wicked sacred ted ned fred jared
  tired bored
  thing anything everything nothing something king ring sing wing bring spring
  sting string swing ding ping bing cling fling sling zing during morning
  evening ceiling pudding wedding icing frosting clothing lightning darling
  duckling dumpling earring stocking awning sibling thanksgiving`);

/** Nouns after a determiner ("a building"), and verbs elsewhere ("he is building"). */
export const NOUNS_IN_ING = createWordSet(`
  building painting drawing meeting feeling opening ending beginning dressing
  filling stuffing topping railing crossing`);

export const DETERMINERS = createWordSet(`
  a an the my your his our their another big little tall new`);

/** Verbs with no past in -ed: "goed" and "falled" are over-regularized. */
export const IRREGULAR_VERBS = createWordSet(`
  be beat become begin bend bite bleed blow break bring build buy catch choose
  come cut dig do draw drink drive eat fall feed feel fight find fly forget
  freeze get give go grow have hear hide hit hold hurt keep know lead leave let
  lose make mean meet put read ride run say see sell send set shake shoot shut
  sing sink sit sleep slide speak spend spin stand steal stick sting sweep swim
  swing take teach tear tell think throw understand wear win write`);

/** Nouns with no plural in -s: "foots" and "mans" are over-regularized. */
export const IRREGULAR_NOUNS = createWordSet(`
  child children deer feet foot geese goose man men mice moose mouse sheep teeth
  tooth woman women`);

/** SALT treats these as one morpheme, because the stem's sound changes. */
export const UNANALYZED_CONTRACTIONS = createWordSet("don't won't ain't let's");

/** Contractions that are not another word when typed without the apostrophe. */
export const BARE_CONTRACTION_PATTERN =
  /^(?:(do|does|did|is|are|was|were|has|have|had|could|would|should|ca|wo|ai)(nt)|(he|she|that|what|there|here|where|who)(s)|(i)(m|ve)|(you|they)(re|ve|ll))$/;

/** Progressives that are not another word when typed without the g and the apostrophe. */
export const BARE_PROGRESSIVE_PATTERN =
  /^(go|do|com|gett|eat|runn|mak|tak|sitt|sleep|play|look|try|cry|jump|walk|talk)in$/;
