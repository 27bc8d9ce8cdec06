# How much each word counts when a diagnosis is matched. Model-labelled.

ignored: >-
  a an the of in on at to for and or with by from as is are was were be been has
  have had it its this that these those there your my his her their our you i we
  he she they so um uh very quite pretty really just some also now today got get
  due nos nec unspecified specified region site side sided type part patient
  called what which like okay

# They say how a condition is, and never name one.
qualifiers: >-
  acute chronic subacute mild moderate severe recurrent persistent intermittent
  right left bilateral unilateral controlled uncontrolled well stable new newly
  onset diagnosed early late exacerbation worsening improving improved primary
  secondary essential benign episode single simple uncomplicated known follow up
  management longstanding ongoing grade stage 1 2 3 4 5 first second third upper
  lower medial lateral anterior posterior proximal distal middle high low
  partial complete displaced nondisplaced closed open initial healing history
  other without not no related induced associated attack bad minor major small
  large old current general good normal long short positive negative status

# By themselves they are too vague to code.
vague: >-
  pain condition problem symptom infection injury
  fracture tear sprain strain mass lesion cyst swelling deficiency failure
  abnormal dysfunction reaction change difficulty loss test exam visit check
  care screening bleeding allergy drug level finding sign state use blood body
  inflammation pressure discharge weight health work concern issue counseling
  treatment therapy complication effect risk diet exercise

# As vague, and a name means the same with or without them.
fillers: disease disorder syndrome

# Parts of the body that share a side, and whose pain one diagnosis explains.
regions:
  - shoulder clavicle rotator acromioclavicular humerus biceps arm
  - elbow olecranon epicondylitis forearm cubital arm
  - wrist radius scaphoid carpal forearm hand quervain arm
  - hand finger thumb metacarpal palm
  - hip groin femur thigh trochanteric hamstring quadriceps
  - knee patella patellofemoral meniscus acl mcl lcl pcl iliotibial
  - leg shin calf tibia fibula thigh sciatica dvt
  - ankle malleolus achilles fibula heel foot
  - foot toe heel metatarsal plantar toenail
  - lumbar back spine lumbosacral sciatica lumbago dorsalgia
  - neck cervical cervicalgia
  - chest rib thorax
  - eye eyelid cornea retina conjunctivitis
  - ear eardrum otitis cerumen hearing otalgia
  - breast
  - lung lobe
  - kidney flank ureter
  - ovary pelvic
  - testis
  - axilla
  - abdomen
  - head
  - skin
  - heart
  - joint
  - muscle
