import { expect, test } from 'vitest';
import { charted } from '../../../test/support/labelledTalk';

test.each([
  'D Hold on, this is the hospital. Hello? Give him Lasix 40 IV, and can you get an x-ray. | > 1 plan Start Lasix 40 IV. | D Thanks. | P No problem.',
  "D I have to take this, it's the lab. Stop her digoxin. | > 1 plan Stop digoxin. | D Sorry about that.",
  "P Fine. | O My knee's been hurting. What should I take? | D Try naproxen 220, and see your own doctor. | > 1 plan Start naproxen 220.",
  'P Fine. | O Can you refill my Synthroid? | > 1 medication Takes Synthroid.',
  "O Our nanny is in the hospital. She's on Keppra now. | > 1 medication Takes Keppra.",
  'P I pick up the insulin for my neighbor. | > 1 medication Takes insulin.',
  "D What's this warfarin on the list? | P That's my husband's. | > 2 medication Takes warfarin.",
  'P This guy at work has leukemia. | > 1 history History of leukemia.',
  "P Fine. | O I'm 52 myself. | > 1 story 52-year-old.",
  'P I about had a heart attack opening that bill. | > 1 history History of heart attack.',
  "P My boss has cirrhosis. | > 1 social Covers shifts owing to a boss's cirrhosis. @0.3",
  "P Fine. | O While I've got you, my prostate's enlarged. | > 1 story Prostate enlarged.",
  'P I wanted to die of embarrassment.',
  'O Dictation app, this is for the chart. She has dementia. | > 1 history History of dementia.',
])('nothing is charted from: %s', (script) => {
  expect(charted(script)).toEqual([]);
});

test.each([
  'D Hang on. Hello? Can you hear me? Start Keflex 500 mg twice daily. | > 1 plan Start Keflex 500 mg twice daily. | D Thanks.',
  'O I have asthma. Could he have it too? | D Start albuterol 2 puffs as needed. | > 1 plan Start albuterol 2 puffs as needed.',
  'O I have a cold myself. | D See your own doctor for that. Start amoxicillin 5 mL twice daily. | > 1 plan Start amoxicillin 5 mL twice daily.',
  'P Diabetes, like my mother. | > 1 family Mother: diabetes. | > 1 history History of diabetes.',
  'P Mom had gout and so do I. | > 1 family Mother: gout. | P Allopurinol every day. | > 1 medication Takes allopurinol daily.',
  'P Just metformin. | > 1 medication Takes metformin. | D And who is this? | P My daughter.',
  'P It burns. | O Sorry, doctor, Ms. Lee is vomiting. | D Give her Zofran. | O Will do. | D Vaseline twice a day. | > 1 plan Start Vaseline twice daily.',
  'O I have a cough myself. | D See your own doctor. Get a chest x-ray today. | > 1 plan Order chest x-ray.',
  "P I took my friend's oxycodone. | > 1 story Took a friend's oxycodone. @0.4",
  'P One correction to my chart, I take warfarin now. | > 1 medication Takes warfarin.',
  "P I'm worried this is going to give me a stroke. | > 1 story Worried about a stroke.",
  'P I want to die from the embarrassment, I really do. | > 1 story Wants to die from embarrassment.',
  'P Asthma, and my dad has diabetes. | > 1 family Father: diabetes. | > 1 history History of asthma.',
  'O I have Motrin at home, can we use that? | D Yes, Motrin 5 mL every six hours. | > 1 plan Take Motrin 5 mL every six hours.',
  'O I get worried about the chest pain. | D Please call your cardiologist today. | > 1 plan Call cardiologist today.',
  'D Let me just grab this. Start Keflex 500 mg twice daily. | > 1 plan Start Keflex 500 mg twice daily.',
  "D One moment. Hello, this is Dr. Patel. I'm calling with your results. Start metformin 500 mg daily. | > 1 plan Start metformin 500 mg daily. | D Bye.",
  'P Cut out anything with gluten, they said. I have celiac disease. | > 1 history History of celiac disease.',
  'P I was scared to death, I took all the pills to end it. | > 1 story Suicide attempt with pills.',
  "P I'm scared to death, penicillin closes my throat. | > 1 allergy Allergic to penicillin.",
  'P My friend has HIV and we had sex. | > 1 social Had sex with a friend who has HIV. @0.4',
  "P I'm a woman who has lupus. | > 1 history History of lupus.",
  "P I've been taking amoxicillin that was my son's. | > 1 medication Takes amoxicillin.",
  "P They started Eliquis last month. | > 1 medication Takes Eliquis. | D Whose idea was that? | P My daughter's.",
  'P Stress, from work. Migraines every week. | > 1 history History of migraines.',
  "O Our nanny is off this week. She's on amoxicillin still. | > 1 medication Takes amoxicillin.",
  "P My brother's kid has epilepsy. | > 1 family Nephew: epilepsy.",
  "P my mom's fine dad has gout | > 1 family Father: gout.",
])("the patient's own fact stays in: %s", (script) => {
  expect(charted(script)).toContain(
    script.match(/(?<=> \d \w+ )[^|@]+\./g)?.at(-1),
  );
});

test.each([
  [
    "P It's the stroke. | > 1 history History of stroke. | D That was who? | P Oh, Mama.",
    'Mother: stroke.',
  ],
  [
    "P My dad's sister had lupus. | > 1 family Sister: lupus.",
    'Paternal aunt: lupus.',
  ],
  [
    "O I'm his mother. | D Family history? | O My father had gout. | > 1 family Father: gout.",
    'Maternal grandfather: gout.',
  ],
  [
    "O I'm her daughter. Her mother had gout. | > 1 family Mother: gout.",
    'Mother: gout.',
  ],
  [
    "P My husband's mother had lupus. | > 1 family Mother: lupus.",
    '? Mother: lupus.',
  ],
])("kinship is the patient's: %s", (script, expected) => {
  expect(charted(script)).toEqual([expected]);
});

test("care told in one breath with a relative's illness is not the patient's", () => {
  expect(
    charted(
      'P Lupus, since college. | > 1 family Sister: lupus. | P Plaquenil twice a day. | > 1 medication Takes Plaquenil twice daily. | D This is the sister you wrote about. | P Yes, I take nothing. | > 1 medication Takes no medications.',
    ),
  ).toEqual(['Sister: lupus.', 'Takes no medications.']);
});
