# Allergies, duplicates, doses, monitoring and side effects, by ingredient or class id.
# Model-labelled; no clinician has reviewed these rules.

# An allergy to one member is an allergy to the class.
allergyClasses:
  penicillin: a penicillin
  cephalosporin: a cephalosporin
  sulfonamide: a sulfonamide
  macrolide: a macrolide
  fluoroquinolone: a fluoroquinolone
  tetracyclines: a tetracycline
  nitroimidazole: a nitroimidazole
  aminoglycoside: an aminoglycoside
  azole: an azole
  acyclovir-like: related to acyclovir
  cox-inhibitor: an NSAID
  morphine-like: a related opioid
  ace-inhibitor: an ACE inhibitor
  arb: an angiotensin receptor blocker
  statin: a statin
  beta-blocker: a beta blocker
  dihydropyridine: a related calcium channel blocker
  thiazide: a thiazide
  heparins: a heparin
  p2y12: a related antiplatelet
  sulfonylurea: a sulfonylurea
  aromatic-anticonvulsant: a related anticonvulsant
  benzodiazepine: a benzodiazepine
  triptan: a triptan
  amide-anesthetic: an amide anesthetic
  ppi: a proton pump inhibitor

# With `onlySevere`, the reaction must be one of `severeReactions`.
crossReactions:
  - { allergy: [penicillin], drugs: [amino-cephalosporin] }
  - { allergy: [penicillin], drugs: [cephalosporin], onlySevere: true }
  - { allergy: [amino-cephalosporin], drugs: [penicillin] }
  - { allergy: [cephalosporin], drugs: [penicillin], onlySevere: true }
  - { allergy: [ace-inhibitor], drugs: [sacubitril], onlySevere: true }
severeReactions: anaphyla\w+|angioedema|throat|tongue|lips?|airway|breath\w*|wheez\w+|stevens

duplicateClasses:
  nsaid: NSAIDs
  anticoagulant: anticoagulants
  p2y12: P2Y12 antiplatelets
  ace-inhibitor: ACE inhibitors
  arb: angiotensin receptor blockers
  beta-blocker: beta blockers
  dihydropyridine: calcium channel blockers
  rate-slowing-ccb: calcium channel blockers
  thiazide: thiazides
  loop-diuretic: loop diuretics
  potassium-sparing: potassium-sparing diuretics
  statin: statins
  serotonin-reuptake-inhibitor: serotonin reuptake inhibitors
  tricyclic: tricyclics
  benzodiazepine: benzodiazepines
  z-drug: hypnotics
  opioid: opioids
  gabapentinoid: gabapentinoids
  triptan: triptans
  sulfonylurea: sulfonylureas
  glp1: GLP-1 agonists
  sglt2: SGLT2 inhibitors
  dpp4: DPP-4 inhibitors
  basal-insulin: basal insulins
  ppi: proton pump inhibitors
  pde5: PDE5 inhibitors
  bisphosphonate: bisphosphonates
  laba: long-acting beta agonists
  lama: long-acting antimuscarinics

