import type { LegalDocument } from './document';

const en: LegalDocument = {
  title: 'Privacy Policy',
  updated: 'Updated 10 January 2027',
  summary:
    'Your diary stays on your phone. Photos are deleted when you save or discard their scan. Mesura has no ads or trackers, and we never sell your data.',
  sections: [
    {
      id: 'device',
      heading: 'What stays on your phone',
      paragraphs: [
        'Your profile, meals, water, fasts, weight, weekly check-ins, pantry, meal ideas, coach notes and coach conversation are stored only on your phone, and are left out of cloud backups. We hold no copy.',
        'Each person who uses the phone has their own diary. Signing out locks yours, unless you choose to keep using it without an account. To recognize you when you sign in again, the phone keeps your account number and a scrambled code of your email address.',
        'The photos of an unsaved scan wait on your phone, also outside backups. They are deleted when you save or discard the scan, when you delete your data, or the first time the app runs after 48 hours.',
      ],
    },
    {
      id: 'ai',
      heading: 'What the AI receives',
      paragraphs: [
        'Nothing, until you agree. We ask first and name who runs the AI model. You can withdraw your consent in Settings and keep logging by hand.',
        'A scan sends its photos, without their location data, and any note or description you add.',
        'The coach sends your message, recent messages and a summary: the local time; your age, sex, height and activity; your goal, goal weight, targets and weight trend; today’s log, with each food and its figures; today’s water and your water goal, if you track it; the times of your last meal and your fasts; and your pantry. With Pro it also sends your last 14 days of totals, fasts and weights, weekly averages, your estimated expenditure, your most frequent foods and your notes.',
        'AI notifications send your goal, targets, today’s totals, fasting and weight trend, with their delivery times and recent wording. The weekly check-in sends your goal and the week’s targets, average calories and protein per day and per meal, fasts and weight change. Meal ideas send your pantry and remaining macros. Your diet and allergies are included if you set them.',
        'Our server passes this to the model and stores neither it nor the answer. The model never receives your email address or account.',
      ],
    },
    {
      id: 'server',
      heading: 'What our server keeps',
      paragraphs: [
        'To provide the service you ask for: a random account number; your email address or Apple identifier if you sign in; your subscription’s plan, dates and store reference; and your support messages, with the error log if you choose to attach it. The log holds technical details, never your diary. All of this is kept until you delete your account. We never see your payment details.',
        'To apply daily limits and prevent abuse: your time zone, and short-lived records of when you used an AI feature, with scrambled fingerprints of requests and network addresses. Error logs hold no messages, photos or health data.',
      ],
    },
    {
      id: 'health',
      heading: 'Health sync',
      paragraphs: [
        "If you turn it on, Mesura writes nutrition and weight to your phone's health store and reads weight from it, so that your progress stays up to date. If you allow the AI features, that weight counts towards the trend sent to the AI provider and, with Pro, is among the last 14 days of weights that the coach sends and counts towards the check-in’s weight change. Health data is never used for advertising or sold. You can turn sync off in Settings at any time.",
      ],
    },
    {
      id: 'recipients',
      heading: 'Who else is involved',
      paragraphs: [
        'Our hosting, email and AI providers process data on our behalf, and may do so outside your country. Apple and Google handle payments, and Apple its sign-in, under their own policies. We disclose data to no one else unless the law requires it.',
      ],
    },
    {
      id: 'rights',
      heading: 'Your choices and rights',
      paragraphs: [
        'In Settings you can correct, export or delete your data. Deleting your account erases your diary on that phone and your records on our server. We keep the store’s purchase record, no longer linked to you, so that restores and refunds still work. That day’s use of Pro stays with the purchase until shortly after the day ends.',
        'If you used free scans or coach messages that day, we also keep how many until the day ends, under a keyed hash of your email address or Apple identifier: a scrambled code that only our server can match if you sign in again. Your phone keeps the same count. Deleting only the data on your phone leaves a random guest token on it. We never fingerprint your device.',
        'After a deletion, the count of sign-in codes sent to your email stays for up to a day under the same kind of code. A scrambled copy of each session token stays for 90 days, so that your other phones learn of the deletion.',
        'You can also ask us for a copy of what we hold, object to its use, or complain to your data protection authority.',
      ],
    },
    {
      id: 'contact',
      heading: 'Changes and contact',
      paragraphs: [
        'Mesura is for adults and does not knowingly collect data from anyone under 18. When this policy changes, we update this page and its date. Write to us in Settings, under Support chat.',
      ],
    },
  ],
};

