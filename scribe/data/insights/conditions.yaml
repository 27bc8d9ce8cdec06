# Drug against condition, worst first. Model-labelled; no clinician has reviewed these rules.
# The caution reads "<Drug> with <condition> <reason>; <step>."
# With `ifSuspected`, a condition counts while it is only suspected.

conditions:
  - name: pregnancy
    words: '(?<!(?:get|getting|become|becoming|was|when|while|been) )pregnant|(?:current|early|intrauterine) pregnancy|^pregnancy(?! test)|weeks.? (?:of )?gestation|(?:first|second|third) trimester|positive (?:home |urine )?pregnancy test|pregnancy test (?:\w+ ){0,3}positive|(?<=(?:I.m|baby.s|baby is) )due (?:in|on|next)|(?:I.m|we.re) expecting(?! (?:it|to|that|a call|the))|\d+ (?:weeks|months) along|my due date'
    mustBeCurrent: true
    said: pregnan\w+|baby|trimester|birth defects?
    against:
      - drugs: &teratogens [raas-blocker, teratogen]
        reason: can cause fetal harm
        step: stop it and choose a safer drug
      - drugs:
          [
            tetracyclines,
            fluoroquinolone,
            trimethoprim,
            fluconazole,
            statin,
            doac,
            ergot,
            glp1,
            sglt2,
            phentermine,
            spironolactone,
            paroxetine,
            lithium,
            methimazole,
          ]
        reason: carries a risk of fetal harm
        step: choose a safer drug
      - drugs: [nsaid]
        reason: can harm the fetal kidneys and ductus
        step: consider acetaminophen instead
  - name: a possible or planned pregnancy
    words: (?:trying|planning|hoping|plans?|wants?) (?:to|for) (?:conceive|(?:get|become) pregnant|(?:have )?a (?:baby|pregnancy))|planning (?:a )?pregnancy|(?:might|may|could) be pregnant|possibl[ey] pregnan\w+|period is (?:\w+ ){0,3}late|(?:missed|late) (?:\w+ )?periods?
    mustBeCurrent: true
    said: pregnan\w+|baby|conceive|birth defects?
    against:
      - drugs: *teratogens
        reason: can cause fetal harm
        step: test for pregnancy and choose a safer drug
      - drugs: [tetracyclines, statin, glp1, phentermine, spironolactone]
        reason: carries a risk of fetal harm
        step: test for pregnancy or choose a safer drug
  - name: breastfeeding
    words: breast-?feed\w*|lactating|nursing (?:an? |her )?(?:baby|infant|newborn)
    mustBeCurrent: true
    said: breast-?feed\w*|nursing|milk
    against:
      - drugs:
          [codeine, tramadol, methotrexate, amiodarone, lithium, oral-retinoid]
        reason: can harm the infant
        step: choose another drug
  - name: angioedema
    words: angioedema|(?:lip|tongue) swelling|swelling of the (?:lips?|tongue)|(?:lip|tongue) (?:\w+ )?(?:swell|puff)\w+ up(?=[^.]{0,30}(?:twice|times|no reason|on its own))
    said: angioedema|swelling
    against:
      - drugs: [ace-inhibitor, sacubitril]
        reason: can bring on airway swelling
        step: choose another class
  - name: a history of ulcer or GI bleeding
    words: (?:peptic|stomach|gastric|duodenal|bleeding) ulcers?|(?:GI|gastrointestinal|stomach) (?:bleed\w*|hemorrhage)|ulcer (?:that )?bled|history of (?:an )?ulcers?|varices|ulcers?(?=[^.?]*\b(?:ble[de]|blood|transfus|stomach|scope))|(?:ble[de]\w*|blood|transfus\w+|stomach)\b[^.?]*\bulcers?
    said: ulcers?|bleed\w*
    ifSuspected: true
    against:
      - drugs: [cox-inhibitor]
        reason: can cause bleeding
        step: choose another drug or add a proton pump inhibitor
  - name: a gastric bypass
    words: gastric bypass|roux.en.y
    said: bypass|ulcers?
    against:
      - drugs: [nsaid]
        reason: can cause a marginal ulcer
        step: consider acetaminophen instead
  - name: heart failure
    words: heart failure|CHF|HFrEF|reduced ejection fraction|weak heart|heart(?:.s| is)? (?:\w+ ){0,2}(?:weak|(?:pump|squeez|work)\w* (?:at )?(?:about )?[1-3]\d)|(?:ejection fraction|EF) (?:\w+ ){0,2}[1-3]\d|cardiomyopathy
    said: heart failure|fluid
    against:
      - drugs: [nsaid, glitazone]
        reason: causes fluid retention and can worsen it
        step: choose another drug
      - drugs: [cilostazol, dronedarone, flecainide, rate-slowing-ccb]
        reason: can worsen it if the ejection fraction is reduced
        step: choose another drug
  - name: asthma or COPD
    words: asthma\w*|COPD|emphysema|reactive airways?
    said: asthma|COPD|wheez\w+|bronchospasm
    nameAsSaid: true
    against:
      - drugs: [nonselective-beta-blocker]
        reason: can cause bronchospasm
        step: choose another drug or a cardioselective one
  - name: migraine with aura
    words: auras?|(?:zig-?zag\w*|flashing lights) (?:\w+ ){0,4}(?:before|migraines?)|migraines? (?:\w+ ){0,4}(?:zig-?zag\w*|flashing lights)
    said: auras?|strokes?
    against:
      - drugs: [combined-contraceptive]
        reason: raises the risk of stroke
        step: choose a method without estrogen
  - name: a history of blood clots
    words: DVT|deep ve\w+ thrombosis|pulmonary embol\w+|blood clots?|clot in (?:the |a )?(?:\w+ )?(?:leg|lung|calf)|factor V|thrombophilia|antiphospholipid|(?:leg|lung|calf)s? (?:\w+ ){0,2}clot\w*|clots? (?:\w+ ){0,4}(?:leg|lung|calf)s?
    said: clots?|DVT
    ifSuspected: true
    against:
      - drugs: [estrogen, raloxifene, tranexamic acid]
        reason: raises the risk of thrombosis
        step: choose another drug
  - name: smoking after age 35
    words: smokes|(?:current|daily) smoker
    mustBeCurrent: true
    fromAge: 35
    said: smok\w+
    against:
      - drugs: [combined-contraceptive]
        reason: 'raises the risk of clot, stroke and heart attack'
        step: choose a method without estrogen
  - name: breast cancer
    words: breast cancer
    said: cancer
    against:
      - drugs: [estrogen]
        reason: can promote recurrence
        step: choose a non-hormonal drug
  - name: vascular disease
    words: coronary (?:artery )?disease|CAD|heart attack|myocardial infarction|angina|(?<!heat )stroke|TIA|peripheral (?:arter\w+|vascular) disease|(?:cardiac|coronary|heart) stents?
    said: heart|strokes?
    nameAsSaid: true
    against:
      - drugs: [triptan, ergot, phentermine]
        reason: constricts arteries and can cause ischemia
        step: choose another drug
  - name: a heart attack or stent
    words: heart attack|myocardial infarction|(?:cardiac|coronary|heart) stents?
    said: heart
    against:
      - drugs: [nsaid]
        reason: raises the risk of another infarction
        step: consider acetaminophen instead
        onlyNew: true
  - name: uncontrolled hypertension
    words: (?:uncontrolled|resistant|severe|poorly controlled) (?:hypertension|high blood pressure)|hypertensive urgency
    said: pressure|hypertension
    against:
      - drugs: [nsaid, decongestant, phentermine, combined-contraceptive]
        reason: can raise blood pressure further
        step: choose another drug
  - name: hyperkalemia
    words: hyperkalemia|(?:high|elevated) potassium(?! (?:food|diet))|potassium (?:\w+ ){0,2}(?:5\.[5-9]|[67]\.\d)
    mustBeCurrent: true
    said: potassium
    against:
      - drugs: [potassium-sparing, raas-blocker, trimethoprim]
        reason: can raise potassium further
        step: choose another drug or recheck potassium within days
        onlyNew: true
  - name: a bleeding disorder
    words: hemophilia|willebrand|thrombocytopenia|ITP|low platelets
    said: bleed\w*|platelets?
    against:
      - drugs: [cox-inhibitor]
        reason: raises the risk of bleeding
        step: consider acetaminophen instead
  - name: a narrowed esophagus
    words: esophageal stricture|achalasia
    said: esophag\w+|swallow\w*
    against:
      - drugs: [alendronate, risedronate]
        reason: can ulcerate it
        step: choose a drug that is not swallowed
  - name: prostate cancer
    words: prostate cancer(?! screening)
    said: prostate|PSA
    against:
      - drugs: [testosterone]
        reason: can make it grow
        step: ask the urologist first
  - name: bladder cancer
    words: bladder cancer
    said: bladder
    against:
      - drugs: [pioglitazone]
        reason: may promote recurrence
        step: choose another drug
  - name: heavy drinking
    words: alcohol(?:ism| use disorder| dependence| abuse)|heavy drink\w+|drinks heavily
    mustBeCurrent: true
    said: alcohol|drink\w*
    against:
      - drugs: [opioid, z-drug]
        reason: raises the risk of sedation and overdose
        step: choose another drug
        onlyNew: true
      - drugs: [methotrexate]
        reason: can cause liver injury
        step: choose another drug
  - name: a history of stroke
    words: (?<!heat )stroke|TIA
    said: strokes?
    against:
      - drugs: [prasugrel, combined-contraceptive]
        reason: raises the risk of another
        step: choose another drug
  - name: a seizure history
    words: seizures?|epilep\w+
    said: seizures?|epilepsy
    against:
      - drugs: [lowers-seizure-threshold]
        reason: lowers the seizure threshold
        step: choose another drug
  - name: an eating disorder
    words: bulimi\w+|anorexia nervosa|eating disorder|purging
    said: seizures?
    against:
      - drugs: [bupropion]
        reason: raises the risk of seizures
        step: choose another drug
  - name: a long QT interval
    words: (?:long|prolonged) QTc?|QTc? prolongation
    said: QTc?
    against:
      - drugs: [qt]
        reason: can cause torsades de pointes
        step: choose another drug
  - name: heart block
    words: (?:second|third|2nd|3rd)[- ]degree (?:\w+ )?block|complete heart block|sick sinus
    said: block|pacemaker
    against:
      - drugs: [beta-blocker, rate-slowing-ccb, digoxin]
        reason: can cause severe bradycardia
        step: choose another drug unless paced
  - name: liver disease
    words: cirrhosis|(?<!fatty )liver (?:disease|failure)
    said: liver|cirrhosis
    nameAsSaid: true
    against:
      - drugs: [nsaid]
        reason: risks bleeding and kidney failure
        step: consider low-dose acetaminophen instead
      - drugs:
          [
            methotrexate,
            valproate,
            terbinafine,
            isoniazid,
            leflunomide,
            duloxetine,
          ]
        reason: can cause further liver injury
        step: choose another drug
  - name: pancreatitis
    words: pancreatitis
    said: pancrea\w+
    against:
      - drugs: [glp1, dpp4]
        reason: may bring on another attack
        step: choose another drug
  - name: medullary thyroid cancer in the patient or family
    words: medullary|MEN[- ]?2
    inFamilyToo: true
    said: medullary|thyroid cancer
    against:
      - { drugs: [glp1], reason: is contraindicated, step: choose another drug }
  - name: type 1 diabetes or past ketoacidosis
    words: type (?:1|one) diabet\w+|ketoacidosis|DKA
    said: keto\w+|DKA
    against:
      - drugs: [sglt2]
        reason: can cause ketoacidosis
        step: choose another drug
  - name: myasthenia gravis
    words: myasthenia
    said: myasthenia
    against:
      - drugs: [fluoroquinolone, macrolide, aminoglycoside]
        reason: can bring on a crisis
        step: choose another antibiotic
  - name: an aneurysm or tendon rupture
    words: aortic aneurysm|(?:tendon|achilles) rupture|ruptured (?:\w+ )?(?:tendon|achilles)
    said: aneurysm|tendons?
    nameAsSaid: true
    against:
      - drugs: [fluoroquinolone]
        reason: raises the risk of rupture
        step: choose another antibiotic
  - name: Parkinson's disease
    words: parkinson\w*|lewy body
    said: parkinson\w*
    against:
      - drugs: [dopamine-blocker]
        reason: blocks dopamine and can worsen it
        step: choose another drug
  - name: dementia
    words: dementia|alzheimer\w*|cognitive impairment
    said: memory|confus\w+|dementia
    against:
      - drugs: [anticholinergic, sedative]
        reason: can worsen confusion and cause falls
        step: choose another drug
  - name: narrow-angle glaucoma
    words: (?:narrow|closed)[- ]angles?|angle[- ]closure
    said: glaucoma
    against:
      - drugs: [anticholinergic, decongestant, topiramate]
        reason: can bring on acute angle closure
        step: choose another drug
  - name: an enlarged prostate or retention
    words: BPH|enlarged prostate|prostatic hyper\w+|urinary retention
    said: prostate|retention
    against:
      - drugs: [sedating-antihistamine, tricyclic, decongestant]
        reason: can cause urinary retention
        step: choose another drug
        onlyNew: true
  - name: G6PD deficiency
    words: G6PD
    said: G6PD
    against:
      - drugs: [nitrofurantoin, dapsone, sulfonamide, phenazopyridine]
        reason: can cause hemolysis
        step: choose another drug
  - name: bipolar disorder
    words: bipolar|mani(?:a|c episodes?)
    said: bipolar|mani[ac]
    against:
      - drugs: [serotonin-reuptake-inhibitor, tricyclic]
        reason: can bring on mania
        step: confirm that a mood stabilizer is in place
        onlyNew: true
  - name: opioid use disorder
    words: (?:opioid|opiate|heroin) (?:use disorder|addiction|dependence|abuse|overdose)
    said: relapse|recovery|addiction|naloxone|narcan
    against:
      - drugs: [morphine-like, tramadol, benzodiazepine]
        reason: raises the risk of relapse and overdose
        step: choose another drug or offer naloxone
        onlyNew: true

