import { matchAny, PERSON, POSSESSIVE, skipWords } from './terms.ts';

const MEDICATION = matchAny(`
  pills?, tablets?(?! time), capsules?, meds?, medications?, medicines?, doses?, drugs?, gummies, vitamins?,
  edibles?, patch(?:es)?, cough syrup, melatonin, tylenol, advil, motrin, aspirin, benadryl, gravol,
  acetaminophen, ibuprofen, intuniv, guanfacine, clonidine, vyvanse, adderall, concerta, ritalin,
  biphentin, foquest, dexedrine, methylphenidate, \\w*am(?:ph|f)etamine, strattera, \\w+oxetine,
  risperdal, risperidone, abilify, aripiprazole, prozac, zoloft, sertraline, \\w+alopram,
  \\w+azepam, ativan, trazodone, seroquel, quetiapine, insulin, antidepressants?, painkillers?, opioids?, fentanyl,
  pilules?, comprimes?, medicaments?, melatonine`);
const POISON = matchAny(`
  batter(?:y|ies), magnets?, coins?, soap, shampoo, perfume, glue, lysol, windex, bug spray, glow sticks?,
  bleach, detergent, (?:laundry|tide|dishwasher) pods?, cleaners?,
  cleaning \\w+, chemicals?, antifreeze, (?:washer|lighter) fluid, gasoline, paint, sanitizer,
  mouthwash, nail polish, essential oils?, alcohol, vodka, whisky, wine, beer, cannabis, marijuana,
  weed, thc, edibles?, nicotine, vape, cigarettes?, pesticide, (?:wild|unknown) (?:mushrooms?|berries),
  (?:mushrooms?|berries|plants?) (?:from|in|off) (?:the|a|our) (?:back ?)?(?:yard|lawn|park|woods|bush),
  water beads?, orbeez,
  piles?(?! of), aimants?, javel`);
const INGESTED =
  matchAny(`took, taken, ate, eaten, eating, swallow(?:ed|ing), drank, drunk, drinking,
  chewed, licked, inhaled, bit into, pris, avale, bu, mange`);
const ADMINISTERED = matchAny(`${INGESTED}, gave, given, got, had, received, donne`);
const TWICE =
  '(?:twice|2 ?x|(?:two|2) times)(?! (?:a day|daily|(?:a|this|last) (?:week|month|year)))';
const EXCESS =
  matchAny(`too many, too much, an? (?:whole )?(?:handful|bunch|lot|bottle) of, lots of,
  (?:whole|entire|half (?:a|the)) (?:bottle|pack|box|jar), a dozen, several, trop d\\w*, tous les, toutes les,
  (?<!at |around )(?:[3-9]|\\d\\d+|three|four|five|six|seven|eight|nine|ten|twenty)(?! ?(?:mg|mcg|ml|milli|am\\b|pm\\b|oclock|min|hour|hr|\\d))`);
/** The words that can stand between a quantity and a medication: "of her sleeping". */
const QUALIFIERS = '(?:(?!(?:before|after|with|without|and|to|since|then|from|on) )\\w+ ){0,3}';
const HARMLESS_OBJECT = matchAny(`
  bathroom, toilet, park, store, museum, coat, boots, shoes, seat, turn, walk, nap, break, ride,
  car, van, bus, bath, bathtub, tub, shower, pool, bed, pyjamas, pajamas, fight, argument, trouble,
  routine, habit, program, school, class, camp, game, book, story, music, cookies, snacks?, candy,
  hugs?, kiss(?:es)?, high fives?, praise, space, warnings?, stickers?, breakfast, lunch, supper, dinner`);
const NO_HARMLESS_OBJECT = `(?! ${skipWords(3)}${HARMLESS_OBJECT}(?! ${MEDICATION})\\b(?<!${MEDICATION} ${skipWords(2)}\\w+))`;

