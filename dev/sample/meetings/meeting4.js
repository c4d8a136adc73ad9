export const meeting4 = {
  name: 'meeting4',
  photo: {
    fileName: 'roof-outlet.jpg',
    width: 1200,
    height: 900,
    itemNumber: '04.01',
    caption: 'Open seam at the outlet above the kitchen',
    annotations: [{ shape: 'arrow', startX: 0.84, startY: 0.86, endX: 0.63, endY: 0.68 }],
  },
  topics: [
    {
      heading: 'Roof',
      body: 'The membrane is laid on the hall and on two thirds of the classroom wing.\nWater is getting in at the rainwater outlet above the kitchen.',
      turns: [
        ['martin', 'Good morning, everyone. Let us start with the roof. Priya, where are we?'],
        [
          'priya',
          'The membrane is down on the hall and on two thirds of the classroom wing. But water is getting in at the outlet above the kitchen.',
        ],
        [
          'priya',
          'We will reseal that outlet by Friday.',
          {
            openItem: {
              title: 'Reseal the rainwater outlet above the kitchen',
              location: 'Kitchen roof',
              dueInDays: 3,
              duePhrase: 'by Friday',
            },
          },
        ],
        [
          'martin',
          'Then the kitchen ceiling stays open until the roof has passed a flood test.',
          {
            decision: {
              text: 'The kitchen ceiling stays open until the roof has passed a flood test.',
            },
          },
        ],
      ],
    },
    {
      heading: 'Façade',
      body: 'Brickwork has reached first floor level on the south façade.\nThe client has yet to choose between buff and light grey mortar.',
      turns: [
        [
          'tom',
          'On the south façade the brickwork is up to first floor. I still need a mortar colour, buff or light grey.',
        ],
        ['martin', 'The client wants to see both in daylight.'],
        [
          'tom',
          'Fair enough. I will build a sample panel with both by Monday.',
          {
            openItem: {
              title: 'Build a sample panel with both mortar colours',
              location: 'South façade',
              dueInDays: 6,
              duePhrase: 'by Monday',
            },
          },
        ],
      ],
    },
    {
      heading: 'Building services',
      body: 'First fix is complete on the ground floor.\nThe cable trays clash with the steelwork in the hall.',
      turns: [
        [
          'marek',
          'First fix is complete on the ground floor. In the hall our cable trays clash with the steelwork.',
        ],
        [
          'marek',
          'I will mark up new routes for the engineer by Thursday.',
          {
            openItem: {
              title: 'Mark up new cable routes for the engineer',
              location: 'Hall',
              dueInDays: 2,
              duePhrase: 'by Thursday',
            },
          },
        ],
      ],
    },
    {
      heading: 'Site safety',
      body: 'A delivery lorry blocked the school gate at drop-off time.',
      turns: [
        [
          'martin',
          'Lastly, safety. A lorry blocked the school gate while the children were arriving.',
        ],
        [
          'martin',
          'From now on there are no deliveries between eight and nine. See you next Tuesday.',
          { decision: { text: 'No deliveries between 08:00 and 09:00.' } },
        ],
      ],
    },
  ],
};
