export const GRADE_ARTICLES = [
  {
    id: 'grade',
    kind: 'grade',
    icon: 'gauge',
    title: 'How your grade works',
    body: [
      'Your grade starts at 100 and loses points for every open finding: 25 for a high one, 10 for a medium one and 3 for a low one. It never drops below 0.',
      '90 or more is an A, 80 a B, 70 a C and 60 a D. Anything lower is an F. The grade follows your findings, so it moves as soon as one is found, fixed or ignored.',
      'A grade marked “Partial” is missing a check, or was taken on another network. The missing check could hide a problem, so don’t read a partial A as all clear.',
    ].join('\n\n'),
    fix: [
      'Open Findings and start at the top. Those cost the most points.',
      'Follow the steps in each finding.',
      'Run the grade again. Picket closes a finding once it sees that it is fixed.',
    ].join('\n'),
  },
];
