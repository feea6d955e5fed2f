export interface Citation {
  /** In the language of the cited page. */
  title: string;
  publisher: string;
  url: string;
}

export const CITATIONS = {
  mifflinStJeor: {
    title: 'Mifflin-St Jeor Equation',
    publisher: 'Medscape · Mifflin et al., Am J Clin Nutr, 1990',
    url: 'https://reference.medscape.com/calculator/846/mifflin-st-jeor-equation',
  },
  obesityGuideline: {
    title: 'Overweight and Obesity: Diets for Weight Loss',
    publisher: 'AHA/ACC/TOS, 2013 · Guideline Central',
    url: 'https://eguideline.guidelinecentral.com/i/277534-overweight-and-obesity/3',
  },
  calorieSurplus: {
    title: 'Nutrition Recommendations for Bodybuilders in the Off-Season',
    publisher: 'Iraki et al., Sports, 2019',
    url: 'https://www.mdpi.com/2075-4663/7/7/154',
  },
  proteinPositionStand: {
    title: 'Position Stand: Protein and Exercise',
    publisher: 'International Society of Sports Nutrition',
    url: 'https://www.semanticscholar.org/paper/International-Society-of-Sports-Nutrition-position-J%C3%A4ger-Kerksick/02138ef313b67b42b415faef9bd416291c217fb8?p2df',
  },
  healthyDiet: {
    title: 'Healthy Diet',
    publisher: 'World Health Organization',
    url: 'https://www.who.int/westernpacific/health-topics/healthy-diet/1',
  },
  bmiCategories: {
    title: 'Adult BMI Categories',
    publisher: 'Centers for Disease Control and Prevention',
    url: 'https://cdc.gov/bmi/adult-calculator/bmi-categories.html',
  },
  weightRhythms: {
    title: 'Weight Rhythms: Weight Increases during Weekends and Decreases during Weekdays',
    publisher: 'Orsama et al., Obesity Facts, 2014',
    url: 'https://cris.vtt.fi/en/publications/weight-rhythms-weight-increases-during-weekends-and-decreases-dur',
  },
  energyBalance: {
    title: 'Consensus Panel on Energy Balance',
    publisher: 'American Society for Nutrition · PubMed Central',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC3302369',
  },
  kcalPerPound: {
    title: 'Can a Weight Loss of One Pound a Week Be Achieved with a 3500-kcal Deficit?',
    publisher: 'Thomas et al., Int J Obes, 2013 · PubMed Central',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC4024447',
  },
  waterWeight: {
    title: 'Overcoming Weight Plateaus',
    publisher: 'Mayo Clinic Connect',
    url: 'https://connect.mayoclinic.org/newsfeed-post/overcoming-weight-plateaus',
  },
  losingWeight: {
    title: 'Steps for Losing Weight',
    publisher: 'Centers for Disease Control and Prevention',
    url: 'https://www.cdc.gov/healthy-weight-growth/losing-weight/index.html',
  },
  timeRestrictedEating: {
    title: 'Time-Restricted Eating: Watching the Clock to Treat Obesity',
    publisher: 'Cell Metabolism, 2024 · PubMed',
    url: 'https://www.pubmed.gov/38176412/',
  },
  oneMealTrial: {
    title: 'A Controlled Trial of Reduced Meal Frequency without Caloric Restriction',
    publisher: 'Stote et al., Am J Clin Nutr, 2007 · PubMed',
    url: 'https://www.pubmed.gov/17413096/',
  },
  fastingSideEffects: {
    title: '4 Intermittent Fasting Side Effects to Watch Out For',
    publisher: 'Harvard Health Publishing',
    url: 'https://www.health.harvard.edu/staying-healthy/4-intermittent-fasting-side-effects-to-watch-out-for',
  },
  waterIntake: {
    title: 'Adequate Intakes of Water and Fluids',
    publisher: 'EFSA, Institute of Medicine · PubMed Central',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC4473081/table/Tab1',
  },
  foodDataCentral: {
    title: 'FoodData Central: Data Type Comparison',
    publisher: 'U.S. Department of Agriculture',
    url: 'https://fdc.nal.usda.gov/data-documentation.html',
  },
  openFoodFacts: {
    title: 'ODbL License',
    publisher: 'Open Food Facts',
    url: 'https://wiki.openfoodfacts.org/index.php?mobileaction=toggle_view_mobile&oldid=17645&title=ODBL_License',
  },
  atwaterFactors: {
    title: 'Primary Energy Sources',
    publisher: 'University of Minnesota',
    url: 'https://www.ncc.umn.edu/products/nutrients-nutrient-ratios-and-other-food-components/primary-energy-sources/',
  },
  nutrition5k: {
    title: 'Nutrition5k: Towards Automatic Nutritional Understanding of Generic Food',
    publisher: 'Thames et al., CVPR, 2021 · arXiv',
    url: 'https://ar5iv.labs.arxiv.org/html/2103.03375',
  },
  emergencySigns: {
    title: 'Recognizing a Medical Emergency',
    publisher: 'American College of Emergency Physicians · Greene County, Georgia',
    url: 'https://www.greenecountyga.gov/257/Recognizing-a-Medical-Emergency',
  },
  eatingDisorders: {
    title: 'Let’s Talk About Eating Disorders',
    publisher: 'National Institute of Mental Health',
    url: 'https://nimh.nih.gov/health/publications/lets-talk-about-eating-disorders/index.shtml',
  },
  lifelineUs: {
    title: '988 Suicide & Crisis Lifeline',
    publisher: 'Wyoming Department of Health',
    url: 'https://health.wyo.gov/publichealth/prevention/wivpp/suicide-prevention/988-suicide-crisis-lifeline',
  },
  anadHelpline: {
    title: 'Eating Disorders: Know the Signs',
    publisher: 'Lucet · ANAD Helpline',
    url: 'https://resources.lucet.health/toolkit-eating-disorder-awareness/eating-disorders-know-the-signs',
  },
  lifelineMexico: {
    title: 'Jornada para la prevención del suicidio',
    publisher: 'La Crónica de Hoy · Línea de la Vida',
    url: 'https://www.cronica.com.mx/nacional/2025/09/19/jornada-para-la-prevencion-del-suicidio/',
  },
  lifelinesSpain: {
    title: '024, el teléfono gratuito de atención al suicidio',
    publisher: 'Maldita.es · Línea 024, Teléfono de la Esperanza',
    url: 'https://maldita.es/index.php/malditaciencia/20220510/024-numero-telefono-atencion-suicidio-espana-gratuito',
  },
} satisfies Record<string, Citation>;
