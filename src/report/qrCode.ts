import QRCode from 'qrcode';

/** Returns a black-on-white QR code of `link` as an SVG document without a fixed size. */
export function renderQrCode(link: string): Promise<string> {
  return QRCode.toString(link, { type: 'svg', errorCorrectionLevel: 'M', margin: 3 });
}
