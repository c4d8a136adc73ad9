export const meeting5 = {
  name: 'meeting5',
  objection: {
    raisedBy: 'Tom Brandt',
    point: 'Façade, mortar colour',
    text: 'We agreed to the colour, but not to supplying it at no extra cost. Our tender allows for buff mortar only.',
    outcome: 'Accepted. The difference will be priced as a variation.',
  },
  topics: [
    {
      heading: 'Roof',
      body: 'Three days were lost to rain. The deck around the kitchen outlet is too wet to seal.',
      turns: [
        ['martin', 'Morning, all. Roof first. Is the kitchen outlet sealed?'],
        [
          'priya',
          'Not yet. We lost three days to rain and the deck is too wet. We will do it this Friday.',
          {
            update: {
              number: '04.01',
              change: 'moved',
              dueInDays: 3,
              note: 'The deck is too wet after three days of rain.',
            },
          },
        ],
      ],
    },
    {
      heading: 'Façade',
      body: 'The client viewed the sample panel on Monday.\nThe facing bricks are on a lead time of four weeks.',
      turns: [
        [
          'tom',
          'The sample panel is up, and the client saw it yesterday.',
          { update: { number: '04.02', change: 'done' } },
        ],
        [
          'martin',
          'She did. We are going with the light grey mortar on every façade, and I take it there is no extra cost.',
          { decision: { text: 'Light grey mortar on every façade, at no extra cost.' } },
        ],
        [
          'tom',
          'The bricks are on four weeks now, so I will order the rest tomorrow.',
          {
            openItem: {
              title: 'Order the remaining facing bricks',
              dueInDays: 1,
              duePhrase: 'tomorrow',
            },
          },
        ],
      ],
    },
    {
      heading: 'Building services',
      body: 'The engineer has approved the new cable routes in the hall.\nThe school has asked for six more sockets in the library.',
      turns: [
        [
          'marek',
          'The new cable routes went to the engineer, and she has approved them.',
          { update: { number: '04.03', change: 'done', note: 'Approved by Lind Structures.' } },
        ],
        [
          'martin',
          'Good. The school would like six more sockets in the library. Can you price that?',
        ],
        [
          'marek',
          'Yes, you will have the price by Friday.',
          {
            openItem: {
              title: 'Price six more sockets',
              location: 'Library',
              dueInDays: 3,
              duePhrase: 'by Friday',
            },
          },
        ],
      ],
    },
    {
      heading: 'Site safety',
      body: 'No incidents this week. The delivery times are being kept.',
      turns: [
        [
          'tom',
          'The hoarding panels at the gate have been replaced.',
          { update: { number: '03.05', change: 'done' } },
        ],
        [
          'martin',
          'Thank you. No incidents this week, and the delivery times are being kept. Same time next Tuesday.',
        ],
      ],
    },
  ],
};
