import type { Practitioner, Resource } from '@medplum/fhirtypes';
import { chartOf } from './chartBuilder';
import { EMR_LOGINS, type EmrLogin } from './logins';

export const LABS = {
  a1c: ['4548-4', 'Hemoglobin A1c', '%'],
  ldl: ['18262-6', 'LDL cholesterol', 'mg/dL'],
  egfr: ['33914-3', 'eGFR', 'mL/min'],
  creatinine: ['2160-0', 'Creatinine', 'mg/dL'],
  potassium: ['2823-3', 'Potassium', 'mmol/L'],
  inr: ['6301-6', 'INR', '{INR}'],
} as const;

const YEAR = 365;

function practitioner({ profile, name }: EmrLogin): Practitioner {
  const [, id] = profile.split('/');
  return { resourceType: 'Practitioner', id, name: [{ text: name }] };
}

function ashgrove(): Resource[] {
  const chart = chartOf('ashgrove');
  return [
    chart.patient('Tobin', 'Ashgrove', 'male', '1961-08-02', 'MRN-1001'),
    chart.appointment('08:40', 20, 'Diabetes review'),
    chart.problem('Type 2 diabetes mellitus', 'E11.9', 9 * YEAR),
    chart.problem('Hyperlipidemia', 'E78.5', 6 * YEAR),
    chart.prescription('Metformin 1000 mg twice daily', 110),
    chart.prescription('Atorvastatin 40 mg daily', 300),
    chart.encounter('AMB', 'Diabetes follow-up', 110),
    chart.plan(
      '1. Type 2 diabetes\nAbove goal.\nIncrease metformin to 1000 mg twice daily.\nOrder A1c in 3 months.\nRefer to ophthalmology.',
      110,
    ),
    chart.order('Ophthalmology referral', 110),
    chart.result(LABS.a1c, 7.8, 115),
    chart.result(LABS.a1c, 8.6, 6),
    chart.result(LABS.egfr, 74, 6),
    chart.result(LABS.creatinine, 1.1, 6),
    chart.result(LABS.ldl, 68, 115),
    chart.bloodPressure(128, 78, 110),
    chart.procedure('Colonoscopy', 4 * YEAR),
    chart.vaccine('Influenza vaccine', 110),
  ];
}

function thackervale(): Resource[] {
  const chart = chartOf('thackervale');
  return [
    chart.patient('Ines', 'Thackervale', 'female', '1994-11-23', 'MRN-1002'),
    chart.appointment('09:10', 30, 'Knee pain'),
    chart.problem('Asthma', 'J45.909', 15 * YEAR),
    chart.allergy('Sulfamethoxazole', 'Rash', 8 * YEAR),
    chart.prescription('Albuterol inhaler as needed', 200),
    chart.encounter('AMB', 'Annual physical', 200),
    chart.encounter('EMER', 'Right knee sprain', 9),
    chart.procedure('Pap smear', 200),
    chart.vaccine('Tdap', 3 * YEAR),
  ];
}

function quennell(): Resource[] {
  const chart = chartOf('quennell');
  return [
    chart.patient('Marlo', 'Quennell', 'male', '1968-03-14', 'MRN-1003'),
    chart.appointment('09:45', 15, 'Blood pressure, cough'),
    chart.problem('Essential hypertension', 'I10', 2 * YEAR),
    chart.problem('Hyperlipidemia', 'E78.5', 5 * YEAR),
    chart.allergy('Penicillin', 'Hives', 20 * YEAR),
    chart.prescription('Lisinopril 10 mg daily', 56),
    chart.prescription('Atorvastatin 20 mg daily', 250),
    chart.encounter('AMB', 'Hypertension', 56),
    chart.plan(
      '1. Hypertension\nNot controlled.\nStart lisinopril 10 mg daily.\nOrder potassium and creatinine in 2 weeks.\nFollow up in 8 weeks.',
      56,
    ),
    chart.bloodPressure(146, 90, 250),
    chart.bloodPressure(152, 94, 56),
    chart.result(LABS.potassium, 4.3, 90),
    chart.result(LABS.creatinine, 1, 90),
    chart.result(LABS.ldl, 96, 90),
    chart.relative('Father', 'Heart attack', 5 * YEAR),
    chart.procedure('Colonoscopy', 6 * YEAR),
    chart.vaccine('Tdap', 5 * YEAR),
  ];
}

function wendlecott(): Resource[] {
  const chart = chartOf('wendlecott');
  return [
    chart.patient('Priya', 'Wendlecott', 'female', '1979-05-30', 'MRN-1004'),
    chart.appointment('10:15', 30, 'Annual physical'),
  ];
}

function farrowby(): Resource[] {
  const chart = chartOf('farrowby');
  return [
    chart.patient('Odile', 'Farrowby', 'female', '1944-01-19', 'MRN-1005'),
    chart.appointment('11:00', 15, 'Medication review'),
    chart.problem('Atrial fibrillation', 'I48.91', 7 * YEAR),
    chart.problem('Heart failure', 'I50.9', 3 * YEAR),
    chart.problem('Chronic kidney disease stage 3b', 'N18.32', 2 * YEAR),
    chart.problem('Osteoarthritis of knee', 'M17.9', 12 * YEAR),
    chart.prescription('Warfarin 5 mg daily', 80),
    chart.prescription('Furosemide 40 mg daily', 11),
    chart.prescription('Spironolactone 25 mg daily', 11),
    chart.prescription('Naproxen 500 mg twice daily', 30),
    chart.encounter('AMB', 'Anticoagulation review', 80),
    chart.encounter('IMP', 'Heart failure', 11),
    chart.result(LABS.inr, 2.4, 80),
    chart.result(LABS.inr, 4.6, 3),
    chart.result(LABS.potassium, 4.4, 80),
    chart.result(LABS.potassium, 5.7, 3),
    chart.result(LABS.egfr, 43, 80),
    chart.result(LABS.egfr, 34, 3),
    chart.vaccine('Influenza vaccine', 80),
    chart.vaccine('Pneumococcal conjugate vaccine', 4 * YEAR),
  ];
}

function brindlewood(): Resource[] {
  const chart = chartOf('brindlewood');
  return [
    chart.patient('Caspar', 'Brindlewood', 'male', '2019-09-08', 'MRN-1006'),
    chart.appointment('09:30', 15, 'Earache', EMR_LOGINS.colleague.profile),
  ];
}

/** Invented patients, with appointments today and charts dated back from it. */
export function sampleDay(): Resource[] {
  return [
    practitioner(EMR_LOGINS.clinician),
    practitioner(EMR_LOGINS.colleague),
    ...ashgrove(),
    ...thackervale(),
    ...quennell(),
    ...wendlecott(),
    ...farrowby(),
    ...brindlewood(),
  ];
}
