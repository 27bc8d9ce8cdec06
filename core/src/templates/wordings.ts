import type { Topic } from './topics';

/** Ways of naming some topics in a section's title or instruction. */
export interface Wording {
  /** Parted by commas. Case, plurals, hyphens and UK spellings do not matter. */
  says: string;
  means: Topic[];
  /** What it means beside another topic: in a plan, "labs" are orders. */
  beside?: Partial<Record<Topic, Topic[]>>;
  /** As a title it has several senses, and an instruction may pick one. */
  open?: true;
  /** An everyday word, which counts only where nothing clearer is said. */
  weak?: true;
}

const PRESENT: Topic[] = ['reason', 'story', 'negatives'];
const BACKGROUND: Topic[] = [
  'history',
  'medications',
  'allergies',
  'family',
  'social',
];
const SUBJECTIVE = [...PRESENT, ...BACKGROUND];
const OBJECTIVE: Topic[] = ['exam', 'results'];
const ASSESSMENT: Topic[] = ['diagnoses', 'reasoning'];
const SUBSTANCES: Topic[] = ['tobacco', 'alcohol', 'drugUse'];
const ORDERED: Wording['beside'] = { plan: ['orders'] };
const ADVISED: Wording['beside'] = { plan: ['advice'], family: [] };
/** Parts of the body name an exam, except where the patient is telling. */
const SYSTEM: Wording['beside'] = {
  negatives: [],
  story: [],
  history: [],
  family: [],
  results: [],
  diagnoses: [],
  plan: [],
};

const WHOLE_PARTS: Wording[] = [
  {
    says: `subjective, subj, s, patient report, patient reported, anamnesis,
      what the patient said, what the patient says, what the patient told,
      what you told, what you said, client report, self report`,
    means: SUBJECTIVE,
  },
  {
    says: 'history, clinical history, patient history, case history',
    means: SUBJECTIVE,
    open: true,
    weak: true,
  },
  {
    says: `background, bg, context, relevant history, pertinent history,
      other history, additional history, about you, risk factor`,
    means: BACKGROUND,
    open: true,
    weak: true,
  },
  { says: 'pfsh, pmfsh, pmfs', means: ['history', 'family', 'social'] },
  { says: 'objective, obj, o, objective data', means: OBJECTIVE },
  {
    says: `finding, found, what we saw, what i saw, what i observed, sign,
      measure`,
    means: OBJECTIVE,
    open: true,
    weak: true,
  },
  {
    says: 'ap, problem oriented plan, problem based plan',
    means: [...ASSESSMENT, 'plan'],
  },
  {
    says: `mdm, medical decision making, decision making, ed course,
      clinical decision making, hospital course`,
    means: [...ASSESSMENT, 'plan'],
    open: true,
  },
  {
    says: `summary, overview, synopsis, one liner, at a glance, key point,
      bottom line, tldr, recap, headline, takeaway, snapshot`,
    means: ['summary'],
    open: true,
    weak: true,
  },
  {
    says: `note, everything else, anything else, whole visit, entire visit,
      miscellaneous, misc, comment, additional information, other information,
      encounter, remark, progress note, soap, h and p, consultation note`,
    means: [...SUBJECTIVE, ...OBJECTIVE, ...ASSESSMENT, 'plan'],
    open: true,
    weak: true,
  },
];

