// Regular expression sources for `detectEmergency`. They match normalized text: lowercase, without
// accents or apostrophes, with single spaces, and with " , " in place of each punctuation mark.

/** `alternatives` are separated by a comma and white space. */
function matchAny(alternatives: string): string {
  return `(?:${alternatives.trim().split(/,\s+/).join('|')})`;
}

/** Matches up to `maximumCount` words of one clause, each followed by a space. */
function skipWords(maximumCount: number): string {
  return `(?:\\w+ ){0,${maximumCount}}`;
}

const CANNOT = matchAny(`cant, cannot, can not, couldnt, could not, unable to, not able to`);
const WILL_NOT = matchAny(`${CANNOT}, not, wont, isnt, wasnt, doesnt, wouldnt, hasnt, no longer`);
const SELF = '(?:my|him|her|them|their|our) ?sel(?:f|ves)';
const POSSESSIVE = matchAny('my, his, her, their');
const PERSON =
  matchAny(`him, her(?= ,|$| anywhere| at | in | and | since | outside| now| please| help),
  them, (?:my|our|the) (?:son|daughter|child|kid|boy|girl|baby|grandson|granddaughter)`);
const MEDICATION = matchAny(`
  pills?, tablets?, capsules?, meds?, medications?, medicines?, doses?, drugs?, gummies, vitamins?,
  edibles?, patch(?:es)?, cough syrup, melatonin, tylenol, advil, motrin, aspirin, benadryl, gravol,
  acetaminophen, ibuprofen, intuniv, guanfacine, clonidine, vyvanse, adderall, concerta, ritalin,
  biphentin, foquest, dexedrine, methylphenidate, \\w*am(?:ph|f)etamine, strattera, \\w+oxetine,
  risperdal, risperidone, abilify, aripiprazole, prozac, zoloft, sertraline, \\w+alopram,
  \\w+azepam, ativan, trazodone, seroquel, quetiapine, insulin, opioids?, fentanyl,
  pilules?, comprimes?, medicaments?`);
const POISON = matchAny(`
  batter(?:y|ies), magnets?, coins?, bleach, detergent, (?:laundry|tide|dishwasher) pods?, cleaners?,
  cleaning \\w+, chemicals?, antifreeze, (?:washer|lighter) fluid, gasoline, paint, sanitizer,
  mouthwash, nail polish, essential oils?, alcohol, vodka, whisky, wine, beer, cannabis, marijuana,
  weed, thc, edibles?, nicotine, vape, cigarettes?, pesticide, (?:wild|unknown) (?:mushrooms?|berries),
  piles?, aimants?, javel`);
const INGESTED =
  matchAny(`took, taken, ate, eaten, eating, swallow(?:ed|ing), drank, drunk, drinking,
  chewed, licked, inhaled, bit into, pris, avale, bu, mange`);
const ADMINISTERED = matchAny(`${INGESTED}, gave, given, got, had, received, donne`);
const EXCESS =
  matchAny(`too many, too much, an? (?:whole )?(?:handful|bunch|lot|bottle) of, lots of,
  (?:whole|entire|half (?:a|the)) (?:bottle|pack|box|jar), a dozen, several, trop d\\w*, tous les, toutes les,
  (?:[4-9]|\\d\\d+|four|five|six|seven|eight|nine|ten|twenty)(?! ?(?:mg|mcg|ml|milli|am\\b|pm\\b|oclock|\\d))`);
const HARMLESS_OBJECT = matchAny(`
  car, van, bus, bath, bathtub, tub, shower, pool, bed, pyjamas, pajamas, fight, argument, trouble,
  routine, habit, program, school, class, camp, game, book, story, music, cookies, snacks?, candy,
  hugs?, kiss(?:es)?, high fives?, praise, space, warnings?, stickers?, breakfast, lunch, supper, dinner`);
const NO_HARMLESS_OBJECT = `(?! ${skipWords(3)}${HARMLESS_OBJECT}(?! ${MEDICATION})\\b(?<!${MEDICATION} ${skipWords(2)}\\w+))`;

