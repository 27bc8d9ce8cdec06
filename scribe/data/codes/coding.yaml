# Outpatient coding rules. Model-labelled; no coder has reviewed them.
# A list of codes means every code that begins with one of them.

# What may be coded while the diagnosis is only suspected.
symptoms: R M25.4 M25.5 M25.6 M54.2 M54.5 M54.6 M54.9 M79.1 M79.6 M62.8 H53 H54.7 H57.1 H91.9 H92 H93.1 J02.9 J34.89 K59.00 K62.5 K92.0 K92.1 K08.89 N50.81 N63 N64.4 N64.5 N89.8 N91.2 N92.0 N92.6 N93.9 N94.6 N95.0 L29.9 L65.9 L98.9 G47.00 G47.9 S09.90 S49.9 S69.9 S89.9 S99.9

# Encounters, and wounds in plain view, that the reason for the visit names.
encounters: L89 L97 S00 S01 S40 S41 S50 S51 S60 S61 S70 S71 S80 S81 S90 S91 T2 Z00 Z01 Z02 Z11 Z12 Z13 Z23 Z30 Z31 Z34 Z39 Z48 Z71.84

# A symptom, and the diagnoses of which it is a routine part. Pain, swelling and
# unnamed injury are also dropped beside a diagnosis of the same region.
integral:
  R05 R06 R09.8 R07.0 R07.81 J34.89 R49: J U07 A37 I50 I11.0 I26 G47.3
  J02.9: J0 J10 J11 J36 U07 B27 B08
  R07: I2 I3 I50 K21 M94.0 J1 S2 F41.0 B02
  R00: I4 E05 F41
  R01: I05 I34 I35
  R03: I10 I11 I12 I13
  R10 R11 R12 R13 R14 R19 K92.0 K92.1 K62.5: A0 K2 K3 K4 K50 K51 K52 K56 K57 K58 K59 K60 K64 K8 K90 N1 N2 N30 N39.0 N7 N8 E73 G43 O21
  K59.00: K58
  R20: G5 G6 M50 M51 M54.1 M54.3 M54.4 E10.4 E11.4
  R21 R22 L29.9 L98.9 L65.9: L0 L2 L3 L4 L5 L63 L64 L7 L8 B0 B35 B36 B86 A69.2 C43 C44 D17 D22
  L29.9: J30 H10 K64 B80
  R25.2: I70.2 I73.9 K58
  R25.1: G20 G25
  R30 R31 R32 R33 R35 R39 N23: N1 N20 N3 N40 N41
  R41: F0 G30 G31 S06
  R42: H81 H83 I95 S06 D5 D64 E86
  R50 R68.83 M79.1: A B J0 J1 J2 J36 J4 J69 H66 N10 N12 N39.0 L03 U07 K35 K57 M79.7
  R51: G43 G44 J0 J1 J32 S06 F07.81 U07
  R53: D5 D64 E03 E06 F32 F33 G47 I50 J0 J1 B27 U07 A69.2
  R56: G40
  R60: I50 I11.0 I87 I89 I82 N04
  R63.1 R35.8 R73: E10 E11 O24
  H92 H91.9: H60 H61 H65 H66 H69 H72 H90
  H53 H57.1: H0 H1 H2 H3 H4 S05 T15
  M25.5 M79.6: M05 M06 M10 M1A M15 M32 M35.3 L40.5
  M25.50: M16 M17 M18 M19
  M54.5 M54.9: N20 N10 N12
  S49.9: S4 M75
  S69.9: S52 S6
  S89.9: S8 M22 M23
  S99.9: S82 S86 S9
  S09.90: S06
  N89.8: N76 N95.2 B37.3 A59
  R23.2: N95.1
  M54.16 M54.3 M54.4 M51.26: M51.16
  K21.9: K21.0

