import type { en } from '../en';

export const auth: typeof en.auth = {
  tagline: 'Cada serie, marca y competencia.\nCon o sin señal.',
  clubCode: 'Código del club',
  email: 'Correo',
  password: 'Contraseña',
  showPassword: 'Mostrar contraseña',
  hidePassword: 'Ocultar contraseña',
  signIn: 'Iniciar sesión',
  noAccount:
    '¿Aún no tienes cuenta? Tu club la crea.\nPide a tu entrenador o admin que te agregue.',
  haveCode: 'Tengo un código de activación',
  forgotPassword: 'Olvidé mi contraseña',
  newPassword: 'Nueva contraseña',
  passwordHint: 'Al menos {{length}} caracteres.',
  activation: {
    title: 'Activa tu cuenta',
    message: 'Escribe el código que recibiste y elige una contraseña.',
    code: 'Código de activación',
    submit: 'Activar y entrar',
  },
  reset: {
    message: 'Te enviaremos un código para elegir una nueva contraseña.',
    submit: 'Enviarme un código',
    sentTitle: 'Revisa tu correo',
    sentMessage:
      'Si este club tiene una cuenta con {{email}}, el código va en camino. Vence en una hora.',
    code: 'Código del correo',
    save: 'Guardar y entrar',
  },
  change: {
    title: 'Cambiar contraseña',
    message: 'Se cerrará la sesión de este club en tus otros teléfonos.',
    current: 'Contraseña actual',
    saved: 'Contraseña cambiada',
  },
  clubPicker: {
    title: 'Elige un club',
    subtitle: 'Puedes cambiar de club en Más.',
    addClub: 'Entrar a otro club',
  },
  errors: {
    already_activated: 'Esta cuenta ya tiene contraseña.',
    invalid_code:
      'Ese código no sirve para este club y correo. Puede que ya se haya usado o esté vencido.',
    invalid_credentials:
      'El código del club, el correo y la contraseña no coinciden. Revísalos e inténtalo de nuevo.',
    invalid_token: 'Inicia sesión de nuevo para continuar.',
    password_too_long:
      'La contraseña es demasiado larga. Usa hasta 72 caracteres; las letras con tilde cuentan doble.',
    password_too_short: 'Usa al menos 8 caracteres.',
    session_expired: 'Inicia sesión de nuevo para continuar.',
    session_revoked: 'Se cerró tu sesión. Inicia sesión de nuevo para continuar.',
    too_many_attempts: 'Demasiados intentos. Espera 15 minutos e inténtalo de nuevo.',
    wrong_password: 'Esa no es tu contraseña actual.',
  },
};
