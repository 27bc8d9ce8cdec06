/** Whole-word alternatives, parted by commas. `~` stands for any ending. */
function anyOf(list: string): string {
  const words = list.trim().split(/,\s+/);
  return `\\b(?:${words.join('|').replace(/~/g, '\\w*')})\\b`;
}

const pattern = (source: string) => new RegExp(source, 'i');
const holding = (list: string) => pattern(anyOf(list));
const opening = (list: string) => `^${anyOf(list)}`;
const lacking = (source: string) => `^(?!.*${source})`;

const IMAGING = anyOf(`x-?rays?, radiograph~, CXR, CTA?, CAT scan, MR[IA],
  ultrasound~, sonogra~, echo, echocardiogra~, mammogra~, imaging, scans?, DEXA,
  DXA, T-score, doppler, duplex, angiogra~, barium, OCT, films?, fluoroscop~`);

const OTHER_STUDIES = anyOf(`E[CK]G, electrocardiogra~, EEG, EMG, PFTs?,
  spirometry, pulmonary function, [a-z]+scopy, EGD, sleep study, stress test,
  Holter, audiogra~, nerve conduction, PHQ~, GAD-?7`);

/** Things that are started, stopped or continued, and are not drugs. */
const SELF_CARE = anyOf(`diet~, exercis~, (?:physical|occupational) therapy,
  speech therapy, physiotherapy, psychotherapy, counsel+ing, brace, splint,
  sling, boot, cast, crutches, ice, icing, heat, rest, elevation, stretch~,
  smoking, drinking, monitor~, walking, compression, CPAP, lifestyle, checking`);

const DRUG_VERB = opening(`start, restart, resume, stop, hold, continue,
  increase, decrease, reduce, refill, renew, prescribed?, discontinue, switch,
  change, taper, take, do not (?:start|take)`);
const SELF_CARE_STEP = `${DRUG_VERB}(?: [a-z-]+){0,3}? ${SELF_CARE}`;

const BACK_TO_ACTIVITY = 'return to (?:work|school|play|sports?|activit~)';
const GET_HELP = anyOf(`call, seek, come back, go to, contact, report,
  (?<!(?:tests?|results?|labs|symptoms) )return,
  follow[- ]up, message, notify, let [a-z ]+ know, emergency, ER, 911`);

