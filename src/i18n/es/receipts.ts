import type { receipts as english } from '../en/receipts';
import type { Translation } from '../messages';

export const receipts: Translation<typeof english> = {
  receipts: {
    label: 'Comprobantes',
    title: 'Comprobante',
    count: '{{count}} de {{limit}}',
    camera: 'Tomar foto',
    library: 'Elegir foto',
    file: 'Adjuntar archivo',
    open: 'Abrir comprobante {{number}}',
    removeNumber: 'Quitar comprobante {{number}}',
    image: 'Imagen del comprobante',
    pdf: 'PDF',
    openPdf: 'Abrir PDF',
    share: 'Compartir',
    removed: 'Comprobante eliminado. El pago se conserva.',
    zoomIn: 'Acercar',
    zoomOut: 'Alejar',
    missing: 'Este comprobante no se puede mostrar aquí.',
    recovered: 'La app se cerró mientras tomabas una foto.',
    attachRecovered: 'Adjuntar esa foto',
    cameraDenied: 'La app no tiene acceso a la cámara. Permítelo en los ajustes del sistema o adjunta un archivo.',
    wrongType: '«{{name}}» no es una foto ni un PDF. Usa JPEG, PNG, WebP, GIF, HEIC o PDF.',
    tooLarge: '«{{name}}» supera el límite de {{limit}} MB por comprobante.',
    tooMany: 'Un pago admite {{limit}} comprobantes como máximo.',
  },
};
