/** What iOS shows when it asks for a permission. The Spanish is model-labelled. */
export const permissionTexts = {
  en: {
    NSCameraUsageDescription:
      'Mesura uses the camera to scan meals, barcodes and nutrition labels. Photos are never kept.',
    NSPhotoLibraryUsageDescription:
      'Mesura opens only the meal photo that you choose, and does not keep it.',
    NSHealthShareUsageDescription:
      'Mesura reads your weight to show it in your progress and work out your trend.',
    NSHealthUpdateUsageDescription: 'Mesura saves the meals and weights that you log to Health.',
  },
  es: {
    NSCameraUsageDescription:
      'Mesura usa la cámara para escanear comidas, códigos de barras y etiquetas nutricionales. Las fotos nunca se guardan.',
    NSPhotoLibraryUsageDescription: 'Mesura abre solo la foto de comida que elijas y no la guarda.',
    NSHealthShareUsageDescription:
      'Mesura lee tu peso para mostrarlo en tu progreso y calcular tu tendencia.',
    NSHealthUpdateUsageDescription: 'Mesura guarda en Salud las comidas y los pesos que registras.',
  },
};
