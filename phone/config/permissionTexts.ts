/** What iOS shows when it asks for a permission. The Spanish is model-labelled. */
export const permissionTexts = {
  en: {
    NSCameraUsageDescription:
      'Mesura uses the camera to scan meals, barcodes and nutrition labels. A photo is deleted when you save or discard its scan.',
    NSPhotoLibraryUsageDescription:
      'Mesura opens only the meal photos that you choose, and deletes its copies when you save or discard the scan.',
    NSHealthShareUsageDescription:
      'Mesura reads your weight to show it in your progress and work out your trend. If you allow the AI features, your trend and, with Pro, your last 14 days of weights and weekly change are sent to the AI provider for the coach, its notifications and the weekly check-in.',
    NSHealthUpdateUsageDescription: 'Mesura saves the meals and weights that you log to Health.',
  },
  es: {
    NSCameraUsageDescription:
      'Mesura usa la cámara para escanear comidas, códigos de barras y etiquetas nutricionales. Cada foto se borra cuando guardas o descartas su escaneo.',
    NSPhotoLibraryUsageDescription:
      'Mesura abre solo las fotos de comida que elijas y borra sus copias cuando guardas o descartas el escaneo.',
    NSHealthShareUsageDescription:
      'Mesura lee tu peso para mostrarlo en tu progreso y calcular tu tendencia. Si permites las funciones de IA, tu tendencia y, con Pro, tus pesos de los últimos 14 días y tu cambio semanal se envían al proveedor de IA para el coach, sus avisos y el balance semanal.',
    NSHealthUpdateUsageDescription: 'Mesura guarda en Salud las comidas y los pesos que registras.',
  },
};