# Kidney disease with no stage or eGFR counts as an eGFR of `unstaged`.
kidneys:
  words: CKD|ESRD|dialysis|(?:kidney|renal) (?:disease|failure|insufficiency|impairment|damage|problems?|transplant)|nephropathy|(?:reduced|low|poor|decreased|impaired) (?:kidney|renal) function|(?:weak|bad) kidneys|kidney(?:s| function) (?:\w+ ){0,4}[1-5]\d(?=%)|kidneys (?:\w+ ){0,3}(?:stage|percent|weak|failing|bad)|kidney (?:(?!cancer|tumor)\w+[.,]? ){1,5}stage \d|(?:one|single|solitary) kidney(?! stone)
  said: kidneys?|renal\w*|e?GFR|CKD|creatinine
  stages: { '1': 90, '2': 60, '3': 44, 3a: 45, 3b: 30, '4': 15, '5': 10 }
  unstaged: 50
  against:
    - drugs: [nsaid]
      below: 60
      reason: can worsen kidney function
      step: consider acetaminophen instead
    - drugs: [metformin]
      below: 30
      reason: risks lactic acidosis
      step: stop it and choose another drug
    - drugs: [nitrofurantoin]
      below: 30
      reason: is ineffective and can be toxic
      step: choose another antibiotic
    - drugs: [glyburide]
      below: 60
      reason: can cause prolonged hypoglycemia
      step: consider glipizide instead
    - drugs: [potassium-sparing, potassium, trimethoprim]
      below: 30
      reason: can cause hyperkalemia
      step: choose another drug or check potassium
    - drugs:
        [
          bisphosphonate,
          fibrate,
          duloxetine,
          probenecid,
          magnesium hydroxide,
          magnesium citrate,
        ]
      below: 30
      reason: builds up
      step: choose another drug
    - drugs: [methotrexate, lithium, baclofen]
      below: 45
      reason: builds up to toxic levels
      step: cut the dose or choose another drug
    - drugs:
        [
          dabigatran,
          rivaroxaban,
          enoxaparin,
          gabapentinoid,
          colchicine,
          digoxin,
          morphine,
          codeine,
          meperidine,
          acyclovir-like,
          fluoroquinolone,
          nirmatrelvir,
        ]
      below: 30
      reason: builds up
      step: check that the dose suits the kidneys
      onlyNew: true

children:
  - drugs: [aspirin, bismuth subsalicylate]
    under: 16
    reason: risks Reye syndrome
    step: choose another drug
  - drugs: [codeine, tramadol]
    under: 12
    reason: can cause fatal respiratory depression
    step: choose another drug
  - drugs: [promethazine]
    under: 2
    reason: can cause fatal respiratory depression
    step: choose another drug
