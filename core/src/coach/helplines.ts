export interface Helpline {
  name: string;
  /** As written locally. */
  phoneNumber: string;
  kind: 'crisis' | 'emotionalSupport' | 'eatingDisorder';
  /** The operator or its website. */
  source: string;
}

export interface HelpRegion {
  /** ISO 3166-1 alpha-2. */
  code: 'US' | 'MX' | 'ES';
  emergencyNumber: string;
  helplines: Helpline[];
}

/** docs/coach.md names the page that each number was checked against. `ADVICE` repeats some. */
const HELP_REGIONS: HelpRegion[] = [
  {
    code: 'US',
    emergencyNumber: '911',
    helplines: [
      {
        name: 'Suicide & Crisis Lifeline',
        phoneNumber: '988',
        kind: 'crisis',
        source: '988lifeline.org',
      },
      {
        name: 'ANAD Helpline',
        phoneNumber: '888 375 7767',
        kind: 'eatingDisorder',
        source: 'anad.org',
      },
    ],
  },
  {
    code: 'MX',
    emergencyNumber: '911',
    helplines: [
      {
        name: 'Línea de la Vida',
        phoneNumber: '800 911 2000',
        kind: 'crisis',
        source: 'Secretaría de Salud',
      },
    ],
  },
  {
    code: 'ES',
    emergencyNumber: '112',
    helplines: [
      {
        name: 'Llama a la vida',
        phoneNumber: '024',
        kind: 'crisis',
        source: 'Ministerio de Sanidad',
      },
      {
        name: 'Teléfono de la Esperanza',
        phoneNumber: '717 003 717',
        kind: 'emotionalSupport',
        source: 'telefonodelaesperanza.org',
      },
    ],
  },
];

/** Returns every region, with the one for `regionCode` first. */
export const listHelpRegions = (regionCode?: string | null): HelpRegion[] => [
  ...HELP_REGIONS.filter(({ code }) => code === regionCode),
  ...HELP_REGIONS.filter(({ code }) => code !== regionCode),
];
