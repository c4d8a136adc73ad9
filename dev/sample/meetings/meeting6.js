export const meeting6 = {
  name: 'meeting6',
  topics: [
    {
      heading: 'Roof',
      body: 'The membrane is complete.\nThe flange of the kitchen outlet is cracked. A new outlet arrives on Thursday.',
      turns: [
        ['martin', 'Good morning. Priya, the roof, and that outlet again.'],
        [
          'priya',
          'The membrane is complete. When we opened up the outlet, the flange was cracked.',
        ],
        [
          'priya',
          'A new one comes on Thursday, so that moves to Friday.',
          {
            update: {
              number: '04.01',
              change: 'moved',
              dueInDays: 3,
              note: 'The flange is cracked. A new outlet is on order.',
            },
          },
        ],
      ],
    },
    {
      heading: 'Façade',
      body: 'The cost of the grey mortar will be treated as a variation.\nAbout 20 m² of mineral wool on the north façade was left uncovered and is soaked.',
      turns: [
        [
          'tom',
          'The rest of the bricks are on order.',
          { update: { number: '05.01', change: 'done' } },
        ],
        ['martin', 'Tom, we accept your objection. The grey mortar is a variation.'],
        [
          'tom',
          'Thanks. I will send you the price by Thursday.',
          {
            openItem: {
              title: 'Send the price for the grey mortar',
              dueInDays: 2,
              duePhrase: 'by Thursday',
            },
          },
        ],
        [
          'martin',
          'About twenty square metres of mineral wool on the north façade are soaked. From today, open cavities are covered every night.',
          { decision: { text: 'Open cavities are covered every night.' } },
        ],
        [
          'tom',
          'Understood. We will replace the wet insulation by Monday.',
          {
            openItem: {
              title: 'Replace the wet insulation',
              location: 'North façade',
              dueInDays: 6,
              duePhrase: 'by Monday',
            },
          },
        ],
      ],
    },
    {
      heading: 'Building services',
      body: 'The six library sockets cost £840.\nThe fire alarm drawings are late.',
      turns: [
        [
          'marek',
          'You have my price for the library sockets, eight hundred and forty pounds.',
          { update: { number: '05.02', change: 'done' } },
        ],
        [
          'martin',
          'The client has approved that, so go ahead. And the fire alarm drawings?',
          { decision: { text: 'The six library sockets go ahead at £840.' } },
        ],
        [
          'marek',
          'We are still waiting for our supplier.',
          { remark: { number: '03.02', note: 'Waiting for the supplier.' } },
        ],
      ],
    },
    {
      heading: 'Site safety',
      body: 'A length of edge protection is missing at the loading bay.',
      turns: [
        ['martin', 'A length of edge protection is missing at the loading bay.'],
        [
          'priya',
          'That was us, sorry. We will put it back today.',
          {
            openItem: {
              title: 'Put back the edge protection',
              location: 'Loading bay',
              dueInDays: 0,
              duePhrase: 'today',
            },
          },
        ],
        ['martin', 'Thank you. We meet again next Tuesday.'],
      ],
    },
  ],
};
