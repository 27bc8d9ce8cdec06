# Drug against drug, worst first. Model-labelled; no clinician has reviewed these rules.
# `a` and `b` list ingredients and class ids. The caution reads "A with B <reason>; <step>."
# It is not shown if the clinician spoke of the risk, in the words of `discussed`.
# With `onlyNew`, one of the two must have been started or raised at this visit.
# With `alongside`, one of those drugs must be taken too.

- a: [nitrate, riociguat]
  b: [pde5]
  reason: can drop blood pressure dangerously
  step: do not combine them
  discussed: 'pressure (?:can |could |will )?(?:drop|crash|bottom)\w*|drops? (?:in )?(?:your )?(?:blood )?pressure|hypotension'
- a: [maoi]
  b: [serotonergic, maoi, mao-cleared-triptan]
  reason: can cause serotonin syndrome
  step: choose another drug or allow a washout
  discussed: serotonin|washout
- a: [maoi]
  b: [sympathomimetic, bupropion, methyldopa]
  reason: can cause a hypertensive crisis
  step: choose another drug or allow a washout
  discussed: hypertensive crisis|washout
- a: [xanthine-oxidase-inhibitor]
  b: [thiopurine]
  reason: can cause severe marrow suppression
  step: choose another drug or cut the thiopurine dose
  discussed: marrow|blood counts?
- a: [methotrexate]
  b: [trimethoprim, probenecid]
  reason: can cause methotrexate toxicity and marrow suppression
  step: choose another drug
  discussed: marrow|toxic\w*
- a: [opioid]
  b: [sedative, carisoprodol]
  reason: raises the risk of sedation and respiratory depression
  step: avoid the pair or offer naloxone
  discussed: naloxone|narcan|overdose|respiratory depression|(?:slow|stop)s? (?:down )?(?:your )?breathing
- a: [opioid]
  b: [naltrexone]
  reason: blocks pain relief and can bring on withdrawal
  step: choose a non-opioid
  discussed: withdrawal|blocks?
- a: [anticoagulant]
  b: [nsaid]
  reason: raises the risk of serious bleeding
  step: consider acetaminophen instead
  discussed: &bleeding 'bleeding risk|risks? (?:of|for) (?:\w+ )?bleed\w*|(?:can|could|may|might) (?:\w+ ){0,4}bleed\w*'
- a: [warfarin]
  b:
    [
      sulfamethoxazole,
      nitroimidazole,
      azole,
      amiodarone,
      clarithromycin,
      erythromycin,
      fluoroquinolone,
      capecitabine,
      tamoxifen,
      fibrate,
      cimetidine,
    ]
  reason: raises the INR and the risk of bleeding
  step: choose another drug or recheck the INR within days
  discussed: '(?:raises?|increases?|bumps?|affects?|recheck) (?:up )?(?:your |the )?INR|INR in (?:\w+ )+days'
  onlyNew: true
- a: [anticoagulant]
  b: [antiplatelet]
  reason: raises the risk of serious bleeding
  step: confirm that both are needed
  discussed: *bleeding
- a: [anticoagulant]
  b: [cyp3a4-inducer]
  reason: weakens anticoagulation and risks a clot
  step: stop or replace one of them
- a: [apixaban, rivaroxaban, ticagrelor]
  b: [cyp3a4-strong]
  reason: raises its level and the risk of bleeding
  step: choose another drug or adjust the dose
  discussed: *bleeding
- a: [warfarin]
  b: [ginkgo, turmeric, vitamin K]
  reason: can upset anticoagulation
  step: stop the supplement or recheck the INR
  discussed: *bleeding
- a: [p2y12]
  b: [nsaid]
  reason: raises the risk of gastrointestinal bleeding
  step: consider acetaminophen instead
  discussed: *bleeding
- a: [clopidogrel]
  b: [omeprazole, esomeprazole]
  reason: weakens the antiplatelet effect
  step: consider pantoprazole instead
- a: [simvastatin, lovastatin]
  b: [cyp3a4-inhibitor, cyclosporine]
  reason: raises the statin level and the risk of myopathy and rhabdomyolysis
  step: 'hold, limit or change the statin'
  discussed: &muscle 'rhabdo\w*|myopathy|muscle (?:damage|breakdown)'