# The most that an adult is plausibly given, in mg: at once, and in a day.
mostMilligrams:
  acetaminophen: [1300, 4000]
  ibuprofen: [800, 3200]
  naproxen: [1000, 1650]
  meloxicam: [15, 15]
  celecoxib: [400, 800]
  diclofenac: [100, 225]
  indomethacin: [75, 200]
  ketorolac: [60, 120]
  aspirin: [1000, 4000]
  tramadol: [300, 400]
  oxycodone: [80, 240]
  hydromorphone: [16, 64]
  cyclobenzaprine: [30, 30]
  tizanidine: [16, 36]
  baclofen: [40, 120]
  gabapentin: [1800, 3600]
  pregabalin: [330, 660]
  colchicine: [1.2, 2.4]
  allopurinol: [800, 900]
  prednisone: [100, 120]
  dexamethasone: [40, 40]
  lisinopril: [80, 80]
  enalapril: [40, 40]
  ramipril: [20, 20]
  losartan: [150, 150]
  valsartan: [320, 320]
  olmesartan: [40, 40]
  amlodipine: [10, 10]
  diltiazem: [540, 540]
  metoprolol: [400, 450]
  atenolol: [100, 200]
  carvedilol: [80, 100]
  bisoprolol: [20, 20]
  hydrochlorothiazide: [100, 100]
  chlorthalidone: [100, 100]
  furosemide: [240, 600]
  bumetanide: [5, 10]
  spironolactone: [400, 400]
  clonidine: [0.8, 2.4]
  hydralazine: [100, 300]
  digoxin: [0.5, 0.5]
  atorvastatin: [80, 80]
  rosuvastatin: [40, 40]
  simvastatin: [80, 80]
  pravastatin: [80, 80]
  ezetimibe: [10, 10]
  warfarin: [20, 20]
  apixaban: [10, 20]
  rivaroxaban: [20, 30]
  dabigatran: [220, 300]
  clopidogrel: [600, 150]
  metformin: [2000, 2550]
  glipizide: [20, 40]
  glimepiride: [8, 8]
  glyburide: [20, 20]
  sitagliptin: [100, 100]
  empagliflozin: [25, 25]
  dapagliflozin: [10, 10]
  pioglitazone: [45, 45]
  tirzepatide: [15, 15]
  levothyroxine: [0.4, 0.4]
  methimazole: [60, 60]
  methotrexate: [30, 30]
  hydroxychloroquine: [800, 800]
  sertraline: [200, 250]
  escitalopram: [30, 30]
  citalopram: [40, 40]
  fluoxetine: [90, 80]
  paroxetine: [75, 75]
  duloxetine: [120, 120]
  venlafaxine: [375, 375]
  bupropion: [450, 450]
  trazodone: [400, 600]
  mirtazapine: [60, 60]
  amitriptyline: [200, 300]
  buspirone: [30, 60]
  alprazolam: [4, 10]
  lorazepam: [4, 10]
  clonazepam: [4, 20]
  diazepam: [20, 40]
  zolpidem: [12.5, 12.5]
  hydroxyzine: [100, 400]
  quetiapine: [800, 800]
  aripiprazole: [30, 30]
  risperidone: [8, 16]
  lithium: [1800, 2400]
  lamotrigine: [600, 700]
  sumatriptan: [100, 200]
  rizatriptan: [10, 30]
  donepezil: [23, 23]
  amoxicillin: [3000, 4000]
  cephalexin: [2000, 4000]
  azithromycin: [2000, 1000]
  ciprofloxacin: [1000, 1500]
  levofloxacin: [750, 1000]
  doxycycline: [200, 400]
  nitrofurantoin: [100, 400]
  metronidazole: [2000, 4000]
  fluconazole: [800, 800]
  valacyclovir: [2000, 4000]
  oseltamivir: [150, 300]
  omeprazole: [80, 120]
  pantoprazole: [80, 160]
  famotidine: [80, 160]
  ondansetron: [24, 32]
  metoclopramide: [20, 60]
  cetirizine: [20, 40]
  loratadine: [20, 40]
  diphenhydramine: [100, 400]
  montelukast: [10, 10]
  benzonatate: [200, 600]
  tamsulosin: [0.8, 0.8]
  finasteride: [5, 5]
  sildenafil: [100, 240]
  tadalafil: [40, 40]

# Taken once a week, from this dose in mg up.
weeklyFrom:
  methotrexate: 0
  alendronate: 35
  dulaglutide: 0
  tirzepatide: 0

