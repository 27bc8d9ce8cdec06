# Rules on what the patient reports. Model-labelled; no clinician has reviewed them.

# `words` is sought in the note and in what the patient said. `alongside` must be
# found too. It counts as dealt with if the clinician then says, or the plan has, `addressed`.
redFlags:
  - name: Suicidal thoughts
    words: suicid\w+|better off (?:dead|without me)|kill(?:ing)? myself(?! (?:at|with|trying|working|to)\b)|(?:of|about) (?:hurting|harming) myself|end(?:ing)? (?:it all|my life)|(?:wish|rather|easier|better|mind|care|hope)\w* (?:[\w']+ ){0,8}(?:not|never|didn.t|don.t|wouldn.t) (?:\w+ )?w[ao]k(?:e|ing) up(?! (?:at (?!all)|with|to|as|so|until|during|every|tired|\w+ing\b))|wish I (?:was dead|were dead|w\w+n.t (?:here|alive|around))|(?:don.t|do not) want to (?:live|be alive|be here any ?more)|(?:not|isn.t) worth living|(?:easier|better) if I (?:\w+ )?w\w+n.t (?:here|around)|no (?:point|reason) (?:in|to) (?:liv\w+(?! (?:in|at|there|here)\b)|go\w* on(?! (?:a|the)\b))|(?:tak|swallow)\w+ (?:the whole bottle|all (?:of )?(?:my|the) pills at once(?! (?:with (?:break|food|dinner|lunch)|in the morning|every)))|go to sleep and (?:not|never) wake up|thought\w* (?:of|about) (?:dying|death|overdos\w+)|better off (?:if I|with me)|(?:n.t|not) (?:be|being) (?:here|around) (?:any ?more|much longer)|(?:sav|stockpil)\w+ (?:up )?(?:my |the )?pills|(?:sav\w+ up|stockpil\w+|hoard\w+) (?:[\w']+ ){1,3}(?:pills|tablets)|(?:n.t|not) (?:plan|intend)\w* (?:on|to) (?:be|being) (?:here|around|alive)(?! (?:for|on|in|then|that|next|this|tomorrow)\b)|(?:driv|jump)\w+ (?:\w+ ){0,2}off (?:a|the) (?:bridge|road|overpass|roof)|(?:nobody|no one) would (?:even )?(?:miss me|care if I)|want\w* to die
    addressed: suicid\w+|988|crisis|safety plan|(?:hurt|harm|kill)\w* yourself|end\w* your life|those thoughts|psychiatr\w+|a plan to|intent
    step: assess suicide risk today
  - name: Chest pain on exertion
    words: (?:chest (?:pain|pressure|tightness|discomfort|heaviness|squeezing|ach\w+)|(?:pressure|tight\w*|squeez\w+|heav\w+|pain|band) (?:\w+ ){0,2}(?:in|on|across|around) (?:my|the) chest|chest (?:gets?|feels?|felt|got|goes) (?:\w+ ){0,3}(?:tight|heavy|squeez\w+))(?=[^.?]*(?:stairs|walk|exert|exercis|climb|hill|mow|shovel|carry|rest|jaw|left arm))|(?:stairs|walk\w*|exertional|climb\w*|(?:up)?hills?|mow\w*|shovel\w*)[^.?]{0,60}(?:chest (?:pain|pressure|tightness|discomfort|heaviness|(?:\w+ )?(?:squeez|ach|hurt)\w+)|(?:pressure|tight\w*|squeez\w+|heav\w+) (?:\w+ ){0,2}(?:in|on|across|around) (?:my|the) chest|chest (?:gets?|feels?|goes) (?:\w+ ){0,3}(?:tight|heavy))|(?:stairs|steps|walk\w*|climb\w*|hills?|mow\w*|shovel\w*|carry\w*|treadmill|exercis\w+)[^.?]{0,60}(?:pressure|tight\w*|squeez\w+|heav\w+|ach\w+|pain|vise|weight|sitting|burn\w*) (?:\w+ ){0,3}(?:chest|breastbone|sternum)|(?:pressure|tight\w*|squeez\w+|heav\w+|ach\w+|pain|vise|weight|sitting|burn\w*) (?:\w+ ){0,3}(?:chest|breastbone|sternum)(?=[^.?]*\b(?:stairs|steps|walk\w*|climb\w*|hills?|mow\w*|shovel\w*|carry\w*|treadmill|exercis\w+))
    addressed: &heart E[CK]G|electrocardiogram|stress test|troponin|cardi\w+|angina|nitro\w*|emergency|ER|911|echo\w*|your heart|coronary|asthma|costochondritis|heart failure|pneumonia|COPD
    step: consider an ECG and cardiac work-up
  - name: Black stools
    words: melena|(?:black|tarry|tar-like),? (?:\w+,? ){0,3}(?:stools?|poop|poo|bowel movements?)|(?:stools?|poop|poo|bowel movements?)(?:.s)? (?:\w+,? ){0,6}(?:black|tarry|like tar)|(?:bathroom|toilet|number (?:2|two)|when I go|bowels|BMs?)\b[^.?]{0,40}\b(?:black(?! and white)|like tar)|black and (?:sticky|tarry)
    addressed: &gut occult|FIT|guaiac|\w+scopy|EGD|scope|CBC|blood count|hemoglobin|GI|gastro\w+|bleed\w*|rectal exam|h[ae]+morrhoids?|fissure|colitis|crohn.s|pepto|bismuth|from the iron|stool (?:test|stud|sampl|cultur)\w+
    step: evaluate for GI bleeding with a blood count
  - name: Blood in the stool
    words: hematochezia|rectal bleeding|bloody (?:stools?|diarrh\w+)|blood (?:\w+ ){0,2}(?:in|on|with) (?:my |the )?(?:stools?|poop|toilet|bowel movements?)|blood when I wipe|(?:toilet|bowl) (?:\w+ ){0,3}(?:full of blood|bright red)|blood in the bowl
    addressed: *gut
    step: examine and consider colonoscopy
  - name: Vomiting blood
    words: hematemesis|(?:vomit\w*|thr[eo]w\w* up) (?:\w+ ){0,2}blood|like coffee grounds|coffee[- ]ground (?:emesis|vomit)
    addressed: *gut
    step: evaluate for GI bleeding today
  - name: Coughing up blood
    words: hemoptysis|cough\w* (?:up )?(?:\w+ ){0,4}blood(?! pressure)|blood(?:y|-tinged|-streaked)? (?:in (?:my |the )?)?(?:sputum|phlegm)|blood (?:\w+ ){0,4}when I cough|(?:spit\w*|(?:bring\w*|brought|hack\w*) up) (?:\w+ ){0,3}blood(?! (?:pressure|sugar|work|test|thinner|count))|(?:cough|hack|phlegm|sputum|mucus)\w*[^.?]{0,40}\b(?:streaks? of (?:blood|red)|(?:blood|red) (?:streaks?|specks?|in it)|blood on the)
    addressed: x-?ray|CT|imaging|pulmon\w+|bronchoscopy|sputum|TB
    step: consider chest imaging
  - name: Blood in the urine
    words: (?:gross|painless|visible) hematuria|blood in (?:my |the )?(?:urine|pee)|(?:urine|pee) (?:\w+ ){0,3}(?:red|pink|bloody)|pee\w* blood|(?:red|pink|bloody) urine|(?:urine|pee\w*)(?:.s)? (?:\w+ ){0,4}(?:cola|tea|wine|cranberry|punch|kool-aid|rust\w*|clots)
    addressed: urin(?:e|alysis)|UA|cystoscopy|urolog\w+|CT|ultrasound|stones?|UTI|cystitis|infection|hematuria
    step: get a urinalysis and consider urology referral
  - name: Passing weakness, speech or vision loss
    words: slurr\w+|(?:words|speech) (?:\w+ ){0,3}(?:garbled|jumbled|wrong|scrambled)|garbled speech|(?:couldn.t|could not|unable to) (?:get (?:my |the )?words out|speak)|(?:face|mouth|facial) (?:\w+ ){0,2}droop\w*|(?:arm|hand|side) (?:\w+ )?went (?:\w+ )?(?:dead|limp|weak)|(?:curtain|shade) (?:\w+ ){0,4}(?:eye|vision)|(?:lost|loss of) (?:\w+ )?(?:vision|sight) in|went blind|(?:eye|vision|sight) (?:\w+ ){0,2}(?:went|goes|blacked) (?:\w+ )?(?:dark|black|gr[ae]y|out)|(?:arm|hand|leg|side) (?:\w+ ){0,2}(?:wouldn.t (?:work|move)|(?:quit|stopped) working)|(?:talk\w*|sound\w*) (?:\w+ ){0,3}(?:drunk|gibberish)|words wouldn.t come|(?:side of (?:my|the) (?:face|body)|half (?:of )?my face) (?:\w+ ){0,3}(?:numb|weak)|(?:transient|sudden) (?:\w+ ){0,3}(?:weakness|vision loss|loss of vision)|(?:smile|face|mouth) (?:\w+ ){0,3}(?:crooked|lopsided|sagg\w+)|(?:couldn.t|could not) (?:lift|move|feel) (?:my|his|her) (?:\w+ )?(?:arm|leg|hand|side)(?=[^.?]*minutes)|(?:couldn.t|could not) see (?:\w+ )?out of
    addressed: stroke|TIA|MRI|CT|carotids?|neurolog\w+|emergency|ER|911|retina\w*|ophthalmolog\w+|bell.s|aura
    step: evaluate urgently for TIA or stroke
  - name: A sudden, severe headache
    words: thunderclap|worst headache|worst (?:\w+ )?of my life(?<=head.*)|(?:headache|my head)(?=[^.?]*\b(?:sudden\w*|out of nowhere|instant\w*|explod\w+|(?:split|in a) second|never (?:had|felt) (?:anything|one) like|worst)\b)|(?:sudden\w*|out of nowhere|explosi\w+|worst pain)[^.?]{0,30}\b(?:headache|my head)
    addressed: CT|MRI|scan|imaging|emergency|ER|911|bleed\w*|subarachnoid|aneurysm
    step: rule out subarachnoid hemorrhage today
  - name: Saddle numbness or loss of bladder control with back pain
    words: saddle (?:an\w+|numb\w+)|numb\w* (?:\w+,? ){0,5}(?:groin|between (?:my|the) legs|when (?:I )?wip\w+|private\w*|crotch|perine\w+|down there)|(?:urinary|bladder|bowel|fecal) (?:incontinence|retention|accidents?)|wet(?:ting)? (?:myself|my pants)|(?:los[ts]|losing) (?:of )?(?:control of my bladder|bladder control|bowel control)|(?:leak|dribbl)\w* (?:\w+ ){0,2}(?:urine|pants|myself)|(?:can.t|cannot|couldn.t|don.t) (?:\w+ )?feel (?:\w+ ){0,4}(?:wip\w+|toilet|pee\w*|down there|bladder)|(?:can.t|cannot|unable to|haven.t been able to) (?:pee|urinate)|peed (?:myself|my pants)|(?:groin|crotch|bottom|butt|seat) (?:\w+ ){0,3}numb
    alongside: back (?:pain|ache|strain)|(?:my|low|lower) back|sciatica|lumbar
    addressed: MRI|cauda|emergency|ER|neurosurg\w+|rectal (?:exam|tone)|bladder scan|stress incontinence
    step: rule out cauda equina syndrome with an urgent MRI
  - name: Fainting
    words: syncop\w+|(?:passed|blacked) out(?! (?:on the (?:couch|sofa)|in bed|candy|flyers))|fainted|lost consciousness|keeled over|(?:woke up|came to|found myself) on the (?:\w+ )?(?:floor|ground)
    addressed: E[CK]G|holter|monitor|echo\w*|cardi\w+|orthosta\w+|vasovagal|syncope|faint\w*|pass\w* out|concussion|CT|seizures?|emergency|hypoglycemia
    step: take its history and get an ECG
  - name: Unintended weight loss
    words: (?:unintentional|unexplained|unintended) (?:[\w-]+ )?weight loss|(?:lost|losing|dropped|down) (?:\w+ ){0,4}(?:pounds|lbs?|kg|kilos|weight)[^.?]{0,50}(?:without (?:even |really )?(?:trying|meaning|dieting)|(?:not|n.t) (?:even |really |been )*(?:trying|dieting)|unintentional\w*|no reason|don.t know why|no idea why)|(?:without (?:even )?trying|not even trying)[^.?]{0,40}(?:lost|dropped|down) \w+ (?:pounds|lbs?|kg)|(?:(?:lost|losing|dropped|down) (?:\w+ ){0,3}(?:pounds|weight)|(?:belt|pants|clothes)[^.?]{0,30}(?:\d+ pounds|falling off|hang\w+ off))(?=[^.?]*(?:(?:n.t|not) (?:\w+ )?(?:chang|diet|try|do(?:ne|ing) (?:any|a ))\w*|eat\w* (?:the same|like|as much)))
    addressed: weight|CT|TSH|thyroid|cancer|malignan\w+|\w+scopy|work-?up|diabetes|x-?ray
    step: look for its cause
  - name: Bleeding after menopause
    words: post-?menopausal (?:bleeding|spotting)|spotting|vaginal bleeding|(?:bleeding|blood) (?:\w+ ){0,2}(?:down there|in my underwear)|(?:started|been) bleeding again|period (?:\w+ ){0,2}back|periods? again
    alongside: (?<!peri-?|pre-?)(?:post-?)?menopaus\w+|periods? (?:stopped|ended)|last (?:menstrual )?period (?:\w+ ){0,3}years|(?:went through|since) the change|done with (?:\w+ ){0,2}periods|(?:no|n.t had a) periods? (?:\w+ ){0,3}years|years (?:\w+ ){0,3}(?:since my last|without a) period|(?:5[6-9]|[6-9]\d)[- ]years?[- ]old|at my age
    addressed: ultrasound|biopsy|gyn\w*|endometri\w+|pelvic exam
    step: evaluate the endometrium
  - name: A breast lump
    words: breast (?:lump|mass)|(?:lump|mass|knot) (?:\w+ ){0,4}breast
    addressed: mammo\w+|ultrasound|biopsy|breast
    step: examine and image it
  - name: A testicular lump
    words: testic\w+ (?:lump|mass)|(?:lump|mass|knot) (?:\w+ ){0,4}testic\w+
    addressed: ultrasound|urolog\w+|testic\w+|scrot\w+
    step: examine it and get an ultrasound
  - name: A changing mole
    words: changing mole|mole (?:[\w']+,? ){0,10}(?:chang\w+|bigger|darker|grow\w+|grew|bleed\w*|bled)
    addressed: biops\w+|derm\w+|excis\w+|melanoma|mole
    step: examine it and consider biopsy for melanoma
  - name: Food sticking on swallowing
    words: progressive dysphagia|(?:stuck|sticks?|sticking|hangs? up|catch\w*) (?:\w+ ){0,2}(?:(?:going|halfway|way) down|when I swallow|in my chest)|(?:food|meat|bread|solids?)(?:.s)? (?:\w+ ){0,3}(?:stuck|sticks?|sticking)
    addressed: \w+scopy|EGD|scope|barium|swallow\w*|GI|gastroenterolog\w+|ENT|dysphagia
    step: consider endoscopy for dysphagia
  - name: A swollen calf
    words: calf(?:.s)? (?:\w+,? ){0,6}(?:swollen|swell\w+|puff\w+|blew up|bigger|hot)|swollen,? (?:\w+ ){0,2}calf
    addressed: ultrasound|doppler|duplex|d-?dimer|DVT|clots?|cellulitis|strain|tear|rupture|baker\w*
    step: rule out deep vein thrombosis (DVT)
  - name: Headache or visual change in pregnancy
    words: (?:severe|bad|pounding) headaches?|seeing (?:spots|stars)|blurr\w+ vision
    alongside: (?:2\d|3\d|40) weeks.? (?:pregnant|gestation)|third trimester
    addressed: pre-?eclampsia|protein|labor and delivery|blood pressure
    step: check blood pressure and urine protein for preeclampsia
  - name: Reduced fetal movement
    words: (?:decreased|reduced|less) fetal movements?|baby(?:.s)? (?:\w+ ){0,2}(?:moving|kicking) less|baby (?:hasn.t|isn.t|is not) (?:\w+ ){0,1}(?:mov|kick)\w+
    addressed: non-?stress|NST|monitor\w*|labor and delivery|ultrasound|kick counts?
    step: arrange fetal monitoring today
  - name: Fever on chemotherapy
    words: fevers?
    alongside: chemo(?:therapy)?|neutropeni\w+
    addressed: CBC|blood count|neutro\w+|emergency|ER|oncolog\w+|cultures?
    step: rule out neutropenia today
  - name: Jaw pain on chewing with headache
    words: jaw claudication|jaw (?:\w+ ){0,4}(?:when|with|while) (?:I )?chew\w*
    alongside: headaches?|temple
    addressed: ESR|sed rate|CRP|arteritis|prednisone|TMJ|temporomandibular
    step: check ESR and CRP for giant cell arteritis
  - name: Chest pain
    words: chest (?:pain|pressure|heaviness)|(?:pressure|squeez\w+|heaviness|elephant) (?:\w+ ){0,2}(?:in|on|across) (?:my|the) chest
    addressed: E[CK]G|electrocardiogram|stress test|troponin|cardi\w+|angina|nitro\w*|emergency|ER|911|echo\w*|heart|chest|reflux|GERD|panic|costochondritis|pneumonia|bronchitis|asthma|x-?ray|ribs?
    step: take its history and consider an ECG

# With `byAge`, the relative must have been no older than that.
familyScreening:
  - words: (?:colon|colorectal|rectal|bowel) cancer
    addressed: colonoscopy|screening|cologuard
    step: 'consider colonoscopy from age 40, or 10 years before that diagnosis'
  - words: ovarian cancer|BRCA\d?|pancreatic cancer
    anyRelative: true
    addressed: genetic\w*|BRCA\d?
    step: consider genetic counseling
  - words: breast cancer
    byAge: 50
    addressed: genetic\w*|BRCA\d?|mammo\w+|MRI
    step: consider earlier breast screening and genetic counseling
  - words: prostate cancer
    byAge: 65
    addressed: PSA
    step: consider PSA screening from age 40 to 45
  - words: aortic aneurysm|AAA
    addressed: ultrasound|echo\w*
    step: consider aortic screening
  - words: sudden (?:cardiac )?death|died suddenly|hypertrophic cardiomyopathy
    byAge: 50
    addressed: 'E[CK]G|echo\w*|cardiolog\w+'
    step: consider an ECG and echocardiogram
  - words: heart attack|myocardial infarction|coronary\w*
    byAge: 54
    addressed: 'lipids?|cholesterol|\w*statin|lipitor|crestor|calcium score|cardiolog\w+|stress test'
    step: consider a lipid panel and cardiac risk assessment

cost:
  words: (?:can.?t|cannot|couldn.t|could not|unable to) afford|(?:too|so) (?:expensive|pricey)|(?:because of|due to|over) (?:the )?(?:cost|price|copay|expense)|costs? (?:too|so) much|save money|\(cost
  skipping: skip\w*|stretch\w*|ration\w*|split\w*|halv\w+|half|stopped|no longer|ran out|every other|(?:not|n.t|never) (?:\w+ ){0,2}(?:tak|fill|pick|refill|start)\w+|miss\w*
  addressed: generic|coupons?|goodrx|assistance|cheaper|less expensive|affordable|samples?|discount|savings?|social work\w*|prior auth\w*|formulary|covered|lower[- ]cost|dollars?

# A patient's question on one of these subjects should get an answer.
questions:
  words: is (?:it|that|this) (?:safe|okay|ok|all right|alright|dangerous|contagious)|(?:can|should) I (?:\w+ )?(?:take|drink|drive|stop|keep|use|be worried|worry)|(?:will|would|does|could) (?:it|that|this) (?:\w+ )?(?:interact|affect|hurt|harm)|any side effects
  answers: yes|yeah|yep|yup|no|nope|not|sure|absolutely|definitely|of course|fine|safe|okay to|can|could|should\w*|would\w*|\w+n.t|do n.t|may|might|probably|possibl\w+|sometimes|usually|depends|question|go ahead|please|avoid|only|just|once|until|after|keep|stop|rarely|some|mostly|it.s|it is|that.s

# Blood tests that the plan may name without naming any one of them.
anyTest: labs?|lab work|blood ?work|blood tests?

# Spoken results that call for a plan, by id from brief/tests.tsv, with words that show there is one.
abnormalResults:
  potassium: potassium|\w+kalemia|[BC]MP|electrolytes?
  sodium: sodium|\w+natremia|[BC]MP|electrolytes?
  calcium: calcium|\w+calcemia|PTH|parathyroid
  inr: INR|warfarin|coumadin
  bp: blood pressures?|BP|hyp(?:er|o)tensi\w+|pre-?eclampsia|emergency
  a1c: A1c|\w*diabet\w+|sugars?|glucose
  glucose: A1c|\w*diabet\w+|sugars?|glucose|\w+glycemia
  egfr: &kidney kidneys?|renal|CKD|nephro\w+|creatinine|e?GFR|[BC]MP
  creatinine: *kidney
  hemoglobin: an[ae]+mi\w+|iron|ferritin|CBC|hemoglobin|blood count|bleed\w*
  platelets: platelets?|thrombocyt\w+|CBC|hematolog\w+
  tsh: TSH|\w*thyro\w+|graves
  ldl: LDL|cholesterol|\w*lipid\w*|\w*statin
  alt: ALT|liver|hepat\w+|LFTs?
  psa: PSA|prostat\w+|urolog\w+
  phq9: depress\w+|mood|therapy|counseling|psych\w+

# Values that are only a little high are too common to mention.
worthNotingFrom: { bp: [160, 100], a1c: [6.5], ldl: [160] }
