import { emailSchema } from '@chalkline/domain/email';
import { z } from 'zod';
import { openContext } from './core/context.js';
import { runCommand } from './core/runProcess.js';
import { grantCreditByEmail } from './services/purchases.js';
import { purgeExpiredData } from './services/purge.js';

const USAGE = `Usage: npm run admin -- COMMAND

  grant EMAIL MINUTES   Add credit to a member's account. MINUTES is 1 to 999999, in digits only
  migrate               Migrate the database, as the server and the worker do when they start
  purge                 Erase expired projects, audio and files now, as the worker does every hour`;

// A plain number parser would read the German "1.000" as one minute.
const minutesSchema = z
  .string()
  .regex(/^[1-9]\d{0,5}$/)
  .transform(Number);

const COMMANDS = {
  grant: {
    argumentsSchema: z.tuple([emailSchema, minutesSchema]),
    async runAction(context, [email, minutes]) {
      const { minutesRemaining } = await grantCreditByEmail(context, { email, minutes });
      return `${email} now has ${minutesRemaining} minutes.`;
    },
  },
  // Opening the context migrates.
  migrate: { argumentsSchema: z.tuple([]), runAction: () => 'The database is up to date.' },
  purge: {
    argumentsSchema: z.tuple([]),
    async runAction(context) {
      await purgeExpiredData(context);
      return 'Expired data is erased. A worker removes its files.';
    },
  },
};

const [commandName, ...commandArguments] = process.argv.slice(2);
const command = COMMANDS[commandName];
const parsedArguments = command?.argumentsSchema?.safeParse(commandArguments).data;
if (!parsedArguments) {
  console.error(USAGE);
  process.exit(2);
}

await runCommand(async ({ settings }) => {
  const context = await openContext(settings);
  try {
    console.log(await command.runAction(context, parsedArguments));
  } finally {
    await context.close();
  }
});