const THE_STORY: Wording[] = [
  {
    says: `cc, pc, co, rfv, rfe, chief complaint, chief concern, main complaint,
      main concern, primary complaint, primary concern, reason for visit,
      reason for today visit, reason for consultation, reason for consult,
      reason for referral, reason for attendance, reason for encounter,
      reason for appointment, reason for admission, reason for call,
      reason for presentation, reason for coming, reason for contact, agenda,
      visit reason, purpose of visit, why you came, why they came, why here,
      why the patient came, why the patient is here, why they are here,
      why you are here, why you were seen, why seen, here for, what brings,
      what brought, presenting for, seen for, came in for`,
    means: ['reason'],
  },
  {
    says: 'presenting complaint, presenting concern, presenting issue, indication',
    beside: { medications: [], plan: [], results: [] },
    means: ['reason', 'story'],
    open: true,
  },
  { says: 'reason, purpose', means: ['reason'], weak: true },
  {
    says: `hpi, hpc, hopc, hopi, hxpc, present illness, presenting illness,
      history of present illness, history of presenting illness, current illness,
      history of presenting complaint, history of present complaint,
      history of complaint, history of current illness, history of problem,
      history of presenting problem, history of current condition, story,
      presenting problem, presenting history, interval history, interim history,
      interval, since last visit, since last seen, since we last met,
      since last time, current episode, overnight event, symptom history,
      how you have been, how the patient has been, how they have been,
      how things are going, how you are doing, how you are feeling,
      what has been happening, what has been going on, patient account`,
    means: PRESENT,
  },
  {
    says: `complaint, concern, presentation, update, progress, situation,
      current status, session content`,
    means: PRESENT,
    open: true,
    weak: true,
  },
  {
    says: `symptom, sx, onset, duration, course, severity, timeline, timing,
      trigger, aggravating, relieving, alleviating, radiation, character,
      quality, location, oldcarts, opqrst, socrates, chronology, what happened,
      how it started, when it started, how it began, when it began, how long`,
    means: ['story'],
    weak: true,
  },
  {
    says: `ros, review of system, system review, systemic review, negative,
      systemic enquiry, system enquiry, systemic inquiry, functional enquiry,
      functional inquiry, review of symptom, symptom review, denied, denies,
      denial, symptom denied, symptom asked about, symptom the patient denies,
      direct questioning, odq, absent symptom, does not have`,
    means: ['negatives'],
    beside: { exam: [], results: [], family: [] },
  },
  {
    says: `mechanism, moi, mechanism of injury, history of injury, injury,
      accident, incident, how it happened, how the injury happened`,
    means: ['injury'],
    weak: true,
  },
  {
    says: `tried, treatment tried, medication tried, treatment to date,
      prior treatment, previous treatment, past treatment, treatment so far,
      home remedy, self treatment, prior therapy, previous therapy`,
    means: ['treatmentsTried'],
  },
  {
    says: `home reading, home monitoring, home blood pressure, home bp, smbg,
      home glucose, glucose log, sugar log, bp log, self monitoring, cgm`,
    means: ['homeReadings'],
    beside: ADVISED,
  },
  {
    says: `adherence, compliance, concordance, missed dose, side effect,
      tolerability, adverse effect, toxicity`,
    means: ['adherence'],
    beside: { plan: ['advice'], allergies: [] },
  },
  {
    says: `ice, idea, expectation, worry, fear, hope, patient goal, what matters,
      patient perspective, preference, idea concern and expectation`,
    means: ['worries'],
    weak: true,
  },
];

