import type { en } from '../en';

export const media: typeof en.media = {
  processing: 'Preparando el video…',
  unplayable: 'Este video no se puede reproducir',
  videoLoadFailed: 'No se pudo cargar el video',
  upload: {
    waiting: 'Esperando conexión',
    queued: 'En fila para subirse',
    progress: 'Subiendo {{percent}}%',
    failed: 'No se pudo subir una publicación o un clip. Sigue en este teléfono.',
    refused: 'No se pudo subir',
    finishing: 'Enviando…',
  },
  recovered: {
    clip: 'La app se reinició. Tu grabación está a salvo en la Sala de video.',
    post: 'La app se reinició. Tu publicación sin terminar te espera en Novedades.',
  },
  permission: {
    sheetTitle: 'Falta un permiso',
    openSettings: 'Abrir ajustes',
    camera: {
      title: 'Sin acceso a la cámara',
      message:
        'Splitline necesita la cámara para tomar fotos y grabar videos para tu club. Permítelo en los ajustes de tu teléfono.',
    },
    library: {
      title: 'Sin acceso a tus fotos',
      message:
        'Splitline necesita tu galería para agregar las fotos y los videos que elijas. Permítelo en los ajustes de tu teléfono.',
    },
  },
  errors: {
    unsupported_media_type:
      'Ese tipo de archivo no es compatible. Usa una foto JPEG o PNG, o un video MP4 o MOV.',
    media_corrupt: 'Ese archivo está dañado y no se puede leer. Elige otro.',
    media_processing: 'El video todavía se está preparando. Inténtalo en un momento.',
    photo_too_large: 'Esa foto pesa más de 25 MB. Elige una más pequeña.',
    video_too_large: 'Ese video pesa más de 1 GB. Recórtalo e inténtalo de nuevo.',
    video_too_long: 'Ese video dura más de 10 minutos. Recórtalo e inténtalo de nuevo.',
    video_resolution_too_high: 'Ese video supera la resolución 4K. Grábalo en 4K o menos.',
    too_many_files: 'Son demasiados archivos, así que solo se agregaron los primeros.',
    staged_file_missing: 'El archivo ya no está en este teléfono. Agrégalo de nuevo.',
    post_interrupted:
      'La app se cerró antes de publicar esto. Edítalo o reintenta para publicarlo tal como está.',
    picker_failed: 'No pudimos abrir ese archivo. Prueba con otro.',
  },
};
