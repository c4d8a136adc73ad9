-- Who asked for a code, so that a stranger can neither replace it nor use up its attempts.
alter table "signInCodes" add "deviceHash" text, add "networkHash" text;