const THE_BACKGROUND: Wording[] = [
  {
    says: `pmh, pmhx, phx, mhx, pmsh, ho, past medical, medical history,
      past history, previous history, prior history, health history,
      med history, medical background, comorbidity, co morbidity, past illness,
      chronic condition, chronic illness, chronic disease, chronic problem,
      long term condition, known condition, existing condition, past condition,
      ongoing condition, medical condition, medical problem, past problem,
      previous illness, prior illness, past diagnosis, prior diagnosis,
      previous diagnosis, prior condition, previous condition, past health`,
    means: ['history'],
    beside: { family: [], plan: [], diagnoses: [] },
  },
  {
    says: 'medical, condition, illness, disease, past',
    means: ['history'],
    weak: true,
  },
  {
    says: `psh, pshx, past surgical, surgical history, surg history, sx history,
      operative history, past surgery, prior surgery, previous surgery,
      past operation, prior operation, previous operation, past procedure,
      prior procedure, previous procedure, procedure history`,
    means: ['surgeries'],
  },
  {
    says: 'surgery, surgical, surg, operation, op',
    means: ['surgeries'],
    beside: { procedures: [], plan: ['orders'], story: [] },
    open: true,
  },
  {
    says: 'hospitalization, admission, hospital stay',
    means: ['admissions'],
    beside: { plan: [], story: [] },
  },
  {
    says: `ob, gyn, gyne, obgyn, obhx, pobhx, ob and gyne, obstetric, menses,
      gynecologic, gynecological, gynecology, menstrual, pregnancy, lmp, period,
      reproductive, gravida, parity, antenatal, prenatal, women health`,
    means: ['obstetric'],
  },
  { says: 'birth, perinatal, neonatal, newborn', means: ['birth'] },
  {
    says: `psychiatric history, psych history, past psychiatric, past psych,
      pphx, mental health history, behavioral health history`,
    means: ['psychiatric'],
  },
  {
    says: `current medication, current med, home medication, home med, dh, dhx,
      current medicine, regular medication, regular medicine, regular med,
      usual medication, active medication, medication list, med list, med rec,
      medication reconciliation, medication review, drug history, takes, taking,
      medication history, you take, they take, current drug, current therapy,
      current treatment, current regimen, current prescription, current rx,
      repeat medication, already on, currently on, outpatient medication`,
    means: ['medications'],
  },
  {
    says: 'medication, med, medicine, pharmacotherapy, pharmacy, psychotropic',
    means: ['medications'],
    beside: { plan: ['prescriptions'], allergies: [] },
    open: true,
  },
  {
    says: `drug, pill, tablet, supplement, vitamin, otc, over the counter,
      herbal, inhaler, dose, dosage, regimen`,
    means: ['medications'],
    beside: { plan: ['prescriptions'], allergies: [], social: ['drugUse'] },
    open: true,
    weak: true,
  },
  {
    says: `allergy, allergic, allergen, alg, nkda, nka, adr, intolerance,
      adverse reaction, adverse drug reaction, drug reaction, sensitivity,
      hypersensitivity, bad reaction, cannot take, cannot tolerate`,
    means: ['allergies'],
  },
  { says: 'reaction, alert', means: ['allergies'], weak: true },
  {
    says: `fh, fhx, fmh, fmhx, famhx, family history, fam history, hereditary,
      family medical history, family psychiatric history, family health history,
      run in the family, familial, inherited, pedigree, family health`,
    means: ['family'],
  },
  {
    says: 'family, fam, relative',
    means: ['family'],
    beside: { home: ['home'], plan: [] },
  },
  { says: 'parent, sibling, mother, father', means: ['family'], weak: true },
  {
    says: `sh, shx, sochx, soc, social, psychosocial, personal history, sdoh,
      social determinant, social circumstance, headss, heeadsss, daily life,
      life outside, way of life`,
    means: ['social'],
  },
  {
    says: 'lifestyle, life style, health behavior',
    means: ['social'],
    beside: ADVISED,
  },
  {
    says: 'habit',
    means: [...SUBSTANCES, 'diet', 'exercise'],
    beside: ADVISED,
  },
  {
    says: `substance, substance use, substance abuse, substance misuse, aod,
      addiction, drug and alcohol, alcohol and drug, alcohol and other drug`,
    means: SUBSTANCES,
    beside: { ...ADVISED, allergies: [] },
  },
  {
    says: 'tobacco, smoking, smoke, smoker, nicotine, vaping, cigarette, pack year',
    means: ['tobacco'],
    beside: ADVISED,
  },
  { says: 'alcohol, etoh, drinking', means: ['alcohol'], beside: ADVISED },
  {
    says: `drug use, recreational drug, illicit drug, street drug, illicit,
      cannabis, marijuana`,
    means: ['drugUse'],
    beside: ADVISED,
  },
  {
    says: 'diet, dietary, nutrition, nutritional, feeding, eating, appetite, food',
    means: ['diet'],
    beside: { ...ADVISED, allergies: [] },
  },
  {
    says: 'exercise, physical activity, activity level, fitness, sport',
    means: ['exercise'],
    beside: ADVISED,
  },
  { says: 'sleep, sleeping, insomnia', means: ['sleep'], beside: ADVISED },
  {
    says: 'elimination, bowel, bladder, toileting, continence, voiding, stool, diaper',
    means: ['elimination'],
    beside: { ...ADVISED, exam: [] },
  },
  {
    says: `work, occupation, occupational, job, employment, vocational, school,
      schooling, daycare, academic`,
    means: ['work'],
    beside: { plan: ['restrictions'] },
    open: true,
  },
  {
    says: `living situation, living arrangement, home life, home situation,
      home environment, housing, household, lives, support system, marital,
      social support, family support, family life, accommodation, relationship`,
    means: ['home'],
  },
  { says: 'home, support', means: ['home'], beside: ADVISED, weak: true },
  {
    says: 'sexual, sexual health, sexual activity, contraception',
    means: ['sexual'],
    beside: ADVISED,
  },
  {
    says: 'travel, trip, exposure, sick contact, pet',
    means: ['exposures'],
    beside: ADVISED,
  },
  {
    says: `function, functional, functioning, adl, iadl, daily living, mobility,
      daily activity, fall, fall risk, independence, impact on life,
      functional assessment, functional limitation`,
    means: ['function'],
    beside: { ...ADVISED, results: [], exam: [] },
  },
  { says: 'development, developmental, milestone', means: ['development'] },
  {
    says: 'mood, emotional, wellbeing, well being, stress, stressor, mental health',
    means: ['mood'],
    beside: { exam: ['mentalStatus'], ...ADVISED },
  },
  {
    says: `risk assessment, safety assessment, suicide, suicidal, suicidality,
      si, self harm, homicidal, harm to self, harm to other, risk to self,
      access to means, safeguarding, safety plan, cssrs`,
    means: ['risk'],
  },
  { says: 'risk, safety', means: ['risk'], open: true, weak: true },
  {
    says: 'immunization, imm, vaccine, vaccination, vax, shot, jab, booster',
    means: ['immunizations'],
  },
  { says: 'screening, cancer screening', means: ['screening'] },
  {
    says: `health maintenance, hm, hcm, preventive, preventative, prevention,
      care gap, health promotion`,
    means: ['screening', 'immunizations'],
  },
  {
    says: `advance care, advance care planning, advance care plan, acp,
      advance directive, advanced directive, goal of care, code status,
      end of life, living will, resuscitation`,
    means: ['advanceCare'],
  },
];

