import { ADVISED, ORDERED, SYSTEM, type Wording } from './wording';

export const THE_FINDINGS: Wording[] = [
  {
    says: `exam, pe, px, pex, oe, ex, physical, examined, physical finding,
      clinical finding, physical assessment, clinical sign, inspection,
      palpation, auscultation, status localis, hands on, bedside, appearance, status praesens`,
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
