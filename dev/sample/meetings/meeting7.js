export const meeting7 = {
  name: 'meeting7',
  isUnsent: true,
  topics: [
    {
      heading: 'Roof',
      body: 'The kitchen roof passed a flood test of 24 hours.',
      turns: [
        ['martin', 'Morning, everyone. Tell me the kitchen is dry.'],
        [
          'priya',
          'It is. The new outlet is in and sealed, and the roof passed a twenty-four hour flood test.',
          { update: { number: '04.01', change: 'done', isPending: true } },
        ],
        [
          'martin',
          'At last. Then the kitchen ceiling can be closed.',
          { decision: { text: 'The kitchen ceiling can be closed.' } },
        ],
        [
          'priya',
          'I will send the roof warranty to the client in two weeks.',
          {
            openItem: {
              title: 'Send the roof warranty to the client',
              dueInDays: 14,
              duePhrase: 'in two weeks',
            },
          },
        ],
      ],
    },
    {
      heading: 'Façade',
      body: 'The south façade is up to the parapet.\nThe new mineral wool has not been delivered.',
      turns: [
        [
          'tom',
          'The south façade is up to the parapet, and you have my price for the mortar.',
          { update: { number: '06.01', change: 'done' } },
        ],
        [
          'tom',
          'The mineral wool has not come, so the wet insulation moves to Friday next week.',
          { update: { number: '06.02', change: 'moved', dueInDays: 10, isPending: true } },
        ],
        [
          'martin',
          'All right. For the parapet we have settled on a zinc coping, to match the gutters.',
          { decision: { text: 'The parapet gets a zinc coping, to match the gutters.' } },
        ],
      ],
    },
    {
      heading: 'Building services',
      body: 'Connecting the new main panel needs the power off for six hours.\nThe fire alarm drawings now hold up the corridor ceilings.',
      turns: [
        ['marek', 'To connect the new main panel I need the power off for six hours.'],
        [
          'martin',
          'Then the shutdown is on a Saturday, when the school is closed.',
          { decision: { text: 'The power shutdown takes place on a Saturday.' } },
        ],
        [
          'marek',
          'I will agree a date with the school by next Tuesday.',
          {
            openItem: {
              title: 'Agree a date for the power shutdown with the school',
              dueInDays: 7,
              duePhrase: 'by next Tuesday',
            },
          },
        ],
        [
          'martin',
          'And the fire alarm drawings are now holding up the corridor ceilings.',
          { remark: { number: '03.02', note: 'Now holding up the corridor ceilings.' } },
        ],
      ],
    },
    {
      heading: 'Site safety',
      body: 'The scaffold passed its weekly inspection.',
      turns: [
        [
          'priya',
          'The edge protection is back, and the scaffold passed its inspection.',
          { update: { number: '06.03', change: 'done' } },
        ],
        [
          'tom',
          'Somebody might want to look at the lighting on the back stairs.',
          { suggestion: { kind: 'openItem', text: 'Check the lighting on the back stairs' } },
        ],
        ['martin', 'Noted. Thank you all, and see you next Tuesday.'],
      ],
    },
  ],
};
