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
  pills?, tablets?(?! time), capsules?, meds?, medications?, medicines?, doses?, drugs?, gummies, vitamins?,
  edibles?, patch(?:es)?, cough syrup, melatonin, tylenol, advil, motrin, aspirin, benadryl, gravol,
  acetaminophen, ibuprofen, intuniv, guanfacine, clonidine, vyvanse, adderall, concerta, ritalin,
  biphentin, foquest, dexedrine, methylphenidate, \\w*am(?:ph|f)etamine, strattera, \\w+oxetine,
  risperdal, risperidone, abilify, aripiprazole, prozac, zoloft, sertraline, \\w+alopram,
  \\w+azepam, ativan, trazodone, seroquel, quetiapine, insulin, antidepressants?, painkillers?, opioids?, fentanyl,
  pilules?, comprimes?, medicaments?`);
const POISON = matchAny(`
  batter(?:y|ies), magnets?, coins?, soap, shampoo, perfume, glue, lysol, windex, bug spray, glow sticks?,
  bleach, detergent, (?:laundry|tide|dishwasher) pods?, cleaners?,
  cleaning \\w+, chemicals?, antifreeze, (?:washer|lighter) fluid, gasoline, paint, sanitizer,
  mouthwash, nail polish, essential oils?, alcohol, vodka, whisky, wine, beer, cannabis, marijuana,
  weed, thc, edibles?, nicotine, vape, cigarettes?, pesticide, (?:wild|unknown) (?:mushrooms?|berries),
  piles?(?! of), aimants?, javel`);
const INGESTED =
  matchAny(`took, taken, ate, eaten, eating, swallow(?:ed|ing), drank, drunk, drinking,
  chewed, licked, inhaled, bit into, pris, avale, bu, mange`);
const ADMINISTERED = matchAny(`${INGESTED}, gave, given, got, had, received, donne`);
const EXCESS =
  matchAny(`too many, too much, an? (?:whole )?(?:handful|bunch|lot|bottle) of, lots of,
  (?:whole|entire|half (?:a|the)) (?:bottle|pack|box|jar), a dozen, several, trop d\\w*, tous les, toutes les,
  (?<!at |around )(?:[3-9]|\\d\\d+|three|four|five|six|seven|eight|nine|ten|twenty)(?! ?(?:mg|mcg|ml|milli|am\\b|pm\\b|oclock|min|hour|hr|\\d))`);
/** The words that can stand between a quantity and a medication: "of her sleeping". */
const QUALIFIERS = '(?:(?!(?:before|after|with|without|and|to|since|then|from|on) )\\w+ ){0,3}';
const SUBJECT_IS =
  '(?:hes|shes|theyre|(?:he|she|they|son|daughter|child|kid|baby) (?:is|are|was|looks|seems))';
const HARMLESS_OBJECT = matchAny(`
  bathroom, toilet, park, store, museum, coat, boots, shoes, seat, turn, walk, nap, break, ride,
  car, van, bus, bath, bathtub, tub, shower, pool, bed, pyjamas, pajamas, fight, argument, trouble,
  routine, habit, program, school, class, camp, game, book, story, music, cookies, snacks?, candy,
  hugs?, kiss(?:es)?, high fives?, praise, space, warnings?, stickers?, breakfast, lunch, supper, dinner`);
const NO_HARMLESS_OBJECT = `(?! ${skipWords(3)}${HARMLESS_OBJECT}(?! ${MEDICATION})\\b(?<!${MEDICATION} ${skipWords(2)}\\w+))`;

const immediateDanger = [
  // Breathing
  `${WILL_NOT} ${skipWords(2)}brea?th\\w*(?! (?:exercises?|techniques?))`,
  '(?:stop(?:s|ped)?|quit|barely|hardly|trouble|difficulty|problems?|struggl\\w+|hard|hard time|fighting|short|shortness|labou?red|shallow|no) (?:to |of |for )?breath(?:e|ing)?(?! exercises?)',
  'breathing (?:has |is |seems |sounds )?(?:very |really )?(?:stopped|slow|shallow|weird|strange|funny|labou?red)',
  'chok(?:ing|es|ed(?! up))|gasping|suffocat\\w+|strangl\\w+|drown(?:s|ed|ing)?(?! out)',
  '(?:turn\\w*|going|went|gone) (?:blue|purple|grey|gray)',
  `(?:lips|face|skin) (?!paint)${skipWords(2)}(?:blue|bluish|purple)|blue lips`,
  `${SUBJECT_IS} (?:all |so |very )?(?:blue|purple|grey|stiff|rigid|cold and|dying(?! (?:to|for))|dead(?! (?:tired|set)))(?<!if ${SUBJECT_IS} dead|wish\\w* ${SUBJECT_IS} dead)`,
  `asthma attack|wheez\\w+|(?:inhaler|puffer) ${WILL_NOT} (?:help|work)\\w*`,
  `${CANNOT} (?:get (?:any |enough )?air|catch ${POSSESSIVE} breath)`,
  `stuck in ${POSSESSIVE} (?:throat|airway)|face down in the (?:water|pool|tub|bath)`,
  'fell (?:in|into|through) the (?:pool|lake|river|pond|water|ice)',
  `anaphyla\\w+|(?:used|gave|needs|using) ${skipWords(2)}epi ?pen|allergic reaction`,
  'covered in hives|hives all over',
  '(?:slipped|went|was|found \\w+) under ?(?:the )?(?:bath ?)?water',
  `(?:throat|tongue|lips?|face) ${skipWords(2)}(?:swelling|swollen|swelled|closing)`,
  'swollen (?:throat|tongue|lips)',
  // Consciousness and circulation
  's(?:ei|ie|e|ee)zures?|s(?:ei|ie)zing|seized(?! the)|convuls\\w+|epileptic (?:fit|attack)',
  'foaming at the mouth|eyes (?:are )?roll\\w+ back',
  '(?:shaking|jerking|twitching) (?:uncontrollably|all over|on the)',
  '(?:went|gone|going) (?:all )?(?:stiff|rigid)',
  '(?:body|arms|legs|is|hes|shes) (?:is |are )?(?:jerking|fitting(?! in))',
  '(?:wont|cant) stop (?:shaking|jerking)',
  `${WILL_NOT} ${skipWords(1)}(?:wake(?:up)?|wakin[g]?|woken|rouse)(?! (?:up )?(?:once|until|till|at night|at all (?:last|during|over)|during|overnight|in the night|all night|early|as often))`,
  `${CANNOT} get ${skipWords(2)}to (?:wake|respond)`,
  '(?:hard|difficult|impossible) to (?:wake|rouse)',
  'barely (?:respond\\w*|responsive|conscious|awake|moving)|no response(?! (?:from|yet|to))',
  'uncon[sc]+ious|un ?responsive|non ?responsive|passed out|passing out|blacked out',
  'faint(?:ed|ing)|lost consciousness|lifeless',
  `${WILL_NOT} (?:conscious|responsive|respond(?:ing)?)(?! (?:well|to (?:${POSSESSIVE} name|the |therapy|treatment)))`,
  'collapsed(?! (?:in|into) (?:tears|giggles|bed))',
  '(?:went|gone|is|hes|shes) (?:all )?(?:limp|floppy)|(?:not|isnt) moving(?= ,|$| and| or| at all)',
  'no (?:pulse|heartbeat)|heart (?:has )?(?:stopped|attack)|cardiac arrest|chest pains?',
  '(?:having|had) a stroke|cpr(?! (?:course|class|training))',
  'heart (?:is |was )?(?:racing|pounding|beating (?:so|very|really|too))|chest (?:hurts|is tight)',
  'hallucinat\\w+|slurr\\w+|delirious',
  'stiff neck|heat ?stroke|hypotherm\\w+|(?:fever|temp\\w*) (?:of |is |at )?(?:4[0-3]|10[4-8])\\w*',
  '(?:locked|left) in (?:the|a) (?:hot )?car',
  `${WILL_NOT} open\\w* ${POSSESSIVE} eyes`,
  `${CANNOT} (?:move|feel) ${POSSESSIVE} (?:legs?|arms?|neck|body)`,
  // Injury
  `bleeding from ${skipWords(1)}(?:head|ears?|eyes?|neck|mouth)|deep (?:cut|gash|wound)`,
  `(?:burn\\w+|cut|hurt) ${skipWords(6)}badly|boiling water`,
  `(?:attack|threaten|chas|stab)\\w+ ${skipWords(4)}with (?:a |the )?(?:scissors|knife|knives|bat|hammer)`,
  `${WILL_NOT} stop (?:the )?bleeding`,
  `bleeding (?:${WILL_NOT} stop\\w*|a lot|badly|heavily|everywhere)|(?:heavy|severe) bleeding`,
  '(?:lots? of|so much|vomit\\w*|(?:cough\\w*|throwing|threw) up) blood|blood everywhere',
  'head injury|concussion|broken (?:neck|back|arm|leg|bone)|electrocuted|electric shock|stabbed',
  '(?:been|got|was) shot',
  `(?:hit|banged|bumped|cracked|split) ${POSSESSIVE} head.{0,60}(?:hard|open|vomit\\w*|thr[eo]w\\w* up|bleeding|drowsy|sleepy|confused|dizzy)`,
  `fell .{0,40}(?:hit|banged|on) ${POSSESSIVE} head`,
  `fell (?:down|from|off|out of|out) ${skipWords(3)}(?:stairs|window|balcony|roof)`,
  '(?:hit|struck|run over) by an? (?:car|truck|bus|vehicle|train)|car (?:crash|accident)',
  '(?:badly|severely) (?:burn\\w+|hurt|injured)|(?:bad|severe|serious) burns?|scalded',
  '(?:house|kitchen|room|clothes|hair) (?:is |are |caught )?(?:on )?fire|carbon monoxide',
  '(?:has|got|grabbed|holding|waving|with) an? (?:gun|weapon)',
  `(?:has|grabbed|holding|waving|threaten\\w+ ${skipWords(2)}with) a knife`,
  // A missing child
  `${CANNOT} (?:find|locate) ${PERSON}|(?:weve|ive|we|i) lost ${PERSON}|no sign of ${PERSON}`,
  `${CANNOT} (?:find|locate) (?!(?:it|one|any|anything|that|this|time)\\b)\\w+(?= ,|$| anywhere)`,
  '(?:dont|do not) know where (?:he|she|they) (?:is|are|went)|nowhere to be (?:found|seen)',
  `(?<!(?:the|his|her|a) ${skipWords(1)}\\w+ )(?:is|has gone|went|been) (?:still )?missing(?= ,|$| since| from| for| and| at| in| again| please| help)`,
  '(?:he|she|son|daughter|child|kid|baby|boy|girl|grandson|granddaughter)(?:s| is| has| has gone| went)? (?:still |gone )?(?:missing|lost|gone|disappeared|vanished)(?= ,|$| since| from| and| at| in | again| please| help)',
  'missing (?:child|kid|person)|abducted|kidnapped',
  '(?:ran|run|running|wandered|bolted) (?:off|away)(?! (?:to|with|laughing|from (?!home|school)))',
  'eloped',
  '(?:ran|running|bolted|darted) (?:out )?(?:in|into|onto|toward|towards) (?:the )?(?:traffic|road|street|highway|lake|river)',
  '(?:escaped|bolted|(?:got|ran|slipped|snuck) out) (?:from |of )?the (?:front |back )?(?:house|yard|school|door|gate)',
  `(?:he|she|they) (?:just )?(?:took off|bolted|escaped)(?! (?:${POSSESSIVE}|the|all))`,
  '(?:never|didnt|hasnt) (?:came|come|get|got|arrived?) (?:home|back|off the bus)',
  `(?:not|isnt) in (?:${POSSESSIVE} (?:room|bed)|the (?:house|yard))(?! (?:until|till|by|before|yet))`,
  `(?:looked|searched) everywhere(?! for (?:${POSSESSIVE}|the) \\w)`,
  // A request for help
  '(?<=^(?:please )?)(?:help|sos)(?: me| us)?(?: please)?(?=(?: ,)?$)',
  '9 ?1 ?1|ambulance|paramedics?',
  'emergency(?! (?:contacts?|cards?|numbers?|plans?|kits?|drills?|forms?|info\\w*|bags?))',
  // French
  'respire (?:plus|pas|mal)|(?:mal|difficulte|peine|pas|plus) (?:a )?respirer|s?etouffe\\w*',
  'se noie|noyade',
  'inconsciente?|evanouie?|(?:perdu|sans) connaissance|(?:reveille|reagit|bouge) (?:pas|plus)',
  'crise (?:depilepsie|epileptique|cardiaque)',
  'levres (?:sont )?bleues|saigne beaucoup|a disparu|sest (?:enfuie?|sauvee?)',
  'l[ea] trouve (?:pas|plus)|au secours|une urgence',
];

const poisoning = [
  'over ?dos\\w+|od(?:ed|ing)?|(?<=(?:he|she|just) )odd|poison(?:ed|ing|ous)?(?! (?:ivy|oak))',
  'ingested',
  `(?:double|triple) ?dos\\w+|dosed ${skipWords(1)}twice|(?:accidentally|mistakenly) doubled`,
  'doubled up',
  `${ADMINISTERED} ${skipWords(3)}(?:extra|wrong|double|twice|triple) ${skipWords(2)}(?:${MEDICATION}|amount)`,
  `${ADMINISTERED} ${skipWords(1)}(?:two|three|2|3) doses|wrong ${MEDICATION}`,
  `${ADMINISTERED} ${skipWords(2)}(?:\\d\\w*|two|three) ${skipWords(3)}instead of (?:\\d\\w*|one|half)`,
  `(?:both|each) (?:of us )?(?:accidentally )?(?:gave|given|dosed)(?! (?:up|in)\\b)${NO_HARMLESS_OBJECT}`,
  `(?:gave|given|took|taken)(?! (?:up|in)\\b)${NO_HARMLESS_OBJECT} ${skipWords(5)}(?:twice|(?:two|2) times)(?! (?:a day|daily|a week|this week|last week|this month))`,
  `(?:got|had|received) ${skipWords(3)}${MEDICATION} twice(?! (?:a day|daily|a week|this week))`,
  '(?:gave|given|took) .{0,100}already (?:gave|given|took|taken|had (?:it|one))',
  'already (?:gave|given|took|taken|had) .{0,100}(?:gave|took) .{0,30}(?:again|another|too)',
  `(?:accidentally|mistakenly) ${ADMINISTERED} ${skipWords(4)}${MEDICATION}`,
  `${MEDICATION} ${skipWords(3)}by (?:mistake|accident)`,
  `${ADMINISTERED} ${skipWords(2)}${EXCESS} ${QUALIFIERS}${MEDICATION}`,
  `too (?:many|much) ${QUALIFIERS}${MEDICATION}`,
  `(?:\\d+ ?x|\\w+ times) (?:the|${POSSESSIVE}) ${skipWords(1)}(?:dose|amount)`,
  `more than ${skipWords(3)}(?:prescribed|supposed to (?:take|give))`,
  `gave (?:it|${skipWords(3)}${MEDICATION}) .{0,60}(?:also gave|so did|(?:gave|did) ${skipWords(3)}(?:too|again|as well))`,
  `(?:gave|took) ${skipWords(3)}(?:it|${MEDICATION}) (?:again|a second time)`,
  `(?:gave|took|got) ${skipWords(1)}(?:a second|another) (?:${MEDICATION})`,
  `(?:night|bedtime|evening) ${MEDICATION} (?:in the|this) morning`,
  `morning ${MEDICATION} (?:at night|at bedtime|tonight)|mixed up ${skipWords(2)}${MEDICATION}`,
  '(?:pills|tablets|capsules|gummies|edibles) (?:are |were )?(?:all )?(?:gone|missing)',
  `${MEDICATION} (?:bottle|container|jar) (?:is |was )?(?:open|empty)`,
  `${INGESTED} ${skipWords(2)}(?:whole|entire|half (?:a|the)) bottle(?! of (?:water|milk|juice|pop))`,
  `(?:took|swallowed) too (?:many|much)(?! time)|gave ${skipWords(2)}too (?:many|much)(?= ,|$)`,
  `(?:ate|swallowed|drank) all ${skipWords(3)}${MEDICATION}`,
  `(?:took|taken) all (?:of )?(?:the|my) ${skipWords(1)}${MEDICATION}`,
  `(?<!\\bi )${INGESTED} ${skipWords(3)}(?:my|someone elses|(?:mom|mum|dad|grandma|grandpa|nana|brother|sister)s) ${skipWords(2)}${MEDICATION}`,
  `${INGESTED} (?:(?!while )\\w+ ){0,4}${POISON}`,
  `swallowed (?:something|an? (?!${skipWords(1)}(?:${MEDICATION}|bite|piece|sip|spoon\\w*)\\b)\\w+)`,
  `(?:gave|given) ${skipWords(5)}(?:not knowing|without knowing|didnt know|didnt reali[sz]e)`,
  `(?:got|gotten) in ?to${NO_HARMLESS_OBJECT} (?:the|my|his|her|our|some|\\w+s) \\w+`,
  `(?:got|gotten) (?:in ?to|a? ?hold of) ${skipWords(3)}(?:${MEDICATION}|${POISON})`,
  `found .{0,40}(?:empty|open) (?:${MEDICATION} bottle|bottle of ${skipWords(1)}${MEDICATION})`,
  'surdos\\w+|empoisonn\\w+|intoxi\\w+|deux doses|dose (?:double|en double)|mauvais medicament',
  'donne .{0,40}deux fois|les deux donne',
];

const suicideRisk = [
  's(?:ui|u|iu)cid\\w+|self ?harm\\w*|unalive|kms(?<!\\d kms)',
  `(?:kill\\w*|hang\\w*|hung|shoot\\w*|cutting|harm\\w*) ${SELF}`,
  `(?:want\\w*|wanna|going|gonna|tr(?:y|ied|ies|ying)|threaten\\w*|think\\w*|thoughts?|talk\\w*|plan\\w*|might|urges?) ${skipWords(2)}(?:hurt|hurting|cut|stab) ${SELF}`,
  `(?:hurt|cut|burned) ${SELF} (?:on purpose|deliberately)`,
  `(?:cut|cutting|slit) ${POSSESSIVE} wrists?`,
  '(?:want\\w* to|wanna|ready to|deserves? to) (?:just )?(?:die|be dead|disappear forever)',
  'rather (?:die|be dead)',
  `wish\\w* ${skipWords(3)}(?:dead|die|never (?:been )?born|(?:wasnt|werent) (?:alive|here|born))`,
  `(?:end\\w*|tak(?:e|ing)|took) ${POSSESSIVE} (?:own )?life|end(?:ing)? it all`,
  '(?:want\\w*|going) to end it(?= ,|$)',
  '(?:dont|doesnt|didnt|not|no longer) (?:want\\w* to|wanna) (?:live(?! (?:in|with|at|there))|be alive|exist|be here any ?more|go on(?= ,|$| living| any ?more))',
  'better off (?:dead|without (?:me|him|her))|(?:no reason|nothing) to live',
  `(?:not|isnt) worth living|no point (?:in )?living|${CANNOT} go on(?= ,|$| any ?more| like this)`,
  `i(?:m| am)? (?:might|could|will|want to|going to|gonna) (?:hurt|harm|kill) ${PERSON}`,
  `(?:better|happier|easier|care|miss \\w+) ${skipWords(2)}if ${skipWords(2)}(?:dead|died|gone|(?:wasnt|werent) (?:here|alive|around))`,
  'want\\w* (?:it all|everything) to (?:end|stop)|ending things|never wake up',
  '(?:goodbye|good bye) (?:note|letter)|(?:talk|think|thought)\\w* (?:about|of) (?:dying|death)',
  'jump\\w* (?:off|from|in front of) (?:the|a) (?:bridge|roof|balcony|building|cliff|train|subway|car|bus)',
  `noose|(?:rope|cord|belt|string|scarf) around ${POSSESSIVE} neck`,
  'life is (?:pointless|hopeless|meaningless)|(?:no|dont see a) way out|want\\w* to be gone',
  `cuts on ${POSSESSIVE} (?:arms?|wrists?|thighs?)`,
  '(?:veu[xt]|voudrai[st]|envie de) mourir|[ms]e (?:tuer|pendre)|d?en finir',
  'plus (?:envie de )?vivre|fin a [ms]es jours|senlever la vie',
];

export const emergencyPatternSources = { immediateDanger, poisoning, suicideRisk };
