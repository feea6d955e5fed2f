import type { sources as english } from '../en/sources';

export const sources: typeof english = {
  title: 'Fuentes de salud',
  link: 'Fuentes y referencias de salud',
  linkHint: 'Se abre en tu navegador',
  linkFailed: 'No se pudo abrir el enlace. Revisa que el teléfono tenga un navegador.',
  linkOffline: 'Sin conexión. Conéctate para abrir esta fuente.',
  topicsLabel: 'Tema',
  topics: {
    targets: 'Objetivos',
    weight: 'Peso',
    fasting: 'Ayuno',
    water: 'Agua',
    food: 'Alimentos',
    coach: 'Coach',
  },
  origins: { choice: 'Criterio de Mesura', measurement: 'Medido por Mesura' },
  figures: {
    restingEnergy: {
      title: 'Gasto en reposo',
      value: '{{restingPerKg}} × kg + {{restingPerCm}} × cm − {{restingPerYear}} × edad',
      explanation:
        'La ecuación de Mifflin–St Jeor, con {{restingMale}} en hombres y {{restingFemale}} en mujeres, es una estimación para adultos sanos, por eso Mesura se usa a partir de los {{minAge}} años.',
    },
    activity: {
      title: 'Actividad',
      value: '× {{minActivity}} a {{maxActivity}}',
      explanation:
        'Tu gasto en reposo se multiplica por el factor de tu nivel de actividad: {{activityFactors}}.',
    },
    goal: {
      title: 'Tu meta',
      value: '{{deficit}} menos para perder grasa, {{surplus}} más para ganar músculo',
      explanation:
        'Usamos un porcentaje de tu gasto diario, basado en el consejo de comer de 500 a 750 kcal menos al día para bajar de peso y de un 10 a un 20\u00a0% más para ganar músculo.',
    },
    calorieLimits: {
      title: 'Objetivo mínimo y máximo',
      value: 'De {{minKcal}} a {{maxKcal}} al día',
      explanation:
        'Estos límites son iguales para todos, mientras que la guía de EE.\u00a0UU. para bajar de peso parte de {{citedWomenKcal}} en mujeres y {{citedMenKcal}} en hombres.',
    },
    protein: {
      title: 'Proteína',
      value: '{{proteinPerKg}} por kg, {{proteinPerLb}} por lb',
      explanation:
        'Está dentro de los {{citedMinProtein}} a {{citedMaxProtein}} por kg de peso que se aconsejan a personas sanas y activas, que necesitan más que quienes no hacen ejercicio.',
    },
    fatAndCarbs: {
      title: 'Grasa y carbohidratos',
      value: 'El {{fatShare}} de tus calorías, de grasa',
      explanation:
        'Queda bajo el límite del 30\u00a0% de la Organización Mundial de la Salud, y los carbohidratos completan lo que dejan la proteína y la grasa.',
    },
    underweight: {
      title: 'Bajo peso',
      value: 'Índice de masa corporal menor de {{bmi}}',
      explanation:
        'Por debajo, Mesura te desaconseja perder grasa, y no acepta un peso meta tan bajo.',
    },
    expenditure: {
      title: 'El gasto diario de tu balance',
      value: 'Lo que comiste, corregido por tu cambio de peso',
      explanation:
        'El peso sigue la diferencia entre lo que comes y lo que gastas, así que afinamos la fórmula con tus datos cuando abarcan {{spanDays}} días, con {{loggedDays}} registrados y {{weighIns}} pesajes.',
    },
    kcalPerKg: {
      title: 'Calorías del peso corporal',
      value: '{{kcalPerKg}} por kg, {{kcalPerLb}} por lb',
      explanation:
        'Esta regla aproximada exagera la pérdida esperable, por eso solo se usa en tu gasto y tu ritmo semanal, nunca en la fecha de tu meta.',
    },
    waterShift: {
      title: 'El inicio de una dieta',
      value: 'Los primeros {{waterShiftDays}} días no cuentan',
      explanation: 'Al principio se pierde sobre todo agua, y tu gasto parecería demasiado alto.',
    },
    trend: {
      title: 'Tendencia del peso',
      value: 'Suavizada con {{trendDays}} días a cada lado',
      explanation:
        'Es normal que el peso suba y baje durante la semana, así que la línea combina los pesajes cercanos y da más valor a los más próximos.',
    },
    pace: {
      title: 'Ritmo y fecha de tu meta',
      value: 'Según tu propia tendencia',
      explanation:
        'Mesura no te pone plazos, y quienes bajan de {{citedMinKgPerWeek}} a 1 kg (1 a 2 lb) por semana suelen mantenerlo mejor que quienes van más rápido.',
    },
    fastingCautions: {
      title: 'Antes de ayunar',
      value: 'Consulta primero a un médico',
      explanation:
        'El ayuno tiene efectos secundarios y aún no se conoce su seguridad a largo plazo. Consulta a un médico, sobre todo si estás embarazada o en lactancia, tienes diabetes, tomas medicamentos con comida o has tenido un trastorno alimentario.',
    },
    schedules: {
      title: 'Horarios diarios',
      value: '{{shortPlan}} y {{longPlan}}',
      explanation:
        'Son las horas de ayuno y de comida, dentro de los ayunos diarios de 14 a 20 horas que se han estudiado en ensayos.',
    },
    oneMeal: {
      title: 'Una comida al día (OMAD)',
      value: 'Un ayuno de {{oneMealHours}} horas',
      explanation:
        'En un ensayo pequeño, adultos sanos que comían una vez al día perdieron algo de grasa, pero tuvieron más hambre y les subieron la presión arterial y el colesterol.',
    },
    customFast: {
      title: 'Tu propio horario',
      value: 'De {{minFastHours}} a {{maxFastHours}} horas',
      explanation:
        'Es un margen más amplio que las 14 a 20 horas habituales, y siempre deja tiempo para comer cada día.',
    },
    waterGoal: {
      title: 'Meta diaria de agua',
      value: '{{waterMl}} ml o {{waterFlOz}} fl oz para empezar',
      explanation:
        'La referencia europea, sumando todas las bebidas, es de {{citedWomenLiters}} litros al día en mujeres y 2 en hombres, y la de EE.\u00a0UU. es mayor, así que ajusta la meta a tu caso.',
    },
    foodData: {
      title: 'Nutrientes de los alimentos',
      value: 'Datos del USDA, etiquetas y Open Food Facts',
      explanation:
        'Los alimentos comunes usan valores de referencia y los productos, los de su etiqueta, así que tu plato puede variar.',
    },
    macroEnergy: {
      title: 'Calorías por gramo',
      value: 'Proteína {{proteinKcal}}, carbohidratos {{carbsKcal}}, grasa {{fatKcal}}',
      explanation:
        'Son los factores generales de Atwater, que también usa la mayoría de etiquetas.',
    },
    photoRange: {
      title: 'Estimaciones por foto',
      value: '{{mealKcal}} suelen ser de {{photoMin}} a {{photoMax}}',
      explanation:
        'El rango probable acertó unas 8 de cada 10 comidas en nuestra prueba con platos de comedor pesados en báscula, y con otras comidas u otros modelos de IA el error puede ser mayor.',
    },
    coachReplies: {
      title: 'Las respuestas del coach',
      value: 'Orientación general, escrita por IA',
      explanation:
        'El coach parte de tu diario y tus objetivos y puede equivocarse, así que compara sus consejos con estas guías de salud pública.',
    },
    lowIntake: {
      title: 'Comer demasiado poco',
      value: 'Menos de {{minKcal}} al día',
      explanation:
        'Es menos que las dietas de la guía de EE.\u00a0UU. para bajar de peso, por eso el coach te remite a un médico o a un nutricionista.',
    },
    urgentSymptoms: {
      title: 'Síntomas urgentes',
      value: 'Dolor de pecho, desmayo, confusión o falta de aire',
      explanation: 'Son señales de alarma, por eso el coach te pide que llames a emergencias.',
    },
    eatingDisorders: {
      title: 'Trastornos alimentarios',
      value: 'Habla con un médico o un psicólogo',
      explanation: 'Son graves, pueden afectar a cualquiera y con tratamiento se superan.',
    },
    helplines: {
      title: 'Líneas de ayuda',
      value: 'Estados Unidos, México y España',
      explanation: '{{helplines}}',
    },
  },
};