# Codes that are reported otherwise when they meet. `known` may also come from
# the patient's history, since the link is presumed.
combinations:
  - { has: I1A.0, add: I10 }
  - { has: N28.9, known: N18, drop: N28.9 }
  - { has: I10, known: I50, drop: I10, add: I11.0 }
  - { has: I50, known: I10, drop: I10, add: I11.0 }
  - { has: I11.0, known: N18.5 N18.6, drop: I11.0, add: I13.2 }
  - { has: I11.0, known: N18, drop: I11.0, add: I13.0 }
  - { has: I10 I12.9, known: N18.5 N18.6, drop: I10 I12.9, add: I12.0 }
  - { has: N18.5 N18.6, known: I10, drop: I10, add: I12.0 }
  - { has: I10, known: N18, drop: I10, add: I12.9 }
  - { has: N18, known: I10, drop: I10, add: I12.9 }
  - { has: E11, known: N18, drop: E11.9 E11.21, add: E11.22 }
  - { has: E10, known: N18, drop: E10.9 E10.21, add: E10.22 }
  - { has: N18, known: E11.9, drop: E11.9, add: E11.22 }
  - { has: G62.9, known: E11, drop: E11.9 G62.9, add: E11.42 }
  - { has: G62.9, known: E10, drop: E10.9 G62.9, add: E10.42 }
  - { has: E11, with: I73.9, drop: E11.9 I73.9, add: E11.51 }
  - { has: K31.84, known: E11, drop: E11.9, add: E11.43 }
  - { has: L97.4 L97.5, known: E11, drop: E11.9, add: E11.621 }
  - { has: L97.4 L97.5, known: E10, drop: E10.9, add: E10.621 }
  - { has: E11, with: E16.2, drop: E11.9 E16.2, add: E11.649 }
  - { has: E10, with: E16.2, drop: E10.9 E16.2, add: E10.649 }
  - { has: E11, with: R73.9, drop: E11.9 R73.9, add: E11.65 }
  - { has: E11.9, with: E11.2 E11.3 E11.4 E11.5 E11.6, drop: E11.9 }
  - { has: E10.9, with: E10.2 E10.3 E10.4 E10.5 E10.6, drop: E10.9 }
  - { has: N18, with: D64.9, drop: D64.9, add: D63.1 }
  - { has: I25.10, with: I20.0, drop: I25.10 I20, add: I25.110 }
  - { has: I25.10, with: I20.89, drop: I25.10 I20, add: I25.118 }
  - { has: I25.10, with: I20.9, drop: I25.10 I20, add: I25.119 }
  - { has: J44, with: J12 J15 J18 J20 J22, drop: J44.9, add: J44.0 }
  - { has: J44.9, with: J44.1, drop: J44.9 }
  - { has: J45.909, with: J45.901 J45.2 J45.3 J45.4 J45.5, drop: J45.909 }
  - { has: K21.9, with: K20.90, drop: K21.9 K20.90, add: K21.00 }
  - { has: M19.90, known: M16 M17 M18 M19.0, drop: M19.90 }
  - { has: M17.11, with: M17.12, drop: M17.1, add: M17.0 }
  - { has: M16.11, with: M16.12, drop: M16.1, add: M16.0 }
  - { has: M54.5, with: M54.30, drop: M54.5 M54.3, add: M54.40 }
  - { has: M54.5, with: M54.31, drop: M54.5 M54.3, add: M54.41 }
  - { has: M54.5, with: M54.32, drop: M54.5 M54.3, add: M54.42 }
  - { has: M51.26, with: M54.16 M54.3 M54.4, drop: M51.26, add: M51.16 }
  - { has: N40.0, with: R33 R35 R39.1, drop: N40.0, add: N40.1 }
  - { has: N30.00, with: R31, drop: N30.00, add: N30.01 }
  - { has: Z00.00, with: Z00.1 Z01 Z02 Z34 Z39, drop: Z00.00 }
  - { has: Z30.9, with: Z30.0 Z30.4, drop: Z30.9 }
  - { has: Z34, with: O, drop: Z34 }
  - { has: Z34, with: N39.0, drop: Z34 N39.0, add: O23.40 }
  - { has: Z34, with: D50 D64.9, drop: Z34 D64.9, add: O99.019 }
  - { has: R11.0, with: R11.10, drop: R11.0 R11.10, add: R11.2 }

# A code, and the one that must follow it unless its category is already there.
companions:
  I11.0 I13.0 I13.2: I50.9
  I12.9 I13.0 E10.22 E11.22 D63.1: N18.9
  G30: F02.80
  E11.43: K31.84
  E11.621: L97.509

