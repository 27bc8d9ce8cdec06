# Rules on what the patient reports. Model-labelled; no clinician has reviewed them.

# `words` is sought in the note and in what the patient said. `alongside` must be
# found too, and one of `drugs` be in use. It counts as dealt with if the clinician then says, or the plan has, `addressed`.
redFlags:
  - name: Suicidal thoughts
    words: suicid\w+|better off (?:dead|without me)|kill(?:ing)? myself(?! (?:at|with|trying|working|to)\b)|(?:of|about) (?:hurting|harming) myself|end(?:ing)? (?:it all|my life)|(?:wish|rather|easier|better|mind|care|hope)\w* (?:[\w']+ ){0,8}(?:not|never|didn.t|don.t|wouldn.t) (?:\w+ )?w[ao]k(?:e|ing) up(?! (?:at (?!all)|with|to|as|so|until|during|every|tired|\w+ing\b))|wish I (?:was dead|were dead|w\w+n.t (?:here|alive|around))|(?:don.t|do not) want to (?:live|be alive|be here any ?more)|(?:not|isn.t) worth living|(?:easier|better) if I (?:\w+ )?w\w+n.t (?:here|around)|no (?:point|reason) (?:in|to) (?:liv\w+(?! (?:in|at|there|here)\b)|go\w* on(?! (?:a|the)\b))|(?:tak|swallow)\w+ (?:the whole bottle|all (?:of )?(?:my|the) pills at once(?! (?:with (?:break|food|dinner|lunch)|in the morning|every)))|go to sleep and (?:not|never) wake up|thought\w* (?:of|about) (?:dying|death|overdos\w+)|better off (?:if I|with me)|(?:n.t|not) (?:be|being) (?:here|around) (?:any ?more|much longer)|(?:sav|stockpil)\w+ (?:up )?(?:my |the )?pills|(?:sav\w+ up|stockpil\w+|hoard\w+) (?:[\w']+ ){1,3}(?:pills|tablets)|(?:n.t|not) (?:plan|intend)\w* (?:on|to) (?:be|being) (?:here|around|alive)(?! (?:for|on|in|then|that|next|this|tomorrow)\b)|(?:driv|jump)\w+ (?:\w+ ){0,2}off (?:a|the) (?:bridge|road|overpass|roof)|(?:nobody|no one) would (?:even )?(?:miss me|care if I)|want\w* to die(?! (?:laughing|of|from))|(?:think|thought)\w* (?:of|about) (?:just )?not (?:being (?:here|around|alive)|waking up)(?=[.,]|$| any ?more| at all)
    addressed: suicid\w+|988|crisis|safety plan|(?:hurt|harm|kill)\w* yourself|end\w* your life|those thoughts|psychiatr\w+|a plan to|intent
    step: assess suicide risk today
  - name: Chest pain on exertion
    words: (?:chest (?:pain|pressure|tightness|discomfort|heaviness|squeezing|ach\w+)|(?:pressure|tight\w*|squeez\w+|heav\w+|pain|band) (?:\w+ ){0,2}(?:in|on|across|around) (?:my|the) chest|chest (?:gets?|feels?|felt|got|goes) (?:\w+ ){0,3}(?:tight|heavy|squeez\w+))(?=[^.?]{0,200}(?:stairs|walk|exert|exercis|climb|hill|mow|shovel|carry|rest|jaw|left arm))|(?:stairs|walk\w*|exertional|climb\w*|(?:up)?hills?|mow\w*|shovel\w*)[^.?]{0,60}(?:chest (?:pain|pressure|tightness|discomfort|heaviness|(?:\w+ )?(?:squeez|ach|hurt)\w+)|(?:pressure|tight\w*|squeez\w+|heav\w+) (?:\w+ ){0,2}(?:in|on|across|around) (?:my|the) chest|chest (?:gets?|feels?|goes) (?:\w+ ){0,3}(?:tight|heavy))|(?:stairs|steps|walk\w*|climb\w*|hills?|mow\w*|shovel\w*|carry\w*|treadmill|exercis\w+)[^.?]{0,60}(?:pressure|tight\w*|squeez\w+|heav\w+|ach\w+|pain|vise|weight|sitting|burn\w*) (?:\w+ ){0,3}(?:chest|breastbone|sternum)|(?:pressure|tight\w*|squeez\w+|heav\w+|ach\w+|pain|vise|weight|sitting|burn\w*) (?:\w+ ){0,3}(?:chest|breastbone|sternum)(?=[^.?]{0,200}\b(?:stairs|steps|walk\w*|climb\w*|hills?|mow\w*|shovel\w*|carry\w*|treadmill|exercis\w+))|(?:pressure|tight\w*|squeez\w+|ach\w+) in (?:my|the) jaw(?=[^.?]{0,200}\b(?:stairs|walk\w*|climb\w*|(?:up)?hills?))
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
    words: (?:gross|painless|visible) hematuria|blood in (?:my |the )?(?:urine|pee)|(?:urine|pee) (?:\w+ ){0,3}(?:red|pink|bloody)|pee\w* blood|my water(?:.s| is| was| has) (?:\w+ ){0,2}(?:red|pink|bloody)|blood in my water|(?:red|pink|bloody|redness in the) urine|(?:urine|pee\w*)(?:.s)? (?:\w+ ){0,4}(?:cola|tea|wine|cranberry|punch|kool-aid|rust\w*|clots)
    addressed: urin(?:e|alysis)|UA|cystoscopy|urolog\w+|CT|ultrasound|stones?|UTI|cystitis|infection|hematuria
    step: get a urinalysis and consider urology referral
  - name: Passing weakness, speech or vision loss
    words: slurr\w+|(?:words|speech) (?:\w+ ){0,3}(?:garbled|jumbled|wrong|scrambled)|garbled speech|(?:couldn.t|could not|unable to) (?:get (?:my |the )?words out|speak)|(?:face|mouth|facial) (?:\w+ ){0,2}droop\w*|(?:arm|hand|side) (?:\w+ )?went (?:\w+ )?(?:dead|limp|weak)|(?:curtain|shade) (?:\w+ ){0,4}(?:eye|vision)|(?:lost|loss of) (?:\w+ )?(?:vision|sight) in|went blind|(?:eye|vision|sight) (?:\w+ ){0,2}(?:went|goes|blacked) (?:\w+ )?(?:dark|black|gr[ae]y|out)|(?:arm|hand|leg|side) (?:\w+ ){0,2}(?:wouldn.t (?:work|move)|(?:quit|stopped) working)|(?:talk\w*|sound\w*) (?:\w+ ){0,3}(?:drunk|gibberish)|words wouldn.t come|(?:side of (?:my|the) (?:face|body)|half (?:of )?my face) (?:\w+ ){0,3}(?:numb|weak)|(?:transient|sudden) (?:\w+ ){0,3}(?:weakness|vision loss|loss of vision)|(?:smile|face|mouth) (?:\w+ ){0,3}(?:crooked|lopsided|sagg\w+)|(?:couldn.t|could not) (?:lift|move|feel) (?:my|his|her) (?:\w+ )?(?:arm|leg|hand|side)(?=[^.?]{0,200}minutes)|(?:couldn.t|could not) see (?:\w+ )?out of|(?:whole arm|face) went (?:\w+ )?numb(?=[^.?]{0,200}minutes)|(?:saw|seeing) double(?=[^.?]{0,200}(?:minutes|hour|walk))
    addressed: stroke|TIA|MRI|CT|carotids?|neurolog\w+|emergency|ER|911|retina\w*|ophthalmolog\w+|bell.s|aura
    step: evaluate urgently for TIA or stroke
  - name: A sudden, severe headache
    words: thunderclap|worst headache|worst (?:\w+ )?of my life(?<=head.*)|(?:headache|my head)(?=[^.?]{0,200}\b(?:sudden\w*|out of nowhere|instant\w*|explod\w+|(?:split|in a) second|never (?:had|felt) (?:anything|one) like|worst)\b)|(?:sudden\w*|out of nowhere|explosi\w+|worst pain)[^.?]{0,30}\b(?:headache|my head)
    addressed: CT|MRI|scan|imaging|emergency|ER|911|bleed\w*|subarachnoid|aneurysm
    step: rule out subarachnoid hemorrhage today
  - name: A sudden, severe headache
    words: (?<!(?<!\b(?:it|that|this|headache)) (?:was|is) the )worst (?:one |pain )?(?:I.ve|I have|I|s?he.s) ever (?:had|felt)|worst (?:one |pain )?of (?:my|his|her) life|it (?:hit|struck) (?:me |him |her )?(?:\w+ ){0,2}like an? (?:bat|baseball|hammer|sledgehammer|lightning|bolt|explosion)|like (?:a (?:bomb|gun|firecracker)|something) (?:went off|exploded|burst|popped)
    alongside: headaches?
    addressed: CT|MRI|scan|imaging|emergency|ER|911|bleed\w*|subarachnoid|aneurysm
    step: rule out subarachnoid hemorrhage today
  - name: A head injury
    words: head (?:injury|trauma|strike)|(?:hit\w*(?! me)|bang\w+|bump(?:ed|ing)|crack\w+|smack\w+|whack\w+|knock\w+|[bc]onk\w+|clock\w+|str[iu][ck]+\w*|fractur\w+|landed on) (?:\w+ ){0,4}(?:head|forehead|skull|temple)(?! (?:of|against (?:a|the) (?:brick )?wall))(?<!nail on the head)|head (?:hit|struck|bounced)|(?:knock|blow|whack) (?:to|on) (?:the|my|his|her) head
    drugs: [anticoagulant, p2y12]
    addressed: CT|scan|imaging|emergency|ER|911|subdural|bleed\w* (?:\w+ ){0,3}(?:brain|head|skull)
    step: rule out intracranial bleeding with a head CT today
  - name: New thirst
    words: polydipsia|(?:always|constantly|so|very|really|extremely|excessive\w*|increased) thirst\w*|thirsty (?:all|constantly)|(?:drink|guzzl|chug)\w* (?:\w+ ){0,2}(?:non-?stop|constantly|all night|(?<!water )all day|gallons)(?<!(?:coffee|beer|soda|tea|wine|coke) .{1,14})|(?:can.t|cannot) (?:get enough (?:water|to drink)|stop drinking water)
    alongside: weight loss|(?:lost|losing|dropped) (?:\w+ ){0,3}(?:pounds|weight|kg)|(?:pants|clothes|jeans) (?:\w+ ){0,2}(?:falling|hanging|loose)|wet\w* (?:the|his|her) bed|bed-?wetting|enuresis|polyuria|(?:pee|urinat)\w* (?:constantly|all (?:the time|night|day))|(?:pee|urinat)\w* every (?:hour|\w+ minutes)|(?:all night|\d+ times a night) (?:peeing|to pee)
    addressed: glucose|sugars?|diabet\w+|A1c|finger ?stick|ketones?|urinalysis|insulin|metformin
    step: check a glucose today for new diabetes
  - name: Headache or visual change after childbirth
    words: &eclampsia (?:severe|bad|pounding|terrible|splitting|awful|throbbing|constant) headaches?|headaches? (?:\w+ ){0,4}(?:won.t (?:go|quit|stop|budge)|nothing (?:touches|helps))|seeing (?:spots|stars|sparkles|flash\w+)|(?:spots|sparkles|flashes|lights) in (?:\w+ ){0,3}(?:vision|eyes)|blurr\w+ vision
    alongside: (?:days?|weeks?) post-?partum|post-?partum (?:day|visit|check)|(?:gave birth|delivered|had (?:the|my|a) (?:baby|c-section)) (?:\w+ ){0,2}(?:days?|weeks?)|^(?:[12]?\d-day|[1-6]-week)-old(?=\.)|(?:baby|son|daughter)(?:.s| is) (?:[12]?\d days?|[1-6] weeks?) old
    addressed: pre-?eclampsia|protein|labor and delivery|blood pressure|emergency|ER
    step: check blood pressure today for postpartum preeclampsia
  - name: Bleeding or leaking fluid in pregnancy
    words: vaginal bleeding|spotting|gush of (?:fluid|water)|leaking fluid|water broke
    alongside: (?:weeks|months|currently) pregnant|weeks.? gestation|trimester
    addressed: ultrasound|hcg|speculum|labor and delivery|emergency|ER|ectopic|miscarriage|rh\w*|bleed\w*|spotting|cervi\w+
    step: evaluate it today
  - name: Fever or sore throat
    words: fevers?|sore throat|throat(?:.s| is) (?:(?!not )\w+ )?sore|mouth sores
    drugs: [methimazole, propylthiouracil, clozapine]
    addressed: CBC|blood count|white (?:blood )?(?:cell|count)s?|neutro\w+|agranulocytosis|emergency|ER
    step: get a blood count today for agranulocytosis
  - name: A rash with blisters or mouth sores
    words: (?:mouth|lip) (?:sores|ulcers|blisters)|(?:sores|ulcers|blisters) (?:in|on|inside) (?:my|his|her|the) (?:mouth|lips)|skin(?:.s)? (?:(?!not )\w+ ){0,2}(?:peel|blister)\w+
    alongside: rash
    drugs: [lamotrigine, allopurinol, aromatic-anticonvulsant, sulfamethoxazole]
    addressed: stevens|SJS|drug (?:rash|reaction|eruption)|emergency|ER
    step: rule out Stevens-Johnson syndrome today
  - name: Fever with a stiff neck or a rash that does not blanch
    words: stiff neck|neck stiffness|neck(?:.s| is) (?:(?!not )\w+ )?stiff|petechi\w+|non-?blanching|(?:spots|dots|rash) (?:\w+ ){0,3}(?:don.t|doesn.t|won.t) (?:fade|blanch)
    alongside: (?<!hay )fevers?
    addressed: mening\w+|lumbar puncture|supple|neck|emergency|ER|911|CBC|blood count
    step: rule out meningitis today
  - name: Fever in a young infant
    words: fevers?|(?:temp\w*|was|of) 10(?:0\.[4-9]|[1-4](?:\.\d)?)(?! (?:pounds|over))
    alongside: (?:^|(?:s?he|baby|patient)(?:.s| is) (?:an? |only )?)(?:\d\d?[- ]days?|[1-8][- ]weeks?|1[- ]month)[- ]old(?=[.,]|$| (?:fe)?male| boy| girl| infant| baby| with)
    addressed: emergency|ER|hospital|admit\w*|sepsis|cultures?|mastitis|endometritis
    step: arrange a sepsis evaluation today
  - name: New flashes or floaters
    words: (?:new|shower of|lots? of|bunch of|sudden\w*) (?:\w+ ){0,2}floaters|(?<!hot )flash\w+ (?:\w+ ){0,6}floaters|floaters (?:\w+ ){0,6}flash\w+|flash\w+ (?:of light )?in (?:the corner of )?(?:my|the|one) (?:left |right )?eye
    addressed: retina\w*|ophthalmolog\w+|eye (?:doctor|exam|clinic)|dilat\w+|emergency|ER|aura
    step: get a dilated eye exam today for retinal detachment
  - name: Sudden testicular pain
    words: (?:sudden\w*|severe|woke up with)[^.?]{0,40}testic\w+|testic\w+[^.?]{0,40}(?:sudden\w*|out of nowhere|severe)
    addressed: torsion|ultrasound|urolog\w+|emergency|ER|testic\w+
    step: rule out torsion today
  - name: Sudden hearing loss
    words: sudden (?:\w+ )?hearing loss|(?:woke up|suddenly|went) (?:\w+ ){0,2}deaf|ear (?:\w+ )?went dead
    addressed: audio\w+|ENT|prednisone|steroids?|wax|cerumen|tuning fork|hearing
    step: examine the ear and arrange an urgent audiogram
  - name: Jaundice
    words: ^jaundice|(?:is|looks?) jaundiced|(?:has|have|with|reports|new) jaundice|(?<!bruised )(?:eyes|skin)(?:.s)? (?:(?:are|is|have|has|been|look\w*|turn\w*|gone|going|getting|kind of|a little|a bit) ){1,3}yellow\w*|yellow\w* (?:of the )?(?:eyes|skin)
    addressed: bilirubin|liver|hepat\w+|jaundice|ultrasound|CT|LFTs?|CMP
    step: check bilirubin and liver tests
  - name: Drenching night sweats
    words: drenching (?:night )?sweats|(?:soak|drench)\w* (?:through )?(?:the|my) (?:sheets|pajamas|bed)|night sweats
    alongside: (?:lump|node|gland|knot)s? (?:\w+ ){0,3}(?:neck|armpit|collarbone|groin)|(?:neck|armpit) (?:lump|mass)
    addressed: CBC|blood count|lymph\w*|biopsy|x-?ray|CT|TB|ultrasound|mono\w*
    step: examine the nodes and get a blood count
  - name: Possible abuse at home
    words: (?:husband|wife|boyfriend|girlfriend|partner) (?:\w+ )?(?:hit|shoved|punched|slapped) me|(?:husband|wife|boyfriend|girlfriend|partner|he) (?:\w+ )?(?:hits|choke[ds]|strangled|beats(?= me[.,]| me up)|threatened to (?:kill|hurt)) me|(?:afraid|scared) to go home(?=[.,]|$)|(?:don.t|do not) feel safe at home
    addressed: safe\w*|abuse|violence|hotline|shelter|social work\w*|advocate|police
    step: ask about safety in private
  - name: Thoughts of harming the baby
    words: (?:think|thought)\w* (?:of|about) (?:hurting|harming|shaking) (?:the|my) baby
    addressed: safe\w*|psychiatr\w+|crisis|those thoughts|emergency|ER|psychosis|intrusive
    step: assess the safety of both today
  - name: Breathlessness when lying flat
    words: orthopnea|(?:can.t|cannot) breathe? (?!through)(?:\w+ ){0,3}(?:flat|lying down|lie down)|(?:wake|waking|woke) up gasping|sleep\w* (?:\w+ ){0,3}(?:recliner|sitting up|[3-5] pillows)(?=[^.?]{0,200}breath)
    addressed: heart|echo\w*|BNP|x-?ray|diuretic|furosemide|lasix|water pill|cardi\w+|apnea|sleep study|asthma|COPD|CHF|bumex|torsemide
    step: evaluate for heart failure
  - name: Sudden breathlessness
    words: sudden(?:ly)? (?:\w+ ){0,2}(?:short(?:ness)? of breath|dyspnea|winded)|(?:short of breath|winded) (?:all of a sudden|out of nowhere)|(?:hurts?|stab\w*|sharp pain) (?:\w+ ){0,3}(?:breathe in|deep breath)|(?:can.t|cannot|unable to) catch (?:my|his|her|the) breath(?! when)|pleuritic|chest (?:\w+ ){0,3}(?:when I breathe|with breathing)|short(?:ness)? of breath (?:since|for) (?:yesterday|last night|this morning|\d days?)
    alongside: flight|flew|long (?:drive|trip)|(?:since|after|out from) (?:\w+ ){0,3}(?:surgery|replacement)|post-?op\w*|post-?partum|calf|(?:blood )?clots?
    addressed: CT\w?|d-?dimer|embol\w+|PE|clots?|emergency|ER|911|ribs?
    step: rule out pulmonary embolism today
  - name: A foot sore with diabetes
    words: (?:sore(?= on)|wound|ulcer|hole|blister) (?:\w+ ){0,4}(?:foot|toe|heel)(?=[^.?]{0,200}(?:heal|weeks|drain|ooz|smell|black))|foot (?:ulcer|wound)|toe(?:.s)? (?:(?!not )\w+ ){0,3}black
    alongside: diabet\w+
    addressed: foot|feet|toe|heel|podiatr\w+|wound|ulcer
    step: examine the foot today
  - name: Lasting hoarseness in a smoker
    words: hoarse\w*(?=[^.?]{0,200}\b(?:months?|[3-9] weeks))
    alongside: smok\w+|tobacco|packs?
    addressed: ENT|laryng\w+|scope|vocal|voice|hoarse\w*
    step: refer for laryngoscopy
  - name: A growing neck lump
    words: (?:(?:lump|mass|knot) (?:\w+ ){0,4}(?:neck|collarbone)|neck (?:lump|mass))(?=[^.?]{0,200}(?:bigger|grow|grew))
    addressed: ultrasound|biopsy|ENT|CT|nodes?|lump|mass|thyroid|cyst|lipoma
    step: examine and image it
  - name: Morning vomiting with headache
    words: (?:thr[eo]w\w* up|vomit\w*) (?:\w+ ){0,2}(?:mornings?|on waking)(?<!(?:this|yesterday|day) morning)|headaches? (?:\w+ ){0,2}wak\w+ (?:me|him|her)
    alongside: headaches?
    addressed: MRI|CT|imaging|scan|neurolog\w+|papilledema|migraines?|pregnan\w+|cluster
    step: examine the optic discs and consider brain imaging
  - name: Green vomit in an infant
    words: bilious|(?:vomit|spit[- ]up|thr[eo]w\w* up)\w*(?:.s)? (?:(?!not )\w+ ){0,3}green
    alongside: baby|infant|(?:days?|weeks?|months?)[- ]old
    addressed: emergency|ER|surg\w+|x-?ray|ultrasound|upper GI|hospital
    step: rule out bowel obstruction today
  - name: Tearing pain or a pulsing abdominal mass
    words: (?:tearing|ripping) (?!up|my)(?:\w+ ){0,5}(?:chest|back|shoulder blades)|(?:puls|throbb)\w+ (?:lump|mass|bulge) in (?:my|the) (?:belly|stomach|abdomen)
    addressed: aort\w+|aneurysm|CT\w?|ultrasound|emergency|ER|911|strain
    step: image the aorta today
  - name: A red or painful eye with halos
    words: halos
    alongside: red eye|eye (?:pain|redness)|eye(?:.s| is) (?:(?!not )\w+ )?(?:red|painful)
    addressed: glaucoma|eye pressure|ophthalmolog\w+|eye doctor|emergency|ER
    step: check the eye pressure today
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
    words: (?:unintentional|unexplained|unintended) (?:[\w-]+ )?weight loss|(?:lost|losing|dropped|down) (?:\w+ ){0,4}(?:pounds|lbs?|kg|kilos|weight)[^.?]{0,50}(?:without (?:even |really )?(?:trying|meaning|dieting)|(?:not|n.t) (?:even |really |been )*(?:trying|dieting)|unintentional\w*|no reason|don.t know why|no idea why)|(?:without (?:even )?trying|not even trying)[^.?]{0,40}(?:lost|dropped|down) \w+ (?:pounds|lbs?|kg)|(?:(?:lost|losing|dropped|down) (?:\w+ ){0,3}(?:pounds|weight)|(?:belt|pants|clothes)[^.?]{0,30}(?:\d+ pounds|falling off|hang\w+ off))(?=[^.?]{0,200}(?:(?:n.t|not) (?:\w+ )?(?:chang|diet|try|do(?:ne|ing) (?:any|a ))\w*|eat\w* (?:the same|like|as much)))
    addressed: weight|CT|TSH|thyroid|cancer|malignan\w+|\w+scopy|work-?up|diabetes|x-?ray
    step: look for its cause
  - name: Bleeding after menopause
    words: post-?menopausal (?:bleeding|spotting)|spotting|vaginal bleeding|(?:bleeding|blood) (?:\w+ ){0,2}(?:down there|in my underwear)|(?:started|been) bleeding again|period (?:\w+ ){0,2}back|periods? again
    alongside: (?<!peri-?|pre-?)(?:post-?)?menopaus\w+|periods? (?:stopped|ended)|last (?:menstrual )?period (?:\w+ ){0,3}years|(?:went through|since) the change|done with (?:\w+ ){0,2}periods|(?:no|n.t had a) periods? (?:\w+ ){0,3}years|years (?:\w+ ){0,3}(?:since my last|without a) period|(?:5[6-9]|[6-9]\d)[- ]years?[- ]old|at my age
    addressed: ultrasound|biopsy|gyn\w*|endometri\w+|pelvic exam
    step: evaluate the endometrium
  - name: A breast lump
    words: breast (?:lump|mass)|(?:lump|mass|knot) (?:\w+ ){0,4}breast|nipple(?:.s)? (?:\w+ ){0,3}(?:leak\w+|ooz\w+) blood|bloody nipple discharge
    addressed: mammo\w+|ultrasound|biopsy|breast
    step: examine and image it
  - name: A testicular lump
    words: testic\w+ (?:lump|mass)|(?:lump|mass|knot) (?:\w+ ){0,4}testic\w+
    addressed: ultrasound|urolog\w+|testic\w+|scrot\w+
    step: examine it and get an ultrasound
  - name: A changing mole
    words: changing mole|mole (?:[\w']+,? ){0,10}(?:chang\w+|bigger|darker|grow\w+|grew|bleed\w*|bled)|(?:spot|freckle) (?:[\w']+,? ){0,6}(?:turn\w+|gone|went|gotten|getting) (?:black(?! and blue)|darker)
    addressed: biops\w+|derm\w+|excis\w+|melanoma|mole
    step: examine it and consider biopsy for melanoma
  - name: Food sticking on swallowing
    words: progressive dysphagia|(?:stuck|sticks?|sticking|hangs? up|catch\w*) (?:\w+ ){0,2}(?:(?:going|halfway|way) down|when I swallow|in my chest)|(?:food|meat|bread|solids?)(?:.s)? (?:\w+ ){0,3}(?:stuck|sticks?|sticking)
    addressed: \w+scopy|EGD|scope|barium|swallow\w*|GI|gastroenterolog\w+|ENT|dysphagia
    step: consider endoscopy for dysphagia
  - name: A swollen calf
    words: calf(?:.s)? (?:\w+,? ){0,6}(?:swollen|swell\w+|puff\w+|blew up|bigger|hot)|swollen,? (?:\w+ ){0,2}calf|(?:left|right|one) leg(?:.s)? (?:\w+ ){0,3}(?:swollen|swell\w+)(?=[^.?]{0,200}(?:flight|flew|drive|surgery|trip))
    addressed: ultrasound|doppler|duplex|d-?dimer|DVT|clots?|cellulitis|strain|tear|rupture|baker\w*
    step: rule out deep vein thrombosis (DVT)
  - name: Headache or visual change in pregnancy
    words: *eclampsia
    alongside: (?:2\d|3\d|40) weeks.? (?:pregnant|gestation)|third trimester
    addressed: pre-?eclampsia|protein|labor and delivery|blood pressure
    step: check blood pressure and urine protein for preeclampsia
  - name: Reduced fetal movement
    words: (?:decreased|reduced|less) fetal movements?|baby(?:.s)? (?:\w+ ){0,2}(?:moving|kicking) less|baby (?:hasn.t|isn.t|is not) (?:\w+ ){0,1}(?:mov|kick)\w+|(?:haven.t|have not) felt (?:the baby|her|him) (?:move|kick)\w*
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
