import type { Catalog } from '../en';

export const capture: Catalog['capture'] = {
  enterManually: 'Introducir a mano',
  permission: {
    promptTitle: 'Permite usar la cámara',
    continue: 'Continuar',
    deniedTitle: 'Sin acceso a la cámara',
    deniedMessage: 'Puedes permitir el acceso en los ajustes del dispositivo.',
    openSettings: 'Abrir ajustes',
  },
  measure: {
    title: 'Escaneo RA',
    cameraReason:
      'Stowline necesita la cámara para medir una caja. No se guarda ni se envía ninguna imagen.',
    measure: 'Medir',
    measureAgain: 'Medir de nuevo',
    use: 'Usar',
    markCorner: 'Marcar esquina',
    undo: 'Deshacer',
    noValue: 'sin medir',
    inputsLeft_one: 'Medir es gratis. «Usar» gasta tu última entrada AR.',
    inputsLeft_other: 'Medir es gratis. «Usar» gasta 1 de tus {{count}} entradas AR.',
    quotaUsed: 'No quedan entradas AR. Medir sigue siendo gratis.',
    unlockPro: 'Desbloquear Pro',
    dimensions: { lengthMm: 'Largo', widthMm: 'Ancho', heightMm: 'Alto' },
    modes: { automatic: 'Detectar automáticamente', corners: 'Marcar esquinas a mano' },
    hints: {
      findFloor: 'Muévete despacio para detectar el suelo',
      trackingLost: 'Posición perdida. Ve más despacio o busca más luz.',
      findBox: 'Apunta a la caja y muévete a su alrededor',
      boxFound: 'Mide cuando el contorno encaje',
      markCorner: 'Apunta a la esquina inferior {{cornerNumber}} de 3',
      markTop: 'Apunta al borde superior, sobre una esquina marcada',
      measured: 'Medido',
    },
    tips: {
      title: 'Cómo medir',
      place: 'Pon la caja en el suelo, a un palmo de las paredes y de otra carga.',
      aim: 'A uno o dos pasos, mantén a la vista la cara superior y dos lados, y muévete despacio.',
      corners: '¿No aparece el contorno? Marca tres esquinas inferiores y el borde superior.',
      accuracy:
        'Las medidas de la cámara son aproximadas. Si el espacio es justo, compruébalas con cinta métrica.',
    },
    arCore: {
      notice:
        'Esta aplicación utiliza los Servicios de Google Play para RA (ARCore), que proporciona Google y se rigen por la Política de Privacidad y los Términos del Servicio de Google.',
      privacyPolicy: 'Privacidad de Google',
      terms: 'Términos de Google',
    },
    unsupported: {
      title: 'RA no compatible',
      message:
        'Este dispositivo no puede medir con la cámara. Usa una cinta métrica y escribe las medidas.',
    },
    failed: {
      title: 'No se pudo iniciar la RA',
      arkit: 'Cierra otras apps que usen la cámara e inténtalo de nuevo.',
      arcore:
        'Instala o actualiza los Servicios de Google Play para RA, cierra otras apps que usen la cámara e inténtalo de nuevo.',
    },
  },
  scan: {
    title: 'Escanear documento',
    previewSubtitle: 'Página escaneada',
    cameraReason:
      'Stowline necesita la cámara para leer una lista de empaque impresa. La foto se lee en este dispositivo y después se borra.',
    framingHint: 'Encuadra toda la tabla',
    privacyNote: 'La foto se lee en este dispositivo y después se borra.',
    takePhoto: 'Hacer foto',
    turnLightOn: 'Encender la luz',
    turnLightOff: 'Apagar la luz',
    reading: 'Leyendo la tabla…',
    noTable: {
      title: 'No se encontró ninguna tabla',
      message:
        'Pon la hoja plana, con buena luz, y fotografíala justo desde arriba, con los encabezados de las columnas a la vista.',
    },
    failed: {
      title: 'El escaneo no funcionó',
      message:
        'No se pudo hacer o leer la foto. Cierra otras apps que usen la cámara e inténtalo de nuevo.',
    },
  },
};
