// A type has a `key`, and a `name` and `hint`. Every text and every list of cues is `{ en, de }`.
//
// A section has a `key`, a `label` and `fields`, and may have:
//   isList       It has any number of rows, each named by its first field, and an `addRowLabel`.
//   isOptional   The PDF omits it while it is empty.
//   omitWhen     `{ sectionKey, fieldKey, value }`: a choice with which it does not apply.
//   speech       `{ extractor, ...options }`: how engine/src/sections/ fills it. A drafted decision
//                with one of its `legalTerms` becomes a suggestion, which the user must confirm.
//
// A field has a `key`, a `kind` of fieldKinds.js and, beside other fields, a `label`. It may have:
//   options        For a choice: `{ value, label, cues }`. In one sentence, the last match wins.
//                  An option that `refines` another outlasts a later mention of that one.
//   hasLegalForce  The engine only proposes a value, and the user confirms it.
//   requiredIn     The languages in which minutes cannot be signed without it.
//   compute        Derives the value from the other values of its row.
//
// A cue is the source of a regular expression, which matches whole words in any case. In it, "~"
// stands for any letters, and " … " for a few words.

const DEFAULTS = {
  icon: 'file',
  // Takes over attendees, open items and objections from the previous minutes of its type.
  isRecurring: false,
  // The user may give the type a name of their own.
  isNameable: false,
  // Where false, the sections take the place of the drafted agenda items.
  hasAgenda: true,
  sections: [],
  // Set where the open items are defects, which have a location and photos, under this heading.
  defectsLabel: null,
  // In which capacities people sign. A type without any cannot be signed.
  capacities: [],
  // How many of the capacities get an empty signature line in the PDF of an unsigned issue.
  signatureLineCount: 0,
};

export function defineType(description) {
  return { ...DEFAULTS, printedName: description.name, ...description };
}

/**
 * A section of free text. It collects the sentences after one of the `headings` of `speech`, and
 * those with one of its `cues`, where the highest `priority` wins. `isExceptional` takes them from
 * any context. Of the others, `isDefault` takes those about building work, and `isFallback` the rest.
 */
export function defineTextSection({ speech, ...section }) {
  return {
    ...section,
    fields: [{ key: 'text', kind: 'paragraphs' }],
    speech: { extractor: 'statements', ...speech },
  };
}