/** The words that show a fact to be about a narrow topic. */
export const CUES = {
  risk: holding(`suicid~, homicid~, self-harm~, self-injur~, overdos~, SI,
    (?:harm|hurt|kill)~ (?:[a-z]*self|others|anyone), firearms?, [a-z]*guns?,
    weapons?, better off dead, feels? (?:un)?safe, violence, abused, hopeless~,
    safety plan, protective factors?, thoughts of (?:death|dying)`),
  advanceCare: holding(`advanced? (?:care|directive)~, living will, DNR, POLST,
    power of attorney, proxy, code status, full code, resuscitat~, hospice,
    goals of care`),
  vaccines: holding(`vaccin~, unvaccinated, immuni[sz]~, boosters?, Tdap, DTaP,
    (?:flu|tetanus|COVID|shingles|pneumonia) shots?, shots (?:are )?up to date,
    MMR, Prevnar, Pneumovax, Shingrix, Gardasil`),
  screening: holding(`screening, screen(?! time), mammogra~, colonoscop~, Pap,
    smear, Cologuard, FIT test, DEXA, DXA, bone density, PSA`),
  birth: holding(`born, birth(?! control), NICU, prematur~, full[- ]term,
    newborn, neonatal`),
  surgeries: holding(`surger~, surgical~, operat~, [a-z]+ectomy, [a-z]+otomy,
    [a-z]+ostomy, [a-z]+plasty, arthroscop~, laparoscop~, repair~, replacement,
    replaced, bypass, CABG, stents?, transplant~, fusion, C-sections?, removed,
    ca?esarean~, removal, release, reconstruction, ligation, amputat~, ablation,
    pacemaker, LASIK`),
  admissions: holding(`hospital~, admitted, admissions?, ICU, inpatient,
    emergency (?:room|department)`),
  obstetric: holding(`pregnan~, gravida, G\\dP\\d~, miscarri~, abortions?, LMP,
    periods, (?:last|missed|first) period, menstru~, menses, menarche,
    [a-z]*menopaus~, deliver(?:ies|ed), vaginal~, C-sections?, ca?esarean~,
    contracepti~, birth control, IUD, Pap, gestation~, fo?etal, contractions`),
  psychiatric: holding(`psych~, depress~, anxiety, panic, bipolar, schizo~,
    PTSD, ADHD, OCD, mani[ac], eating disorder, anorexia, bulimia, suicid~,
    counsel+~, therapist, mental`),
  sexual: holding(`sex, sexual~, intercourse, condoms?, ST[ID]s?, partners,
    contracepti~, birth control, libido, erectile, chlamydia, gonorrh~`),
  tobacco: holding(`smok(?![a-z]* (?:marijuana|cannabis|weed|detector))~, vap~,
    non-?smoker, tobacco, cigar~, nicotine, pack-years?`),
  alcohol: holding(`alcohol~, beers?, wine, liquor, whiske?y, vodka, spirits,
    cocktails?, drinker, sober, drinks (?:socially|occasionally|rarely),
    \\d drinks?, not drink, (?:quit|stopped|binge|heavy) drinking`),
  drugUse: holding(`drugs?, substances?, marijuana, cannabis, weed, CBD, THC,
    cocaine, heroin, meth, methamphetamine, opioids?, fentanyl, edibles?`),
  exposures: holding(`travel~, trips?, abroad, flights?, flew, expos~,
    contacts?, pets?, animals?, ticks?, mou?ld, asbestos, fumes, camping`),
  homeReadings: holding(`home (?:blood|BP|readings?|glucose|weights?|monitor~),
    readings?, (?:blood|fasting|morning) (?:sugars?|glucose), glucometer, CGM,
    blood pressures? .*home, peak flows?`),
  adherence: holding(`adheren~, complian~, miss~ .*(?:doses?|pills?), skip~,
    forg[eo]t~ (?:to take|.*doses?), ran out, as prescribed, side effects?,
    tolerat~, diligent~, afford~, stopped taking`),
  treatmentsTried: holding(`tried, trying, took, taking, taken, used, using,
    applied, iced, icing, relief, treated, therapy, injections?, chiropract~,
    ibuprofen, Tylenol, acetaminophen, paracetamol, Advil, Aleve, NSAIDs?`),
  injury: holding(`injur~, fell, fall, slipped, tripped, twist~, landed, struck,
    hit, accident, collision, crash~, rear-ended, trauma, pop, tackled, rolled,
    while lifting, bitten`),
  pain: holding('pain~, ach(?:e|es|ing|y), sore~, hurts?, throbbing, \\d+/10'),
  worries: holding(`worr~, concerned, afraid, fears?, scared, hop(?:es|ing),
    wants?, would like, wonders?, expects?, goals?, prefers?`),
  development: holding(`milestones?, development~, crawl~, babbl~, coos, words,
    sentences, rolls over, sits (?:up|alone|without), pulls to stand, cruis~,
    (?:fine|gross) motor, walks (?:alone|well|independently), scribbl~, stacks,
    waves, smiles, points (?:to|at), speech delay`),
  function: holding(`ADLs?, daily activities, independent~, dressing, bathing,
    (?:unable|able|hard) to (?:walk|work|stand|drive|climb|dress|lift|bear),
    (?:cannot|difficulty|trouble) (?:walk|work|stand|driv|climb|dress|lift)~,
    cane, walker, wheelchair, falls, needs help, chores, drives, mobility`),
  sleep: holding(`sleep~, slept, asleep, insomnia, naps?, snor~, bedtime,
    wakes?, waking, awake~, nightmares?`),
  diet: holding(`diet~, eats?, (?<!after |with |when )eating, meals, foods?,
    appetite, nutrition~, [a-z]*feed~, breastfed, formula, milk, juice, sodas?,
    solids, snack~, vegetables?, fruits?, vegan, vegetarian, salt~, sodium,
    caffeine, coffee`),
  elimination: holding(`stool~, bowel~, diapers?, napp(?:y|ies), constipat~,
    diarrho?ea, urin~, void~, toilet~, potty, bedwetting, [a-z]*continen~`),
  mood: holding(`mood~, depress~, anxi~, panic, stress~, sad~, irritab~, crying,
    tearful, anhedonia, interest, lonely, hopeless~, feel~ (?:down|low)`),
  exercise: holding(`exercis~, gym, walk~, run(?:s|ning|ner), jog~, swim~, bik~,
    cycl~, hik~, yoga, sports?, sedentary, work(?:s|ing)? out, weights, golf,
    physical~ activ~, (?:stays|very) active, [a-z]+ball, soccer, tennis`),
  work: holding(`work(?![a-z]* out)~, jobs?, [a-z]*employ~, retired, shifts?,
    occupation~, career, [a-z]*school~, student, college, university, grades?,
    day ?care, kindergarten, disability`),
  home: holding(`lives?, living, home, homeless, hous~, apartment, married,
    divorced, widow~, single, wife, husband, spouse, partner, children, family,
    parents?, support~, caregivers?, carers?`),

  growth: holding(`weight(?![- ]bearing)(?<!bears? weight), weighs, height,
    length, head circumference, percentiles?, BMI, growth, growing`),
  vitals: holding(`vitals?, blood pressure, BP, heart rate, pulse (?:rate|ox~),
    (?:pulse|HR|RR) (?:is |of )?\\d+, temperature, temp, a?febrile, no fever,
    respiratory rate, respirations, oxygen~, saturat~, SpO2, O2, BMI, weighs,
    ^weight(?![- ]bearing), weight \\d+, height, orthostatics?`),
  scores: holding(`PHQ~, GAD-?[27], MoCA, MMSE, Mini-Cog, AUDIT~, M-CHAT, ASQ,
    Epworth, Edinburgh, Vanderbilt, (?<!T-)scores?, questionnaires?`),
  mentalStatus: holding(`affect, mood, thoughts?, insight, judge?ment, speech,
    [a-z]*oriented, alert, groom~, dishevel+ed, eye contact, cooperative, calm,
    delusion~, hallucinat~, psychomotor, memory, recall~, attention, cogniti~,
    tearful, anxious, agitated, ideation, MoCA, MMSE, clock`),
  heart: holding(`heart(?! rate \\d), cardi~, murmurs?, rhythm, gallops?, rubs?,
    S[1-4], JV[DP], jugular, bruits?, pulses, capillary refill,
    (?:pitting|extremity|pedal|peripheral|leg) o?edema`),
  lungs: holding(`lungs?, breath~, wheez~, rales, crackles, rhonchi, stridor,
    retractions, air (?:entry|movement), respiratory (?:distress|effort),
    chest (?:is )?clear`),
  abdomen: holding(`abdom~, bowel sounds, quadrants?, epigastri~, rebound,
    guarding, liver, spleen, hepato~, splenomegaly, Murphy~, McBurney~, hernias?,
    suprapubic, rectal, CVA`),
  eyes: holding(`eyes?(?! contact), pupils?, PERRLA?, conjunctiv~, scler~,
    cornea~, retin~, fund(?:us|i|oscop~), macula, visual, vision, [a-z]*ocular,
    eyelids?, lens, optic`),
  head: holding(`head(?! circumference), scalp, ears?, eardrums?, tympanic,
    nose, nasal, turbinates?, sinus(?! rhythm)~, throat, [a-z]*pharyn~, tonsil~,
    mouth, oral, tongue, teeth, mucous membranes, neck, thyro~, hearing,
    [a-z]*adenopathy, lymph nodes?`),
  nerves: holding(`neuro~, cranial nerves?, reflex~, sensat~, sensory, motor,
    strength, gait, Romberg, Babinski, tremors?, coordination, drift, nystagmus,
    monofilament, rigidity, droop, numbness, weakness, balance`),
  skin: holding(`skin, rash~, lesions?, moles?, nev(?:us|i), wounds?, ulcer~,
    incisions?, lacerations?, papul~, macules?, vesic~, pustul~, plaques?, scars?,
    erythema~, redness, bruis~, ecchymos~, nails?, acne, jaundice, abscess,
    granulation, drainage`),
  joints: holding(`joints?, range of motion, ROM, flexion, extension, rotation,
    a[bd]duction, [a-z]+flexion, effusion, deformity, crepitus, spine, spinal,
    paraspinal, lumbar, back, shoulders?, elbows?, wrists?, hands?, fingers?,
    thumbs?, hips?, knees?, ankles?, foot, feet, toes?, tendons?, ligaments?,
    muscles?, strength, grip, gait, Lachman~, McMurray~, drawer, va(?:lg|r)us,
    straight leg, Tinel~, Phalen~, malleol~, patell~, meta[ct]ar~`),
  imaging: pattern(IMAGING),
  labs: pattern(lacking(`(?:${IMAGING}|${OTHER_STUDIES})`)),

  consent: holding(`consent~, risks(?:,| and) benefits, risks of,
    (?:agree|wish|elect)~ to proceed`),
  procedures: pattern(
    opening(`performed, administered, injected, applied, removed, placed,
      sutured, drained, excised, tolerated`),
  ),
  precautions: pattern(
    `${opening('call, seek, go to, watch for, return precautions')}|` +
      `${lacking(anyOf(BACK_TO_ACTIVITY))}(?=.*${GET_HELP})` +
      `.*${anyOf('if, worse~, for (?:any|new|fever|severe)')}`,
  ),
  followUp: pattern(
    `${lacking(anyOf(BACK_TO_ACTIVITY))}(?:if .*, |schedule (?:an? )?)?` +
      anyOf('follow[- ]?up, return, recheck, come back, RTC, review in'),
  ),
  referrals: holding('refer, referr(?:al|ed|ing)s?, consult, consultation'),
  orders: pattern(
    lacking(anyOf('follow[- ]?up (?:visit|appointment|in), referral')) +
      anyOf('order(?:ed)?, schedule, obtain, repeat, check, send'),
  ),
  restrictions: holding(`${BACK_TO_ACTIVITY}, light duty, restrict(?:ed|ions),
    (?:off|from|out of|miss|for|at|no) (?:work|school|day ?care), stay~ home,
    (?:work|school|sick|fit) (?:note|excuse), weight[- ]?bearing,
    (?:avoid|no|not|limit|refrain)~(?: \\S+){0,4} (?:lift|driv|sport|run|bend|activit|gym)~`),
  prescriptions: pattern(`(?!${SELF_CARE_STEP})${DRUG_VERB}`),
  advice: pattern(
    `${SELF_CARE_STEP}|` +
      opening(`advised?, avoid, discussed, counsel+ed, educated, encouraged?,
        recommend~, reviewed, explained, reassured`),
  ),
};