export const POISONING_PATTERNS = [
  'over ?dos\\w+|od(?:ed|ing)?|(?<=(?:he|she|just) )odd|poison(?:ed|ing|ous)?(?! (?:ivy|oak))',
  'ingested',
  // A repeated, wrong or excessive dose
  `(?:double|triple) ?dos\\w+|dosed ${skipWords(1)}twice|(?:accidentally|mistakenly) doubled`,
  'doubled up|gave (?:him|her|them) mine instead',
  `(?:gave|given) ${skipWords(5)}(?:not knowing|without knowing|didnt know|didnt reali[sz]e)`,
  `${MEDICATION} (?:all )?at once|(?:days?|weeks?|months?) worth of ${skipWords(2)}${MEDICATION}`,
  `${ADMINISTERED} ${skipWords(3)}(?:extra|wrong|double|twice|triple) ${skipWords(2)}(?:${MEDICATION}|amount)`,
  `${ADMINISTERED} ${skipWords(1)}(?:two|three|2|3) doses|wrong ${MEDICATION}`,
  `${ADMINISTERED} ${skipWords(2)}(?:\\d\\w*|two|three|whole|full) ${skipWords(3)}instead of (?:\\d\\w*|one|half)`,
  `(?:both|each) (?:of us )?(?:accidentally )?(?:gave|given|dosed)(?! (?:up|in)\\b)${NO_HARMLESS_OBJECT}`,
  `(?:gave|given|took|taken)(?! (?:up|in)\\b)${NO_HARMLESS_OBJECT} ${skipWords(5)}${TWICE}`,
  `(?:got|had|received) ${skipWords(3)}${MEDICATION} ${TWICE}`,
  '(?:gave|given|took) .{0,100}already (?:gave|given|took|taken|had (?:it|one))',
  'already (?:gave|given|took|taken|had) .{0,100}(?:gave|took) .{0,30}(?:again|another|too)',
  `(?:accidentally|mistakenly) ${ADMINISTERED} ${skipWords(4)}${MEDICATION}`,
  `${MEDICATION} ${skipWords(3)}by (?:mistake|accident)`,
  `${ADMINISTERED} ${skipWords(2)}${EXCESS} ${QUALIFIERS}${MEDICATION}`,
  `too (?:many|much) ${QUALIFIERS}${MEDICATION}`,
  `(?:\\d+ ?x|\\w+ times) (?:the|${POSSESSIVE}) ${skipWords(1)}(?:dose|amount)`,
  `more than ${skipWords(3)}(?:prescribed|supposed to (?:take|give))`,
  `gave (?:it|${skipWords(3)}${MEDICATION}) .{0,60}(?:also gave|so did|(?:gave|did) ${skipWords(3)}(?:too|again|as well))`,
  'gave it (?:to \\w+ )?at .{0,40}gave it (?:to \\w+ )?at',
  `(?:gave|took) ${skipWords(3)}(?:it|${MEDICATION}) (?:again|a second time)`,
  `(?:gave|took|got) ${skipWords(1)}(?:a second|another) (?:${MEDICATION})`,
  `(?:night|bedtime|evening) (?:${MEDICATION}|amount) (?:in the|this) morning`,
  `morning (?:${MEDICATION}|amount) (?:at night|at bedtime|tonight)|mixed up ${skipWords(2)}${MEDICATION}`,
  // Something that the child reached or swallowed
  '(?:pills|tablets|capsules|gummies|edibles) (?:are |were )?(?:all )?(?:gone|missing)',
  `${MEDICATION} (?:bottle|container|jar|organi[sz]er|box) (?:is |was )?(?:open|empty)`,
  `found ${PERSON} with ${skipWords(3)}(?!tablet\\b)${MEDICATION}|(?:pills|tablets|capsules) in ${POSSESSIVE} mouth`,
  `${INGESTED} (?:two|2) of ${POSSESSIVE} ${skipWords(1)}${MEDICATION}`,
  `${ADMINISTERED} ${skipWords(2)}\\d\\w* ?(?:mg|mcg|ml) (?:, )?not \\d\\w*`,
  `${INGESTED} ${skipWords(2)}(?:whole|entire|half (?:a|the)) bottle(?! of (?:water|milk|juice|pop))`,
  `(?:took|swallowed) too (?:many|much)(?! time)|gave ${skipWords(2)}too (?:many|much)(?= ,|$)`,
  `(?:ate|swallowed|drank) all ${skipWords(3)}${MEDICATION}`,
  `(?:took|taken) all (?:of )?(?:the|my) ${skipWords(1)}${MEDICATION}`,
  `(?<!\\bi )${INGESTED} ${skipWords(3)}(?:my|someone elses|(?:mom|mum|dad|grandma|grandpa|nana|brother|sister)s) ${skipWords(2)}${MEDICATION}`,
  `${INGESTED} (?:(?!while )\\w+ ){0,4}${POISON}`,
  `swallowed (?:something|an? (?!${skipWords(1)}(?:${MEDICATION}|bite|piece|sip|spoon\\w*)\\b)\\w+)`,
  `(?:got|gotten) in ?to${NO_HARMLESS_OBJECT} (?:the|my|his|her|our|some|\\w+s) \\w+`,
  `(?:got|gotten) (?:in ?to|a? ?hold of|the (?:lid|cap) off) ${skipWords(3)}(?:${MEDICATION}|${POISON})`,
  `found .{0,40}(?:empty|open) (?:${MEDICATION} bottle|bottle of ${skipWords(1)}${MEDICATION})`,
  `(?:batter(?:y|ies)|magnets?) (?:in|up) ${POSSESSIVE} (?:mouth|nose)`,
  `(?:took|drank) something(?= ,|$| and)|drank the ${skipWords(1)}${MEDICATION}`,
  // French
  `(?:${INGESTED}|fouille dans) (?:mes ${MEDICATION}|les ${MEDICATION} de)`,
  'surdos\\w+|empoisonn\\w+|intoxi\\w+|deux doses|dose double|mauvais medicament',
  `${MEDICATION} en double`,
  'donne .{0,40}(?:deux|2) fois(?! par)|les (?:deux|2) donne',
  // "Tous ses medicaments" usually means the day's doses.
  `${INGESTED} (?:toutes [sm]es pilules|tous [sm]es comprimes|toute la bouteille|tout le flacon)`,
];