# One unspoken detail, and the code for each answer. Sides need no entry.
questions:
  N18.9:
    text: Which stage?
    choices:
      {
        Stage 1: N18.1,
        Stage 2: N18.2,
        Stage 3a: N18.31,
        Stage 3b: N18.32,
        Stage 4: N18.4,
        Stage 5: N18.5,
      }
  N18.30:
    text: Which stage?
    choices: { Stage 3a: N18.31, Stage 3b: N18.32 }
  I50.9:
    text: Which type?
    choices: { Systolic: I50.20, Diastolic: I50.30, Combined: I50.40 }
  I50.20:
    text: Acute or chronic?
    choices: { Acute: I50.21, Chronic: I50.22, Acute on chronic: I50.23 }
  I50.30:
    text: Acute or chronic?
    choices: { Acute: I50.31, Chronic: I50.32, Acute on chronic: I50.33 }
  I63.9:
    text: Is it a past stroke?
    choices: { 'Past, with no deficit': Z86.73 }
  I21.9:
    text: Was it over 4 weeks ago?
    choices: { Over 4 weeks ago: I25.2 }
  I48.91:
    text: Which type?
    choices: { Paroxysmal: I48.0, Persistent: I48.19, Permanent: I48.21 }
  J45.909:
    text: How severe?
    choices:
      {
        Mild intermittent: J45.20,
        Mild persistent: J45.30,
        Moderate persistent: J45.40,
        Severe persistent: J45.50,
      }
  J45.901:
    text: How severe?
    choices:
      {
        Mild intermittent: J45.21,
        Mild persistent: J45.31,
        Moderate persistent: J45.41,
        Severe persistent: J45.51,
      }
  J40:
    text: Acute or chronic?
    choices: { Acute: J20.9, Chronic: J42 }
  R05.9:
    text: For how long?
    choices: { Under 3 weeks: R05.1, 3 to 8 weeks: R05.2, Over 8 weeks: R05.3 }
  F32.9:
    text: How severe?
    choices: { Mild: F32.0, Moderate: F32.1, Severe: F32.2 }
  F33.9:
    text: How severe?
    choices: { Mild: F33.0, Moderate: F33.1, Severe: F33.2 }
  F90.9:
    text: Which type?
    choices: { Inattentive: F90.0, Hyperactive: F90.1, Combined: F90.2 }
  F17.200:
    text: Which product?
    choices: { Cigarettes: F17.210, Chewing tobacco: F17.220, Other: F17.290 }
  G43.909:
    text: With aura?
    choices: { With aura: G43.109, Without aura: G43.009 }
  G47.30:
    text: Which type?
    choices: { Obstructive: G47.33, Central: G47.31 }
  E66.9:
    text: Which class?
    choices: { Class 1: E66.811, Class 2: E66.812, Class 3: E66.813 }
  K58.9:
    text: Which type?
    choices: { Diarrhea: K58.0, Constipation: K58.1, Mixed: K58.2 }
  R31.9:
    text: Gross or microscopic?
    choices: { Gross: R31.0, Microscopic: R31.29 }
  R10.9:
    text: Where?
    choices:
      {
        Epigastric: R10.13,
        Right upper: R10.11,
        Left upper: R10.12,
        Right lower: R10.31,
        Left lower: R10.32,
        Generalized: R10.84,
      }
  M54.9:
    text: Where?
    choices: { Low back: M54.50, Thoracic: M54.6, Neck: M54.2 }
  S06.0XAA:
    text: Was consciousness lost?
    choices: { Not lost: S06.0X0A, Lost: S06.0X9A }
  Z34.90:
    text: Which trimester?
    choices: { First: Z34.91, Second: Z34.92, Third: Z34.93 }
  Z00.00:
    text: Which kind of check-up?
    choices: { With abnormal findings: Z00.01, A child's: Z00.129 }

# Long-term drugs are coded beside a diagnosis that they treat.
longTermDrugs:
  - { drugs: [insulin], for: E11 E13, code: Z79.4 }
  - { drugs: [oral-antidiabetic], for: E11 E13, code: Z79.84 }
  - { drugs: [glp1], for: E11 E13, code: Z79.85 }
  - {
      drugs: [anticoagulant],
      for: I26 I48 I82 D68 R79.1 Z51.81 Z86.71 Z95.2,
      code: Z79.01,
    }
  - { drugs: [p2y12], for: I25 I73 I65 Z86.73 Z95.5, code: Z79.02 }
  - { drugs: [aspirin], for: I25 I73 I65 Z86.73 Z95.5, code: Z79.82 }
  - { drugs: [inhaled-steroid], for: J44 J45, code: Z79.51 }
  - { drugs: [corticosteroid], for: M05 M06 M31 M32 M35.3 E27, code: Z79.52 }
  - { drugs: [tnf-blocker], for: M05 M06 M45 L40 K50 K51, code: Z79.620 }
  - { drugs: [methotrexate], for: M05 M06 L40, code: Z79.631 }
  - { drugs: [tamoxifen], for: C50 D05 Z85.3, code: Z79.810 }
  - { drugs: [aromatase-inhibitor], for: C50 D05 Z85.3, code: Z79.811 }
  - { drugs: [bisphosphonate], for: M80 M81 M85, code: Z79.83 }
  - { drugs: [estrogen], for: N95, code: Z79.890 }
  - { drugs: [opioid], for: G89.2 G89.4, code: Z79.891 }

# Encounters that a step of the plan shows, unless one of these codes is its reason.
plannedEncounters:
  - words: ^start(?!.*(?:ring|patch|xulane|implant|nexplanon))
    drugs: [hormonal-contraceptive]
    unless: N8 N9 L70 E28
    code: Z30.011
  - words: ^(?:refill|renew)(?!.*(?:ring|patch|xulane|implant|nexplanon))
    drugs: [hormonal-contraceptive]
    unless: N8 N9 L70 E28
    code: Z30.41
  - words: ^(?:administered|gave|performed) .*(?:vaccines?|boosters?|(?:flu|tetanus|covid|shingles|pneumonia|hpv) shot|tdap|dtap|mmr(?! titer)|shingrix|prevnar|pneumovax|gardasil)
    code: Z23

# The first row that fits. Any other drug allergy is Z88.8.
drugAllergies:
  - { drugs: [penicillin], code: Z88.0 }
  - { drugs: [sulfonamide], code: Z88.2 }
  - { drugs: [antibiotic], code: Z88.1 }
  - { drugs: [amide-anesthetic, procaine], code: Z88.4 }
  - { drugs: [opioid], code: Z88.5 }
  - { drugs: [cox-inhibitor, acetaminophen], code: Z88.6 }

# Excludes1 pairs for use without the imported tabular list.
neverTogether:
  E11: E10 O24.4 R73.03
  F32: F31 F33
  J02.9: J02.0
  K21.9: K21.0
  M54.5: S39.012 M54.4 M51.2
  Z72.0: F17 Z87.891
  Z87.891: F17