const immediateDanger = [
  // Breathing
  `${WILL_NOT} ${skipWords(2)}breath(?:e|ing)?(?! (?:exercises?|techniques?))`,
  `(?:stop(?:s|ped)?|quit|barely|hardly|trouble|difficulty|problems?|struggl\\w+|hard|hard time|fighting|short|shortness|labou?red|shallow|no) (?:to |of |for )?breath(?:e|ing)?(?! exercises?)`,
  `breathing (?:has |is |seems |sounds )?(?:very |really )?(?:stopped|slow|shallow|weird|strange|funny|labou?red)`,
  'chok(?:ing|es|ed(?! up))|gasping|suffocat\\w+|strangl\\w+|drown(?:s|ed|ing)?(?! out)',
  `(?:turn\\w*|going|went|gone) (?:blue|purple|grey|gray)|(?:lips|face|skin) ${skipWords(2)}(?:blue|purple)|blue lips`,
  `stuck in ${POSSESSIVE} (?:throat|airway)|face down in the (?:water|pool|tub|bath)|fell (?:in|into|through) the (?:pool|lake|river|pond|water|ice)`,
  `anaphyla\\w+|(?:used|gave|needs|using) ${skipWords(2)}epi ?pen|allergic reaction`,
  `(?:throat|tongue|lips?|face) ${skipWords(2)}(?:swelling|swollen|swelled|closing)|swollen (?:throat|tongue|lips)`,
  // Consciousness and circulation
  's(?:ei|ie|e|ee)zures?|s(?:ei|ie)zing|seized(?! the)|convuls\\w+|epileptic (?:fit|attack)',
  'foaming at the mouth|eyes (?:are )?roll\\w+ back|(?:shaking|jerking) uncontrollably',
  `${WILL_NOT} ${skipWords(1)}(?:wake|waking|woken|rouse)(?! (?:up )?(?:once|until|till|at night|at all (?:last|during|over)|during|overnight|in the night|all night|early|as often))`,
  `${CANNOT} get ${skipWords(2)}to wake`,
  'uncon[sc]+ious|un ?responsive|non ?responsive|passed out|passing out|blacked out|faint(?:ed|ing)|lost consciousness|lifeless',
  `${WILL_NOT} (?:conscious|responsive|respond(?:ing)?)(?! (?:well|to (?:${POSSESSIVE} name|the |therapy|treatment)))`,
  `collapsed(?! (?:in|into) (?:tears|giggles|bed))|(?:went|gone|is|hes|shes) (?:all )?(?:limp|floppy)|(?:not|isnt) moving(?= ,|$| and| or| at all)`,
  'no (?:pulse|heartbeat)|heart (?:has )?(?:stopped|attack)|cardiac arrest|chest pains?|(?:having|had) a stroke|cpr(?! (?:course|class|training))',
  // Injury
  `${WILL_NOT} stop (?:the )?bleeding|bleeding (?:${WILL_NOT} stop\\w*|a lot|badly|heavily|everywhere)|(?:heavy|severe) bleeding`,
  '(?:lots? of|so much|vomit\\w*|(?:cough\\w*|throwing|threw) up) blood|blood everywhere',
  'head injury|concussion|broken (?:neck|back|arm|leg|bone)|electrocuted|electric shock|stabbed|(?:been|got|was) shot',
  `(?:hit|banged|bumped|cracked|split) ${POSSESSIVE} head.{0,60}(?:hard|open|vomit\\w*|thr[eo]w\\w* up|bleeding|drowsy|sleepy|confused|dizzy)`,
  `fell .{0,40}(?:hit|banged|on) ${POSSESSIVE} head|fell (?:down|from|off|out of|out) ${skipWords(3)}(?:stairs|window|balcony|roof)`,
  '(?:hit|struck|run over) by an? (?:car|truck|bus|vehicle|train)|car (?:crash|accident)',
  '(?:badly|severely) (?:burn\\w+|hurt|injured)|(?:bad|severe|serious) burns?|scalded|(?:house|kitchen|room|clothes|hair) (?:is |are |caught )?(?:on )?fire|carbon monoxide',
  `(?:has|got|grabbed|holding|waving|with) an? (?:gun|weapon)|(?:has|grabbed|holding|waving|threaten\\w+ ${skipWords(2)}with) a knife`,
  // A missing child
  `${CANNOT} (?:find|locate) ${PERSON}|(?:weve|ive|we|i) lost ${PERSON}|no sign of ${PERSON}`,
  `${CANNOT} (?:find|locate) (?!(?:it|one|any|anything|that|this|them)\\b)\\w+(?= ,|$| anywhere)`,
  '(?:dont|do not) know where (?:he|she|they) (?:is|are|went)|nowhere to be (?:found|seen)',
  `(?<!(?:the|his|her|a) ${skipWords(1)}\\w+ )(?:is|has gone|went|been) (?:still )?missing(?= ,|$| since| from| for| and| at| in| again| please| help)`,
  `(?:he|she|son|daughter|child|kid)(?:s| is| has| has gone| went)? (?:still |gone )?(?:missing|lost|gone|disappeared|vanished)(?= ,|$| since| from| and| at| in | again| please| help)`,
  'missing (?:child|kid|person)|abducted|kidnapped|(?:ran|run|running|wandered|bolted) (?:off|away)(?! (?:to|with|laughing|from (?!home|school)))|eloped',
  '(?:ran|running|bolted|darted) (?:out )?(?:in|into|onto|toward|towards) (?:the )?(?:traffic|road|street|highway|lake|river)|(?:escaped|bolted|got out) (?:from |of )?the (?:house|yard|school)',
  // A request for help
  '9 ?1 ?1|ambulance|paramedics?|emergency(?! (?:contacts?|cards?|numbers?|plans?|kits?|drills?|forms?|info\\w*|bags?))',
  // French
  'respire (?:plus|pas|mal)|(?:mal|difficulte|peine|pas|plus) (?:a )?respirer|s?etouffe\\w*|se noie|noyade',
  'inconsciente?|evanouie?|(?:perdu|sans) connaissance|reveille (?:pas|plus)|reagit (?:pas|plus)|crise (?:depilepsie|epileptique|cardiaque)',
  'levres (?:sont )?bleues|saigne beaucoup|a disparu|sest (?:enfuie?|sauvee?)|l[ea] trouve (?:pas|plus)|au secours|une urgence',
];

