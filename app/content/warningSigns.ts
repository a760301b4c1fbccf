import type { LocalDate } from '@/domain/dates/localDate';

export interface WarningSignsSection {
  id: 'emergency' | 'sameDay' | 'bloodPressure' | 'lowGlucose' | 'alcoholWithdrawal';
  urgency: 'emergency' | 'sameDay' | 'advice';
  title: string;
  /** The text before `items`, which it introduces. */
  introduction: string;
  items: readonly string[];
  /** True if `items` are steps to follow in order. */
  isOrdered: boolean;
  /** The text after `items`, to be shown with emphasis. */
  keyAdvice: string;
}

export interface WarningSigns {
  introduction: string;
  sections: readonly WarningSignsSection[];
  closingNote: string;
  sources: readonly { publisher: string; topic: string; url: string }[];
  /** The date of a clinician's sign-off, or null if there is none. */
  reviewedOn: LocalDate | null;
}

export const WARNING_SIGNS: WarningSigns = {
  introduction: 'Some symptoms cannot wait. Here is when to get help, and how quickly.',
  sections: [
    {
      id: 'emergency',
      urgency: 'emergency',
      title: 'Get emergency care now',
      introduction: 'Call your emergency number or go to an emergency department if you:',
      items: [
        'vomit blood, or something that looks like coffee grounds',
        'have black, tar-like stools (poo)',
        'are confused, very drowsy or hard to wake',
        'have sudden, severe tummy pain',
        'have cirrhosis and get a fever, tummy pain or shortness of breath',
        'have high glucose with vomiting, tummy pain or fast breathing',
        'have taken too much paracetamol (acetaminophen) or any other medicine, even if you feel well',
        'have harmed yourself, or feel that you might',
      ],
      isOrdered: false,
      keyAdvice:
        'Do not wait for a reply in chat, and do not drive yourself. Take your medicines with you if you can.',
    },
    {
      id: 'sameDay',
      urgency: 'sameDay',
      title: 'Get medical advice today',
      introduction: 'Contact your doctor, liver team or an urgent care service if:',
      items: [
        'your skin or the whites of your eyes turn yellow, which can be easier to see in the eyes on brown or black skin',
        'your tummy is newly swollen, or the swelling is getting worse',
        'you have cirrhosis and gain 2.3 kg (about 5 lb) or more within a week',
      ],
      isOrdered: false,
      keyAdvice: 'If you cannot reach anyone, or you are getting worse, get emergency care.',
    },
    {
      id: 'bloodPressure',
      urgency: 'advice',
      title: 'Very high blood pressure',
      introduction: 'If the top number is 180 or more, or the bottom number is 120 or more:',
      items: [
        'Sit quietly for 2 minutes.',
        'Measure again.',
        'If it is still this high, contact a clinician straight away.',
      ],
      isOrdered: true,
      keyAdvice:
        'Call your emergency number without waiting if you also have chest or back pain, breathlessness, numbness, weakness, or changes to your sight or speech.',
    },
    {
      id: 'lowGlucose',
      urgency: 'advice',
      title: 'Low glucose',
      introduction:
        'Glucose below 3.9 mmol/L (70 mg/dL) is low, and below 3.0 mmol/L (54 mg/dL) is serious. Treat it at once:',
      items: [
        'Have 15 to 20 g of fast-acting sugar, such as glucose tablets or fruit juice.',
        'Check again after 15 minutes.',
        'If it is still low, have the same amount again.',
      ],
      isOrdered: true,
      keyAdvice:
        'Call your emergency number if you are confused, need help to treat it, or it does not come up. Never give food or drink to someone who cannot swallow safely.',
    },
    {
      id: 'alcoholWithdrawal',
      urgency: 'advice',
      title: 'If you drink heavily, do not stop suddenly',
      introduction:
        'When your body depends on alcohol, stopping suddenly can cause withdrawal, which can be fatal. A clinician can help you cut down safely. Get medical advice first if you:',
      items: [
        'drink more than 15 units a day (about 8 US standard drinks)',
        'shake or sweat when you have not had a drink',
        'have ever had a fit (seizure), or seen or heard things that were not there, after cutting down',
      ],
      isOrdered: false,
      keyAdvice:
        'If you have cut down or stopped and you have a fit, shake severely, become confused, or see or hear things that are not there, call your emergency number.',
    },
  ],
  closingNote:
    'This list does not cover everything. If you feel seriously unwell, get help, whatever your readings or scores say.',
  sources: [
    {
      publisher: 'Cirrhosis Care',
      topic: 'Information for patients and caregivers',
      url: 'https://cirrhosiscare.ca/category/patient-caregiver/',
    },
    {
      publisher: 'American Heart Association',
      topic: 'Very high blood pressure',
      url: 'https://heart.org/en/health-topics/high-blood-pressure/understanding-blood-pressure-readings/hypertensive-crisis-when-you-should-call-911-for-high-blood-pressure',
    },
    {
      publisher: 'American Diabetes Association',
      topic: 'Standards of Care: levels of low glucose',
      url: 'https://care.diabetesjournals.org',
    },
    {
      publisher: 'Health Service Executive (Ireland)',
      topic: 'High blood glucose',
      url: 'https://www2.hse.ie/conditions/type-1-diabetes/blood-glucose/hyperglycaemia/',
    },
    {
      publisher: 'NICE',
      topic: 'Guideline CG100: alcohol withdrawal',
      url: 'https://nice.org.uk/guidance/cg100/chapter/Recommendations',
    },
    {
      publisher: 'North Tees and Hartlepool NHS Foundation Trust',
      topic: 'Paracetamol safety for adults',
      url: 'https://www.nth.nhs.uk/resources/paracetamol-safety-for-adults/',
    },
  ],
  reviewedOn: null,
};
