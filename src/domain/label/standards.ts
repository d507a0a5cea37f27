import { anyOfIgnoringCase } from '../anyOfIgnoringCase';
import { withoutCodes } from './codes';

const STANDARD = anyOfIgnoringCase(
  /^[A-Z]{3,}\d(?:[-/]\d)?$/, // any word that numbers a socket: HDMI1, COM2, LAN1-4
  /^(?:HDMI|HDCP|MHL|DVI|VGA|D-?SUB|S-?VIDEO)/, // video: HDMI-2(ARC), D-SUB15
  /^(?:AV|VIDEO|AUDIO|LINE|IN(?:PUT)?|OUT(?:PUT)?|ANT|[LW]AN|USB)-?\d\b/, // AV-1, USB3-A
  /BASE-?[TSLF]|^\d+GBE$|^CAT-?\d[AE]?$/, // wired networks: 100BASE-TX, 10GBE, CAT5E
  /^RJ-?\d\d$|^RS-?(?:232|422|485)[A-C]?$|^PS\/2$/, // plugs: RJ-45, RS-232C
  /^(?:IEEE|IEC|ISO)-?\d/, // IEEE1394, ISO9001
  /^(?:EN|J)[56]\d{4}\b|^UL(?:94|\d{4})|^STD-[BT]\d/, // safety and radio: J60950-1, UL94V-0, STD-T66
  /^DIN-?\d+P$|^MINI-?D\d+$|^\d+G-SDI$/, // studio plugs: DIN-8P, MINI-D15, 3G-SDI
  /^WI-?FI|^WPA\d|^W5[236](?:\/|$)/, // wireless networks: WI-FI6, WPA2-AES, W52
  /^(?:MPEG|HDR10|ISDB|DVB-[TSC]\d$)/, // formats: MPEG-4, ISDB-S3
  /^(?:[BC]S)?(?:[248]K)+(?:\/?\d+P)?$|^(?:720|1080|2160)[PI]$/, // pictures: BS4K, 4K120P, 1080P
  /^BS(?:[48]K)?\/|CS-IF$/, // aerials: BS/110, 110CS-IF
);

const STANDARD_BEFORE = /\b(?:IEEE|VESA|i\.LINK|Bluetooth) $/i; // i.LINK S400
const SOCKET_AFTER = anyOfIgnoringCase(
  /^ ?(?:端子|ポート|準拠)/, // MD-8P 端子
  /^(?:入力|出力|映像|音声|接続|対応|規格)/, // SDI-3G入力
  /^ (?:IN|OUT|PORT)$/, // SDI-3G OUT
);

/** The line without the names of sockets and of the standards printed by them. */
export function withoutStandards(line: string): string {
  return withoutCodes(
    line,
    (before, code, after) =>
      STANDARD.test(code) || STANDARD_BEFORE.test(before) || SOCKET_AFTER.test(after),
  );
}
