// Code that passes under Jest and in the browser preview, and throws on a phone.

const MESSAGE = 'This may be missing on a phone, although Node and Chromium have it.';

const MISSING_GLOBALS = [
  'BroadcastChannel',
  'Buffer',
  'CompressionStream',
  'DecompressionStream',
  'MessageChannel',
  'WebAssembly',
  'crypto',
  'localStorage',
  'navigator',
  'sessionStorage',
];

const MISSING_METHODS = [
  'difference',
  'intersection',
  'isDisjointFrom',
  'isSubsetOf',
  'isSupersetOf',
  'isWellFormed',
  'symmetricDifference',
  'throwIfAborted',
  'toSorted',
  'toWellFormed',
];

const MISSING_STATIC_MEMBERS = {
  Array: ['fromAsync'],
  Iterator: ['from'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
};

const ITERATOR_SOURCE = '/^(keys|values|entries|matchAll)$/';
const ITERATOR_HELPER = '/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/';
const MISSING_SYNTAX = [
  "MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]",
  "MemberExpression[object.name!='z'][property.name='union']",
  `MemberExpression[object.callee.property.name=${ITERATOR_SOURCE}][object.callee.object.name!='Object'][property.name=${ITERATOR_HELPER}]`,
  "NewExpression[callee.name='TextDecoder'][arguments.length>0][arguments.0.value!='utf-8']",
  'Literal[regex.flags=/v/]',
];

const VIEW_ELEMENT =
  'JSXElement[openingElement.name.name=/^(Card|Pressable|Screen|ScrollView|View)$/]';

export const PHONE_RULES = {
  'no-restricted-globals': [
    'error',
    ...MISSING_GLOBALS.map((name) => ({ name, message: MESSAGE })),
  ],
  'no-restricted-properties': [
    'error',
    ...MISSING_METHODS.map((property) => ({ property, message: MESSAGE })),
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message: MESSAGE })),
    ),
  ],
  'no-restricted-syntax': [
    'error',
    ...MISSING_SYNTAX.map((selector) => ({ selector, message: MESSAGE })),
    { selector: "Literal[value='web']", message: 'Browser adapters belong in dev/preview/.' },
    {
      selector: `${VIEW_ELEMENT} > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type=/Literal$/], JSXExpressionContainer[expression.callee.name='t'])`,
      message: 'On a phone, text must be inside a Text component.',
    },
  ],
};