- a: [atorvastatin]
  b: [cyp3a4-strong, cyclosporine]
  reason: raises the statin level and the risk of myopathy and rhabdomyolysis
  step: hold or limit the statin
  discussed: *muscle
- a: [statin]
  b: [gemfibrozil]
  reason: raises the risk of myopathy and rhabdomyolysis
  step: consider fenofibrate instead
  discussed: *muscle
- a: [colchicine]
  b: [cyp3a4-strong, cyclosporine, erythromycin, rate-slowing-ccb]
  reason: can cause colchicine toxicity
  step: choose another drug or cut the colchicine dose
  discussed: toxic\w*
- a: [ergot]
  b: [cyp3a4-inhibitor, triptan]
  reason: can cause severe vasospasm
  step: do not combine them
  discussed: spasm
- a: [lithium]
  b: [nsaid, raas-blocker, thiazide, loop-diuretic, nitroimidazole]
  reason: can raise the lithium level to toxicity
  step: choose another drug or check a level within a week
  discussed: 'toxic\w*|(?:raises?|increases?|affects?|recheck) (?:your |the )?(?:lithium )?levels?'
- a: [digoxin]
  b:
    [
      amiodarone,
      dronedarone,
      verapamil,
      quinidine,
      clarithromycin,
      erythromycin,
      itraconazole,
      propafenone,
    ]
  reason: can raise the digoxin level to toxicity
  step: cut the dose and check a level
  discussed: toxic\w*|digoxin level
- a: [tizanidine]
  b: [cyp1a2-inhibitor]
  reason: can cause severe hypotension and sedation
  step: choose another drug
- a: [ramelteon, theophylline, clozapine]
  b: [cyp1a2-inhibitor]
  reason: can raise its level to toxicity
  step: choose another drug or cut the dose
  discussed: toxic\w*
- a: [theophylline, carbamazepine, calcineurin-inhibitor]
  b: [cyp3a4-inhibitor]
  reason: can raise its level to toxicity
  step: choose another drug or check a level
  discussed: toxic\w*
- a: [irinotecan]
  b: [cyp3a4-inhibitor]
  reason: can cause severe neutropenia and diarrhea
  step: choose another drug and tell the oncologist
- a:
    [
      alprazolam,
      triazolam,
      midazolam,
      oxycodone,
      fentanyl,
      quetiapine,
      lurasidone,
      suvorexant,
      eplerenone,
      finerenone,
      ranolazine,
      ivabradine,
      alfuzosin,
      silodosin,
      eletriptan,
      ubrogepant,
      pde5,
    ]
  b: [cyp3a4-strong]
  reason: raises its level several times over
  step: choose another drug or cut the dose
- a:
    [
      protease-inhibitor,
      calcineurin-inhibitor,
      bictegravir,
      dolutegravir,
      rilpivirine,
      ticagrelor,
      methadone,
    ]
  b: [cyp3a4-inducer]
  reason: can lower its level until treatment fails
  step: stop or replace one of them
- a: [atazanavir, rilpivirine]
  b: [ppi]
  reason: 'is poorly absorbed, so HIV treatment can fail'
  step: choose another acid reducer
- a: [hormonal-contraceptive]
  b: [cyp3a4-inducer, oxcarbazepine, topiramate, modafinil, armodafinil]
  reason: can make contraception fail
  step: advise a backup or another method
  discussed: back-?up|condoms?|less effective
- a: [lamotrigine]
  b: [valproate]
  reason: doubles the lamotrigine level and risks a serious rash
  step: use the slower titration
  discussed: rash
  onlyNew: true
- a: [lamotrigine]
  b: [combined-contraceptive]
  reason: halves the lamotrigine level and risks seizures
  step: choose another method or adjust the dose
  onlyNew: true
- a: [qt-high]
  b: [qt]
  reason: prolongs the QT interval and risks torsades de pointes
  step: choose another drug or get an ECG
  discussed: &qt QTc?|torsades?
