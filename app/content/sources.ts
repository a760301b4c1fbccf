export interface Source {
  publisher: string;
  /** What the source is cited for. It need not be the document's exact title. */
  topic: string;
  /** Null if the source was read only through a third party's copy or summary. */
  url: string | null;
}

export const SOURCES = {
  aasldAscites: {
    publisher: 'American Association for the Study of Liver Diseases',
    topic: 'Guidance on ascites in cirrhosis (2021)',
    url: null,
  },
  aasldFattyLiver: {
    publisher: 'American Association for the Study of Liver Diseases',
    topic: 'Guidance on fatty liver disease (2023)',
    url: null,
  },
  aasldLiverCancer: {
    publisher: 'American Association for the Study of Liver Diseases',
    topic: 'Guidance on liver cancer (2023)',
    url: null,
  },
  adaLowGlucose: {
    publisher: 'American Diabetes Association',
    topic: 'Standards of Care: levels of low glucose',
    url: 'https://care.diabetesjournals.org',
  },
  agaLifestyle: {
    publisher: 'American Gastroenterological Association',
    topic: 'Diet and exercise for weight loss in fatty liver disease (2021)',
    url: 'https://doi.org/10.1053/j.gastro.2020.11.051',
  },
  ahaBloodPressure: {
    publisher: 'American Heart Association',
    topic: 'Very high blood pressure',
    url: 'https://heart.org/en/health-topics/high-blood-pressure/understanding-blood-pressure-readings/hypertensive-crisis-when-you-should-call-911-for-high-blood-pressure',
  },
  alcoholChangeWithdrawal: {
    publisher: 'Alcohol Change UK',
    topic: 'Alcohol withdrawal: what to look out for',
    url: 'https://alcoholchange.org.uk/help-and-support/get-help-now/coronavirus-information-and-advice-hub/coronavirus-alcohol-withdrawal-what-to-look-out-for',
  },
  apriCutoffs: {
    publisher: 'PubMed Central, PMC6282511',
    topic: 'APRI cut-offs in hepatitis C',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC6282511/table/jvh12966-tbl-0002',
  },
  australiaHepatitisA: {
    publisher: 'Australian Immunisation Handbook',
    topic: 'Hepatitis A vaccine in chronic liver disease',
    url: 'https://immunisationhandbook.health.gov.au/recommendations/people-with-chronic-liver-disease-of-any-aetiology-are-recommended-to-receive-hepatitis-a-vaccine',
  },
  bltAlcohol: {
    publisher: 'British Liver Trust',
    topic: 'Alcohol-related liver disease',
    url: 'https://britishlivertrust.org.uk/information-and-support/liver-conditions/alcohol-related-liver-disease/',
  },
  bltBloodTests: {
    publisher: 'British Liver Trust',
    topic: 'What a liver blood test looks for',
    url: 'https://britishlivertrust.org.uk/?p=26629',
  },
  bltFattyLiver: {
    publisher: 'British Liver Trust',
    topic: 'Non-alcohol related fatty liver disease',
    url: 'https://britishlivertrust.org.uk/information-and-support/living-with-a-liver-condition/liver-conditions/non-alcohol-related-fatty-liver-disease/',
  },
  bsgBloodTests: {
    publisher: 'British Society of Gastroenterology',
    topic: 'Guidelines on abnormal liver blood tests (2018)',
    url: 'https://gut.bmj.com/content/67/1/6.full',
  },
  catieReinfection: {
    publisher: 'CATIE',
    topic: 'Hepatitis C reinfection (in French)',
    url: 'https://catie.ca/fr/traitement-et-soins-traitement-soins-et-soutien-lies-a-lhepatite-c/reinfection',
  },
  cdcHepatitisBPrevention: {
    publisher: 'US Centers for Disease Control and Prevention',
    topic: 'Hepatitis B prevention and control',
    url: 'https://www.cdc.gov/hepatitis-b/prevention/index.html',
  },
  cdcHepatitisBTesting: {
    publisher: 'US Centers for Disease Control and Prevention',
    topic: 'Hepatitis B screening and testing (2023)',
    url: 'https://www.cdc.gov/nchhstp/dear_colleague/2023/hepatitis-B-screening-and-testing.html',
  },
  cdcHepatitisBVaccine: {
    publisher: 'US Centers for Disease Control and Prevention',
    topic: 'Hepatitis B vaccination for adults (2022)',
    url: null,
  },
  cdcHepatitisC: {
    publisher: 'US Centers for Disease Control and Prevention',
    topic: 'Hepatitis C screening for adults (2020)',
    url: 'https://cdc.gov/mmwr/volumes/69/rr/rr6902a1.htm',
  },
  cirrhosisCare: {
    publisher: 'Cirrhosis Care',
    topic: 'Information for patients and caregivers',
    url: 'https://cirrhosiscare.ca/category/patient-caregiver/',
  },
  cirrhosisCareMedicines: {
    publisher: 'Cirrhosis Care',
    topic: 'Medication safety',
    url: 'https://cirrhosiscare.ca/healthy-living-patients/medication-safety-patient',
  },
  cirrhosisNutrition: {
    publisher: 'European Association for the Study of the Liver and others',
    topic: 'Fatty liver guidelines (2024): summary of advice on eating with cirrhosis',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC11299976/table/T10',
  },
  coffeeCancer: {
    publisher: 'BMJ Open',
    topic: 'Coffee and the risk of liver cancer (2017)',
    url: 'https://bmjopen.bmj.com/content/7/5/e013739',
  },
  coffeeCirrhosis: {
    publisher: 'Kennedy and others, Alimentary Pharmacology and Therapeutics',
    topic: 'Coffee and the risk of cirrhosis (2016)',
    url: null,
  },
  fsaHepatitisE: {
    publisher: 'Food Standards Agency',
    topic: 'Hepatitis E',
    url: 'https://www.food.gov.uk/safety-hygiene/hepatitis-e',
  },
  guysFibroscan: {
    publisher: 'Guy’s and St Thomas’ NHS Foundation Trust',
    topic: 'Having a FibroScan',
    url: 'https://guysandstthomas.nhs.uk/health-information/fibroscan-for-liver-inflammation',
  },
  hepatitisBFlare: {
    publisher: 'Clinical Gastroenterology and Hepatology',
    topic: 'Flares after stopping hepatitis B treatment (2022)',
    url: 'https://doi.org/10.1016/j.cgh.2021.08.037',
  },
  hepatitisBReactivation: {
    publisher: 'Koffas and others, Clinical Medicine',
    topic: 'Hepatitis B and medicines that weaken the immune system (2018)',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC6334086',
  },
  hseHighGlucose: {
    publisher: 'Health Service Executive (Ireland)',
    topic: 'High blood glucose',
    url: 'https://www2.hse.ie/conditions/type-1-diabetes/blood-glucose/hyperglycaemia/',
  },
  mayoCirrhosis: {
    publisher: 'Mayo Clinic',
    topic: 'Living with cirrhosis',
    url: 'https://www.mayoclinic.org/diseases-conditions/cirrhosis/multimedia/vid-20532300',
  },
  mcphersonFib4: {
    publisher: 'McPherson and others, American Journal of Gastroenterology',
    topic: 'How age affects FIB-4 (2017)',
    url: 'https://doi.org/10.1038/ajg.2016.453',
  },
  mississippiVibrio: {
    publisher: 'Mississippi State Department of Health',
    topic: 'Vibrio vulnificus and raw shellfish',
    url: 'https://msdh.ms.gov/msdhsite/index.cfm/14,0,345,html',
  },
  nhsAlcoholLiver: {
    publisher: 'NHS',
    topic: 'Alcohol-related liver disease',
    url: null,
  },
  nhsBordersCirrhosis: {
    publisher: 'NHS Borders',
    topic: 'Complications of cirrhosis',
    url: 'https://www.rightdecisions.scot.nhs.uk/borders-ref-help-toolkit/gastroenterology/liver-and-biliary/cirrhosis',
  },
  nhsFoodLabels: {
    publisher: 'NHS',
    topic: 'Food labelling terms',
    url: 'http://www.nhs.uk/LiveWell/goodfood/Pages/food-labelling-terms.aspx',
  },
  nhsLothianCirrhosis: {
    publisher: 'NHS Lothian',
    topic: 'Cirrhosis',
    url: 'https://apps.nhslothian.scot/refhelp/guidelines/gastrointestinal/liverandbiliary/cirrhosis/',
  },
  nhsLothianFattyLiver: {
    publisher: 'NHS Lothian',
    topic: 'Non-alcoholic fatty liver disease',
    url: 'https://apps.nhslothian.scot/refhelp/guidelines/gastrointestinal/liverandbiliary/fattyliverdisease/',
  },
  nhsParacetamol: {
    publisher: 'North Tees and Hartlepool NHS Foundation Trust',
    topic: 'Paracetamol safety for adults',
    url: 'https://www.nth.nhs.uk/resources/paracetamol-safety-for-adults/',
  },
  niceBmi: {
    publisher: 'NICE',
    topic: 'BMI thresholds for Asian and Black adults',
    url: 'https://www.nice.org.uk/advice/LGB13/chapter/introduction',
  },
  niceCirrhosis: {
    publisher: 'NICE',
    topic: 'Guideline NG50: cirrhosis in over 16s',
    url: 'https://www.nice.org.uk/guidance/ng50/chapter/Recommendations',
  },
  niceWithdrawal: {
    publisher: 'NICE',
    topic: 'Guideline CG100: alcohol withdrawal',
    url: 'https://nice.org.uk/guidance/cg100/chapter/Recommendations',
  },
  niddkCirrhosisDiet: {
    publisher: 'US National Institute of Diabetes and Digestive and Kidney Diseases',
    topic: 'Eating, diet and nutrition for cirrhosis',
    url: 'https://www.niddk.nih.gov/health-information/liver-disease/cirrhosis/eating-diet-nutrition',
  },
  safefoodSalt: {
    publisher: 'safefood',
    topic: 'Salt and food labelling',
    url: 'https://www.safefood.eu/Publications/Consumer-info/Salt-and-food-labelling.aspx',
  },
  shahFib4: {
    publisher: 'Shah and others, Clinical Gastroenterology and Hepatology',
    topic: 'FIB-4 in fatty liver disease (2009)',
    url: 'https://doi.org/10.1016/j.cgh.2009.05.033',
  },
  supplementInjury: {
    publisher: 'US Drug-Induced Liver Injury Network',
    topic: 'Liver injury linked to turmeric (2023)',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC9892270/',
  },
  supplementReview: {
    publisher: 'World Journal of Hepatology',
    topic: 'Liver injury from herbal and dietary supplements',
    url: 'https://doi.org/10.4254/wjh.v13.i9.1019',
  },
  ukDrinkingGuidelines: {
    publisher: 'UK Chief Medical Officers',
    topic: 'Low-risk drinking guidelines',
    url: null,
  },
  vaMedicines: {
    publisher: 'US Department of Veterans Affairs',
    topic: 'Medication safety in cirrhosis',
    url: 'https://www.hepatitis.va.gov/cirrhosis/patient/medication-safety.asp',
  },
  whoActivity: {
    publisher: 'World Health Organization',
    topic: 'Guidelines on physical activity (2020)',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC7719906',
  },
  whoHepatitisA: {
    publisher: 'World Health Organization',
    topic: 'Hepatitis A fact sheet',
    url: null,
  },
  whoHepatitisB: {
    publisher: 'World Health Organization',
    topic: 'Hepatitis B fact sheet',
    url: null,
  },
  whoHepatitisBGuidelines: {
    publisher: 'World Health Organization',
    topic: 'Hepatitis B guidelines (2024)',
    url: null,
  },
  whoHepatitisC: {
    publisher: 'World Health Organization',
    topic: 'Hepatitis C fact sheet',
    url: null,
  },
  whoHepatitisD: {
    publisher: 'World Health Organization',
    topic: 'Hepatitis D fact sheet',
    url: null,
  },
  whoHepatitisE: {
    publisher: 'World Health Organization',
    topic: 'Hepatitis E fact sheet (2023)',
    url: null,
  },
  wjhAscitesSalt: {
    publisher: 'World Journal of Hepatology',
    topic: 'Salt intake in cirrhosis with ascites (2023)',
    url: 'https://www.wjgnet.com/1948-5182/figures/v15/i10/1084.htm',
  },
} satisfies Record<string, Source>;

export type SourceId = keyof typeof SOURCES;