const THE_FINDINGS: Wording[] = [
  {
    says: `exam, pe, px, pex, oe, ex, physical, examined, physical finding,
      clinical finding, physical assessment, clinical sign, inspection,
      palpation, auscultation, status localis, hands on`,
    means: ['exam'],
  },
  {
    says: `vital, vital sign, vs, blood pressure, bp, heart rate, hr, temp,
      temperature, respiratory rate, rr, oxygen, saturation, sat, spo2, biometric`,
    means: ['vitals'],
    beside: { family: [], homeReadings: [] },
  },
  {
    says: 'obs, pulse, measurement, your number, triage',
    means: ['vitals'],
    weak: true,
  },
  { says: 'observation', means: ['exam'], open: true, weak: true },
  {
    says: 'growth, anthropometric, anthropometry, percentile, centile, weight, height, bmi',
    means: ['growth'],
    beside: { ...ADVISED, story: [], negatives: [] },
  },
  {
    says: `mse, mental status, mental state, psychiatric exam, psych exam,
      affect, thought process, thought content, insight, cognition, cognitive,
      cognitive assessment, behavioral observation, orientation`,
    means: ['mentalStatus'],
  },
  {
    says: 'psych, psychiatric',
    means: ['psychiatric', 'mood', 'mentalStatus'],
    open: true,
    weak: true,
  },
  {
    says: 'cardiovascular, cardiac, cardio, cv, cvs, heart, vascular',
    means: ['heartExam'],
    beside: SYSTEM,
  },
  {
    says: 'respiratory, resp, pulmonary, pulm, lung, chest',
    means: ['lungExam'],
    beside: SYSTEM,
  },
  {
    says: 'cardiopulmonary, cardiorespiratory',
    means: ['heartExam', 'lungExam'],
    beside: SYSTEM,
  },
  {
    says: 'abdomen, abdominal, abdo, abd, gi, gastrointestinal, belly',
    means: ['abdomenExam'],
    beside: SYSTEM,
  },
  {
    says: 'eye, ocular, ophthalmic, vision, visual acuity, slit lamp, fundus, fundoscopy',
    means: ['eyeExam'],
    beside: SYSTEM,
  },
  {
    says: 'ent, head, neck, ear, nose, throat, oral, otoscopy',
    means: ['headExam'],
    beside: SYSTEM,
  },
  { says: 'heent, eent', means: ['headExam', 'eyeExam'], beside: SYSTEM },
  {
    says: `neuro, neurologic, neurological, neurovascular, cns, cranial nerve,
      reflex, reflexes, sensation, gait`,
    means: ['nerveExam'],
    beside: SYSTEM,
  },
  {
    says: `skin, derm, dermatologic, dermatological, integumentary, wound,
      lesion, incision, wound assessment`,
    means: ['skinExam'],
    beside: SYSTEM,
  },
  {
    says: `msk, musculoskeletal, ortho, orthopedic, joint, spine, extremity,
      range of motion, range of movement, rom, special test`,
    means: ['jointExam'],
    beside: SYSTEM,
  },
  {
    says: 'result, data, data reviewed, test showed, test show, came back',
    means: ['results'],
  },
  {
    says: `test, testing, investigation, ix, inv, diagnostic, study, workup,
      work up, wu, ecg, ekg, spirometry, ancillary`,
    means: ['results'],
    beside: ORDERED,
    open: true,
  },
  {
    says: `lab, laboratory, lab work, labwork, blood, blood work, bloodwork,
      blood test, pathology, path, urinalysis, urine, chemistry, biochemistry,
      hematology, microbiology, culture, point of care, poc, poct, a1c, hba1c`,
    means: ['labs'],
    beside: ORDERED,
    open: true,
  },
  {
    says: `imaging, image, radiology, rad, radiograph, radiographic, x ray, xray,
      xr, cxr, ct, mri, ultrasound, scan, film, echo, echocardiogram`,
    means: ['imaging'],
    beside: ORDERED,
    open: true,
  },
  {
    says: 'rating scale, questionnaire, outcome measure, psychometric, phq, phq9, gad7, moca',
    means: ['scores'],
  },
  { says: 'score, scale', means: ['scores'], weak: true },
];