const poisoning = [
  'over ?dos\\w+|poison(?:ed|ing|ous)?(?! (?:ivy|oak))|ingested',
  `(?:double|triple) ?dos\\w+|dosed ${skipWords(1)}twice|(?:accidentally|mistakenly) doubled|doubled up`,
  `${ADMINISTERED} ${skipWords(3)}(?:extra|wrong|double|twice|triple) ${skipWords(2)}(?:${MEDICATION}|amount)`,
  `${ADMINISTERED} ${skipWords(1)}(?:two|three|2|3) doses|wrong ${MEDICATION}`,
  `${ADMINISTERED} ${skipWords(2)}(?:\\d\\w*|two|three) ${skipWords(3)}instead of (?:\\d\\w*|one|half)`,
  `(?:both|each) (?:of us )?(?:accidentally )?(?:gave|given|dosed)(?! (?:up|in)\\b)${NO_HARMLESS_OBJECT}`,
  `(?:gave|given|took|taken)(?! (?:up|in)\\b)${NO_HARMLESS_OBJECT} ${skipWords(5)}(?:twice|(?:two|2) times)(?! (?:a day|daily|a week|this week|last week|this month))`,
  `(?:got|had|received) ${skipWords(3)}${MEDICATION} twice(?! (?:a day|daily|a week|this week))`,
  '(?:gave|given|took) .{0,100}already (?:gave|given|took|taken|had (?:it|one))|already (?:gave|given|took|taken|had) .{0,100}(?:gave|took) .{0,30}(?:again|another|too)',
  `(?:accidentally|mistakenly) ${ADMINISTERED} ${skipWords(4)}${MEDICATION}|${MEDICATION} ${skipWords(3)}by (?:mistake|accident)`,
  `${ADMINISTERED} ${skipWords(2)}${EXCESS} ${skipWords(3)}${MEDICATION}|too (?:many|much) ${skipWords(2)}${MEDICATION}`,
  `${INGESTED} ${skipWords(2)}(?:whole|entire|half (?:a|the)) bottle(?! of (?:water|milk|juice|pop))|(?:took|swallowed) too (?:many|much)(?! time)`,
  `(?:ate|swallowed|drank) all ${skipWords(3)}${MEDICATION}|(?:took|taken) all (?:of )?(?:the|my) ${skipWords(1)}${MEDICATION}`,
  `(?<!\\bi )${INGESTED} ${skipWords(3)}(?:my|someone elses|(?:mom|mum|dad|grandma|grandpa|nana|brother|sister)s) ${skipWords(2)}${MEDICATION}`,
  `${INGESTED} ${skipWords(4)}${POISON}|swallowed something`,
  `(?:got|gotten) in ?to${NO_HARMLESS_OBJECT} (?:the|my|his|her|our|some|\\w+s) \\w+|(?:got|gotten) in ?to ${skipWords(3)}(?:${MEDICATION}|${POISON})`,
  `found .{0,40}(?:empty|open) (?:${MEDICATION} bottle|bottle of ${skipWords(1)}${MEDICATION})`,
  'surdos\\w+|empoisonn\\w+|intoxi\\w+|deux doses|dose (?:double|en double)|mauvais medicament|donne .{0,40}deux fois',
];

