import type { health as english } from '../en/health';

export const health: typeof english = {
  title: 'Sincronizar con Salud',
  deniedTitle: 'Sin acceso a tus datos de salud',
  offer: 'Guarda allí tus comidas y tu peso, y trae los registros de tu báscula.',
  appleHealth: {
    name: 'Salud de Apple',
    denied:
      'En la app Salud, toca tu foto, luego Apps y Mesura, y permite la nutrición y el peso. Después activa aquí la sincronización.',
    unavailable: 'Salud de Apple no está disponible en este dispositivo.',
  },
  healthConnect: {
    name: 'Health Connect',
    denied:
      'En Health Connect, abre los permisos de aplicaciones, elige Mesura y permite la nutrición y el peso. Después activa aquí la sincronización.',
    unavailable: 'Instala o actualiza Health Connect desde Google Play.',
  },
  errors: {
    accessLost: 'Se desactivó porque {{provider}} ya no permite el acceso.',
    syncFailed: 'No se pudo sincronizar con {{provider}}. Mesura volverá a intentarlo.',
  },
};
