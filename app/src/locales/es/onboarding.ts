import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  welcome: {
    tagline: 'Fotografía tus comidas, mide tus ayunos y encuentra tu equilibrio.',
    continueAsGuest: 'Continuar sin cuenta',
    privacyNotice: 'Tus datos de salud se quedan en este teléfono.',
    kcalLeft: 'kcal restantes',
    fastLeft: '16:8 · faltan 3:36',
    mealName: 'Plato de salmón',
  },
  stepCounter: '{{current}} de {{total}}',
  choiceRequired: 'Elige una opción para continuar.',
  changeLater: 'Puedes cambiarlo después en Ajustes.',
  rulerHint: 'Desliza la regla o toca el número',
  whyWeAsk: 'Por qué lo preguntamos',
  preferences: {
    title: 'Mesura, a tu medida',
    subtitle: 'Unas preguntas y tendrás tus objetivos diarios.',
  },
  goal: {
    title: '¿Qué quieres lograr?',
    subtitle: 'Tu meta define tus objetivos diarios.',
    label: 'Meta',
    fat_loss: {
      description: 'Baja de peso poco a poco',
      effect: 'Déficit del 20 %',
    },
    muscle_gain: { description: 'Come algo más y entrena', effect: 'Superávit del 10 %' },
    performance: {
      description: 'Energía para entrenar',
      effect: 'Mantenimiento',
    },
    habits: { description: 'Come con más atención', effect: 'Mantenimiento' },
  },
  demographics: {
    title: 'Un poco sobre ti',
    subtitle: 'El sexo y la edad influyen en tu metabolismo.',
  },
  sex: { label: 'Sexo', female: 'Mujer', male: 'Hombre' },
  birthYear: { label: 'Año de nacimiento', tooYoung: 'Mesura es para personas de 18 años o más.' },
  height: {
    title: '¿Cuánto mides?',
    subtitle: 'Sin zapatos; basta con una medida aproximada.',
    label: 'Estatura',
    feet: 'Pies',
    inches: 'Pulgadas',
    reason: 'A más estatura, más gasto en reposo.',
    inchesOutOfRange: 'Las pulgadas van de 0 a menos de 12.',
  },
  weight: {
    title: '¿Cuánto pesas?',
    subtitle: 'Un valor aproximado es suficiente.',
    label: 'Peso',
    reason: 'Define tus objetivos de calorías y proteínas.',
  },
  activity: {
    title: '¿Cuánto te mueves?',
    subtitle: 'Piensa en una semana normal.',
    label: 'Actividad',
    level1: { name: 'Vida sedentaria', description: 'Poco o nada de ejercicio' },
    level2: { name: 'Actividad ligera', description: 'Ejercicio 1–2 días/semana' },
    level3: { name: 'Actividad moderada', description: 'Ejercicio 3–5 días/semana' },
    level4: { name: 'Actividad alta', description: 'Ejercicio 6–7 días/semana' },
    level5: { name: 'Actividad muy alta', description: 'Trabajo físico y deporte' },
  },
  targets: {
    title: 'Tus objetivos diarios',
    subtitle: 'Según tu meta. Toca un número para cambiarlo.',
    confirm: 'Usar objetivos',
    kcalPerDay: 'kcal al día',
    editLabel: 'Editar {{name}}: {{value}}',
    editHints: {
      kcal: 'Las grasas y los carbohidratos se ajustan solos.',
      proteinG: 'Los carbohidratos se ajustan y las calorías no cambian.',
      carbsG: 'Las calorías se ajustan a este cambio.',
      fatG: 'Los carbohidratos se ajustan y las calorías no cambian.',
    },
    tooLow:
      'Comer menos de 1200 kcal al día requiere la supervisión de un profesional de la salud.',
  },
  breakdown: {
    title: 'Cómo lo calculamos',
    resting: 'Energía en reposo',
    restingDetail: 'Mifflin–St Jeor: {{sex}}, {{age}} años, {{height}}, {{weight}}',
    activity: 'Actividad diaria',
    goalDetail: '{{effect}} (gastas {{maintenance}})',
    clamp: 'Rango seguro',
    clampDetail: 'El objetivo queda entre {{min}} y {{max}}',
    total: 'Objetivo sugerido',
    note: 'Proteínas: {{proteinPerKg}} g/kg. Grasas: 25 % de las kcal. El resto, carbohidratos. Es una estimación, no consejo médico.',
  },
  underweight: {
    title: 'Quizá no te convenga perder grasa',
    message:
      'Tu peso está por debajo de lo saludable para tu estatura (IMC inferior a {{bmi}}). Consulta a un médico antes de bajar más.',
    switchGoal: 'Cambiar a mejores hábitos',
  },
  permissions: {
    title: 'Dos cosas más',
    subtitle: 'Son opcionales: puedes omitirlas.',
    confirm: 'Empezar',
  },
};
