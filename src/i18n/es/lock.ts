import type { lock as english } from '../en/lock';
import type { Translation } from '../messages';

export const lock: Translation<typeof english> = {
  lock: {
    title: 'Bloqueo de la app',
    switch: 'Bloquear la app',
    switchHint: 'Se abre como tu teléfono: con rostro, huella o código.',
    after: 'Bloquear al salir de la app',
    atOnce: 'Al instante',
    minutes_one: '1 minuto',
    minutes_other: '{{count}} minutos',
    details: 'Mostrar títulos e importes en los avisos',
    detailsHint: 'Quien vea tus notificaciones podrá leerlos.',
    extent:
      'El bloqueo también oculta la app en el selector de apps. Las copias y exportaciones que guardes no se bloquean.',
    extentAndroid:
      'El bloqueo también oculta la app en el selector de apps e impide las capturas de pantalla. Las copias y exportaciones que guardes no se bloquean.',
    needsPasscode: 'Configura primero un código para este teléfono en los ajustes del sistema.',
    passcodeRemoved:
      'Este teléfono ya no tiene código, así que la app se abre sin preguntar. Configura uno y el bloqueo volverá a funcionar.',
    unavailable: 'El bloqueo requiere la app del teléfono',
    unavailableHint:
      'Quien use este navegador puede leer lo que guarda, así que un bloqueo aquí no protegería nada. Bloquea el dispositivo.',
    locked: 'Household Bills está bloqueada',
    howToUnlock: 'Usa tu rostro, huella o código.',
    unlock: 'Desbloquear',
    prompt: 'Desbloquear Household Bills',
  },
};
