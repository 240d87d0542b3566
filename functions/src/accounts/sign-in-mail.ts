import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@cytally/domain';
import type { MailMessage } from '../dependencies';

const FONT_FAMILY = "-apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";

const VALIDITY_NOTE = `It works once and expires in ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`;
const SAFETY_NOTE =
  'Never share this code. If you didn’t ask for it, ignore this e-mail: nobody can sign in without it.';

/** Tables and inline styles, because mail clients support little else. It loads nothing remote. */
function renderHtml(code: string, link: string): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="format-detection" content="telephone=no">
<title>Sign in to Cytally</title>
</head>
<body style="margin:0;background:#F7F6F3">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background:#F7F6F3">
<tr><td align="center" style="padding:32px 16px">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;font-family:${FONT_FAMILY};color:#0F172A">
<tr><td style="padding:0 24px 16px;font-size:22px;font-weight:700;color:#0C6B61">Cytally</td></tr>
<tr><td style="padding:24px;background:#FFFFFF;border:1px solid #E4E0D9;border-radius:16px">
<h1 style="margin:0 0 8px;font-size:22px;line-height:28px">Your sign-in code</h1>
<p style="margin:0 0 20px;font-size:16px;line-height:24px;color:#475569">Enter this code in the app. ${VALIDITY_NOTE}</p>
<p style="margin:0 0 24px;padding:16px 0 16px 8px;background:#F7F6F3;border-radius:12px;font-size:36px;line-height:44px;font-weight:700;letter-spacing:8px;text-align:center">${code}</p>
<p style="margin:0 0 12px;font-size:16px;line-height:24px;color:#475569">Reading this on the device you count with?</p>
<table role="presentation" width="100%" cellpadding="0" cellspacing="0">
<tr><td align="center" bgcolor="#1CC7B5" style="border-radius:12px">
<a href="${link}" style="display:block;padding:14px 16px;font-size:16px;line-height:24px;font-weight:600;color:#0B1220;text-decoration:none">Sign in to Cytally</a>
</td></tr>
</table>
</td></tr>
<tr><td style="padding:16px 24px 0;font-size:14px;line-height:20px;color:#475569">${SAFETY_NOTE}</td></tr>
</table>
</td></tr>
</table>
</body>
</html>`;
}

/** The link carries only the code, in the fragment, which a browser sends to no server. */
export function buildSignInMail({
  email,
  code,
  pageUrl,
}: Record<'email' | 'code' | 'pageUrl', string>): MailMessage {
  const link = new URL(`#${code}`, pageUrl).href;
  return {
    to: email,
    subject: `${code} is your Cytally sign-in code`,
    text: [
      `Your Cytally sign-in code is ${code}`,
      `Enter it in the app. ${VALIDITY_NOTE}`,
      `Or open this link on the device you count with:\n${link}`,
      SAFETY_NOTE,
    ].join('\n\n'),
    html: renderHtml(code, link),
  };
}