const THE_DECISIONS: Wording[] = [
  {
    says: `assessment, assess, ax, impression, imp, formulation, opinion,
      conclusion, what we think, what i think, what is going on, what is wrong,
      what this means, what it means, my thought, clinical judgment`,
    means: ASSESSMENT,
  },
  {
    says: 'evaluation, analysis, interpretation, synthesis, thought',
    means: ASSESSMENT,
    open: true,
    weak: true,
  },
  {
    says: `diagnosis, dx, problem addressed, condition addressed, issue addressed,
      condition treated, today problem`,
    means: ['diagnoses'],
    beside: { family: [], history: [] },
  },
  {
    says: 'problem list, active problem, current problem, ongoing problem',
    means: ['diagnoses', 'history'],
    open: true,
  },
  { says: 'problem, issue', means: ['diagnoses'], open: true, weak: true },
  {
    says: `differential, differential diagnosis, ddx, dd, diff dx, reasoning,
      rationale, thinking, rule out, ruled out, ro, possible cause,
      alternative diagnosis, other possibility, alternative considered`,
    means: ['reasoning'],
  },
  {
    says: 'discussion',
    means: [...ASSESSMENT, 'advice'],
    open: true,
    weak: true,
  },
  {
    says: `plan, p, plan of care, management, mx, mgmt, mgt, recommendation, rec,
      next step, what next, what happens next, what comes next, what happens now,
      agreed, we decided, what we will do, what we are going to do, action item,
      going forward, moving forward, way forward, to do, todo`,
    means: ['plan'],
  },
  {
    says: `treatment, tx, therapy, intervention, action, task, decision, goal,
      outcome, strategy, agreement, step`,
    means: ['plan'],
    open: true,
    weak: true,
  },
  {
    says: `prescription, prescribed, prescribing, script, erx, refill, renewal,
      medication change, med change, medicine change, drug change, dose change,
      change to medication, change to medicine, change to med, new rx, new med,
      change in medication, new medication, new medicine, new drug, titration,
      medication adjustment, dose adjustment, discharge medication, tto, tta`,
    means: ['prescriptions'],
  },
  {
    says: 'rx',
    means: ['prescriptions'],
    beside: { medications: ['medications'] },
    open: true,
  },
  {
    says: `order, ordered, requested, requisition, test to get, to be done,
      to arrange, to book, pending, sent off, further testing, further test`,
    means: ['orders'],
  },
  {
    says: 'referral, refer, referred, consult, specialist, care coordination, who to see',
    means: ['referrals'],
  },
  {
    says: `follow up, followup, fu, fup, rtc, rto, rv, return visit, recall,
      return to clinic, return to office, next visit, next appointment, recheck,
      next review, review date, next session, when to return, come back,
      coming back, see you again, see again, seen again, see us again`,
    means: ['followUp'],
    beside: { reason: [] },
  },
  {
    says: 'return, review, appointment',
    means: ['followUp'],
    open: true,
    weak: true,
  },
  {
    says: 'disposition, dispo, discharge, disposal',
    means: ['followUp', 'precautions', 'referrals'],
    weak: true,
  },
  {
    says: `precaution, return precaution, safety net, safety netting, red flag,
      warning, warning sign, danger sign, when to call, when to seek, watch for,
      when to worry, when to get help, when to go, watch out for, look out for,
      worsening advice, seek help, seek care, seek urgent, urgent care,
      get worse, contingency, escalation, emergency plan`,
    means: ['precautions'],
    beside: { story: ['negatives'], negatives: ['negatives'] },
    open: true,
  },
  {
    says: `instruction, aftercare, after care, avs, after visit summary,
      what to do, what you should do, what you need to do, what you can do,
      what the patient should do, take home, direction`,
    means: [
      'prescriptions',
      'advice',
      'restrictions',
      'followUp',
      'precautions',
    ],
  },
  {
    says: `advice, advised, counseling, counseled, patient education, guidance,
      psychoeducation, teaching, self care, self management, home care, hep,
      home exercise, home program, homework, lifestyle change, tip,
      lifestyle modification, information given, we discussed, we talked about`,
    means: ['advice'],
  },
  {
    says: 'education',
    means: ['advice'],
    beside: { social: ['work'] },
    open: true,
  },
  {
    says: `restriction, work status, work capacity, work note, school note,
      sick note, fit note, sick leave, time off, off work, return to work, rtw,
      return to play, return to school, return to sport, fitness for work, duty,
      weight bearing, activity modification, medical certificate`,
    means: ['restrictions'],
  },
  {
    says: 'activity, limitation',
    means: ['exercise', 'function'],
    beside: { plan: ['restrictions'] },
    open: true,
    weak: true,
  },
  {
    says: `procedure, proc, performed, administered, done today, given today,
      what was done, what we did, treatment given, treatment today, technique,
      treatment provided, in office treatment, injection, operative note,
      done in the office, done in clinic, given in clinic, minor surgery`,
    means: ['procedures'],
    beside: { history: ['surgeries'], story: [], exam: [], results: [] },
  },
  {
    says: 'consent, risk and benefit, risk benefit, parq, shared decision making',
    means: ['consent'],
  },
];

export const WORDINGS = [
  ...WHOLE_PARTS,
  ...THE_STORY,
  ...THE_BACKGROUND,
  ...THE_FINDINGS,
  ...THE_DECISIONS,
];