const es: LegalDocument = {
  title: 'Política de privacidad',
  updated: 'Actualizada el 10 de enero de 2027',
  summary:
    'Tu diario se queda en tu teléfono. Las fotos se borran cuando guardas o descartas su escaneo. Mesura no tiene anuncios ni rastreadores, y nunca vendemos tus datos.',
  sections: [
    {
      id: 'device',
      heading: 'Qué se queda en tu teléfono',
      paragraphs: [
        'Tu perfil, tus comidas, agua, ayunos, peso, balances semanales, despensa, ideas de comidas, notas y conversación con el coach se guardan solo en tu teléfono y quedan fuera de las copias en la nube. No tenemos ninguna copia.',
        'Cada persona que usa el teléfono tiene su propio diario. Al cerrar sesión se bloquea el tuyo, salvo que elijas seguir usándolo sin cuenta. Para reconocerte cuando vuelvas a iniciar sesión, el teléfono guarda tu número de cuenta y un código irreversible de tu correo.',
        'Las fotos de un escaneo sin guardar esperan en tu teléfono, también fuera de las copias. Se borran cuando guardas o descartas el escaneo, cuando eliminas tus datos o la primera vez que la app se ejecuta pasadas 48 horas.',
      ],
    },
    {
      id: 'ai',
      heading: 'Qué recibe la IA',
      paragraphs: [
        'Nada, hasta que aceptes. Antes te preguntamos y te decimos quién opera el modelo de IA. Puedes retirar tu consentimiento en Ajustes y seguir registrando a mano.',
        'Un escaneo envía sus fotos, sin datos de ubicación, y la nota o descripción que añadas.',
        'El coach envía tu mensaje, los mensajes recientes y un resumen: la hora local; tu edad, sexo, estatura y actividad; tu meta, peso meta, objetivos y tendencia de peso; el registro de hoy, con cada alimento y sus cifras; el agua de hoy y tu meta de agua, si la registras; las horas de tu última comida y de tus ayunos; y tu despensa. Con Pro también envía tus últimos 14 días de totales, ayunos y pesos, tus medias semanales, tu gasto estimado, tus alimentos más frecuentes y tus notas.',
        'Las notificaciones con IA envían tu meta, tus objetivos, los totales de hoy, tu ayuno y tu tendencia de peso, junto con sus horas de entrega y sus textos recientes. El balance semanal envía tu meta y, de esa semana, tus objetivos, tus promedios de calorías y proteína por día y por comida, tus ayunos y tu cambio de peso. Las ideas de comidas envían tu despensa y los macros que te quedan. Tu dieta y tus alergias se incluyen si las indicas.',
        'Nuestro servidor se lo pasa al modelo y no guarda ni eso ni la respuesta. El modelo nunca recibe tu correo ni tu cuenta.',
      ],
    },
    {
      id: 'server',
      heading: 'Qué guarda nuestro servidor',
      paragraphs: [
        'Para darte el servicio que pides: un número de cuenta aleatorio; tu correo o identificador de Apple si inicias sesión; el plan, las fechas y la referencia de tu suscripción; y tus mensajes del chat de ayuda, con el informe de errores si decides adjuntarlo. El informe contiene datos técnicos, nunca tu diario. Todo ello se conserva hasta que elimines tu cuenta. Nunca vemos tus datos de pago.',
        'Para aplicar los límites diarios y evitar abusos: tu zona horaria y registros temporales de cuándo usaste una función de IA, con huellas codificadas de las solicitudes y de las direcciones de red. Los registros de errores no contienen mensajes, fotos ni datos de salud.',
      ],
    },
    {
      id: 'health',
      heading: 'Sincronización de salud',
      paragraphs: [
        'Si la activas, Mesura escribe tu nutrición y tu peso en la app de salud de tu teléfono y lee de ella tu peso, para mantener tu progreso al día. Si permites las funciones de IA, ese peso cuenta para la tendencia que se envía al proveedor de IA y, con Pro, está entre los pesos de los últimos 14 días que envía el coach y cuenta para el cambio de peso del balance semanal. Los datos de salud nunca se venden ni se usan para publicidad. Puedes desactivarla en Ajustes cuando quieras.',
      ],
    },
    {
      id: 'recipients',
      heading: 'Quién más interviene',
      paragraphs: [
        'Nuestros proveedores de alojamiento, correo e IA tratan datos por encargo nuestro, y pueden hacerlo fuera de tu país. Apple y Google gestionan los pagos, y Apple su inicio de sesión, según sus propias políticas. No damos datos a nadie más, salvo que la ley lo exija.',
      ],
    },
    {
      id: 'rights',
      heading: 'Tus opciones y derechos',
      paragraphs: [
        'En Ajustes puedes corregir, exportar o eliminar tus datos. Al eliminar tu cuenta se borran el diario de tu teléfono y tus registros de nuestro servidor. Conservamos el registro de compra de la tienda, ya sin vínculo contigo, para que sigan funcionando las restauraciones y los reembolsos. El uso de Pro de ese día queda asociado a la compra hasta poco después de que termine el día.',
        'Si ese día usaste escaneos o mensajes gratis, también guardamos cuántos hasta que termine el día, con un hash con clave de tu correo o identificador de Apple: un código que solo nuestro servidor puede reconocer si vuelves a iniciar sesión. Tu teléfono guarda el mismo recuento. Si eliminas solo los datos del teléfono, queda en él un identificador aleatorio de invitado. Nunca identificamos tu dispositivo por sus características.',
        'Tras eliminar la cuenta, el recuento de códigos de acceso enviados a tu correo se conserva hasta un día con el mismo tipo de hash. Una copia codificada de cada identificador de sesión se conserva 90 días, para que tus otros teléfonos sepan que se eliminó.',
        'También puedes pedirnos una copia de lo que guardamos, oponerte a su uso o reclamar ante tu autoridad de protección de datos.',
      ],
    },
    {
      id: 'contact',
      heading: 'Cambios y contacto',
      paragraphs: [
        'Mesura es para personas adultas y no recoge a sabiendas datos de menores de 18 años. Cuando esta política cambie, actualizaremos esta página y su fecha. Escríbenos en el chat de ayuda, en Ajustes.',
      ],
    },
  ],
};

export const privacy = { en, es };