# `tests` are ids from brief/tests.tsv, and `said` is what shows that one was
# done or planned. With `atStart` it is also due when the drug is begun.
monitoring:
  - drugs: [warfarin]
    needs: an INR
    tests: [inr]
    months: 3
    atStart: true
    said: INR|pro ?time|coumadin clinic|anticoagulation clinic
  - drugs: [lithium]
    needs: 'a lithium level, creatinine and TSH'
    tests: [creatinine, egfr, tsh]
    months: 12
    atStart: true
    said: levels?|creatinine|TSH
  - drugs: [methotrexate, leflunomide, thiopurine]
    needs: a blood count and liver tests
    tests: [wbc, alt]
    months: 4
    atStart: true
    said: CBC|blood counts?|liver|LFTs?
  - drugs: [clozapine]
    needs: a neutrophil count
    tests: [wbc]
    months: 2
    atStart: true
    said: CBC|blood counts?|ANC|neutrophil\w*
  - drugs: [amiodarone]
    needs: thyroid and liver tests
    tests: [tsh]
    months: 7
    atStart: true
    said: TSH|thyroid|liver
  - drugs: [potassium-sparing]
    needs: potassium and creatinine
    tests: [potassium]
    months: 12
    atStart: true
    said: &panel 'potassium|[BC]MP|metabolic panel|electrolytes?|kidney|creatinine|e?GFR'
  - drugs: [oral-retinoid]
    needs: lipids and liver tests
    tests: [alt]
    months: 3
    atStart: true
    said: lipids?|liver|triglycerides
  - drugs: [valproate, carbamazepine]
    needs: a blood count and liver tests
    tests: [platelets, alt]
    months: 12
    atStart: true
    said: CBC|blood counts?|liver|levels?
  - drugs: [raas-blocker, thiazide, loop-diuretic, digoxin]
    needs: potassium and creatinine
    tests: [potassium, creatinine, egfr]
    months: 15
    said: *panel
  - drugs: [metformin, doac, sglt2]
    needs: a kidney function test
    tests: [creatinine, egfr]
    months: 15
    said: *panel
  - drugs: [thyroid-hormone, methimazole]
    needs: a TSH
    tests: [tsh]
    months: 15
    said: TSH|thyroid (?:levels?|tests?|panel|function|labs?)

# A symptom that is the reason for the visit, and drugs that commonly cause it.
sideEffects:
  - drugs: [ace-inhibitor]
    symptom: a dry cough
    words: (?:dry|chronic|persistent|nagging|tickl\w+|nonproductive),? (?:\w+ )?cough|cough (?:\w+ ){0,4}(?:weeks|months?|dry)
  - drugs: [statin]
    symptom: muscle aches
    words: muscle (?:aches?|pains?|soreness|cramps?|weakness)|myalgias?|aching (?:muscles|thighs)
  - drugs: [dihydropyridine, glitazone, gabapentinoid]
    symptom: ankle swelling
    words: '(?:ankles?|legs|feet) (?:\w+ )?(?:swelling|swollen|edema)|(?:swollen|swelling (?:of|in) (?:both|the)) (?:ankles|legs|feet)|(?:pedal|peripheral|leg) (?:edema|swelling)'
  - drugs: [metformin, colchicine, magnesium oxide, clindamycin]
    symptom: diarrhea
    words: diarrh?o?ea|loose stools?
  - drugs: [opioid, iron, verapamil, anticholinergic]
    symptom: constipation
    words: constipat\w+
  - drugs: [glp1, digoxin]
    symptom: nausea
    words: nause\w+
  - drugs: [alpha-blocker, nitrate, diuretic]
    symptom: lightheadedness on standing
    words: (?:light-?headed|dizz)\w* (?:\w+ ){0,3}stand\w*|orthosta\w+
  - drugs: [sedative, anticholinergic]
    symptom: confusion or falls
    words: confus\w+|memory|forgetful\w*|falls
  - drugs: [anticholinergic, decongestant]
    symptom: urinary retention
    words: retention|(?:trouble|difficulty) (?:urinating|voiding)|weak (?:urinary )?stream
  - drugs: [sglt2]
    symptom: genital infection
    words: yeast infections?|candidiasis|balanitis|(?:vaginal|genital) itch\w*
  - drugs: [serotonin-reuptake-inhibitor, finasteride]
    symptom: sexual dysfunction
    words: libido|erectile|anorgasmia|sexual dysfunction
  - drugs: [thiazide, loop-diuretic]
    symptom: gout
    words: gout
  - drugs: [nsaid, bisphosphonate]
    symptom: upper abdominal pain
    words: epigastric|heartburn|dyspepsia|gastritis
  - drugs: [sympathomimetic]
    symptom: palpitations or insomnia
    words: palpitations?|insomnia|racing heart
  - drugs: [lithium, valproate, dopamine-blocker]
    symptom: tremor
    words: tremors?
  - drugs: [spironolactone]
    symptom: breast tenderness
    words: gynecomastia|breast (?:tenderness|pain|swelling)
  - drugs: [fluoroquinolone]
    symptom: tendon pain
    words: achilles|tend[io]n\w*
  - drugs: [montelukast, varenicline]
    symptom: nightmares or mood change
    words: nightmares?|vivid dreams|mood changes?|irritab\w+
  - drugs: [sulfonylurea, insulin]
    symptom: shaky spells
    words: shak(?:y|iness)
