import type { en } from '../en';

export const settings: typeof en.settings = {
  title: 'Ajustes',
  language: 'Idioma',
  theme: 'Apariencia',
  automatic: 'Del teléfono',
  dark: 'Oscura',
  light: 'Clara',
  privacy: 'Privacidad',
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar sesión en este teléfono?',
  signOutMessage:
    'Los datos del club se borran de este teléfono. Los cambios sin sincronizar se conservan y se envían cuando vuelvas a entrar.',
  version: 'Splitline {{version}}',
};
