const TEMPLATES = {
  en: ({ code, validMinutes }) => ({
    subject: `${code} is your Chalkline code`,
    paragraphs: [
      'Enter this code in Chalkline to sign in:',
      code,
      `It is valid for ${validMinutes} minutes. If you did not ask for it, you can ignore this e-mail.`,
    ],
  }),
  de: ({ code, validMinutes }) => ({
    subject: `${code} ist Ihr Code für Chalkline`,
    paragraphs: [
      'Geben Sie diesen Code in Chalkline ein, um sich anzumelden:',
      code,
      `Er ist ${validMinutes} Minuten gültig. Falls Sie ihn nicht angefordert haben, können Sie diese E-Mail ignorieren.`,
    ],
  }),
};

export function composeCodeMail(language, values) {
  const { subject, paragraphs } = TEMPLATES[language](values);
  return { subject, text: paragraphs.join('\n\n') };
}
