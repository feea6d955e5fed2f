export const sources = {
  title: 'Health sources',
  link: 'Health sources and citations',
  linkHint: 'Opens in your browser',
  linkFailed: "Couldn't open the link. Check that this phone has a web browser.",
  linkOffline: "You're offline. Connect to open this source.",
  topicsLabel: 'Topic',
  topics: {
    targets: 'Targets',
    weight: 'Weight',
    fasting: 'Fasting',
    water: 'Water',
    food: 'Food',
    coach: 'Coach',
  },
  origins: { choice: "Mesura's choice", measurement: 'Measured by Mesura' },
  figures: {
    restingEnergy: {
      title: 'Calories burned at rest',
      value: '{{restingPerKg}} × kg + {{restingPerCm}} × cm − {{restingPerYear}} × age',
      explanation:
        'The Mifflin–St Jeor equation, with {{restingMale}} for men and {{restingFemale}} for women, is an estimate for healthy adults, so Mesura is for ages {{minAge}} and over.',
    },
    activity: {
      title: 'Activity',
      value: '× {{minActivity}} to {{maxActivity}}',
      explanation:
        'Your burn at rest is multiplied by the factor of your activity level: {{activityFactors}}.',
    },
    goal: {
      title: 'Your goal',
      value: '{{deficit}} less to lose fat, {{surplus}} more to gain muscle',
      explanation:
        'We use a share of your daily burn, based on advice to eat 500 to 750 kcal a day less to lose weight and 10 to 20% more to build muscle.',
    },
    calorieLimits: {
      title: 'Lowest and highest target',
      value: '{{minKcal}} to {{maxKcal}} a day',
      explanation:
        'These limits are the same for everyone, while the US guideline for losing weight starts at {{citedWomenKcal}} for women and {{citedMenKcal}} for men.',
    },
    protein: {
      title: 'Protein',
      value: '{{proteinPerKg}} per kg, {{proteinPerLb}} per lb',
      explanation:
        'This is within the {{citedMinProtein}} to {{citedMaxProtein}} per kg of body weight advised for healthy, active people, who need more than those who do not exercise.',
    },
    fatAndCarbs: {
      title: 'Fat and carbs',
      value: '{{fatShare}} of your calories from fat',
      explanation:
        "This stays under the World Health Organization's limit of 30%, and carbs fill what protein and fat leave.",
    },
    underweight: {
      title: 'Underweight',
      value: 'Body mass index under {{bmi}}',
      explanation:
        'Below this, Mesura warns you against losing fat, and it accepts no goal weight that low.',
    },
    expenditure: {
      title: "The check-in's daily burn",
      value: 'What you ate, corrected by your weight change',
      explanation:
        'Weight follows the gap between eating and burning, so we refine the formula with your own records once they cover {{spanDays}} days, with {{loggedDays}} logged and {{weighIns}} weigh-ins.',
    },
    kcalPerKg: {
      title: 'Calories in body weight',
      value: '{{kcalPerKg}} per kg, {{kcalPerLb}} per lb',
      explanation:
        'This rule of thumb overstates the loss to expect, so only your burn and weekly pace use it, and never your goal date.',
    },
    waterShift: {
      title: 'The start of a diet',
      value: 'The first {{waterShiftDays}} days are left out',
      explanation: 'Early weight loss is largely water, which would make your burn look too high.',
    },
    trend: {
      title: 'Weight trend',
      value: 'Smoothed over {{trendDays}} days on each side',
      explanation:
        'Weight normally rises and falls within a week, so the line blends nearby weigh-ins and counts the closest most.',
    },
    pace: {
      title: 'Pace and goal date',
      value: 'Projected from your own trend',
      explanation:
        'Mesura sets no deadline, and people who lose about 1 to 2 lb ({{citedMinKgPerWeek}} to 1 kg) a week are more likely to keep it off than those who go faster.',
    },
    fastingCautions: {
      title: 'Before you fast',
      value: 'Ask a doctor first',
      explanation:
        'Fasting has side effects and its long-term safety is not yet known. Ask a doctor, especially if you are pregnant or breastfeeding, have diabetes, take medicine with food or have ever had an eating disorder.',
    },
    schedules: {
      title: 'Daily schedules',
      value: '{{shortPlan}} and {{longPlan}}',
      explanation:
        'These are hours of fasting and of eating, within the daily fasts of 14 to 20 hours that trials have studied.',
    },
    oneMeal: {
      title: 'One meal a day (OMAD)',
      value: 'A fast of {{oneMealHours}} hours',
      explanation:
        'In a small trial, healthy adults on one meal a day lost some fat, but were hungrier and had higher blood pressure and cholesterol.',
    },
    customFast: {
      title: 'Your own schedule',
      value: 'From {{minFastHours}} to {{maxFastHours}} hours',
      explanation:
        'This is wider than the usual 14 to 20 hours, and still leaves time to eat every day.',
    },
    waterGoal: {
      title: 'Daily water goal',
      value: '{{waterMl}} ml or {{waterFlOz}} fl oz to start with',
      explanation:
        "Europe's reference intake from all drinks is {{citedWomenLiters}} liters a day for women and 2 for men, and the US one is higher, so change the goal to suit you.",
    },
    foodData: {
      title: 'Nutrients in foods',
      value: 'USDA data, product labels and Open Food Facts',
      explanation:
        'Everyday foods are reference values and products come from their labels, so what is on your plate can differ.',
    },
    macroEnergy: {
      title: 'Calories in a gram',
      value: 'Protein {{proteinKcal}}, carbs {{carbsKcal}}, fat {{fatKcal}}',
      explanation: 'These are the general Atwater factors, which most food labels also use.',
    },
    photoRange: {
      title: 'Photo estimates',
      value: '{{mealKcal}} is likely {{photoMin}} to {{photoMax}}',
      explanation:
        'The likely range held about 8 meals in 10 in our test on weighed cafeteria plates, and other meals or AI models can be further off.',
    },
    coachReplies: {
      title: "The coach's replies",
      value: 'General guidance, written by AI',
      explanation:
        'The coach works from your diary and targets and can be wrong, so check its tips against these public health guides.',
    },
    lowIntake: {
      title: 'Eating too little',
      value: 'Under {{minKcal}} a day',
      explanation:
        'This is below the diets in the US guideline for losing weight, so the coach refers you to a doctor or dietitian.',
    },
    urgentSymptoms: {
      title: 'Urgent symptoms',
      value: 'Chest pain, fainting, confusion or trouble breathing',
      explanation:
        'These are warning signs of an emergency, so the coach tells you to call emergency services.',
    },
    eatingDisorders: {
      title: 'Eating disorders',
      value: 'Talk to a doctor or a therapist',
      explanation: 'They are serious, they can affect anyone, and people recover with treatment.',
    },
    helplines: {
      title: 'Helplines',
      value: 'United States, Mexico and Spain',
      explanation: '{{helplines}}',
    },
  },
};
