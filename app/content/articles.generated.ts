// Generated from articles/*.md by `npm run generate:library`. Do not edit.
import type { Article } from '@/domain/learn/article';

import type { SourceId } from './sources';

export type ArticleId =
  | "what-your-liver-does"
  | "fatty-liver"
  | "liver-scarring"
  | "blood-pressure-and-glucose"
  | "liver-blood-tests"
  | "fib-4"
  | "apri"
  | "liver-scans"
  | "bmi-and-weight"
  | "eating-well"
  | "losing-weight"
  | "food-labels"
  | "coffee-and-drinks"
  | "how-much-activity"
  | "getting-started-with-activity"
  | "alcohol-and-your-liver"
  | "alcohol-units"
  | "cutting-down-safely"
  | "hepatitis-tests-and-vaccines"
  | "hepatitis-a"
  | "hepatitis-b"
  | "hepatitis-c"
  | "hepatitis-d"
  | "hepatitis-e"
  | "painkillers"
  | "supplements"
  | "living-with-cirrhosis"
  | "eating-with-cirrhosis"
  | "fluid-build-up";

export const ARTICLES_BY_ID: Record<ArticleId, Article<ArticleId, SourceId>> = {
  "what-your-liver-does": {
    "id": "what-your-liver-does",
    "title": "What your liver does",
    "summary": "Its main jobs, what harms it and how it heals",
    "category": "basics",
    "order": 1,
    "codes": [
      "K76.0",
      "R94.5"
    ],
    "keywords": [
      "symptoms",
      "detox",
      "cleanse",
      "function",
      "die",
      "dying",
      "scared",
      "frightened"
    ],
    "keyPoints": [
      "Your liver handles food, medicines and waste, and helps your blood to clot.",
      "Early liver disease often has no symptoms.",
      "The liver is good at healing once the cause of harm is removed."
    ],
    "help": {
      "emergency": "You vomit blood, have black, tar-like poo, or become confused or very drowsy.",
      "sameDay": "Your skin or the whites of your eyes turn yellow, or your tummy swells.",
      "routine": "You feel tired, itchy or off your food and it is not getting better, or you think you may be at risk."
    },
    "sources": [
      "nhsAlcoholLiver",
      "bltBloodTests",
      "nhsLothianCirrhosis"
    ],
    "reviewedOn": null,
    "bodyMarkdown": "Your liver sits in the upper right of your tummy, tucked under your ribs. Most of the time you will not know it is there.\n\n## Its main jobs\n\nBlood from your gut passes through the liver before it reaches the rest of your body. The liver then:\n\n- turns food into energy, and stores some for later\n- helps to keep your blood sugar and cholesterol steady\n- breaks down alcohol, medicines and waste\n- makes bile, a fluid that helps you digest fat\n- makes proteins, including those that help your blood to clot\n- helps you fight infection\n\n## What can harm it\n\nMost liver disease has one of three causes: alcohol, a build-up of fat, or a hepatitis virus. Some people have more than one, and together they do more harm.\n\nLess often, the cause is a medicine or supplement, a condition that runs in the family, or the immune system attacking the liver by mistake.\n\n## Why you may feel fine\n\nThe liver has a lot of spare capacity. It can carry on working even when part of it is damaged. That is why many people first hear about a liver problem after a blood test or scan for something else.\n\nFeeling well does not prove that your liver is healthy. But a problem found before you have symptoms is one that you have time to act on.\n\n## How it heals\n\nThe liver can grow new cells. When the cause of harm is taken away, fat and inflammation often clear, and early scarring can improve. Severe scarring is usually permanent, but you can still help to stop it getting worse.\n\n## Looking after it\n\nYou do not need a detox or a special product. The things that help are ordinary ones:\n\n- drink little or no alcohol\n- keep active, and aim for a healthy weight\n- follow the dose on the label of any medicine\n- ask about hepatitis tests and vaccines"
  },
  "fatty-liver": {
    "id": "fatty-liver",
    "title": "Fatty liver",
    "summary": "A common condition that often improves",
    "category": "basics",
    "order": 2,
    "codes": [
      "K76.0",
      "E66.9"
    ],
    "keywords": [
      "MASLD",
      "NAFLD",
      "NASH",
      "MASH",
      "steatosis",
      "reverse"
    ],
    "keyPoints": [
      "Most people with fatty liver never develop serious liver damage.",
      "Scarring matters more than the amount of fat, so ask for it to be checked.",
      "If you are overweight, losing 5% of your weight can reduce liver fat."
    ],
    "help": {
      "sameDay": "Your skin or the whites of your eyes turn yellow, or your tummy swells.",
      "routine": "You have fatty liver and have not been checked for scarring, or you have pain under your right ribs that keeps coming back."
    },
    "sources": [
      "bltFattyLiver",
      "nhsLothianFattyLiver",
      "agaLifestyle",
      "aasldFattyLiver"
    ],
    "reviewedOn": null,
    "bodyMarkdown": "Fatty liver means that extra fat is stored in your liver cells. It is common, and it usually causes no symptoms. It is often found by chance on a scan.\n\nYour notes may call it MASLD, or use the older name NAFLD. Both mean fatty liver that is not mainly caused by alcohol.\n\n## Who gets it\n\nIt is more likely if you:\n\n- are overweight, especially around your waist\n- have type 2 diabetes\n- have high blood pressure\n- have high cholesterol or other blood fats\n\nSlim people can get it too. Having it does not mean that you have done something wrong.\n\n## How it can change\n\nDoctors describe four stages. Most people stay at the first.\n\n1. **Fat alone.** The liver holds extra fat but is not damaged.\n2. **Inflammation.** The liver is irritated and swollen. This is called MASH or NASH.\n3. **Fibrosis.** Scar tissue forms, but the liver still works.\n4. **Cirrhosis.** The scarring is severe and can stop the liver working properly.\n\nWhen it does get worse, this usually takes years.\n\n## What happens next\n\nYour doctor will want to know whether there is any scarring. The first check is often a score called FIB-4, which comes from a routine blood test. If the score is not low, you may be offered a scan or another blood test.\n\nThey may also look for other causes, such as hepatitis B and C, and ask how much you drink.\n\n## What helps\n\nIf you are overweight, losing weight is the main treatment. Losing 5% of your weight can reduce the fat. Losing 7% can calm inflammation, and 10% can halt or improve scarring.\n\nIt also helps to move more, swap sugary drinks for water and drink less alcohol, or none. If you drink heavily, get medical advice before you stop.\n\nKeep taking any medicines for diabetes, blood pressure or cholesterol. They protect your heart too."
  },
  "liver-scarring": {
    "id": "liver-scarring",
    "title": "Liver scarring (fibrosis)",
    "summary": "What the stages mean and what can improve",
    "category": "basics",
    "order": 3,
    "codes": [
      "K74.0",
      "K74.6",
      "K76.0"
    ],
    "keywords": [
      "F0",
      "F1",
      "F2",
      "F3",
      "F4",
      "reverse"
    ],
    "keyPoints": [
      "Fibrosis is scar tissue. It is not cancer, and it is not the same as cirrhosis.",
      "It usually builds up slowly, over years.",
      "Treating the cause can stop it, and early scarring can improve."
    ],
    "help": {
      "emergency": "You vomit blood, have black, tar-like poo, or become confused or very drowsy.",
      "sameDay": "Your skin or the whites of your eyes turn yellow, or your tummy swells.",
      "routine": "A score or scan suggests scarring and nobody has talked you through it."
    },
    "sources": [
      "bltFattyLiver",
      "aasldFattyLiver",
      "agaLifestyle"
    ],
    "reviewedOn": null,
    "bodyMarkdown": "When your liver is injured, it repairs itself. If the injury goes on for a long time, the repairs leave scar tissue behind. Doctors call this fibrosis.\n\nYou cannot feel it. A liver with some scarring usually still does all its jobs.\n\n## What causes it\n\nAnything that keeps the liver inflamed can scar it. The usual causes are fatty liver, alcohol, and long-term hepatitis B or C. Finding your cause matters, because that is what gets treated.\n\n## The stages\n\nYour letter or report may give a stage, written as an F and a number.\n\n- **F0** means no scarring.\n- **F1** means mild scarring.\n- **F2** means moderate scarring. Doctors may call this significant fibrosis.\n- **F3** means a lot of scarring. Doctors call this advanced fibrosis.\n- **F4** means cirrhosis.\n\nMoving from one stage to the next is not certain. Many people stay at the same stage, and some go back to an earlier one.\n\n## How it is checked\n\nDoctors usually start with a score from a blood test, such as FIB-4. A score gives a chance of scarring. It cannot tell you your stage.\n\nIf the score is not low, the next step is often a painless scan that measures how stiff your liver is. A few people need a biopsy, where a tiny piece of liver is taken with a needle.\n\n## What you can do\n\nThe aim is to remove whatever is harming your liver, so that it has a chance to heal.\n\n- With fatty liver and extra weight, losing 10% of your weight can halt or improve scarring.\n- With hepatitis B or C, medicines can control or cure the infection.\n- At stage F2 or above, the advice is not to drink alcohol at all. If you drink heavily, get medical advice before you stop.\n\nGo to your check-ups even when you feel well. They are the only way to see whether things are changing."
  },
  "blood-pressure-and-glucose": {
    "id": "blood-pressure-and-glucose",
    "title": "Blood pressure, glucose and your liver",
    "summary": "Why these readings matter, and when to act",
    "category": "basics",
    "order": 4,
    "codes": [
      "K76.0",
      "E66.9"
    ],
    "keywords": [
      "diabetes",
      "sugar",
      "hypertension",
      "hypo",
      "heart",
      "cholesterol"
    ],
    "keyPoints": [
      "Fatty liver, high blood pressure and type 2 diabetes often go together.",
      "A pattern of readings tells your doctor more than a single one.",
      "Very high blood pressure and low glucose need action straight away."
    ],
    "help": {
      "emergency": "Your blood pressure is very high and you have chest or back pain, breathlessness, numbness, weakness, or changes to your sight or speech. Or your glucose is low and does not come up, or you are confused or need help to treat it.",
      "sameDay": "Your blood pressure is still very high when you measure again, or your glucose is high and you feel unwell. Call straight away.",
      "routine": "Your readings are often flagged."
    },
    "sources": [
      "nhsLothianFattyLiver",
      "aasldFattyLiver",
      "ahaBloodPressure",
      "adaLowGlucose",
      "hseHighGlucose"
    ],
    "reviewedOn": null,
    "bodyMarkdown": "Your liver helps to control the sugar and fats in your blood. So fatty liver often comes with type 2 diabetes, high blood pressure or high cholesterol. Looking after these protects your heart as well as your liver.\n\n## Blood pressure\n\nSorrel flags a reading when the top number is 140 or more, or the bottom number is 90 or more. One reading does not mean that you have high blood pressure. Worry, pain and rushing about can all push it up.\n\nFor a fair reading, sit quietly first, with your back supported and your feet on the floor. Rest your arm on a table and do not talk.\n\nIf the top number is 180 or more, or the bottom number is 120 or more, wait 2 minutes and measure again. If it is still that high, contact a clinician straight away.\n\n## High glucose\n\nGlucose is the sugar in your blood. It rises after meals, during illness and with some medicines. Sorrel flags a reading above 11.1 mmol/L. Your own targets may differ, so follow your care plan if you have one.\n\n**Get emergency care** if your glucose is high and you also have vomiting, tummy pain, fast breathing or drowsiness.\n\nIf you have type 2 diabetes or prediabetes as well as fatty liver, guidelines suggest a FIB-4 check for scarring every 1 to 2 years.\n\n## Low glucose\n\nBelow 3.9 mmol/L (70 mg/dL) is low. You may feel shaky, sweaty or hungry. Below 3.0 mmol/L (54 mg/dL) is serious. Treat either at once.\n\n1. Have 15 to 20 g of fast-acting sugar, such as glucose tablets or fruit juice.\n2. Check again after 15 minutes.\n3. If it is still low, have the same amount again.\n\n## What helps all three\n\nRegular activity, less alcohol and losing any extra weight are good for your blood pressure, glucose and liver together. Do not stop a prescribed medicine because you are worried about your liver. Ask your doctor first."
  },
  "liver-blood-tests": {
    "id": "liver-blood-tests",
    "title": "Your liver blood test",
    "summary": "What ALT, AST and the other results mean",
    "category": "tests",
    "order": 1,
    "codes": [
      "R94.5",
      "K76.0"
    ],
    "keywords": [
      "ALT",
      "AST",
      "cancer",
      "worried",
      "LFT",
      "liver function tests",
      "SGPT",
      "SGOT",
      "abnormal",
      "high",
      "enzymes",
      "gamma GT"
    ],
    "keyPoints": [
      "One result outside the normal range is not a diagnosis.",
      "Ranges differ between labs, so use the ones on your report.",
      "Your doctor looks at the pattern, and at how it changes over time."
    ],
    "help": {
      "emergency": "You have taken too much paracetamol, vomit blood, have black, tar-like poo, or become confused or very drowsy.",
      "sameDay": "Your skin or eyes turn yellow, or your ALT or AST is above 400 U/L. That is the level at which Sorrel suggests prompt advice.",
      "routine": "Any result is outside the range and nobody has explained it."
    },
    "sources": [
      "bltBloodTests",
      "bsgBloodTests",
      "nhsLothianCirrhosis"
    ],
    "reviewedOn": null,
    "bodyMarkdown": "It is natural to worry when a result is marked high or low. Liver results are often a little out of range, and many of the causes are mild or treatable. The test shows that something needs a closer look. It rarely shows what that is.\n\n## What each result means\n\n- **ALT** is an enzyme inside liver cells. It leaks into the blood when they are irritated or damaged. Some reports call it SGPT.\n- **AST** is similar, but is also found in muscle, so a muscle injury can raise it. Some reports call it SGOT.\n- **ALP** can rise when bile is not draining well. It also comes from bone.\n- **GGT** can rise with alcohol, fatty liver or a bile problem.\n- **Bilirubin** is a yellow waste product from old red blood cells. A high level causes jaundice.\n- **Albumin** is a protein that your liver makes. A low level can mean that the liver is struggling, but has other causes too.\n- **Platelets** help your blood to clot. They are part of a full blood count, and can fall when the liver is badly scarred.\n\n## Why a result may be raised\n\nCommon reasons are fatty liver, alcohol, a recent infection, and medicines or supplements. Hepatitis B and C are less common, but important to rule out.\n\nThe size of the rise does not tell you how much scarring there is. It is also possible to have liver disease with normal results.\n\n## What usually happens next\n\nYour doctor may repeat the test, check for hepatitis or arrange an ultrasound scan. They may work out a score for scarring, such as FIB-4.\n\nBefore your appointment, write down every medicine and supplement that you take, and how much you drink in a usual week. Do not stop a prescribed medicine unless you are told to.\n\n## Questions to ask\n\n- What is the most likely cause?\n- Do I need a check for scarring?\n- When should I have the test again?"
  },
  "fib-4": {
    "id": "fib-4",
    "title": "Your FIB-4 score",
    "summary": "How to read your result, and what comes next",
    "category": "tests",
    "order": 2,
    "codes": [
      "K74.0",
      "R94.5",
      "K76.0"
    ],
    "keywords": [
      "fibrosis",
      "calculator",
      "result"
    ],
    "keyPoints": [
      "FIB-4 estimates the chance of advanced scarring. It is not a diagnosis.",
      "Indeterminate means that the score cannot tell, so another test is needed.",
      "The score is unreliable if you are under 35."
    ],
    "help": {
      "sameDay": "Your skin or the whites of your eyes turn yellow, your tummy swells, or your AST or ALT is above 400 U/L.",
      "routine": "Your score is indeterminate or high, or it is low but you have symptoms."
    },
    "sources": [
      "shahFib4",
      "mcphersonFib4",
      "aasldFattyLiver"
    ],
    "reviewedOn": null,
    "bodyMarkdown": "FIB-4 is a first check for advanced liver scarring. It uses your age and three results from a routine blood test: AST, ALT and platelets. Doctors use it to decide who needs more tests.\n\n## Low: below 1.30\n\nAdvanced scarring is unlikely. In a study of people with fatty liver, 9 in 10 of those with a low score did not have it.\n\nA low score does not rule out fat or milder scarring, and it never overrides a scan or a diagnosis. Ask when to repeat it. With type 2 diabetes or prediabetes, guidelines suggest every 1 to 2 years.\n\n## Indeterminate: 1.30 to 2.67\n\nThe score cannot tell either way. It does not mean that you have moderate scarring. The usual next step is a scan that measures liver stiffness, or a blood test called ELF.\n\n## High: above 2.67\n\nAdvanced scarring is more likely, and guidelines advise seeing a liver specialist. In the same study, 8 in 10 people with a high score had advanced scarring and 2 in 10 did not. Everyone in that study had fatty liver, so your own chance may be different.\n\nA high score alone is not an emergency. Book a visit with your doctor soon, and take your results with you.\n\n## Age makes a difference\n\nThe score goes up as you get older, even if your liver has not changed. If you are over 65, a score below 2.0 counts as low. Sorrel adjusts for this.\n\nUnder 35, the score often misses scarring, so do not rely on it.\n\n## Getting a fair result\n\nTake all three values from the same blood test, and use your age on that day. Check that the units match your report, especially for platelets.\n\nAnything else that changes your AST, ALT or platelets will change the score too. It is unreliable during a sudden illness, so tell your doctor if you were unwell on the day, or have a blood condition."
  },
  "apri": {
    "id": "apri",
    "title": "Your APRI score",
    "summary": "A scarring check used in hepatitis B and C",
    "category": "tests",
    "order": 3,
    "codes": [
      "K74.0",
      "B18.1",
      "B18.2"
    ],
    "keywords": [
      "fibrosis",
      "calculator",
      "result"
    ],
    "keyPoints": [
      "APRI estimates the chance of scarring from your AST and platelets.",
      "It is used mainly for people with hepatitis B or C.",
      "With hepatitis B, any score above 0.5 needs a doctor’s review."
    ],
    "help": {
      "sameDay": "Your skin or the whites of your eyes turn yellow, your tummy swells, or your AST is above 400 U/L.",
      "routine": "Your score is indeterminate or high, or you have hepatitis B or C and no follow-up booked."
    },
    "sources": [
      "apriCutoffs",
      "whoHepatitisBGuidelines"
    ],
    "reviewedOn": null,
    "bodyMarkdown": "APRI is short for AST to platelet ratio index. It is a simple way to estimate the chance of liver scarring without a scan.\n\nIt works because two things tend to happen as a liver scars. An enzyme called AST goes up, and your platelet count goes down. Either change makes the score higher.\n\n## What you need\n\nYou need your AST and platelet count from the same blood test. You also need your lab’s upper limit for AST. This is the top of the normal range, printed beside your result.\n\nSorrel starts with a limit of 40. If your report shows a different number, use that, because it changes your score.\n\n## What the result means\n\nThese bands come from studies of people with hepatitis C.\n\n- **Below 0.5 is low.** Significant scarring is less likely.\n- **From 0.5 to 1.5 is indeterminate.** The score cannot tell, and another test can give a clearer answer.\n- **Above 1.5 is high.** Significant scarring is more likely, and your doctor will want to check.\n\nNone of these is a diagnosis or a stage.\n\n## If you have hepatitis B\n\nThe World Health Organization uses lower levels for hepatitis B. A score above 0.5 suggests significant scarring, and can be a reason to start treatment. A score above 1.0 suggests that there may be cirrhosis.\n\nSo show your doctor any score above 0.5, even when Sorrel calls it indeterminate.\n\n## What it can miss\n\nSome people with scarring have a low score. Others have a high score for a different reason, such as a muscle injury that raises AST, or a blood condition that lowers platelets.\n\nAPRI and FIB-4 can disagree, because FIB-4 also uses your age and ALT. Neither is the final word. Take both to your doctor, who may suggest a liver stiffness scan.\n\nA low score is never a reason to put off treatment for hepatitis."
  },
  "liver-scans": {
    "id": "liver-scans",
    "title": "Liver scans and what to expect",
    "summary": "Ultrasound, FibroScan and biopsy explained",
    "category": "tests",
    "order": 4,
    "codes": [
      "K74.0",
      "R94.5"
    ],
    "keywords": [
      "elastography",
      "kPa",
      "ELF",
      "sonogram"
    ],
    "keyPoints": [
      "An ultrasound shows how your liver looks. A stiffness scan estimates scarring.",
      "Neither scan should hurt, and you can go home straight afterwards.",
      "Your doctor reads the result together with your blood tests."
    ],
    "help": {
      "emergency": "After a biopsy, you have severe pain, bleeding or shortness of breath, or you feel faint.",
      "routine": "You have had a scan and have not been told the result, or you do not understand it."
    },
    "sources": [
      "guysFibroscan",
      "aasldFattyLiver",
      "nhsLothianFattyLiver"
    ],
    "reviewedOn": null,
    "bodyMarkdown": "Being sent for a scan does not mean that your doctor expects bad news. It is the usual next step when a blood test leaves a question open.\n\n## Ultrasound\n\nAn ultrasound uses sound waves to make a picture of your liver. Someone puts gel on your tummy and moves a small device over your skin.\n\nIt can show fat, gallstones, lumps or fluid. A report that says your liver looks bright usually means that it holds extra fat. Ultrasound is not good at finding early scarring, so a normal picture does not rule that out.\n\n## Liver stiffness scan\n\nA scarred liver is stiffer than a healthy one. This scan measures that stiffness. You may hear it called elastography, or by the brand name FibroScan.\n\nYou lie on your back with your right arm above your head. A probe rests between your ribs and sends out small pulses, which feel like light taps. It usually takes 5 to 10 minutes.\n\nYou may be asked not to eat for a few hours beforehand. Follow the instructions in your appointment letter, and wear a top that lifts easily.\n\n## Reading the number\n\nStiffness is measured in kilopascals, written as kPa. In people with fatty liver:\n\n- **below 8 kPa**, advanced scarring is unlikely\n- **from 8 to 12 kPa**, the result is uncertain\n- **above 12 kPa**, advanced scarring is likely\n\nOther liver conditions use different levels. Inflammation can also make the liver stiffer for a while, so your doctor may repeat the scan.\n\n## Other tests\n\nThe ELF test is a blood test for signs of scarring. Some clinics use it in place of a stiffness scan.\n\nIn a biopsy, a doctor numbs your skin and takes a tiny piece of liver with a needle. Most people do not need one. It has a small risk of bleeding, so it is kept for when other tests leave doubt."
  },
  "bmi-and-weight": {
    "id": "bmi-and-weight",
    "title": "BMI and changes in your weight",
    "summary": "What the number shows and what it misses",
    "category": "tests",
    "order": 5,
    "codes": [
      "E66.9",
      "K76.0"
    ],
    "keywords": [
      "obesity",
      "waist",
      "gain",
      "underweight"
    ],
    "keyPoints": [
      "BMI is a rough guide. It cannot tell fat from muscle or fluid.",
      "For Asian and Black adults, health risks start at a lower BMI.",
      "Tell your doctor about any quick change that you did not plan."
    ],
    "help": {
      "sameDay": "Your tummy is newly swollen, or you have cirrhosis and gain 2.3 kg (about 5 lb) or more within a week.",
      "routine": "You are losing weight without trying, or you would like help to reach a healthy weight."
    },
    "sources": [
      "niceBmi",
      "agaLifestyle",
      "cirrhosisCare"
    ],
    "reviewedOn": null,
    "bodyMarkdown": "Body mass index, or BMI, compares your weight with your height. Doctors use it as a quick guide, because extra weight makes fatty liver more likely.\n\n## The ranges\n\nFor most adults:\n\n- **below 18.5** is underweight\n- **18.5 to under 25** is a healthy weight\n- **25 to under 30** is overweight\n- **30 or more** is in the obesity range\n\nIf you are from an Asian or Black background, the risk of conditions such as type 2 diabetes starts at a lower weight. It is raised from a BMI of 23, and high from 27.5.\n\n## What BMI misses\n\nBMI does not know what your weight is made of. A muscular person can have a high BMI and little fat. It does not apply in pregnancy, or when your body is holding extra fluid.\n\nIt also says nothing about where fat is stored. Fat around your waist is most closely linked to fatty liver, and you can have it with a healthy BMI.\n\n## Weighing yourself\n\nYour weight moves up and down from day to day, mostly because of water. To see the real trend, use the same scales at the same time of day, in similar clothes. First thing in the morning, after using the toilet, works well.\n\nIf weighing yourself makes you anxious, or you have had an eating disorder, ask your doctor whether you need to do it at all.\n\n## When your weight changes quickly\n\nSorrel flags a gain or loss of more than 5% within 30 days. For someone who weighs 80 kg, that is more than 4 kg. A flag is a reason to talk to your doctor. It does not tell you the cause.\n\nA quick gain can be fluid, especially if you have cirrhosis or your ankles or tummy are swollen. An unplanned loss can mean that you are losing muscle or that another illness needs checking."
  },
  "eating-well": {
    "id": "eating-well",
    "title": "Eating well for your liver",
    "summary": "A Mediterranean way of eating, in any cuisine",
    "category": "nutrition",
    "order": 1,
    "codes": [
      "Z71.3",
      "K76.0"
    ],
    "keywords": [
      "diet",
      "food",
      "meals",
      "avoid",
      "fruit"
    ],
    "keyPoints": [
      "Build meals around vegetables, beans, wholegrains and fish.",
      "Have fewer sugary drinks, and less fatty and processed meat.",
      "If you have cirrhosis, your needs are different. Ask your liver team."
    ],
    "help": {
      "routine": "You are losing weight without trying, have little appetite, or have another condition that limits what you can eat."
    },
    "sources": [
      "agaLifestyle",
      "mississippiVibrio",
      "niddkCirrhosisDiet"
    ],
    "reviewedOn": null,
    "bodyMarkdown": "No single food will heal your liver, and one treat will not harm it. What counts is how you eat on most days.\n\nFor fatty liver, guidelines recommend a Mediterranean pattern. That means mostly plants, with little added sugar or saturated fat. You do not have to cook Italian or Greek food. Dal with vegetables, a bean stew or a tofu stir-fry fits just as well.\n\n## Have more of these\n\n- Vegetables and whole fruit. Frozen and tinned count too.\n- Beans, lentils and chickpeas.\n- Wholegrains, such as oats, brown rice and wholemeal bread.\n- Fish, including oily fish such as sardines or salmon.\n- Unsalted nuts and seeds.\n- Olive or rapeseed oil, in place of butter or ghee.\n\n## Have less of these\n\n- Sugary drinks, sweets, cakes and biscuits.\n- Sausages, bacon and fatty red meat.\n- Deep-fried food, pastries and takeaways.\n- Alcohol.\n\nAdded sugar matters because your liver can turn it into fat. Whole fruit is different. It comes with fibre, and fills you up before you have had much sugar.\n\n## A simple way to fill your plate\n\nStart with the vegetables, and let them take up the most room. Add some protein, such as fish, chicken, eggs or beans. Then add a wholegrain or another starchy food.\n\n## Start with one swap\n\nBig changes are hard to keep up. Pick one thing that you eat or drink most days, and change only that. You might have porridge instead of a pastry, or replace some of the mince in a sauce with lentils. When it feels normal, pick another.\n\nHealthy food need not cost more. Oats, dried lentils, tinned fish and frozen vegetables are cheap and keep well.\n\n## One food to avoid\n\nIf you have liver disease, do not eat raw oysters or other raw shellfish. They can carry bacteria that cause a life-threatening infection. Make sure that shellfish is thoroughly cooked."
  },
  "losing-weight": {
    "id": "losing-weight",
    "title": "Losing weight to help your liver",
    "summary": "How much makes a difference",
    "category": "nutrition",
    "order": 2,
    "codes": [
      "E66.9",
      "K76.0",
      "Z71.3"
    ],
    "keywords": [
      "diet",
      "calories",
      "slimming",
      "fasting",
      "weight loss"
    ],
    "keyPoints": [
      "Losing 5% of your weight can reduce liver fat, and 10% can improve scarring.",
      "Choose steady changes that you can keep up, not a crash diet.",
      "With cirrhosis, only try to lose weight with your liver team’s help."
    ],
    "help": {
      "emergency": "You have sudden, severe tummy pain.",
      "sameDay": "Your skin or eyes turn yellow.",
      "routine": "You take diabetes medicine and plan to eat less, or you would like support to lose weight."
    },
    "sources": [
      "agaLifestyle",
      "supplementReview"
    ],
    "reviewedOn": null,
    "bodyMarkdown": "If you have fatty liver and are overweight, losing some weight is one of the best things that you can do. You do not have to reach an ideal weight. Your liver starts to benefit long before that.\n\n## How much helps\n\nThe benefit grows with the share of your weight that you lose.\n\n- **5%** can reduce the fat in your liver.\n- **7%** can clear inflammation.\n- **10%** can halt or improve scarring.\n\nIf you weigh 90 kg, 5% is 4.5 kg, or about 10 lb. That makes a good first goal. Take your time, as Sorrel flags a loss of more than 5% within 30 days.\n\nIf you have fatty liver but are not overweight, a smaller loss of 3 to 5% may help. Check with your doctor first.\n\n## How to go about it\n\nGuidelines suggest eating 500 to 1,000 fewer calories a day. You do not have to count them. Many people get there with a few regular changes:\n\n- swap sugary drinks and juice for water, tea or coffee\n- drink less alcohol, which is high in calories\n- serve a little less, and fill the gap with vegetables\n- plan your snacks, and keep tempting ones out of sight\n- include some protein at each meal, to stay full for longer\n\nKeep active too. It helps you hold on to muscle and keep the weight off.\n\n## Go steadily\n\nAvoid crash diets and slimming pills bought without a prescription. Some weight-loss supplements have caused liver damage.\n\nExpect weeks when nothing changes, and some when your weight goes up. That is normal, and you have not failed. Look at the trend over months.\n\n## Getting support\n\nYour doctor can refer you to a dietitian or a weight management service. Prescription medicines or surgery are options for some people.\n\nGet advice before you start if you have cirrhosis, are pregnant or have had an eating disorder. If you take medicine for diabetes, your dose may need to change as you eat less."
  },
  "food-labels": {
    "id": "food-labels",
    "title": "Reading food labels",
    "summary": "Spot sugar, salt and saturated fat at a glance",
    "category": "nutrition",
    "order": 3,
    "codes": [
      "Z71.3",
      "E66.9"
    ],
    "keywords": [
      "shopping",
      "traffic light",
      "diet"
    ],
    "keyPoints": [
      "Use the figures per 100 g to compare one food with another.",
      "Look at sugars, saturated fat and salt first.",
      "The portion on the pack may be smaller than the one you eat."
    ],
    "help": {
      "routine": "You have been told to limit salt and find it hard to eat enough. Ask to see a dietitian."
    },
    "sources": [
      "nhsFoodLabels",
      "agaLifestyle",
      "safefoodSalt"
    ],
    "reviewedOn": null,
    "bodyMarkdown": "Two foods that look alike can be very different inside. You do not need to read every label. Check the things that you buy most often, find a better version once, and keep buying it.\n\n## Start with the colours\n\nMany packs in the UK have red, amber and green on the front. Red means high, amber means medium and green means low. A food with mostly green and amber is the better everyday choice.\n\nIf there are no colours, find the column headed per 100 g. These levels are for food. Drinks have their own.\n\n## Sugars\n\n- **Low** is 5 g or less.\n- **High** is more than 22.5 g.\n\nThis figure includes the natural sugar in fruit and milk. To spot added sugar, read the ingredients. Syrup, honey, glucose, fructose and fruit juice concentrate all count. The nearer they are to the start of the list, the more there is.\n\n## Saturated fat\n\n- **Low** is 1.5 g or less.\n- **High** is more than 5 g.\n\nThe label may call it saturates. It tells you more than total fat does. Nuts and oily fish are high in fat, but most of it is the healthier, unsaturated kind.\n\n## Salt\n\n- **Low** is 0.3 g or less.\n- **High** is more than 1.5 g.\n\nSome labels give sodium instead. Multiply it by 2.5 to get the salt. So 0.4 g of sodium, or 400 mg, is 1 g of salt.\n\nBread, soup, sauces and cheese can hold a lot without tasting salty. This matters most if you have high blood pressure, or fluid build-up from cirrhosis.\n\n## Look past the claims\n\nA low-fat yoghurt can be high in sugar. Reduced salt only means less than the usual version, which may still be a lot. Words such as natural tell you very little, so turn the pack over and check the numbers."
  },
  "coffee-and-drinks": {
    "id": "coffee-and-drinks",
    "title": "Coffee, water and other drinks",
    "summary": "What the evidence does and does not show",
    "category": "nutrition",
    "order": 4,
    "codes": [
      "Z71.3",
      "K76.0"
    ],
    "keywords": [
      "caffeine",
      "tea",
      "juice",
      "hydration",
      "soda"
    ],
    "keyPoints": [
      "People who drink coffee tend to have less liver disease, but it is not a treatment.",
      "Water is a good everyday drink, but extra water does not clean your liver.",
      "Cutting out sugary drinks is one of the simplest changes to make."
    ],
    "help": {
      "routine": "You have cirrhosis, or a heart or kidney condition, and are not sure how much to drink. Or you are thirsty all the time."
    },
    "sources": [
      "aasldFattyLiver",
      "coffeeCirrhosis",
      "coffeeCancer",
      "aasldAscites",
      "agaLifestyle"
    ],
    "reviewedOn": null,
    "bodyMarkdown": "What you drink can matter as much as what you eat. It is also often easier to change.\n\n## Coffee\n\nStudies have found that people who drink 3 or more cups of coffee a day tend to have less fatty liver and less scarring. Coffee drinkers also seem less likely to get cirrhosis or liver cancer.\n\nThese studies watched what people already did. They cannot prove that coffee was the reason, and the evidence on cancer is weak.\n\nSo if you enjoy coffee, there is usually no need to give it up for your liver. If you do not like it, you do not have to start. Coffee cannot undo the harm from alcohol or replace treatment.\n\nGo easy on sugar, syrup and cream. Ask your doctor how much is right for you if you are pregnant, or if caffeine affects your sleep, nerves or heartbeat.\n\n## Water\n\nThere is no special amount of water for liver health. Drinking extra does not flush out fat or toxins, with or without lemon. Water helps mainly because it takes the place of sugary drinks and alcohol.\n\nSome people with cirrhosis are given a daily fluid limit. If you have one, follow it, and remember that tea, coffee and soup count. You can hide the Water tile on the Today screen.\n\n## Sugary drinks\n\nFizzy drinks, squash and energy drinks can hold a lot of sugar, and they do not fill you up. Your liver can turn that sugar into fat. Fruit juice and smoothies are high in sugar too, so whole fruit is a better choice.\n\nTry sparkling water with mint or a slice of orange. If you take sugar in hot drinks, cut it down a little at a time.\n\n## Tea\n\nOrdinary black or green tea is fine for most people. Green tea extract, sold in capsules, is much stronger and has been linked to liver damage. Ask a pharmacist before trying any detox or slimming tea."
  },
  "how-much-activity": {
    "id": "how-much-activity",
    "title": "How much activity you need",
    "summary": "A weekly goal, and what counts towards it",
    "category": "activity",
    "order": 1,
    "codes": [
      "Z72.3",
      "K76.0"
    ],
    "keywords": [
      "exercise",
      "gym",
      "workout",
      "walking"
    ],
    "keyPoints": [
      "Aim for at least 150 minutes of moderate activity a week.",
      "Work your muscles on 2 or more days a week.",
      "Some activity is better than none, so start where you are."
    ],
    "help": {
      "emergency": "You get chest pain, faint, or are severely short of breath while you are active.",
      "routine": "You have cirrhosis or a heart or lung condition, and want to do more than gentle activity."
    },
    "sources": [
      "whoActivity",
      "agaLifestyle"
    ],
    "reviewedOn": null,
    "bodyMarkdown": "Moving more helps your body to use up sugar and fat, so less is stored in your liver. It is good for your blood pressure, sleep and mood too. It is worth doing even if your weight stays the same.\n\n## The weekly goal\n\nThe World Health Organization advises adults to do one of these each week, or a mix of the two:\n\n- **150 to 300 minutes** of moderate activity\n- **75 to 150 minutes** of vigorous activity\n\nA 30-minute brisk walk on 5 days of the week adds up to 150 minutes. You can split it into shorter walks if that suits you better.\n\n## How hard should it feel?\n\nUse your breathing as a guide. During **moderate** activity you feel warmer and breathe faster, but can still hold a conversation. Brisk walking, easy cycling, dancing and mowing the lawn all count.\n\nDuring **vigorous** activity you can only say a few words at a time. Examples are running, fast swimming and cycling uphill.\n\nWhat feels moderate depends on your fitness. If a slow walk makes you breathe faster, it counts for you.\n\n## Keep your muscles strong\n\nOn 2 or more days a week, do something that makes your muscles work. You do not need a gym. You could carry shopping, dig the garden, use a resistance band or do press-ups against a wall.\n\nTry to use your legs, arms and back over the week. Keep breathing as you lift, and do not strain.\n\n## Sit less\n\nLong spells of sitting are not good for you, even if you exercise. Get up and move about when you can. Walk while you are on the phone, or take the stairs.\n\n## Which kind is best?\n\nThe best activity is one that you will still be doing next year. Choose something that you enjoy and that fits your day. If the goal feels a long way off, do what you can now and build up slowly."
  },
  "getting-started-with-activity": {
    "id": "getting-started-with-activity",
    "title": "Getting started when moving is hard",
    "summary": "Gentle ways to begin if you are tired or unfit",
    "category": "activity",
    "order": 2,
    "codes": [
      "Z72.3",
      "E66.9"
    ],
    "keywords": [
      "exercise",
      "fatigue",
      "tiredness",
      "chair",
      "walking"
    ],
    "keyPoints": [
      "Start with an amount that feels easy, and add a little at a time.",
      "Chair and water exercises count too.",
      "With cirrhosis, ask your liver team which activities are safe for you."
    ],
    "help": {
      "emergency": "You get chest pain, faint, or are severely short of breath while you are active.",
      "routine": "You are tired all the time, have had a fall, or pain stops you from being active."
    },
    "sources": [
      "whoActivity"
    ],
    "reviewedOn": null,
    "bodyMarkdown": "Advice to exercise can feel out of reach when you are tired, in pain or out of practice. You do not have to meet any target to benefit. Going from nothing to a little is a real gain.\n\n## Begin with something easy\n\nChoose an amount that you could manage on a bad day. That might be a walk to the end of your street and back.\n\n1. Do it at the same point each day, such as after lunch.\n2. Keep to that amount until it feels comfortable.\n3. Then go a little further.\n4. Only try going faster once the distance is easy.\n\nMild aches are normal when you start. Stop if you feel sharp pain, dizzy or unwell.\n\n## If walking is difficult\n\nSwimming, moving in a pool and using an exercise bike are all kinder to sore joints. You can also do a lot with a firm chair that has no wheels:\n\n- march your feet while you sit\n- straighten one leg, hold it, then swap\n- stand up and sit down slowly, using your hands if you need to\n- lift a tin of food in each hand\n\n## If you are tired\n\nTiredness is common with liver conditions. Be active at the time of day when you have most energy, and stop before you are worn out. Doing too much on a good day can cost you the next one.\n\nTell your doctor about tiredness that does not lift. It may have another cause that can be treated.\n\n## If you have cirrhosis\n\nGentle, regular activity helps you keep your muscle. Talk to your liver team first, especially if you have swollen veins in your food pipe, fluid in your tummy or poor balance. Ask before you lift anything heavy.\n\n## Keeping it going\n\nArrange to go with someone, and have an indoor plan for wet days. Everyone misses a few days now and then. Start again with a little less, and build back up."
  },
  "alcohol-and-your-liver": {
    "id": "alcohol-and-your-liver",
    "title": "How alcohol affects your liver",
    "summary": "The harm it does, and how much can heal",
    "category": "alcohol",
    "order": 1,
    "codes": [
      "K70.9",
      "K74.6"
    ],
    "keywords": [
      "drinking",
      "ARLD",
      "alcoholic",
      "beer",
      "wine"
    ],
    "keyPoints": [
      "You do not have to be dependent on alcohol for it to harm your liver.",
      "Early damage can heal, and stopping helps at every stage.",
      "If you drink heavily, get medical advice before you stop."
    ],
    "help": {
      "emergency": "You vomit blood, have black, tar-like poo, have a fit, or become confused or very drowsy.",
      "sameDay": "Your skin or the whites of your eyes turn yellow, or your tummy swells.",
      "routine": "You have regularly had more than 14 units a week for several months. Ask for a liver check."
    },
    "sources": [
      "bltAlcohol",
      "nhsAlcoholLiver",
      "ukDrinkingGuidelines",
      "aasldFattyLiver",
      "niceCirrhosis",
      "niceWithdrawal"
    ],
    "reviewedOn": null,
    "bodyMarkdown": "Your liver breaks down most of the alcohol that you drink. Doing so damages some of its cells. It can replace them, but regular heavy drinking leaves it too little time to recover.\n\nBeer, wine and spirits all contain the same alcohol. It is the amount that matters.\n\n## Three kinds of damage\n\n**Fatty liver** comes first. Fat builds up in the liver, usually without symptoms. It can clear if you stop drinking.\n\n**Alcohol-related hepatitis** is inflammation of the liver. It is not an infection, and you cannot pass it on. A mild case can heal if you stop for good. A severe case can be life-threatening.\n\n**Cirrhosis** is severe scarring. It is usually permanent, but stopping drinking can prevent more damage and help you live longer.\n\n## Who is most at risk\n\nThe more you drink, the higher your risk. Heavy drinking on only a few days a week can be enough. The same amount is more likely to do harm if you:\n\n- are a woman\n- are overweight or have type 2 diabetes\n- have another liver condition, such as hepatitis C\n\n## How much is too much?\n\nNo amount is free of risk. UK guidelines advise not regularly drinking more than 14 units a week.\n\nThat limit is not meant for people with liver disease. If alcohol has damaged your liver, or you have cirrhosis or scarring at stage F2 or above, the advice is not to drink at all. With any other liver condition, ask your doctor.\n\n## Getting checked\n\nYou can have liver damage and feel well. Ask your doctor for a liver stiffness scan if, for several months, you have had more than 35 units a week as a woman, or more than 50 as a man.\n\nGive your doctor the true figure. They have this conversation often, and need it to choose the right tests and support.\n\nIf you drink heavily most days, **do not stop suddenly**. Withdrawal can be fatal. A clinician can help you do it safely."
  },
  "alcohol-units": {
    "id": "alcohol-units",
    "title": "Counting alcohol units",
    "summary": "What is in your glass, and the weekly limit",
    "category": "alcohol",
    "order": 2,
    "codes": [
      "K70.9"
    ],
    "keywords": [
      "drinking",
      "pint",
      "safe",
      "ABV"
    ],
    "keyPoints": [
      "One UK unit is 10 ml of pure alcohol. Most drinks hold more than one.",
      "Do not regularly drink more than 14 units a week. Less is better.",
      "With cirrhosis or significant scarring, the advice is not to drink at all."
    ],
    "help": {
      "emergency": "You have a fit, shake severely, become confused, or see or hear things that are not there after cutting down.",
      "sameDay": "You shake, sweat or feel sick when you have not had a drink.",
      "routine": "You often drink more than 14 units a week, or find it hard to cut down."
    },
    "sources": [
      "ukDrinkingGuidelines",
      "aasldFattyLiver",
      "niceWithdrawal"
    ],
    "reviewedOn": null,
    "bodyMarkdown": "Drinks come in many sizes and strengths, so counting glasses can mislead you. Units let you add them all up. One UK unit is 10 ml, or 8 g, of pure alcohol.\n\n## Units in common drinks\n\n- A single 25 ml measure of 40% spirits is **1 unit**.\n- A 330 ml bottle of 5% beer is about **1.7 units**.\n- A 175 ml glass of 12% wine is **2.1 units**.\n- A pint of 4% beer is about **2.3 units**.\n- A 250 ml glass of 12% wine is **3 units**.\n- A 750 ml bottle of 12% wine is **9 units**.\n\nDrinks poured at home are often bigger than you think. Try measuring your usual glass once with a jug.\n\n## Working it out\n\nFind the strength on the label, shown as ABV or % vol. Multiply it by the size of the drink in millilitres, then divide by 1,000. A 500 ml can of 5% cider comes to 2.5 units.\n\nSorrel does this sum for you when you add a drink in Track.\n\nOther countries count differently. One US standard drink is 1.75 UK units, so 14 units is 8 US drinks.\n\n## The weekly limit\n\nUK guidelines are the same for men and women. Do not regularly drink more than 14 units a week. If you drink that much, spread it over 3 days or more, and have several days without alcohol.\n\nKeeping to the limit lowers your risk, but does not remove it. If you are pregnant or trying for a baby, it is safest not to drink.\n\n## If you have a liver condition\n\nAsk your doctor whether you should drink less, or not at all. With cirrhosis, or scarring at stage F2 or above, the advice is to avoid alcohol completely.\n\nIf you drink heavily most days, **do not stop suddenly**. Withdrawal can be fatal, so get medical advice first."
  },
  "cutting-down-safely": {
    "id": "cutting-down-safely",
    "title": "Cutting down on alcohol safely",
    "summary": "Who needs medical help first, and tips that work",
    "category": "alcohol",
    "order": 3,
    "codes": [
      "K70.9"
    ],
    "keywords": [
      "drinking",
      "quit",
      "stop",
      "detox",
      "sober",
      "addiction"
    ],
    "keyPoints": [
      "If your body depends on alcohol, stopping suddenly can be fatal.",
      "Get medical advice first if you drink more than 15 units a day, or shake or sweat without a drink.",
      "Support makes it easier, and you can ask for it at any stage."
    ],
    "help": {
      "emergency": "You have a fit, become confused, shake severely, or see or hear things that are not there.",
      "sameDay": "You have cut down or stopped, and you are shaking, sweating or being sick.",
      "routine": "You want help to drink less."
    },
    "sources": [
      "niceWithdrawal",
      "alcoholChangeWithdrawal",
      "ukDrinkingGuidelines"
    ],
    "reviewedOn": null,
    "bodyMarkdown": "Drinking less is one of the kindest things that you can do for your liver. Before you start, check whether it is safe to do it on your own.\n\n## Check this first\n\nWhen you drink heavily for a long time, your body adapts. Taking alcohol away suddenly can then cause withdrawal, which can be fatal.\n\n**Talk to a doctor or alcohol service before you cut down** if you:\n\n- drink heavily most days, or more than 15 units a day\n- shake, sweat or feel sick until you have had a drink\n- need a drink in the morning\n- have ever had a fit, or seen or heard things that were not there, after cutting down\n\nYou can be dependent on less than 15 units, so ask if you are unsure. A doctor can plan a gradual reduction with you, or give you medicine that makes stopping safer.\n\n## If none of those apply\n\nStart by writing down everything that you drink for a week. Then choose a goal that is clear enough to tick off. These ideas help many people:\n\n- pick your alcohol-free days in advance\n- use a smaller glass, or choose a weaker drink\n- have water or a soft drink between alcoholic ones\n- skip buying rounds, so that you set your own pace\n- keep less alcohol at home\n\n## Plan for hard moments\n\nNotice when you most want a drink. It may be after work, with certain people or when you feel low. Decide now what you will do instead.\n\nCravings rise and then pass. A walk, a meal or a phone call can carry you through. It also helps to have an answer ready, such as “Not for me tonight, thanks.”\n\n## If you slip\n\nOne bad day does not cancel the good ones. Think about what led to it, and carry on with your plan.\n\nIf it keeps happening, tell your doctor. Talking therapy, support groups and medicines can all help, and needing them is not a weakness."
  },
  "hepatitis-tests-and-vaccines": {
    "id": "hepatitis-tests-and-vaccines",
    "title": "Hepatitis tests and vaccines",
    "summary": "Who should be tested, and how to protect yourself",
    "category": "hepatitis",
    "order": 1,
    "codes": [
      "Z23",
      "B18.1",
      "B18.2",
      "B15.9"
    ],
    "keywords": [
      "jab",
      "vaccination",
      "immunisation",
      "screening"
    ],
    "keyPoints": [
      "A routine liver blood test does not check for hepatitis viruses.",
      "US guidance advises every adult to be tested for hepatitis B and C at least once.",
      "There are vaccines for hepatitis A and B, but not for C."
    ],
    "help": {
      "sameDay": "You may have just been exposed, such as through a used needle or sex with someone who has hepatitis B. Treatment to prevent infection works best when it is given quickly.",
      "routine": "You have never been tested, or you have a liver condition and have not been vaccinated."
    },
    "sources": [
      "cdcHepatitisBTesting",
      "cdcHepatitisC",
      "cdcHepatitisBVaccine",
      "australiaHepatitisA"
    ],
    "reviewedOn": null,
    "bodyMarkdown": "Hepatitis means inflammation of the liver. Five viruses, named A to E, are common causes. Hepatitis A and E usually come from food or water and clear on their own. Hepatitis B, C and D spread through blood or body fluids and can stay for life.\n\n## Who should be tested\n\nYou can have hepatitis B or C for years without knowing. US guidance recommends a test for both at least once for every adult, and in each pregnancy. Advice differs in other countries.\n\nAsk for a test if you:\n\n- were born where hepatitis B is common, or your parents were\n- have ever injected drugs, even once\n- have HIV or have had kidney dialysis\n- had a blood transfusion before donated blood was screened\n- have liver results that stay raised with no clear cause\n\n## What the test involves\n\nIt is a simple blood test, but it has to be asked for by name. Some results show a past infection or a vaccine, and others show an infection that you have now. So if you see the word positive, ask what it means before you assume the worst.\n\nA very recent infection may not show yet, and you may need a second test.\n\n## Vaccines\n\n**Hepatitis A** vaccine is 2 doses, at least 6 months apart. It is recommended for people with long-term liver disease.\n\n**Hepatitis B** vaccine is usually 3 doses. The second comes 1 month after the first, and the third at 6 months. One brand needs only 2. If you do not already have hepatitis B, it also protects against hepatitis D.\n\nA **combined A and B** vaccine is given as 3 doses over 6 months.\n\nSchedules differ between countries, so follow your clinic’s advice. Finish the course for lasting protection. If you miss a dose, ask the clinic how to catch up.\n\nThere is no vaccine for hepatitis C, but it can nearly always be cured."
  },
  "hepatitis-a": {
    "id": "hepatitis-a",
    "title": "Hepatitis A",
    "summary": "A short-term infection from food or water",
    "category": "hepatitis",
    "order": 2,
    "codes": [
      "B15.9",
      "Z23"
    ],
    "keywords": [
      "HAV",
      "travel",
      "jaundice"
    ],
    "keyPoints": [
      "Almost everyone recovers fully, and is then immune for life.",
      "It never becomes a long-term infection.",
      "A vaccine is recommended if you have long-term liver disease."
    ],
    "help": {
      "emergency": "You become confused or very drowsy, or you vomit blood.",
      "sameDay": "Your skin or eyes turn yellow, you cannot keep fluids down, or you have been in close contact with someone who has hepatitis A.",
      "routine": "You have liver disease or plan to travel, and have not been vaccinated."
    },
    "sources": [
      "whoHepatitisA",
      "australiaHepatitisA"
    ],
    "reviewedOn": null,
    "bodyMarkdown": "Hepatitis A is a liver infection caused by a virus. It can make you feel very unwell for a while, but it does not stay in your body.\n\nRarely, it causes sudden liver failure. Serious illness is more likely if you are older or already have liver disease.\n\n## How it spreads\n\nThe virus leaves the body in poo. You can catch it from:\n\n- food or water that has been contaminated\n- food handled by someone with the virus who has not washed their hands\n- close contact with an infected person, including sex\n\nIt is most common in places without clean water and good sanitation.\n\n## Symptoms\n\nSymptoms usually start 14 to 28 days after you catch it. They can include:\n\n- a high temperature and tiredness\n- feeling sick, diarrhoea or loss of appetite\n- tummy pain\n- dark pee\n- yellow skin or eyes, called jaundice\n\nSome people, especially young children, have no symptoms but can still pass it on. A blood test shows whether you have it.\n\n## Getting better\n\nThere is no medicine that clears the virus. Your body does that itself, which can take weeks or sometimes months.\n\nRest, drink plenty unless you have a fluid limit, and eat small meals if you feel sick. Do not drink alcohol. Ask a doctor or pharmacist before taking any medicine, including paracetamol.\n\n## Protecting other people\n\nWash your hands well with soap and water after using the toilet. Do not prepare food for others or share towels. Ask your doctor how long to stay off work and avoid sex, and whether the people you live with need a vaccine.\n\n## The vaccine\n\nThe vaccine is given as 2 doses, at least 6 months apart. It is recommended for people with long-term liver disease of any cause, and before travel to some countries. Advice varies, so check with your doctor or a travel clinic well before you go."
  },
  "hepatitis-b": {
    "id": "hepatitis-b",
    "title": "Hepatitis B",
    "summary": "An infection that treatment can keep under control",
    "category": "hepatitis",
    "order": 3,
    "codes": [
      "B18.1",
      "Z23",
      "B17.0"
    ],
    "keywords": [
      "HBV",
      "HBsAg",
      "carrier",
      "pregnancy",
      "contagious"
    ],
    "keyPoints": [
      "Most adults clear the virus, but most infected babies do not.",
      "Medicine can control long-term hepatitis B, though it is not a cure.",
      "A vaccine can protect your partner and family."
    ],
    "help": {
      "emergency": "You vomit blood, have black, tar-like poo, or become confused or very drowsy.",
      "sameDay": "Your skin or eyes turn yellow, you may have just been exposed, or you have run out of your hepatitis B medicine.",
      "routine": "You have hepatitis B and are pregnant, or have no check-up booked."
    },
    "sources": [
      "whoHepatitisB",
      "whoHepatitisBGuidelines",
      "cdcHepatitisBTesting",
      "cdcHepatitisBPrevention",
      "hepatitisBFlare",
      "hepatitisBReactivation",
      "aasldLiverCancer"
    ],
    "reviewedOn": null,
    "bodyMarkdown": "Hepatitis B is a virus that infects the liver. Around 254 million people live with it worldwide. With regular check-ups, and treatment when it is needed, many stay well throughout their lives.\n\n## How it spreads\n\nIt passes through blood and some other body fluids. This can happen:\n\n- from mother to baby at birth\n- through sex without a condom\n- by sharing needles, razors or toothbrushes\n- through unsterile medical, tattoo or piercing equipment\n\nYou cannot pass it on by hugging, coughing or sharing a meal.\n\n## Short-term or long-term\n\nMost adults who catch it clear the virus on their own. Fewer than 5 in 100 go on to have a long-term infection, which doctors call chronic. For babies, it is about 95 in 100. So many people with hepatitis B have had it since birth.\n\nIt often causes no symptoms. Over many years it can scar the liver and raise the risk of liver cancer, which is why check-ups matter.\n\n## Treatment\n\nNot everyone needs medicine straight away. Your team will look at your liver results, the amount of virus in your blood and any scarring.\n\nTreatment is usually a daily tablet that holds the virus down and protects your liver. Most people take it long term. **Do not stop without advice**, because the virus can flare up and cause serious damage.\n\nIf you have cirrhosis or a higher risk of liver cancer, you should be offered an ultrasound and blood test every 6 months.\n\nAlways mention hepatitis B before any treatment that weakens your immune system, even if your infection was in the past.\n\n## Protecting the people close to you\n\nYour partner and the people you live with should be tested, and vaccinated if they need it. Use condoms until your partner is protected.\n\nIf you are pregnant, tell your midwife. A vaccine within 24 hours of birth, with more doses later, helps to protect your baby."
  },
  "hepatitis-c": {
    "id": "hepatitis-c",
    "title": "Hepatitis C",
    "summary": "An infection that tablets can nearly always cure",
    "category": "hepatitis",
    "order": 4,
    "codes": [
      "B18.2",
      "K74.0"
    ],
    "keywords": [
      "HCV",
      "antiviral",
      "contagious"
    ],
    "keyPoints": [
      "Treatment cures more than 95 in 100 people.",
      "It usually means taking tablets for 8 to 12 weeks.",
      "Many people have no symptoms, so a blood test is the only way to know."
    ],
    "help": {
      "emergency": "You vomit blood, have black, tar-like poo, or become confused or very drowsy.",
      "sameDay": "Your skin or eyes turn yellow, or you have been injured by a used needle.",
      "routine": "You may ever have been at risk, or you tested positive in the past and were not cured."
    },
    "sources": [
      "whoHepatitisC",
      "cdcHepatitisC",
      "catieReinfection",
      "aasldLiverCancer"
    ],
    "reviewedOn": null,
    "bodyMarkdown": "Hepatitis C is a virus that is carried in the blood and infects the liver. If you have just been told that you have it, the most important thing to know is that it can be cured.\n\n## How it spreads\n\nYou can catch it when infected blood gets into your own. This can happen through:\n\n- sharing needles or other equipment for taking drugs\n- unsterile medical, tattoo or piercing equipment\n- a blood transfusion before donated blood was screened\n- sharing a razor or toothbrush\n\nLess often, it passes through sex or from mother to baby. It does not spread through hugging, or sharing food or drinks. Some people never find out how they caught it.\n\n## What it does\n\nAbout 30 in 100 people clear the virus without treatment. In the rest it stays, often with no symptoms or only tiredness.\n\nWithout treatment, between 15 and 30 in 100 people with a long-term infection develop cirrhosis within 20 years.\n\n## Getting tested\n\nThere are two steps. An **antibody test** shows whether you have ever had the virus. It stays positive even after you are cured.\n\nIf it is positive, an **RNA test**, also called a PCR test, shows whether you have the virus now.\n\n## Treatment\n\nMost people take tablets for 8 to 12 weeks. They cure more than 95 in 100 people. If you were put off by the older injections, or they did not work, ask again.\n\nTake every dose. Tell your team about all your other medicines and supplements, because some do not mix with the treatment. A blood test after the course confirms that the virus has gone.\n\n## After a cure\n\nYou can catch hepatitis C again, and there is no vaccine. Carry on avoiding contact with other people’s blood. Have regular tests if you are still at risk.\n\nIf you already have cirrhosis, you will still need a check for liver cancer every 6 months. A cure lowers the risk but does not remove it."
  },
  "hepatitis-d": {
    "id": "hepatitis-d",
    "title": "Hepatitis D",
    "summary": "A virus that only affects people with hepatitis B",
    "category": "hepatitis",
    "order": 5,
    "codes": [
      "B17.0",
      "B18.1"
    ],
    "keywords": [
      "HDV",
      "delta"
    ],
    "keyPoints": [
      "You can only have hepatitis D if you also have hepatitis B.",
      "Together, the two viruses can scar the liver faster.",
      "If you do not have hepatitis B, its vaccine protects you from both."
    ],
    "help": {
      "emergency": "You vomit blood, have black, tar-like poo, or become confused or very drowsy.",
      "sameDay": "You have hepatitis B and suddenly feel much worse, or your skin or eyes turn yellow.",
      "routine": "You have hepatitis B and do not know whether you have been tested for hepatitis D."
    },
    "sources": [
      "whoHepatitisD",
      "whoHepatitisB"
    ],
    "reviewedOn": null,
    "bodyMarkdown": "Hepatitis D, also called delta, is an unusual virus. It cannot multiply without the hepatitis B virus. If you do not have hepatitis B, you cannot have hepatitis D.\n\nAbout 5 in 100 people with long-term hepatitis B have it too.\n\n## How it spreads\n\nIt spreads in the same ways as hepatitis B, through blood and some other body fluids. Sharing needles and having sex without a condom are the main risks. It rarely passes from mother to baby. Everyday contact, such as hugging or eating together, is safe.\n\nSome people catch both viruses at the same time. They can be very unwell, but most recover. Others catch hepatitis D when they already have hepatitis B. It is then much more likely to stay.\n\n## Why it matters\n\nWith both viruses, scarring tends to build up faster than with hepatitis B alone. The risk of cirrhosis and liver cancer is higher. Knowing that you have it means that your team can watch your liver more closely and talk to you about treatment sooner.\n\n## Getting tested\n\nHepatitis D may cause no symptoms of its own, and the usual hepatitis B tests do not show it. If you have hepatitis B, ask whether you have had a separate test.\n\nThe first blood test looks for antibodies, which show that you have met the virus. A second shows whether it is still there.\n\n## Treatment\n\nYou should be under the care of a liver specialist. You may be offered a medicine for hepatitis D, as well as any that you take for hepatitis B. What is available depends on where you live.\n\nKeep taking any hepatitis B medicine, avoid alcohol and go to every scan and check-up.\n\n## Preventing it\n\nThe hepatitis B vaccine prevents both infections in people who do not have hepatitis B. It cannot protect you if you already have it. In that case, use condoms with new partners, and never share needles, razors or toothbrushes."
  },
  "hepatitis-e": {
    "id": "hepatitis-e",
    "title": "Hepatitis E",
    "summary": "Usually mild, but serious for some people",
    "category": "hepatitis",
    "order": 6,
    "codes": [
      "B17.2",
      "B15.9"
    ],
    "keywords": [
      "HEV",
      "travel",
      "pregnancy",
      "sausages"
    ],
    "keyPoints": [
      "Most people get better without treatment in 2 to 6 weeks.",
      "It can be dangerous in pregnancy, or with liver disease or a weak immune system.",
      "Cook pork thoroughly, and drink safe water when you travel."
    ],
    "help": {
      "emergency": "You become confused or very drowsy, or you vomit blood.",
      "sameDay": "Your skin or eyes turn yellow. Or you have any symptoms and are pregnant, have liver disease or have a weak immune system.",
      "routine": "You have had hepatitis E and are not getting better."
    },
    "sources": [
      "whoHepatitisE",
      "fsaHepatitisE"
    ],
    "reviewedOn": null,
    "bodyMarkdown": "Hepatitis E is a liver infection caused by a virus. For most people it is a short illness, and many never notice that they have had it.\n\n## How it spreads\n\nWorldwide, it spreads mainly through drinking water that has been contaminated with poo. This is most likely in places with poor sanitation.\n\nWhere the water is clean, as in the UK, people more often catch it from meat that has not been cooked through. Pork is the main risk.\n\n## Symptoms\n\nIf you do get symptoms, they may include:\n\n- tiredness and a high temperature\n- feeling sick or losing your appetite\n- tummy pain\n- dark pee, pale poo or itchy skin\n- yellow skin or eyes, called jaundice\n\nThese are much the same as for other kinds of hepatitis, so you need a blood test to be sure.\n\n## Getting better\n\nThe infection usually clears in 2 to 6 weeks. Rest, and do not drink alcohol. Check with a doctor or pharmacist before taking any medicine. Wash your hands well, and avoid preparing food for others while you are ill.\n\n## Who needs extra care\n\n**If you are pregnant**, hepatitis E can be life-threatening, particularly late in pregnancy. Get medical advice before travelling anywhere that it is common.\n\n**If you have liver disease**, the infection can be more severe, and your doctor will want to watch you closely.\n\n**If your immune system is weak**, for example after a transplant, the virus can stay and harm your liver. A specialist can treat this. Do not change your medicines yourself.\n\n## Lowering your risk\n\nCook pork, sausages and liver until they are steaming hot in the middle, with no pink meat and clear juices. Wash your hands, knives and boards after handling raw meat.\n\nWhere tap water may be unsafe, drink boiled or sealed bottled water, and skip the ice.\n\nA vaccine is licensed in China, but it is not available in most countries."
  },
  "painkillers": {
    "id": "painkillers",
    "title": "Painkillers and your liver",
    "summary": "Using paracetamol and ibuprofen safely",
    "category": "medicines",
    "order": 1,
    "codes": [
      "K71.9",
      "K74.6"
    ],
    "keywords": [
      "acetaminophen",
      "Tylenol",
      "Panadol",
      "Advil",
      "Nurofen",
      "NSAID",
      "headache",
      "overdose"
    ],
    "keyPoints": [
      "Too much paracetamol can seriously damage your liver, even if you feel well.",
      "With cirrhosis, take no more than 2 g of paracetamol in 24 hours.",
      "With cirrhosis, avoid ibuprofen and naproxen unless your liver team agrees."
    ],
    "help": {
      "emergency": "You have taken too much paracetamol, even if you feel well. Or you vomit blood, have black, tar-like poo, or become confused or very drowsy.",
      "routine": "You need painkillers on most days, or are not sure which dose is right for you."
    },
    "sources": [
      "nhsParacetamol",
      "vaMedicines",
      "cirrhosisCareMedicines",
      "mayoCirrhosis"
    ],
    "reviewedOn": null,
    "bodyMarkdown": "Having a liver condition does not mean that you must put up with pain. But the choice of painkiller, and the dose, matter more. Tell any doctor, dentist or pharmacist about your liver before you take something new.\n\n## Paracetamol\n\nParacetamol is called acetaminophen in some countries. At the right dose it suits most people.\n\n**For most adults**, the limit is 4 g in 24 hours. That is eight 500 mg tablets. Take no more than two at a time, and leave at least 4 hours between doses. Never take more than the pack says.\n\n**With cirrhosis**, the limit is 2 g in 24 hours. That is four 500 mg tablets, spread through the day. Do not drink alcohol. If your liver team has given you a lower limit, follow it.\n\nAsk a doctor or pharmacist about your dose if you have another liver condition, drink heavily, weigh very little or are not eating well.\n\n## Watch for hidden paracetamol\n\nMany cold and flu remedies contain paracetamol. So do some stronger painkillers, such as co-codamol. It all counts towards the same limit. Read the ingredients, and take only one product that contains it at a time.\n\n## If you take too much\n\nGet emergency help straight away, and take the packet with you. Liver damage may cause no symptoms at first, and treatment works best when it starts early. This also applies if you took extra doses over several days.\n\n## Ibuprofen and similar medicines\n\nIbuprofen, naproxen and diclofenac are anti-inflammatory painkillers, also called NSAIDs. If you have cirrhosis, they can harm your kidneys and cause bleeding in your stomach. Avoid them unless your liver team agrees.\n\nIf you have been prescribed aspirin for your heart, ask your doctor before you change it.\n\n## Stronger painkillers\n\nCodeine, morphine and similar medicines can build up when the liver is badly scarred, and make you drowsy or confused. So can sleeping tablets. Take them only if they are prescribed by someone who knows about your liver."
  },
  "supplements": {
    "id": "supplements",
    "title": "Supplements and herbal remedies",
    "summary": "Why natural does not always mean safe",
    "category": "medicines",
    "order": 2,
    "codes": [
      "K71.9",
      "R94.5"
    ],
    "keywords": [
      "detox",
      "cleanse",
      "vitamins",
      "curcumin",
      "silymarin",
      "herbs"
    ],
    "keyPoints": [
      "Some supplements can damage the liver, including turmeric and green tea extract.",
      "There is no evidence that milk thistle treats cirrhosis.",
      "Ask a doctor or pharmacist before you take any supplement."
    ],
    "help": {
      "emergency": "You become confused or very drowsy, or you vomit blood.",
      "sameDay": "You take a supplement and get yellow skin or eyes, dark pee, itching or sickness that does not settle. Stop taking it.",
      "routine": "You take any supplement and have a liver condition or raised liver results."
    },
    "sources": [
      "supplementInjury",
      "supplementReview",
      "mayoCirrhosis"
    ],
    "reviewedOn": null,
    "bodyMarkdown": "After a worrying result, it is tempting to buy something that promises to help. But your liver has to process a herbal remedy just as it does a medicine, and some do harm.\n\nSupplements are not tested as strictly as medicines. The strength can vary, and a product may contain things that are not on its label.\n\n## Supplements linked to liver damage\n\nLiver injury has been reported in people taking:\n\n- **turmeric** or curcumin supplements\n- **green tea extract**\n- **Garcinia**, which is sold for weight loss\n- **ashwagandha**\n- **kratom**\n\nThis is not a full list. Be especially wary of products for slimming or bodybuilding, and mixtures with many ingredients.\n\nMost people who take these are not harmed, but there is no simple way to know who will be. Turmeric in your cooking and an ordinary cup of green tea are far weaker than the extracts in capsules.\n\n## Milk thistle\n\nMilk thistle is widely sold for the liver. There is no evidence that it treats cirrhosis. It should never take the place of treatment or check-ups.\n\n## Detoxes and cleanses\n\nYour liver does not need cleaning. No tea, juice or kit has been shown to wash out fat or scarring. Some contain laxatives or the herbs listed above.\n\n## Vitamins and minerals\n\nSome people with liver disease are short of certain vitamins. If your doctor has prescribed one, keep taking it. Do not add high doses yourself, particularly of vitamin A or iron, as too much can harm the liver.\n\n## Before you take anything\n\n1. Show the pack, or a photo of the ingredients, to a pharmacist or doctor.\n2. Tell them about your liver and your other medicines.\n3. If you go ahead, note the date that you started.\n\nIf a liver test comes back raised, tell your doctor about everything that you have taken in recent months. Include teas, powders and traditional remedies, even those that you have stopped."
  },
  "living-with-cirrhosis": {
    "id": "living-with-cirrhosis",
    "title": "Living with cirrhosis",
    "summary": "Your check-ups, and how to stay as well as you can",
    "category": "cirrhosis",
    "order": 1,
    "codes": [
      "K74.6",
      "K74.0"
    ],
    "keywords": [
      "varices",
      "encephalopathy",
      "HCC",
      "life expectancy",
      "prognosis",
      "die",
      "transplant"
    ],
    "keyPoints": [
      "Many people live with cirrhosis for years and feel well.",
      "Treating the cause and avoiding alcohol help to prevent more damage.",
      "You should be offered a check for liver cancer every 6 months."
    ],
    "help": {
      "emergency": "You vomit blood, have black, tar-like poo, become confused or very drowsy, or get a fever, tummy pain or shortness of breath.",
      "sameDay": "Your skin or eyes turn yellow, your tummy is newly swollen or getting bigger, or you gain 2.3 kg (about 5 lb) or more within a week.",
      "routine": "You have not had a liver scan in the last 6 months, or you feel low or anxious."
    },
    "sources": [
      "nhsLothianCirrhosis",
      "nhsBordersCirrhosis",
      "aasldLiverCancer",
      "vaMedicines",
      "cirrhosisCare"
    ],
    "reviewedOn": null,
    "bodyMarkdown": "Cirrhosis means that your liver is severely scarred. It is a serious diagnosis, and it is normal to feel shocked. It does not mean that your liver has stopped working, and there is a lot that you and your team can do.\n\n## Two words you may hear\n\n**Compensated** means that your liver is still coping. You may have few symptoms or none.\n\n**Decompensated** means that it is struggling. This can cause yellow skin, fluid in the tummy, bleeding or confusion. These can be treated, and some people are assessed for a transplant.\n\nThe outlook differs a great deal between people. Your liver team can tell you more than any figure online.\n\n## Your check-ups\n\nCirrhosis raises the risk of liver cancer. An ultrasound and a blood test called AFP every 6 months aim to find it early, when it is easier to treat.\n\nYou may also be offered a camera test to look for swollen veins in your food pipe. These are called varices. Tablets or a small procedure can lower the risk that they bleed.\n\n## What you can do\n\n- Do not drink alcohol, whatever caused your cirrhosis. If you drink heavily, get medical help to stop.\n- Eat regularly, with enough protein and a snack before bed.\n- Avoid ibuprofen and naproxen unless your team agrees.\n- Take no more than 2 g of paracetamol in 24 hours.\n- Check before taking any new medicine or supplement.\n- Do not eat raw shellfish.\n- Ask which vaccines you need.\n\n## Tell someone what to look for\n\nWhen the liver cannot clear waste from the blood, it can affect the brain. This is called hepatic encephalopathy. You may become muddled, unusually sleepy or not yourself.\n\nOther people often notice before you do. Show someone close to you the warning signs, and ask them to get emergency help if they see them.\n\n## How you feel matters too\n\nWorry and low mood are common. Tell your team, and ask about support groups. It can help to bring someone to appointments, along with a list of your questions."
  },
  "eating-with-cirrhosis": {
    "id": "eating-with-cirrhosis",
    "title": "Eating with cirrhosis",
    "summary": "More protein, regular meals and a bedtime snack",
    "category": "cirrhosis",
    "order": 2,
    "codes": [
      "K74.6",
      "Z71.3"
    ],
    "keywords": [
      "diet",
      "food",
      "malnutrition",
      "appetite"
    ],
    "keyPoints": [
      "Eat every 3 to 4 hours while you are awake, and have a late-evening snack.",
      "Most people with cirrhosis need more protein, not less.",
      "Ask to see a dietitian before you try to lose weight."
    ],
    "help": {
      "emergency": "You vomit blood, have black, tar-like poo, become confused or very drowsy, or get a fever, tummy pain or shortness of breath.",
      "sameDay": "You cannot keep food or drink down.",
      "routine": "You are eating less, losing weight or getting weaker."
    },
    "sources": [
      "cirrhosisNutrition",
      "niddkCirrhosisDiet",
      "wjhAscitesSalt",
      "mississippiVibrio"
    ],
    "reviewedOn": null,
    "bodyMarkdown": "The usual healthy eating advice may not be right for you if you have cirrhosis. Your main aim is to eat enough to keep your muscle.\n\nA healthy liver stores energy and releases it between meals. A scarred liver stores less, so your body starts to break down muscle instead. This can happen even if you are overweight.\n\n## Eat little and often\n\nHave a meal or snack every 3 to 4 hours while you are awake. Do not skip breakfast, and talk to your team before any kind of fast.\n\nA late-evening snack shortens the long gap overnight. Try porridge, yoghurt with a banana, or toast and a glass of milk. If you have diabetes, ask how to fit this around your medicines.\n\n## Get enough protein\n\nGuidelines advise 1.2 to 1.5 g of protein a day for each kilogram that you weigh. For someone who weighs 70 kg, that is 84 to 105 g. A dietitian can adjust this if you carry extra weight or fluid, or have kidney disease.\n\nInclude some each time you eat. Good sources are:\n\n- eggs, fish and chicken\n- milk and yoghurt\n- beans, lentils and tofu\n- unsalted nuts and nut butter\n\nPeople with cirrhosis were once told to cut down on protein. That is no longer the advice.\n\n## Go easy on salt\n\nSalt makes your body hold on to fluid. If you have fluid in your tummy, the usual limit is 5 g of salt a day, including what is already in your food. Use herbs, spices, garlic and lemon for flavour.\n\n## Keep food safe\n\nInfections can be more serious with cirrhosis. Do not eat raw shellfish. Cook meat and fish thoroughly, and avoid unpasteurised milk.\n\n## If you have no appetite\n\nUse a small plate, and eat the protein first. Milky drinks may be easier than meals. Tell your team early, as they can prescribe nourishing drinks."
  },
  "fluid-build-up": {
    "id": "fluid-build-up",
    "title": "Fluid build-up (ascites)",
    "summary": "Why your weight and salt intake matter",
    "category": "cirrhosis",
    "order": 3,
    "codes": [
      "K74.6"
    ],
    "keywords": [
      "swelling",
      "bloating",
      "oedema",
      "diuretics",
      "weight gain"
    ],
    "keyPoints": [
      "With cirrhosis, a quick weight gain can be fluid.",
      "Treatment usually means less salt, and water tablets.",
      "Fever or tummy pain can mean an infection, which is an emergency."
    ],
    "help": {
      "emergency": "You have cirrhosis and get a fever, tummy pain or shortness of breath, or you vomit blood, have black, tar-like poo, or become confused or very drowsy.",
      "sameDay": "Your tummy is newly swollen or getting bigger, you gain 2.3 kg (about 5 lb) or more within a week, or you are peeing much less than usual.",
      "routine": "You take water tablets and get cramps or feel dizzy."
    },
    "sources": [
      "nhsBordersCirrhosis",
      "wjhAscitesSalt",
      "aasldAscites",
      "cirrhosisCare",
      "vaMedicines"
    ],
    "reviewedOn": null,
    "bodyMarkdown": "Scarring makes it harder for blood to flow through your liver. Pressure builds up, and your body holds on to salt and water. Fluid can then collect in your tummy, which is called ascites. Your ankles and legs may swell too.\n\n## What you may notice\n\nYour clothes may feel tight at the waist. You may feel full after a few mouthfuls, or find it uncomfortable to lie flat. Your weight may go up quickly.\n\nA swollen tummy has many other causes, so always have new swelling checked by a doctor.\n\n## Weigh yourself each morning\n\nIf you have had fluid build-up, use the same scales every day, after using the toilet and before breakfast.\n\nSorrel flags a gain of 2.3 kg (about 5 lb) or more within 7 days. This is the app’s own cautious level. If your team has given you a different one, use theirs. Contact them the same day if you reach it.\n\n## Eat less salt\n\nThe usual limit is 5 g of salt a day, which is 2 g of sodium. Most salt is already in the food that we buy, so it helps to:\n\n- cook from fresh when you can, without adding salt\n- cut down on bacon, ham, cheese, crisps and ready meals\n- check the labels on bread, stock cubes and sauces\n\nAsk before using a salt substitute. Many contain potassium, which can be dangerous with some water tablets.\n\nOnly limit how much you drink if your team tells you to.\n\n## Medicines and drainage\n\nWater tablets, called diuretics, help you pee out the extra fluid. You will need blood tests to check your kidneys. Do not change the dose yourself. If you have vomiting or diarrhoea, ask that day whether to pause them.\n\nAvoid ibuprofen and naproxen, which can make fluid build-up worse.\n\nIf a lot of fluid collects, it can be drained in hospital through a thin tube. This usually brings quick relief."
  }
};
