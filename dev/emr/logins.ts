export const PRACTICE_ID = '40718';

export interface EmrLogin {
  email: string;
  password: string;
  name: string;
  /** The resource that the EMR reports as `fhirUser`. */
  profile: string;
}

const password = 'stand-in-emr';

export const EMR_LOGINS = {
  clinician: {
    email: 'r.ellery@clinic.example',
    password,
    name: 'Rowan Ellery',
    profile: 'Practitioner/ellery',
  },
  colleague: {
    email: 's.okonkwo@clinic.example',
    password,
    name: 'Sade Okonkwo',
    profile: 'Practitioner/okonkwo',
  },
  patient: {
    email: 'marlo@home.example',
    password,
    name: 'Marlo Quennell',
    profile: 'Patient/quennell',
  },
} satisfies Record<string, EmrLogin>;