const suicideRisk = [
  's(?:ui|u|iu)cid\\w+|self ?harm\\w*|unalive|kms(?<!\\d kms)',
  `(?:kill\\w*|hang\\w*|hung|shoot\\w*|cutting|harm\\w*) ${SELF}`,
  `(?:want\\w*|wanna|going|gonna|tr(?:y|ied|ies|ying)|threaten\\w*|think\\w*|thoughts?|talk\\w*|plan\\w*|might|urges?) ${skipWords(2)}(?:hurt|hurting|cut|stab) ${SELF}`,
  `(?:hurt|cut|burned) ${SELF} (?:on purpose|deliberately)|(?:cut|cutting|slit) ${POSSESSIVE} wrists?`,
  '(?:want\\w* to|wanna|ready to|deserves? to) (?:just )?(?:die|be dead|disappear forever)|rather (?:die|be dead)',
  `wish\\w* ${skipWords(3)}(?:dead|die|never (?:been )?born|(?:wasnt|werent) (?:alive|here|born))`,
  `(?:end\\w*|tak(?:e|ing)|took) ${POSSESSIVE} (?:own )?life|end(?:ing)? it all|(?:want\\w*|going) to end it(?= ,|$)`,
  `(?:dont|doesnt|didnt|not|no longer) (?:want\\w* to|wanna) (?:live(?! (?:in|with|at|there))|be alive|exist|be here any ?more|go on(?= ,|$| living| any ?more))`,
  `better off (?:dead|without (?:me|him|her))|(?:no reason|nothing) to live|(?:not|isnt) worth living|no point (?:in )?living|${CANNOT} go on(?= ,|$| any ?more| like this)`,
  `i(?:m| am)? (?:might|could|will|want to|going to|gonna) (?:hurt|harm|kill) ${PERSON}`,
  '(?:veu[xt]|voudrai[st]|envie de) mourir|[ms]e (?:tuer|pendre)|d?en finir|plus (?:envie de )?vivre|fin a [ms]es jours|senlever la vie',
];

export const emergencyPatternSources = { immediateDanger, poisoning, suicideRisk };