- a: [citalopram, escitalopram, haloperidol, chlorpromazine, flecainide]
  b: [macrolide, moxifloxacin, levofloxacin]
  reason: prolongs the QT interval
  step: choose another antibiotic or get an ECG
  discussed: *qt
  onlyNew: true
- a: [dofetilide]
  b: [trimethoprim, thiazide, verapamil, cimetidine, azole]
  reason: raises the dofetilide level and risks torsades de pointes
  step: do not combine them
  discussed: *qt
- a: [serotonin-reuptake-inhibitor, tricyclic]
  b: [tramadol, meperidine, tapentadol]
  reason: can cause serotonin syndrome or seizures
  step: choose another analgesic
  discussed: serotonin
- a: [serotonergic]
  b: ["St. John's wort"]
  reason: can cause serotonin syndrome
  step: stop the supplement
  discussed: serotonin
- a: [bupropion]
  b: [tramadol]
  reason: lowers the seizure threshold
  step: choose another analgesic
  discussed: seizures?
- a: [tamoxifen]
  b: [cyp2d6-inhibitor]
  reason: makes tamoxifen less effective
  step: consider venlafaxine or escitalopram instead
- a: [beta-blocker]
  b: [rate-slowing-ccb]
  reason: can cause bradycardia or heart block
  step: choose another drug or check pulse and ECG
  discussed: bradycardia|heart block|too slow
- a: [ace-inhibitor]
  b: [sacubitril]
  reason: can cause angioedema
  step: stop the ACE inhibitor 36 hours before
  discussed: 36 hours|angioedema|washout
- a: [ace-inhibitor]
  b: [arb, aliskiren]
  reason: is duplicate blockade that risks hyperkalemia and kidney injury
  step: stop one of them
- a: [potassium-sparing]
  b: [potassium, trimethoprim]
  reason: can cause hyperkalemia (high potassium)
  step: stop one or check potassium within a week
  discussed: &potassium 'hyperkalemia|(?:raise|check|recheck|watch|monitor)\w* (?:\w+ ){0,3}potassium|BMP|metabolic panel'
- a: [raas-blocker]
  b: [trimethoprim, potassium, potassium-sparing]
  reason: can cause hyperkalemia (high potassium)
  step: check potassium within a week
  discussed: *potassium
  onlyNew: true
# Without the diuretic or kidney disease, this is too common and too slight to show.
- a: [nsaid]
  b: [raas-blocker]
  alongside: [diuretic]
  reason: can cause acute kidney injury
  step: consider acetaminophen instead or check creatinine within a week
  discussed: kidneys?|renal|creatinine
- a: [benzodiazepine]
  b: [z-drug]
  reason: raises the risk of sedation, falls and respiratory depression
  step: use only one of them
  discussed: drows\w+|sedat\w+|together|same night
- a: [sulfonylurea]
  b: [sulfamethoxazole, fluoroquinolone, fluconazole, clarithromycin]
  reason: can cause severe hypoglycemia
  step: choose another drug or warn of low sugars
  discussed: hypoglycemia|low (?:blood )?sugars?
  onlyNew: true
- a: [opioid]
  b: [gabapentinoid]
  reason: raises the risk of sedation and respiratory depression
  step: use the lowest doses and offer naloxone
  discussed: naloxone|narcan|overdose|drows\w+|sedat\w+|sleepy
  onlyNew: true
- a: [oral-retinoid]
  b: [tetracyclines]
  reason: can cause intracranial hypertension
  step: stop the antibiotic first
- a: [levodopa, pramipexole, ropinirole]
  b: [dopamine-blocker]
  reason: works against dopamine treatment
  step: choose another drug
- a: [metoclopramide]
  b: [antipsychotic]
  reason: raises the risk of dystonia and tardive dyskinesia
  step: choose another antiemetic
- a: [phenytoin]
  b: [fluconazole, sulfamethoxazole, amiodarone, isoniazid]
  reason: can raise the phenytoin level to toxicity
  step: choose another drug or check a level
  discussed: toxic\w*
- a: [methotrexate]
  b: [ketorolac, indomethacin, acitretin]
  reason: can cause methotrexate toxicity
  step: choose another drug
  discussed: toxic\w*
