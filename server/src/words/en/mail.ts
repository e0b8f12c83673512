export const mail = {
  signInCode: {
    subject: (federation: string): string =>
      `Your sign-in code for ${federation}`,
    code: (code: string): string => `Your sign-in code is ${code}`,
    terms: (minutes: number): string =>
      `It works once, for ${minutes} minutes. If you did not ask for it, ignore this message.`,
  },
  newIncident: {
    subject: (reference: string): string => `New incident report ${reference}`,
    category: (name: string): string => `Category: ${name}`,
    read: 'Read it in the staff console:',
  },
  newIncidents: {
    subject: (count: number): string => `${count} new incident reports`,
    subjectWithFires: (fires: number, count: number): string =>
      `FIRE RISK in ${fires} of ${count} new incident reports`,
    fires: 'FIRE RISK, read first:',
    others: 'Other reports:',
    read: 'Read them in the staff console:',
    entry: (reference: string, category: string): string =>
      `${reference}: ${category}`,
  },
};
